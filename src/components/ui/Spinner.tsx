// Shows that something is under way.
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { Tone } from '@/config/palette';
import { usePalette } from '@/config/paletteContext';
import { useLocale } from '@/i18n/locale';

export function Spinner({ tone = 'link' }: { tone?: Tone }): ReactNode {
  const { t } = useLocale();
  return <ActivityIndicator color={usePalette().tones[tone]} aria-label={t('common.loading')} />;
}
