// What has become of a call, judged from what its two sides last said.
import { maxBy, minBy } from 'es-toolkit/array';
import { hasPassed, MINUTE_MS, type Instant } from '../time';
import { RING_MS, type Ending, type FinalState } from './call';
import type { Side } from './side';

/** Many heartbeats, because the two may still hear each other while neither reaches the server. */
export const ABANDONED_AFTER_MS = 10 * MINUTE_MS;

export type Outcome = { startedAt: Instant | null } & (
  | { state: 'ringing' | 'active'; ending: null; endedAt: null }
  | { state: FinalState; ending: Ending; endedAt: Instant }
);

function finalStateOf(callee: Side | null): FinalState {
  if (!callee || callee.ending === 'busy') return 'missed';
  return callee.ending === 'declined' ? 'declined' : 'ended';
}

export function outcomeOf(
  calledAt: Instant,
  { caller, callee }: Record<'caller' | 'callee', Side | null>,
  now: Instant,
): Outcome {
  const sides = [caller, callee].filter((side) => side !== null);
  const writtenAt = ({ updatedAt }: Side): Instant => updatedAt;
  const ended = sides.filter(({ ending }) => ending);
  const witness = minBy(ended, writtenAt) ?? maxBy(sides, writtenAt);
  const { updatedAt: heardAt = calledAt, talkedMs = null } = witness ?? {};
  const state = finalStateOf(callee);
  const startedAt =
    state === 'ended' && talkedMs !== null ? Math.max(calledAt, heardAt - talkedMs) : null;
  const over = (ending: Ending): Outcome => ({ state, ending, startedAt, endedAt: heardAt });

  if (witness?.ending) return over(witness.ending);
  if (!callee && hasPassed(calledAt + RING_MS, now)) return over('unanswered');
  if (hasPassed(heardAt + ABANDONED_AFTER_MS, now)) return over('dropped');
  return { state: callee ? 'active' : 'ringing', ending: null, startedAt, endedAt: null };
}
