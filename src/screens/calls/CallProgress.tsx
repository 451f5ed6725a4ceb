// How a call stands: its phase in words, or the time talked.
import type { ComponentProps, ReactNode } from 'react';
import type { EndReason, Phase } from '@domain/calls/machine';
import { Text } from '@/components/ui/Text';
import { useCall } from '@/hooks/calls/useCall';
import { useElapsedMs } from '@/hooks/useClock';
import { useLocale, type Locale } from '@/i18n/locale';

function describeEndReason(endReason: EndReason, { t }: Locale): string {
  const isPlain = endReason === 'hung-up' || endReason === 'cancelled' || endReason === 'merged';
  return t(`calls.endReasons.${isPlain ? 'ended' : endReason}`);
}

function describePhase(phase: Phase, talkedMs: number, locale: Locale): string {
  switch (phase.name) {
    case 'idle':
      return '';
    case 'ringing':
      return locale.t(`calls.${phase.call.media}.incoming`);
    case 'calling':
    case 'connecting':
    case 'reconnecting':
      return locale.t(`calls.phases.${phase.name}`);
    case 'talking':
      return locale.format.minutesAndSeconds(talkedMs);
    case 'over':
      return describeEndReason(phase.endReason, locale);
  }
}

export function CallProgress(look: ComponentProps<typeof Text>): ReactNode {
  const locale = useLocale();
  const { phase, startedAt } = useCall('phase', 'startedAt');
  const talkedMs = useElapsedMs(startedAt);
  const isTalking = phase.name === 'talking';
  return (
    <Text {...look} role={isTalking ? 'timer' : undefined} aria-live={isTalking ? 'off' : 'polite'}>
      {describePhase(phase, talkedMs, locale)}
    </Text>
  );
}
