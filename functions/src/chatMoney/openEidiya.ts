// Gives a guest their share of an Eidiya. Repeating it gives the same receipt.
import { paths } from '@domain/paths';
import { refuse, type Result } from '@domain/result';
import { eidiyaSchema, joinedAfter } from '@domain/wallet/eidiya';
import { eidiyaHoldSchema } from '@domain/wallet/hold';
import type { LedgerEntry } from '@domain/wallet/ledger';
import type { MovementOf } from '@domain/wallet/movement';
import { checkOpen } from '@domain/wallet/plans/eidiya';
import { readMembership } from '../chats/membership';
import { moveMoney } from '../ledger/moveMoney';
import { checkReach } from '../people/checkReach';
import { readOne } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { inTurn } from '../platform/inTurn';
import { perHour } from '../platform/rateLimit';
import type { Server } from '../platform/server';
import { updateCard } from './cards';
import { guestListSchema } from './guestList';
import { isUnavailable } from './isUnavailable';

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

    const [reach, isSenderUnavailable] = await Promise.all([
      checkReach(db, list.senderId, userId, 'whoCanPay'),
      isUnavailable(server, list.senderId),
    ]);
    if (!reach.ok || isSenderUnavailable) return refuse('eidiya-out-of-reach');
    // A whole group taps at once, so each instance lets one guest at a time race for the hold.
    return inTurn(server, holdId, () =>
      takeShare(server, {
        kind: 'eidiyaOpening',
        actorId: userId,
        memberId: list.senderId,
        holdId,
      }),
    );
  },
};
