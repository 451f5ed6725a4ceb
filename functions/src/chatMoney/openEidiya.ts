// Gives a guest their share of an Eidiya. Repeating it gives the same receipt.
import { memoize, Mutex } from 'es-toolkit';
import { paths } from '@domain/paths';
import { refuse, type Result } from '@domain/result';
import { eidiyaSchema, joinedAfter } from '@domain/wallet/eidiya';
import { eidiyaHoldSchema } from '@domain/wallet/hold';
import type { LedgerEntry } from '@domain/wallet/ledger';
import type { MovementOf } from '@domain/wallet/movement';
import { checkOpen } from '@domain/wallet/plans/eidiya';
import { walletSchema } from '@domain/wallet/wallet';
import { readMembership } from '../chats/membership';
import { moveMoney } from '../ledger/moveMoney';
import { checkReach } from '../people/checkReach';
import { readOne } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import type { Server } from '../platform/server';
import { updateCard } from './cards';
import { guestListSchema } from './guestList';
import { isUnavailable } from './isUnavailable';

const queuesOf = memoize((_instance: Server) => memoize((_prefix: string) => new Mutex()));

async function takeShare(
  server: Server,
  movement: MovementOf<'eidiyaOpening'>,
): Promise<Result<LedgerEntry>> {
  const { db, now } = server;
  const { actorId, memberId, holdId } = movement;
  // Those who come too late cost one read and no commit.
  const before = await readOne(db, paths.hold(memberId, holdId), eidiyaHoldSchema);
  const open = checkOpen(before, now());
  if (!before?.openerIds.includes(actorId)) {
    if (!open.ok) return open;
    const membership = await readMembership(db, open.value.chatId, actorId);
    if (!membership || joinedAfter(membership, open.value)) return refuse('eidiya-not-yours');
  }

  return moveMoney(server, {
    movement,
    idempotencyKey: `open_${holdId}`,
    pin: null,
    async alsoWrite(writes, _receipt, { changedHolds: [hold] = [] }) {
      if (hold?.kind === 'eidiya') await updateCard(db, writes, hold, eidiyaSchema.parse(hold));
    },
  });
}

export const openEidiya: Handler<'wallet.openEidiya'> = {
  rateLimit: perHour(600),
  async run(server, { userId }, { holdId }) {
    const { db } = server;
    const list = await readOne(db, paths.guestList(holdId), guestListSchema);
    if (!list) return refuse('eidiya-over');
    if (!list.guestIds.includes(userId)) return refuse('eidiya-not-yours');

    // These can change within the day, so they must not become the outcome of the guest's one key.
    const [reach, isSenderUnavailable, wallet] = await Promise.all([
      checkReach(db, list.senderId, userId, 'whoCanPay'),
      isUnavailable(server, list.senderId),
      readOne(db, paths.wallet(list.senderId), walletSchema),
    ]);
    if (!reach.ok || isSenderUnavailable) return refuse('eidiya-out-of-reach');
    if (wallet?.freeze) return refuse('member-unavailable');

    // A whole group taps at once, so each instance lets one guest at a time race for the hold.
    // Holds share 256 queues, which are never freed.
    const queue = queuesOf(server)(holdId.slice(0, 2));
    await queue.acquire();
    return takeShare(server, {
      kind: 'eidiyaOpening',
      actorId: userId,
      memberId: list.senderId,
      holdId,
    }).finally(() => queue.release());
  },
};
