import { countBy } from 'es-toolkit';
import { directChatId } from '@domain/chats/conversation';
import { paths } from '@domain/paths';
import { replaceWithTombstone } from '@functions/chats/tombstones';
import { closeDown } from '@functions/groups/closeGroup';
import { expireHolds } from '@functions/ledger/expireHolds';
import { moveMoney } from '@functions/ledger/moveMoney';
import { reconcile } from '@functions/ledger/reconcile';
import { reportableMessage } from '@functions/moderation/reportables/message';
import { must } from '../../dev/samples/builders';
import { billOf, copiesOf, newBill, newEidiya, paymentOf } from '../support/chatMoney';
import { newChat } from '../support/fixtures';
import { DAY_SECONDS, newGroup } from '../support/groups';
import { cashOutOf, makeAgent, newMemberOf, newProject, signed } from '../support/money';
import { outcomesAtOnce } from '../support/outcomes';

const project = newProject();
const { db } = project;
let agent, model, ali, sara, noor;

const read = async (path) => (await db.doc(path).get()).data();
const cardOf = async ({ chatId, id }) => (await read(paths.message(chatId, id)))?.content;
const walletOf = ({ id }) => read(paths.wallet(id));
const balances = (...people) =>
  Promise.all(people.map(async (person) => (await walletOf(person)).balanceIqd));
const statesOf = async (bill) => (await cardOf(bill)).bill.shares.map(({ state }) => state);
const reasonOf = async (acting) => (await acting).reason ?? 'ok';

const transfer = async (payer, { id: payeeId }, more) =>
  must(
    await payer.act('wallet.transfer', signed({ payeeId, amountIqd: 1000, note: 'Taxi', ...more })),
  );
const giveBack = (person, { refId, walletUserId: payeeId }) =>
  person.act('wallet.returnPayment', signed({ refId, payeeId }));
const pay = (person, bill, more) => person.act('wallet.payBill', { ...paymentOf(bill), ...more });
const change = (person, { id: billId }, kind, more) =>
  person.act('wallet.changeBill', { billId, change: { kind, ...more } });
const open = (person, { id: holdId }, on) => person.act('wallet.openEidiya', { holdId }, on);
const setBlocked = (person, { id: userId }, isBlocked) =>
  person.act('people.setBlocked', { userId, isBlocked });
const changeAccount = ({ id }, fields) => db.doc(paths.account(id)).update(fields);
const atExpiryOf = ({ expiresAt }) => ({ ...project, now: () => expiresAt });

beforeAll(async () => {
  [agent, model] = await Promise.all([newMemberOf(project), newMemberOf(project)]);
  await makeAgent(agent, 5_000_000, {}, project);
});
beforeEach(async () => {
  [ali, sara, noor] = await copiesOf(project, model, 3);
  for (const { id } of [ali, sara, noor]) {
    const movement = { kind: 'topUp', actorId: agent.id, memberId: id, amountIqd: 50_000 };
    must(await moveMoney(project, { movement, idempotencyKey: id, pin: null }));
  }
});
afterAll(async () => expect((await reconcile(project)).differences).toEqual([]));

