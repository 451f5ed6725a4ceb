// A rotating savings circle. In each round, everyone pays one amount to the member whose turn it is.
import { z } from 'zod';
import { idSchema } from '../ids';
import { DONE, refuse, succeed, type Result } from '../result';
import { addBaghdadMonths, DAY_MS, storedInstant, type Instant } from '../time';

export const MAX_SULFA_MEMBERS = 30;
export const PERIODS = ['month', 'week'] as const;
export type Period = (typeof PERIODS)[number];

export const sulfaSchema = z.object({
  /** Also the id of its card. */
  id: z.string(),
  chatId: z.string(),
  organiserId: z.string(),
  /** From each member, in each round. */
  amountIqd: z.int(),
  period: z.enum(PERIODS),
  /** The server draws the order, once everyone has accepted. */
  isDrawn: z.boolean(),
  /** In the order of their turns. */
  memberIds: z.array(z.string()),
  acceptedIds: z.array(z.string()),
  /** One that is `cancelled` never started. */
  state: z.enum(['proposed', 'started', 'cancelled', 'stopped']),
  /** How many rounds have opened. */
  roundCount: z.int(),
  /** Those that wait for an answer. */
  swaps: z.array(z.object({ fromId: z.string(), toId: z.string() })),
  /** Null if Istikan ended it. */
  endedById: z.string().nullable(),
});
export type Sulfa = z.infer<typeof sulfaSchema>;

export const storedSulfaSchema = sulfaSchema.extend({
  createdAt: storedInstant,
  startedAt: storedInstant.nullable(),
  nextRoundAt: storedInstant.nullable(),
  remindAt: storedInstant.nullable(),
});
export type StoredSulfa = z.infer<typeof storedSulfaSchema>;

export const sulfaChangeSchema = z.discriminatedUnion('kind', [
  z.strictObject({ kind: z.enum(['accept', 'decline', 'stop']) }),
  z.strictObject({ kind: z.enum(['askSwap', 'acceptSwap', 'dropSwap']), userId: idSchema }),
]);
export type SulfaChange = z.infer<typeof sulfaChangeSchema>;

export function checkMembers(memberIds: string[], organiserId: string): Result {
  const { length } = memberIds;
  if (new Set(memberIds).size < length) return refuse('invalid-request');
  const isCircle = memberIds.includes(organiserId) && length > 1 && length <= MAX_SULFA_MEMBERS;
  return isCircle ? DONE : refuse('sulfa-size');
}

/** What the others pay a member in their round. */
export function payoutIqd({
  amountIqd,
  memberIds,
}: Pick<Sulfa, 'amountIqd' | 'memberIds'>): number {
  return amountIqd * (memberIds.length - 1);
}

/** Rounds count from 1, and the first opens at the start. */
export function roundOpensAt(period: Period, startedAt: Instant, round: number): Instant {
  return period === 'week'
    ? startedAt + (round - 1) * 7 * DAY_MS
    : addBaghdadMonths(startedAt, round - 1);
}

export function hasRoundsToCome({ state, roundCount, memberIds }: Sulfa): boolean {
  return state === 'started' && roundCount < memberIds.length;
}

export function awaitsAnswerOf({ state, memberIds, acceptedIds }: Sulfa, userId: string): boolean {
  return state === 'proposed' && memberIds.includes(userId) && !acceptedIds.includes(userId);
}

function awaitsTurn({ memberIds, roundCount }: Sulfa, userId: string): boolean {
  return memberIds.indexOf(userId) >= roundCount;
}

export function hasAskedSwap({ swaps }: Sulfa, fromId: string, toId: string): boolean {
  return swaps.some((swap) => swap.fromId === fromId && swap.toId === toId);
}

export function ended(sulfa: Sulfa, endedById: string | null): Result<Sulfa> {
  if (sulfa.state === 'proposed') return succeed({ ...sulfa, state: 'cancelled', endedById });
  if (!hasRoundsToCome(sulfa)) return refuse('sulfa-over');
  return succeed({ ...sulfa, state: 'stopped', swaps: [], endedById });
}

function changeSwap(
  sulfa: Sulfa,
  actorId: string,
  { kind, userId }: Extract<SulfaChange, { userId: string }>,
): Result<Sulfa> {
  const { memberIds, swaps } = sulfa;
  const isEither = (id: string): boolean => id === actorId || id === userId;
  if (actorId === userId) return refuse('yourself');
  if (kind === 'dropSwap') {
    const others = swaps.filter(({ fromId, toId }) => !isEither(fromId) || !isEither(toId));
    return succeed({ ...sulfa, swaps: others });
  }
  if (sulfa.state !== 'started' || !awaitsTurn(sulfa, actorId) || !awaitsTurn(sulfa, userId))
    return refuse('swap-too-late');
  if (kind === 'askSwap') {
    const others = swaps.filter(({ fromId }) => fromId !== actorId);
    return succeed({ ...sulfa, swaps: [...others, { fromId: actorId, toId: userId }] });
  }
  if (!hasAskedSwap(sulfa, userId, actorId)) return refuse('swap-withdrawn');
  return succeed({
    ...sulfa,
    memberIds: memberIds.map((id) => (isEither(id) ? (id === actorId ? userId : actorId) : id)),
    // Whatever else was asked of these two was about the turns that they had.
    swaps: swaps.filter(({ fromId, toId }) => !isEither(fromId) && !isEither(toId)),
  });
}

export function changeSulfa(sulfa: Sulfa, actorId: string, change: SulfaChange): Result<Sulfa> {
  const { state, acceptedIds } = sulfa;
  if (!sulfa.memberIds.includes(actorId)) return refuse('not-allowed');
  if (state === 'cancelled' || state === 'stopped') {
    const isRepeat = sulfa.endedById === actorId && ['decline', 'stop'].includes(change.kind);
    return isRepeat ? succeed(sulfa) : refuse('sulfa-over');
  }
  switch (change.kind) {
    case 'accept':
      if (acceptedIds.includes(actorId)) return succeed(sulfa);
      return succeed({ ...sulfa, acceptedIds: [...acceptedIds, actorId] });
    case 'decline':
      return state === 'proposed' ? ended(sulfa, actorId) : refuse('sulfa-started');
    case 'stop':
      // Someone who has had their turn would only gain by it.
      return actorId === sulfa.organiserId || awaitsTurn(sulfa, actorId)
        ? ended(sulfa, actorId)
        : refuse('not-allowed');
    case 'askSwap':
    case 'acceptSwap':
    case 'dropSwap':
      return changeSwap(sulfa, actorId, change);
  }
}
