// Passes a gift's whole price to its recipient, and shows the gift where it was given.
import { paths } from '@domain/paths';
import { DONE, refuse, type Result } from '@domain/result';
import { giftSchema, type Gift, type GiftTarget } from '@domain/wallet/gift';
import { openDirectChat, postMessage } from '../chats/serverMessages';
import { moveMoney } from '../ledger/moveMoney';
import { checkReach } from '../people/checkReach';
import type { Writes } from '../platform/commit';
import { readOne } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import type { Server } from '../platform/server';

/** What differs between the places where a gift can be given. */
interface Venue {
  payeeId: string;
  check(): Promise<Result>;
  show(writes: Writes, gift: Gift, refId: string): Promise<void>;
}

function venueOf(server: Server, senderId: string, { peerId }: GiftTarget): Venue {
  return {
    payeeId: peerId,
    check: () => checkReach(server.db, senderId, peerId, 'whoCanMessage'),
    async show(writes, gift, refId) {
      const chat = await openDirectChat(server, writes, senderId, peerId);
      postMessage(server.db, writes, chat, {
        id: refId,
        senderId,
        content: { kind: 'gift', gift },
      });
    },
  };
}

export const sendGift: Handler<'wallet.sendGift'> = {
  allowance: perHour(200),
  run(server, { userId }, { idempotencyKey, pin, giftId, priceIqd, target }) {
    const { payeeId, check, show } = venueOf(server, userId, target);
    const listing = readOne(server.db, paths.gift(giftId), giftSchema);

    return moveMoney(server, {
      movement: { kind: 'gift', actorId: userId, payeeId, amountIqd: priceIqd, giftId, target },
      idempotencyKey,
      pin,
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
  },
};