describe('a payment', () => {
  test('leaves a card only where there is a chat, under its timer', async () => {
    const chatId = directChatId(ali.id, sara.id);
    await transfer(ali, sara);
    expect(await read(paths.conversation(chatId))).toBeUndefined();

    await transfer(ali, sara, { opensChat: true });
    must(await ali.act('chats.setTimer', { chatId, timerSeconds: DAY_SECONDS }));
    const { refId } = await transfer(ali, sara);
    const [card, entry, news] = await db.getAll(
      db.doc(paths.message(chatId, refId)),
      db.doc(paths.ledgerEntry(paths.wallet(sara.id), refId)),
      db.doc(paths.activity(sara.id, refId)),
    );
    expect(card.data()).toMatchObject({
      senderId: ali.id,
      timerSeconds: DAY_SECONDS,
      content: { kind: 'payment', amountIqd: 1000, text: 'Taxi', state: 'paid' },
    });
    expect(card.createTime).toEqual(entry.createTime);
    expect(news.data()).toMatchObject({ entry: { refId } });
  });

  test('is returned once, by its recipient alone, with or without its card', async () => {
    const chatId = await newChat(ali, sara);
    const [shown, gone] = [await transfer(ali, sara), await transfer(ali, sara)];
    await replaceWithTombstone(project, db.doc(paths.message(chatId, gone.refId)), 'expired');
    expect(await reasonOf(giveBack(ali, { ...shown, walletUserId: sara.id }))).toBe('not-allowed');
    expect(await reasonOf(giveBack(sara, { ...shown, walletUserId: noor.id }))).toBe('not-allowed');

    expect(await outcomesAtOnce(3, () => giveBack(sara, shown))).toEqual({
      ok: 1,
      'already-returned': 2,
    });
    const back = must(await giveBack(sara, gone));
    expect(await reasonOf(giveBack(ali, back))).toBe('not-allowed');
    expect(await balances(ali, sara)).toEqual([50_000, 50_000]);
    expect((await cardOf({ chatId, id: shown.refId })).state).toBe('returned');
    expect((await cardOf({ chatId, id: back.refId })).state).toBe('return');
    expect(await cardOf({ chatId, id: gone.refId })).toEqual({ kind: 'expired' });
  });
});

describe('a request', () => {
  const ask = (more) => newBill(ali, directChatId(ali.id, sara.id), [sara], 2000, more);

  test('is paid once by two devices at once, and only on its own terms', async () => {
    const bill = await ask({ note: 'Lunch' });
    expect(await reasonOf(pay(sara, bill, { amountIqd: 250 }))).toBe('invalid-request');
    expect(await reasonOf(pay(sara, bill, { payeeId: noor.id }))).toBe('invalid-request');
    expect(await outcomesAtOnce(2, () => pay(sara, bill))).toEqual({ ok: 1, 'bill-paid': 1 });
    expect(await balances(ali, sara)).toEqual([52_000, 48_000]);
    expect(await statesOf(bill)).toEqual(['paid']);
  });

  test('cannot be paid once declined, or cancelled while the payment is being planned', async () => {
    const [declined, cancelled] = [await ask(), await ask()];
    must(await change(sara, declined, 'decline'));
    expect(await reasonOf(pay(sara, declined))).toBe('bill-closed');

    // With no card, only the bill's own precondition can stop the payment.
    await db.doc(paths.message(cancelled.chatId, cancelled.id)).delete();
    const runTransaction = db.runTransaction.bind(db);
    jest
      .spyOn(db, 'runTransaction')
      .mockImplementationOnce((attempt, options) =>
        runTransaction(
          (writes) => attempt(writes).finally(() => change(ali, cancelled, 'close')),
          options,
        ),
      );
    expect(await reasonOf(pay(sara, cancelled))).toBe('bill-closed');
    expect(await balances(ali, sara)).toEqual([50_000, 50_000]);
  });

  test('is sent once for a form, is replaced if the form changes, and goes at most ten times a day to a chat', async () => {
    const sameDay = atExpiryOf({ expiresAt: Date.now() });
    const form = () => billOf(directChatId(ali.id, sara.id), [sara], 250);
    const send = (input = form()) => ali.act('wallet.sendBill', input, sameDay);
    const first = form();
    const { id } = must(await send(first));
    expect(must(await send(first))).toMatchObject({ id, isClosed: false });
    must(await send({ ...first, note: 'Changed after a lost reply' }));
    expect((await read(paths.bill(id))).isClosed).toBe(true);
    expect(await outcomesAtOnce(8, () => send())).toEqual({ ok: 8 });
    expect(await reasonOf(send())).toBe('too-many-requests');
  });

  test('follows both people’s privacy, and is closed by a block', async () => {
    const bill = await ask();
    const askAgain = () => reasonOf(ali.act('wallet.sendBill', billOf(bill.chatId, [sara], 250)));
    for (const [{ id }, setting, reason] of [
      [sara, 'whoCanPay', 'cannot-reach'],
      [sara, 'whoCanMessage', 'cannot-reach'],
      [ali, 'whoCanPay', 'bill-unpayable'],
    ]) {
      await db.doc(paths.settings(id)).update({ [setting]: 'nobody' });
      expect(await askAgain()).toBe(reason);
      await db.doc(paths.settings(id)).update({ [setting]: 'everyone' });
    }
    must(await setBlocked(sara, ali, true));
    expect((await pay(sara, bill)).ok).toBe(false);
    expect(await reasonOf(change(sara, bill, 'decline'))).toBe('bill-closed');
  });

  test('takes no money for someone who has been suspended or is leaving', async () => {
    const bill = await ask();
    await changeAccount(ali, { suspension: { until: null } });
    expect(await reasonOf(pay(sara, bill))).toBe('member-unavailable');
    await changeAccount(ali, { suspension: null, deletionRequestedAt: new Date() });
    expect(await reasonOf(pay(sara, bill))).toBe('cannot-reach');
    expect(await balances(ali, sara)).toEqual([50_000, 50_000]);
  });
});

