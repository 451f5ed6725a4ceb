// How long disappearing messages last, in words.
import type { TFunction } from 'i18next';
import { TIMERS_SECONDS, type TimerSeconds } from '@domain/chats/timer';

export function describeTimer(timerSeconds: TimerSeconds | null, t: TFunction): string {
  const known = TIMERS_SECONDS.find((seconds) => seconds === timerSeconds);
  return t(`messages.timers.${timerSeconds === null ? 'off' : (known ?? 'other')}`);
}
