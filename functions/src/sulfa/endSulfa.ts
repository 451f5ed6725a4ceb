// Ends a sulfa early. All that stays due is what would even everyone out.
import { collections } from '@domain/paths';
import { succeed } from '@domain/result';
import { billsAfterStop, roundIdOf } from '@domain/sulfa/rounds';
import { ended, sulfaSchema, type StoredSulfa } from '@domain/sulfa/sulfa';
import { billSchema } from '@domain/wallet/bill';
import { rewriteBill, writeBill } from '../chatMoney/changeBill';
import { createBill } from '../chatMoney/createBill';
import { commitOptimistically, type Writes } from '../platform/commit';
import { decode } from '../platform/documents';
import type { Server } from '../platform/server';
import { drain } from '../platform/sweep';
import { readRounds } from './rounds';
import { rewriteSulfa, tellMembers } from './sulfas';

export async function windUp(
  server: Server,
  writes: Writes,
  sulfa: StoredSulfa,
): Promise<StoredSulfa> {
  const { db } = server;
  const stored = await readRounds(server, sulfa);
  const rounds = stored.flatMap((round) => decode(round, billSchema) ?? []);
  for (const bill of billsAfterStop(sulfa, rounds)) {
    const round = stored.find(({ id }) => id === bill.id);
    // On condition that it is unchanged, or a payment made meanwhile would not be owed back.
    if (round) await writeBill(db, writes, round, bill);
    else createBill(server, writes, bill, { partyIds: sulfa.memberIds });
  }
  const event = sulfa.state === 'stopped' ? 'stopped' : 'cancelled';
  // With nobody to name, each member is their own notice's actor.
  for (const id of sulfa.memberIds.filter((one) => one !== sulfa.endedById))
    tellMembers(server, writes, sulfa, { event, actorId: sulfa.endedById ?? id, toIds: [id] });
  return { ...sulfa, nextRoundAt: null, remindAt: null };
}

/** For a moderator's removal of its card, and for the purge of a member. */
export function takeDownSulfa(server: Server, sulfaId: string): Promise<unknown> {
  return rewriteSulfa(server, sulfaId, async (sulfa, writes) => {
    const over = ended(sulfa, null);
    return over.ok ? succeed(await windUp(server, writes, { ...sulfa, ...over.value })) : over;
  });
}

export function purgeSulfas(server: Server, userId: string): Promise<void> {
  const sulfas = server.db.collection(collections.sulfas);
  return drain(sulfas.where('memberIds', 'array-contains', userId), async (stored) => {
    const { id, memberIds } = sulfaSchema.parse(stored.data());
    await takeDownSulfa(server, id);
    // Nobody can pay this member any more.
    await commitOptimistically(server.db, (writes) =>
      rewriteBill(server.db, writes, roundIdOf(id, memberIds.indexOf(userId) + 1), (bill) =>
        succeed({ ...bill, isClosed: true }),
      ),
    );
  });
}