describe('a collection', () => {
  test('splits a total, counts payments made at once, and shows one that is returned', async () => {
    const chatId = await newGroup(ali, [sara, noor]);
    const bill = await newBill(ali, chatId, [sara, noor, ali], 10_000, { split: 'total' });
    expect(bill.shares.map(({ amountIqd }) => amountIqd)).toEqual([3334, 3333, 3333]);
    const [receipt] = (await Promise.all([pay(sara, bill), pay(noor, bill)])).map(must);
    expect(await statesOf(bill)).toEqual(['own', 'paid', 'paid']);
    must(await giveBack(ali, receipt));
    expect(await statesOf(bill)).toEqual(['own', 'returned', 'paid']);
    expect(await balances(ali, sara, noor)).toEqual([53_333, 50_000, 46_667]);
  });

  test('takes cash with no money moving, asks only members, and outlives its group', async () => {
    const chatId = await newGroup(ali, [sara]);
    expect(await ali.act('wallet.sendBill', billOf(chatId, [sara, noor], 500))).toMatchObject({
      reason: 'bill-outsider',
      userId: noor.id,
    });
    const channelId = await newGroup(ali, [sara], { type: 'channel' });
    expect(await reasonOf(ali.act('wallet.sendBill', billOf(channelId, [sara], 500)))).toBe(
      'not-allowed',
    );

    const bill = await newBill(ali, chatId, [sara], 500);
    const markCash = (person, isPaid) => change(person, bill, 'cash', { userId: sara.id, isPaid });
    expect(await reasonOf(markCash(sara, true))).toBe('not-allowed');
    must(await markCash(ali, true));
    expect(await statesOf(bill)).toEqual(['cash']);
    expect(await reasonOf(pay(sara, bill))).toBe('bill-paid');
    expect(await balances(ali, sara)).toEqual([50_000, 50_000]);

    await closeDown(project, chatId);
    must(await markCash(ali, false));
    must(await pay(sara, bill));
    expect(await reasonOf(markCash(ali, false))).toBe('bill-paid');
    expect(await balances(ali, sara)).toEqual([50_500, 49_500]);
  });
});

