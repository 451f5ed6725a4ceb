// Explains a refusal. A denied permission also gets the way to Settings.
import type { ReactNode } from 'react';
import type { Refusal } from '@domain/result';
import { useDevice } from '@/hooks/useDevice';
import { useLocale } from '@/i18n/locale';
import { ErrorLine } from './ui/ErrorLine';
import { Notice } from './ui/Notice';
import { Pill } from './ui/Pill';

export function RefusalNotice({ refusal }: { refusal: Refusal | null }): ReactNode {
  const { t, explain } = useLocale();
  const { openSettings } = useDevice();
  if (!refusal) return null;
  if (!refusal.reason.endsWith('-denied')) return <ErrorLine>{explain(refusal)}</ErrorLine>;
  return (
    <Notice icon="lock-closed-outline" text={explain(refusal)}>
      <Pill label={t('common.openSettings')} onPress={() => void openSettings()} />
    </Notice>
  );
}
