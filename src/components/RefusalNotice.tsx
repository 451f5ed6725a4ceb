// Explains a refusal. A denied permission also gets the way to Settings.
import type { ReactNode } from 'react';
import type { Refusal } from '@domain/result';
import { useDevice } from '@/hooks/useDevice';
import { useLocale } from '@/i18n/locale';
import { ErrorLine } from './ui/ErrorLine';
import { Notice } from './ui/Notice';
import { Pill } from './ui/Pill';

interface Props {
  refusal: Refusal | null;
  /** It is all that its sheet holds, so a line of red would look lost. */
  isAlone?: boolean;
}

export function RefusalNotice({ refusal, isAlone }: Props): ReactNode {
  const { t, explain } = useLocale();
  const { openSettings } = useDevice();
  if (!refusal) return null;
  const text = explain(refusal);
  if (!refusal.reason.endsWith('-denied'))
    return isAlone ? (
      <Notice icon="alert-circle-outline" text={text} />
    ) : (
      <ErrorLine>{text}</ErrorLine>
    );
  return (
    <Notice icon="lock-closed-outline" text={text}>
      <Pill label={t('common.openSettings')} onPress={() => void openSettings()} />
    </Notice>
  );
}
