// Counts down the lock that follows five wrong PINs.
import type { ReactNode } from 'react';
import { usePinLock } from '@/hooks/account/usePinLock';
import { useLocale } from '@/i18n/locale';
import { Notice } from '../ui/Notice';

export function PinLockNotice(): ReactNode {
  const { t, format } = useLocale();
  const { isLocked, remainingMs } = usePinLock();
  if (!isLocked) return null;
  const text = t('account.locked', { time: format.minutesAndSeconds(remainingMs) });
  return <Notice icon="lock-closed-outline" tone="danger" text={text} />;
}
