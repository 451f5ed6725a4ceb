// A sulfa's rounds. Each is a collection by that round's member, and together they are its record.
import { sumBy } from 'es-toolkit/math';
import { askedShares, isCovered, type Bill } from '../wallet/bill';
import type { Sulfa } from './sulfa';

export interface Contribution {
  fromId: string;
  toId: string;
  amountIqd: number;
}

export function roundIdOf(sulfaId: string, round: number): string {
  return `${sulfaId}-${round}`;
}

/** A member has one bill in a sulfa, whose id is that of their turn. */
function billOf(sulfa: Sulfa, receiverId: string, userIds: string[]): Bill {
  const { id, chatId, memberIds, amountIqd } = sulfa;
  return {
    id: roundIdOf(id, memberIds.indexOf(receiverId) + 1),
    chatId,
    organiserId: receiverId,
    note: '',
    shares: userIds.map((userId) => ({
      userId,
      amountIqd,
      state: userId === receiverId ? 'own' : 'due',
    })),
    isClosed: false,
    sulfaId: id,
  };
}

export function roundOf(sulfa: Sulfa, receiverId: string): Bill {
  const { memberIds } = sulfa;
  return { ...billOf(sulfa, receiverId, memberIds), round: memberIds.indexOf(receiverId) + 1 };
}

function contributionsIn(rounds: Bill[]): Contribution[] {
  return rounds.flatMap((round) =>
    askedShares(round)
      .filter(isCovered)
      .map(({ userId, amountIqd }) => ({ fromId: userId, toId: round.organiserId, amountIqd })),
  );
}

export function recordOf(rounds: Bill[], userId: string): { paidIqd: number; receivedIqd: number } {
  const made = contributionsIn(rounds);
  return {
    paidIqd: sumBy(made, ({ fromId, amountIqd }) => (fromId === userId ? amountIqd : 0)),
    receivedIqd: sumBy(made, ({ toId, amountIqd }) => (toId === userId ? amountIqd : 0)),
  };
}

/** What would even everyone out: whoever was paid by someone, and has not paid them, owes it back. */
export function debtsAfter(rounds: Bill[]): Contribution[] {
  const made = contributionsIn(rounds);
  const pairs = new Set(made.map(({ fromId, toId }) => `${fromId}_${toId}`));
  return made
    .filter(({ fromId, toId }) => !pairs.has(`${toId}_${fromId}`))
    .map(({ fromId, toId, amountIqd }) => ({ fromId: toId, toId: fromId, amountIqd }));
}

/** Each member's bill once the sulfa has stopped: only what is owed back to them is still due. */
export function billsAfterStop(sulfa: Sulfa, rounds: Bill[]): Bill[] {
  const debts = debtsAfter(rounds);
  return sulfa.memberIds.flatMap((memberId) => {
    const debtorIds = debts.filter(({ toId }) => toId === memberId).map(({ fromId }) => fromId);
    const round = rounds.find(({ organiserId }) => organiserId === memberId);
    if (!round) return debtorIds.length > 0 ? [billOf(sulfa, memberId, debtorIds)] : [];
    const shares = round.shares.filter((one) => isCovered(one) || debtorIds.includes(one.userId));
    return [{ ...round, shares, isClosed: debtorIds.length === 0 }];
  });
}

export function isComplete({ state, memberIds }: Sulfa, rounds: Bill[]): boolean {
  return (
    state === 'started' &&
    rounds.length === memberIds.length &&
    rounds.every(({ shares }) => shares.every(isCovered))
  );
}
