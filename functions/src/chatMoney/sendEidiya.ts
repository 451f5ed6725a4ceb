// Holds an Eidiya's total for a day, and puts its envelope in the chat.
import { invariant } from 'es-toolkit';
import { paths } from '@domain/paths';
import { checkShareCount, eidiyaSchema } from '@domain/wallet/eidiya';
import { moveMoney } from '../ledger/moveMoney';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { guestListSchema } from './guestList';
import { enterChat } from './cardChat';

export const sendEidiya: Handler<'wallet.sendEidiya'> = {
  rateLimit: perHour(200),
  run(server, caller, { idempotencyKey, pin, greeting, ...details }) {
    const { userId: senderId } = caller;
    const entering = enterChat(server, senderId, details.chatId);
    return moveMoney(server, {
      movement: { kind: 'eidiya', actorId: senderId, ...details },
      idempotencyKey,
      pin: { digits: pin, from: caller },
      async checkParties() {
        const cardChat = await entering;
        return cardChat.ok
          ? checkShareCount(details.shareCount, cardChat.value.otherIds.length)
          : cardChat;
      },
      async alsoWrite(writes, hold) {
        const cardChat = await entering;
        invariant(cardChat.ok, 'An Eidiya was held for a chat that refused it');
        const { otherIds: guestIds, post } = cardChat.value;
        writes.create(
          server.db.doc(paths.guestList(hold.id)),
          guestListSchema.encode({ senderId, guestIds, expiresAt: hold.expiresAt }),
        );
        await post(writes, hold.id, { ...eidiyaSchema.parse(hold), text: greeting });
      },
    });
  },
};
