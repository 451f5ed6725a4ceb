// Counts down the lock that follows five wrong PINs.
import type { ReactNode } from 'react';
import { HOUR_MS } from '@domain/time';
import { usePinLock } from '@/hooks/account/usePinLock';
import { useLocale } from '@/i18n/locale';
import { Notice } from '../ui/Notice';

export function PinLockNotice(): ReactNode {
  const { t, format } = useLocale();
  const { isLocked, remainingMs, lockedUntil } = usePinLock();
  if (!isLocked || !lockedUntil) return null;
  const text =
    remainingMs > HOUR_MS
      ? t('account.lockedUntil', { time: format.dateAndTime(lockedUntil) })
      : t('account.locked', { time: format.minutesAndSeconds(remainingMs) });
  return <Notice icon="lock-closed-outline" tone="danger" text={text} />;
}
