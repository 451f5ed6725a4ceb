// An agent: where they are, how far that is, and when they are open.
import type { ReactNode } from 'react';
import { isOpen, type Hours } from '@domain/agents/hours';
import type { NearbyAgent } from '@/hooks/agents/useAgentDirectory';
import { useNow } from '@/hooks/useClock';
import { useLocale, type Locale } from '@/i18n/locale';
import { Disc } from '../ui/Disc';
import { RowCard } from '../ui/RowCard';
import { Text } from '../ui/Text';

function describeHours(
  { opensMinute, closesMinute, closedWeekdays }: Hours,
  { t, format }: Locale,
): string {
  const [opens, closes] = [opensMinute, closesMinute].map((minute) =>
    format.time(new Date(2000, 0, 1, 0, minute).getTime()),
  );
  const hours = opens === closes ? t('agents.allDay') : t('agents.hours', { opens, closes });
  if (closedWeekdays.length === 0) return hours;
  const weekdays = t('calendar.weekdays').split('|');
  return t('agents.hoursExcept', {
    hours,
    days: closedWeekdays.map((day) => weekdays[day]).join(' / '),
  });
}

function describeDistance(awayKm: number, { t, format }: Locale): string {
  const metres = Math.max(Math.round(awayKm * 20) * 50, 50);
  return metres < 1000
    ? t('agents.metres', { number: format.digits(metres) })
    : t('agents.kilometres', { number: format.grouped(Math.round(awayKm)) });
}

export function AgentRow({ agent, onPress }: { agent: NearbyAgent; onPress?(): void }): ReactNode {
  const locale = useLocale();
  const now = useNow();
  const isOpenNow = isOpen(agent.hours, now());
  return (
    <RowCard
      testID="agent"
      onPress={onPress}
      leading={<Disc icon="storefront" size={44} isBlue={isOpenNow} />}
    >
      <Text variant="title">{agent.name}</Text>
      <Text variant="subtitle" tone="secondary">
        {agent.address}
      </Text>
      <Text variant="subtitle" tone="secondary">
        {describeHours(agent.hours, locale)}
      </Text>
      <Text variant="label" tone={isOpenNow ? 'success' : 'danger'}>
        {locale.t(isOpenNow ? 'agents.openNow' : 'agents.closedNow')}
        {agent.awayKm !== null && (
          <Text variant="label">{` – ${describeDistance(agent.awayKm, locale)}`}</Text>
        )}
      </Text>
    </RowCard>
  );
}
