// Opens each round on its day, and reminds those who have not paid.
import { invariant, range } from 'es-toolkit';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { collections, paths } from '@domain/paths';
import { DONE, refuse, succeed } from '@domain/result';
import { roundIdOf, roundOf } from '@domain/sulfa/rounds';
import { roundOpensAt, sulfaSchema, type StoredSulfa, type Sulfa } from '@domain/sulfa/sulfa';
import { DAY_MS, hasPassed } from '@domain/time';
import { billSchema, dueIdsOf, isOpen } from '@domain/wallet/bill';
import { createBill } from '../chatMoney/createBill';
import { readMembership } from '../chats/membership';
import { findChat, postMessage } from '../chats/serverMessages';
import { blockedAmong } from '../people/blocks';
import { commitOptimistically, type Writes } from '../platform/commit';
import { readAll, readOne } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { consumeRateLimit, perDay, perHour } from '../platform/rateLimit';
import { runEach } from '../platform/runEach';
import type { Server } from '../platform/server';
import { forEachDocument } from '../platform/sweep';
import { rewriteSulfa, tellMembers } from './sulfas';

const REMIND_AFTER_MS = 3 * DAY_MS;

export function readRounds({ db }: Server, { id, roundCount }: Sulfa): Promise<DocumentSnapshot[]> {
  return readAll(db, ...range(1, roundCount + 1).map((round) => paths.bill(roundIdOf(id, round))));
}

export async function openRound(
  server: Server,
  writes: Writes,
  sulfa: StoredSulfa,
): Promise<StoredSulfa> {
  const { db, now } = server;
  const { chatId, memberIds, period } = sulfa;
  const actorId = memberIds[sulfa.roundCount];
  invariant(actorId, 'A sulfa has one round for each member');
  const bill = roundOf(sulfa, actorId);
  createBill(server, writes, bill);
  // A sulfa outlives its group, and goes on in Wallet.
  const chat = (await readMembership(db, chatId, actorId)) && (await findChat(db, chatId));
  const content = { kind: 'bill', bill } as const;
  if (chat) postMessage(db, writes, chat, { id: bill.id, senderId: actorId, content });
  tellMembers(server, writes, sulfa, { event: 'roundOpened', actorId });
  tellMembers(server, writes, sulfa, { event: 'yourTurn', actorId, toIds: [actorId] });

  const [roundCount, startedAt] = [sulfa.roundCount + 1, sulfa.startedAt ?? now()];
  const isLast = roundCount === memberIds.length;
  return {
    ...sulfa,
    state: 'started',
    roundCount,
    swaps: sulfa.swaps.filter(({ fromId, toId }) => fromId !== actorId && toId !== actorId),
    startedAt,
    nextRoundAt: isLast ? null : roundOpensAt(period, startedAt, roundCount + 1),
    remindAt: now() + REMIND_AFTER_MS,
  };
}

/** Does whatever has fallen due in one sulfa. */
export function advanceSulfa(server: Server, sulfaId: string): Promise<unknown> {
  return rewriteSulfa(server, sulfaId, async (sulfa, writes) => {
    if (hasPassed(sulfa.nextRoundAt ?? Infinity, server.now()))
      return succeed(await openRound(server, writes, sulfa));
    if (!hasPassed(sulfa.remindAt ?? Infinity, server.now())) return succeed(sulfa);
    for (const stored of await readRounds(server, sulfa)) {
      const round = billSchema.parse(stored.data());
      const toIds = dueIdsOf(round);
      tellMembers(server, writes, sulfa, { event: 'reminder', actorId: round.organiserId, toIds });
    }
    return succeed({ ...sulfa, remindAt: null });
  });
}

export function advanceSulfas(server: Server): Promise<void> {
  const started = server.db.collection(collections.sulfas).where('state', '==', 'started');
  return runEach(['nextRoundAt', 'remindAt'], (deadline) =>
    forEachDocument(started.where(deadline, '<=', new Date(server.now())), ({ id }) =>
      advanceSulfa(server, id),
    ),
  );
}

export const remindOfRound: Handler<'sulfa.remind'> = {
  rateLimit: perHour(60),
  async run(server, { userId: actorId }, { sulfaId }) {
    const sulfa = await readOne(server.db, paths.sulfa(sulfaId), sulfaSchema);
    if (!sulfa?.memberIds.includes(actorId)) return refuse('not-allowed');
    const ownId = roundIdOf(sulfaId, sulfa.memberIds.indexOf(actorId) + 1);
    const own = await readOne(server.db, paths.bill(ownId), billSchema);
    if (!own || !isOpen(own)) return refuse('nothing-owed');
    const allowed = await consumeRateLimit(server, `roundReminder:${own.id}`, perDay(1));
    if (!allowed.ok) return refuse('already-reminded');

    const blockedIds = await blockedAmong(server.db, actorId, dueIdsOf(own));
    const toIds = dueIdsOf(own).filter((id) => !blockedIds.has(id));
    return commitOptimistically(server.db, async (writes) => {
      tellMembers(server, writes, sulfa, { event: 'reminder', actorId, toIds });
      return DONE;
    });
  },
};
