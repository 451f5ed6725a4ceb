// A call in words, as the one who made it or the one who got it would say.
import type { CallRecord, Ending } from '@domain/calls/call';
import type { IconName } from '@/types/icon';
import type { Locale } from './locale';

export const CALL_ICONS = { audio: 'call', video: 'videocam' } as const;

type Facts = Pick<CallRecord, 'media' | 'state'> & {
  ending?: Ending | null;
  durationMs: number | null;
};

interface CallWords {
  icon: IconName;
  title: string;
  detail: string;
  isMissed: boolean;
}

function detailOf(
  { state, ending, durationMs }: Facts,
  isMine: boolean,
  { t, format }: Locale,
): string {
  switch (state) {
    case 'ringing':
    case 'active':
      return t('calls.ongoing');
    case 'declined':
      return t('calls.endReasons.declined');
    case 'missed':
      if (!isMine) return t('calls.missed');
      return t(
        ending === 'busy' || ending === 'cancelled'
          ? `calls.${ending}`
          : 'calls.endReasons.unanswered',
      );
    case 'ended':
      return durationMs === null
        ? t('calls.endReasons.failed')
        : format.minutesAndSeconds(durationMs);
  }
}

export function describeCall(call: Facts, isMine: boolean, locale: Locale): CallWords {
  const isMissed = call.state === 'missed' && !isMine;
  return {
    icon: CALL_ICONS[call.media],
    title: locale.t(`calls.${call.media}.${isMissed ? 'missed' : 'name'}`),
    detail: detailOf(call, isMine, locale),
    isMissed,
  };
}
