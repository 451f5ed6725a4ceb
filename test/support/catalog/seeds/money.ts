// Agents, the member's ledger and withdrawals, and the money cards in their chats.
import { range } from 'es-toolkit';
import { directChatId } from '@domain/chats/conversation';
import { paths } from '@domain/paths';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/time';
import { stockGifts } from '@functions/admin/gifts';
import { must } from '../../../../dev/samples/builders';
import { newBill, newEidiya, paymentOf } from '../../chatMoney';
import { fileReport } from '../../moderation';
import { cashOutOf, makeAgent, newWithdrawal, signed } from '../../money';
import { NAMES, WORDS } from '../cast';
import { ageChat, readChat } from './chats';
import { does, each, nth } from './people';

const GOVERNORATE = 'karbala';
const SHOPS = ['صيرفة العباس', 'مكتب الحسين للموبايل', 'Karbala Exchange'];
const NOTES = ['اشتراك المولدة', '', 'Taxi from the airport'];
const ROSE = { giftId: 'rose', priceIqd: 1000 };

const cashPointOf = (name, index) => ({
  name,
  address: 'شارع الجمهورية، قرب البريد',
  governorate: GOVERNORATE,
  lat: 32.6 + 0.03 * Math.sin(index),
  lng: 44.02 + 0.03 * Math.cos(2 * index),
});

const daysAgo = (project, days) => ({ ...project, now: () => Date.now() - days * DAY_MS });

const topUp = (agent, { id: memberId }, amountIqd, on = agent.project) =>
  does(agent, 'agents.topUp', signed({ memberId, amountIqd }), on);

/** Oldest first. Those who are paid have no chat with the member, so no card is posted. */
async function fillLedger({ member, ali, agent, crowd, ownPost }, scale) {
  await topUp(agent, member, 750_000, daysAgo(member.project, scale + 1));
  for (const round of range(scale)) {
    const then = daysAgo(member.project, scale - round);
    const hold = await newWithdrawal(member, 10_000, then);
    await does(agent, 'agents.cashOut', cashOutOf(hold), then);
    for (const [index, note] of NOTES.entries()) {
      const payment = { payeeId: crowd.at(-1 - round - index).id, amountIqd: 7500, note };
      await does(member, 'wallet.transfer', signed(payment), then);
    }
    const target = { ...ownPost, authorId: member.id };
    await does(ali, 'wallet.sendGift', signed({ ...ROSE, target }), then);
  }
}

async function postCards({ member, ali, rojan, sara, uncle, crowd, picnicId, familyId }, scale) {
  const chatId = directChatId(sara.id, member.id);
  const target = { kind: 'chat', peerId: member.id };
  await does(sara, 'wallet.sendGift', signed({ ...ROSE, target }));
  const payment = { payeeId: member.id, amountIqd: 25_000, note: NOTES[2] };
  await does(sara, 'wallet.transfer', signed(payment));
  await each(crowd.slice(0, 3 * scale - 2), async (asker) => {
    const bill = await newBill(asker, directChatId(asker.id, member.id), [member], 5000);
    await ageChat(member.project, bill.chatId, 5 * HOUR_MS);
  });
  await newBill(sara, chatId, [member], 10_000, { note: WORDS.request });
  await readChat(member, chatId);
  await ageChat(member.project, chatId, 5 * MINUTE_MS);

  const payers = [member, ali, uncle, ...crowd.slice(3 - 5 * scale)];
  const collection = await newBill(member, picnicId, payers, 20_000, { note: WORDS.collection });
  await does(crowd.at(-1), 'wallet.payBill', paymentOf(collection));
  const { id: holdId } = await newEidiya(ali, familyId, 5000, 3, WORDS.greeting);
  await does(rojan, 'wallet.openEidiya', { holdId });
}

export async function seedMoney(fixtures, scale) {
  const { project, member, ali, sara, agent, crowd } = fixtures;
  await Promise.all([
    stockGifts(project),
    makeAgent(agent, 5_000_000, cashPointOf(NAMES.agent, -1), daysAgo(member.project, scale + 2)),
    each(crowd.slice(6 * scale, 9 * scale), (keeper, index) =>
      makeAgent(keeper, 0, cashPointOf(nth(SHOPS, index), index), project),
    ),
    does(member, 'account.setGovernorate', { governorate: GOVERNORATE }),
  ]);
  for (const customer of [ali, sara, ...crowd.slice(2 - 3 * scale)])
    await topUp(agent, customer, 100_000);
  await Promise.all([fillLedger(fixtures, scale), postCards(fixtures, scale)]);
  const deposit = signed({ payeeId: crowd[0].id, amountIqd: 20_000, note: 'عربون' });
  const { refId: id } = await does(sara, 'wallet.transfer', deposit);
  must(await fileReport(sara, { type: 'payment', id }, { reason: 'fraud', words: WORDS.cheated }));
  await newWithdrawal(member, 50_000, project);
  const { code } = await newWithdrawal(sara, 25_000, project);
  const account = await project.db.doc(paths.account(sara.id)).get();
  return { customer: { memberCode: account.get('memberCode'), withdrawalCode: code } };
}
