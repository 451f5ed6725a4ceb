// How long ago something within the last day happened.
import type { ReactNode } from 'react';
import { HOUR_MS, MINUTE_MS, type Instant } from '@domain/time';
import { Text } from '@/components/ui/Text';
import { useRoughNow } from '@/hooks/useClock';
import { useLocale, type Locale } from '@/i18n/locale';

function describeAge(ageMs: number, t: Locale['t']): string {
  if (ageMs < MINUTE_MS) return t('statuses.justNow');
  return ageMs < HOUR_MS
    ? t('statuses.minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) })
    : t('statuses.hoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
}

export function StatusAge({ at, detail }: { at: Instant; detail?: string }): ReactNode {
  const { t } = useLocale();
  const age = describeAge(useRoughNow() - at, t);
  return (
    <Text variant="subtitle" tone="secondary" numberOfLines={1}>
      {detail ? t('statuses.ageAnd', { age, detail }) : age}
    </Text>
  );
}
