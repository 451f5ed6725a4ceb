// Gives a guest their share of an Eidiya. Repeating it gives the same receipt.
import { paths } from '@domain/paths';
import { refuse } from '@domain/result';
import { eidiyaSchema } from '@domain/wallet/eidiya';
import { moveMoney } from '../ledger/moveMoney';
import { checkReach } from '../people/checkReach';
import { readOne } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { updateCard } from './cards';
import { guestListSchema } from './guestList';
import { isFrozen } from './isFrozen';

export const openEidiya: Handler<'wallet.openEidiya'> = {
  allowance: perHour(600),
  async run(server, { userId }, { holdId }) {
    const { db } = server;
    const list = await readOne(db, paths.guestList(holdId), guestListSchema);
    if (!list) return refuse('eidiya-over');
    if (!list.guestIds.includes(userId)) return refuse('eidiya-not-yours');

    // These can change within the day, so they must not become the outcome of the guest's one key.
    const [reach, isSenderFrozen] = await Promise.all([
      checkReach(db, list.senderId, userId, 'whoCanPay'),
      isFrozen(server, list.senderId),
    ]);
    if (!reach.ok || isSenderFrozen) return refuse('eidiya-out-of-reach');

    return moveMoney(server, {
      movement: { kind: 'eidiyaOpening', actorId: userId, memberId: list.senderId, holdId },
      idempotencyKey: `open_${holdId}`,
      pin: null,
      async alsoWrite(writes, _receipt, { changedHolds: [hold] = [] }) {
        if (hold?.kind === 'eidiya') await updateCard(db, writes, hold, eidiyaSchema.parse(hold));
      },
    });
  },
};