describe('an Eidiya', () => {
  test('of 10 shares, opened by 100 people at once, pays exactly 10', async () => {
    const guests = await copiesOf(project, model, 100);
    const hold = await newEidiya(ali, await newGroup(ali, guests), 1000, 10);
    expect(await walletOf(ali)).toMatchObject({
      balanceIqd: 50_000,
      heldIqd: 10_000,
      dailySentIqd: 10_000,
    });

    // Each instance queues its own guests, so it takes several to race.
    const instances = Array.from({ length: 5 }, () => ({ ...project }));
    const rush = (index) => open(guests[index], hold, instances[index % instances.length]);
    expect(await outcomesAtOnce(100, rush)).toEqual({
      ok: 10,
      'eidiya-empty': 90,
    });
    const paid = await balances(...guests);
    expect(countBy(paid, String)).toEqual({ 0: 90, 1000: 10 });
    expect(new Set((await cardOf(hold)).openerIds)).toEqual(
      new Set(guests.filter((_, index) => paid[index]).map(({ id }) => id)),
    );
    expect(await walletOf(ali)).toMatchObject({ balanceIqd: 40_000, heldIqd: 0 });
  });

  test('is opened once by each who was there, and the rest is released after a day', async () => {
    const groupId = await newGroup(ali, [sara, noor]);
    await expect(newEidiya(ali, groupId, 1000, 3)).rejects.toThrow('eidiya-too-many-shares');
    const hold = await newEidiya(ali, groupId, 1000, 2);
    const [latecomer] = await copiesOf(project, model, 1);
    must(await ali.act('groups.add', { groupId, userIds: [latecomer.id] }));
    expect(await reasonOf(open(latecomer, hold))).toBe('eidiya-not-yours');

    const [first, second] = await Promise.all([open(sara, hold), open(sara, hold)]);
    expect(must(second)).toEqual(must(first));
    expect(await reasonOf(open(noor, hold, atExpiryOf(hold)))).toBe('eidiya-over');
    await expireHolds(atExpiryOf(hold));
    expect(await balances(ali, sara, noor)).toEqual([49_000, 51_000, 50_000]);
    expect((await walletOf(ali)).heldIqd).toBe(0);
  });

  test('strands nothing through a block, a suspension, a deletion or a closed group', async () => {
    const hold = await newEidiya(ali, await newGroup(ali, [sara, noor]), 1000, 2);
    must(await setBlocked(ali, sara, true));
    await changeAccount(noor, { deletionRequestedAt: new Date() });
    expect(await outcomesAtOnce(2, (index) => open([sara, noor][index], hold))).toEqual({
      'eidiya-out-of-reach': 2,
    });
    must(await setBlocked(ali, sara, false));
    must(await open(sara, hold));
    await closeDown(project, hold.chatId);

    await changeAccount(noor, { deletionRequestedAt: null });
    await changeAccount(ali, { suspension: { until: null } });
    expect(await reasonOf(open(noor, hold))).toBe('eidiya-out-of-reach');
    await expireHolds(atExpiryOf(hold));
    expect(await walletOf(ali)).toMatchObject({ balanceIqd: 49_000, heldIqd: 0 });
  });

  test('is no withdrawal, and reconcile names one whose shares do not add up', async () => {
    const hold = await newEidiya(ali, directChatId(ali.id, sara.id), 1000, 1);
    expect(await reasonOf(agent.act('agents.cashOut', cashOutOf(hold)))).toBe(
      'withdrawal-code-wrong',
    );
    expect(await reasonOf(ali.act('wallet.cancelWithdrawal', { holdId: hold.id }))).toBe(
      'withdrawal-code-wrong',
    );

    const path = paths.hold(ali.id, hold.id);
    await db.doc(path).update({ shareCount: 2 });
    expect((await reconcile(project)).differences).toEqual([
      { check: 'shares', path, foundIqd: 1000, expectedIqd: 2000 },
    ]);
    await db.doc(path).update({ shareCount: 1 });
  });
});

test('a moderator’s removal of a card ends its request, and releases its Eidiya', async () => {
  const conversationId = await newChat(ali, sara);
  const bill = await newBill(ali, conversationId, [sara], 500);
  const hold = await newEidiya(ali, conversationId, 1000, 1);
  for (const { id } of [bill, hold])
    await reportableMessage.remove(project, { conversationId, id });
  expect(await reasonOf(pay(sara, bill))).toBe('bill-closed');
  expect(await reasonOf(open(sara, hold))).toBe('eidiya-over');
  expect(await walletOf(ali)).toMatchObject({ balanceIqd: 50_000, heldIqd: 0 });
});
