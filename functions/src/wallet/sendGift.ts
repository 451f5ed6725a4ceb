// Passes a gift's whole price to its recipient, and shows the gift where it was given.
import { paths } from '@domain/paths';
import { DONE, refuse } from '@domain/result';
import { giftSchema } from '@domain/wallet/gift';
import { moveMoney } from '../ledger/moveMoney';
import { checkReach } from '../people/checkReach';
import { readOne } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { destinationOf } from './giftTargets';

export const sendGift: Handler<'wallet.sendGift'> = {
  rateLimit: perHour(200),
  async run(server, caller, { idempotencyKey, pin, giftId, priceIqd, target }) {
    const { userId } = caller;
    const { payeeId, check, show, afterwards } = destinationOf(server, userId, target);
    const listing = readOne(server.db, paths.gift(giftId), giftSchema);

    const sent = await moveMoney(server, {
      movement: { kind: 'gift', actorId: userId, payeeId, amountIqd: priceIqd, giftId, target },
      idempotencyKey,
      pin: { digits: pin, from: caller },
      async checkParties() {
        const [gift, ...reach] = await Promise.all([
          listing,
          checkReach(server.db, userId, payeeId, 'whoCanPay'),
          check(),
        ]);
        if (!gift) return refuse('gift-unavailable');
        if (gift.priceIqd !== priceIqd)
          return refuse('gift-price-changed', { amountIqd: gift.priceIqd });
        return reach.find(({ ok }) => !ok) ?? DONE;
      },
      alsoWrite: async (writes, { refId }) => show(writes, giftSchema.parse(await listing), refId),
    });
    if (sent.ok) await afterwards?.();
    return sent;
  },
};
