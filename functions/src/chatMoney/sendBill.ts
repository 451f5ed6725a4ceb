// Asks one person, or chosen members of a group, for money.
import { collections, paths } from '@domain/paths';
import { succeed } from '@domain/result';
import { billSchema, divide } from '@domain/wallet/bill';
import { commitOptimistically } from '../platform/commit';
import { pepperedDigest } from '../platform/digest';
import { readOne } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { consumeRateLimit, perDay, perHour } from '../platform/rateLimit';
import { enterChat } from './cardChat';
import { rewriteBill } from './changeBill';
import { checkPayers } from './checkPayer';
import { createBill } from './createBill';

const IN_ONE_CHAT = perDay(10);

export const sendBill: Handler<'wallet.sendBill'> = {
  rateLimit: perHour(30),
  async run(server, { userId: organiserId }, input) {
    const { db, pepper } = server;
    const { chatId, note, terms } = input;
    const shares = divide(terms, organiserId);
    if (!shares.ok) return shares;
    const cardChat = await enterChat(server, organiserId, chatId);
    if (!cardChat.ok) return cardChat;

    const payerIds = shares.value
      .filter(({ state }) => state === 'due')
      .map(({ userId }) => userId);
    const reach = await checkPayers(db, organiserId, payerIds, cardChat.value.otherIds);
    if (!reach.ok) return reach;

    // Sending the same form again, after a lost reply, finds the first bill.
    const id = pepperedDigest(pepper, `bill:${organiserId}:${JSON.stringify(input)}`);
    return commitOptimistically(db, async (writes) => {
      const earlier = await readOne(db, paths.bill(id), billSchema);
      if (earlier) return succeed(earlier);
      const allowed = await consumeRateLimit(server, `bills:${organiserId}:${chatId}`, IN_ONE_CHAT);
      if (!allowed.ok) return allowed;

      // If the form was changed after a lost reply, nobody may be asked twice.
      const formKey = pepperedDigest(pepper, `form:${organiserId}:${input.idempotencyKey}`);
      const replaced = await db.collection(collections.bills).where('formKey', '==', formKey).get();
      // A repeat of this request may have committed since `earlier` was read.
      for (const { id: replacedId } of replaced.docs.filter((other) => other.id !== id))
        await rewriteBill(db, writes, replacedId, (old) => succeed({ ...old, isClosed: true }));

      const bill = { id, chatId, organiserId, note, shares: shares.value, isClosed: false };
      createBill(server, writes, bill, { formKey });
      await cardChat.value.post(writes, id, { kind: 'bill', bill });
      return succeed(bill);
    });
  },
};
