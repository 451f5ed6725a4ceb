// How each state of a withdrawal request is drawn.
import type { HoldState } from '@domain/wallet/hold';
import type { Tone } from '@/config/palette';
import type { IconName } from '@/types/icon';

export const HOLD_LOOKS: Record<HoldState, { icon: IconName; tone: Tone }> = {
  pending: { icon: 'hourglass-outline', tone: 'warning' },
  completed: { icon: 'checkmark', tone: 'success' },
  expired: { icon: 'time-outline', tone: 'secondary' },
  cancelled: { icon: 'close', tone: 'secondary' },
};
