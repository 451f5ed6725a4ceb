import { collections, paths } from '@domain/paths';
import { DAY_MS } from '@domain/time';
import { isOpen } from '@domain/wallet/bill';
import { expireHolds } from '@functions/ledger/expireHolds';
import { reconcile } from '@functions/ledger/reconcile';
import { must } from '../../dev/samples/builders';
import { newBill, newEidiya, paymentOf } from '../support/chatMoney';
import { newTimedProject, reasonOf } from '../support/devices';
import { newChat, PIN, yearsAgo } from '../support/fixtures';
import { newGroup } from '../support/groups';
import { exhibitsOf, fileReport, newCase } from '../support/moderation';
import { cashOutOf, givingOf, newGift, newWithdrawal, signed } from '../support/money';

let project, agent, pass, signIn, newOwner, read, balanceOf, ali, sara;

beforeAll(async () => {
  ({ project, agent, pass, signIn, newOwner, read, balanceOf } = await newTimedProject());
});
beforeEach(async () => {
  [ali, sara] = await Promise.all([1, 2].map(() => newOwner({ pin: PIN, balanceIqd: 50_000 })));
});
afterAll(async () => expect((await reconcile(project)).differences).toEqual([]));

const pay = (payer, { id: payeeId }) =>
  payer.act('wallet.transfer', signed({ payeeId, amountIqd: 1000, note: 'Taxi' }));
const giveBack = (payee, { refId, walletUserId: payeeId }) =>
  reasonOf(payee.act('wallet.returnPayment', signed({ refId, payeeId })));
const cashOut = (hold) => reasonOf(agent.act('agents.cashOut', cashOutOf(hold)));
const open = (guest, { id: holdId }) => reasonOf(guest.act('wallet.openEidiya', { holdId }));

async function newsOf({ id }) {
  const { docs } = await project.db.collection(collections.activity(id)).get();
  const news = docs.map((item) => item.data()).filter(({ kind }) => kind !== 'money');
  return news.map(({ kind, amountIqd }) => `${kind} ${amountIqd}`).sort();
}

describe('a frozen wallet', () => {
  test('receives, lets nothing out, even what was held, and thaws only with the PIN', async () => {
    const hold = await newWithdrawal(ali, 5000);
    const eidiya = await newEidiya(ali, await newChat(ali, sara), 500, 1);
    const tryAll = async () => [
      await reasonOf(pay(ali, sara)),
      await cashOut(hold),
      await open(sara, eidiya),
    ];
    must(await ali.act('wallet.freeze'));
    must(await pay(sara, ali));
    expect(await reasonOf(ali.act('wallet.unfreeze', { pin: '000000' }))).toBe('pin-wrong');
    expect(await tryAll()).toEqual(['wallet-frozen', 'member-unavailable', 'member-unavailable']);
    expect(await balanceOf(ali)).toBe(51_000);
    must(await ali.act('wallet.unfreeze', { pin: PIN }));
    expect(await tryAll()).toEqual(['ok', 'ok', 'ok']);
  });

  test('is not thawed by a first PIN from a newer device', async () => {
    const owner = await newOwner();
    const intruder = await signIn(owner.phone);
    for (const device of [intruder, owner, intruder]) must(await device.act('wallet.freeze'));
    must(await intruder.act('account.createPin', { pin: PIN }));
    expect(await reasonOf(intruder.act('wallet.unfreeze', { pin: PIN }))).toBe('pin-too-new');
  });
});

test('a withdrawal’s code is never good while a device that lacks the PIN could have read it', async () => {
  const hold = await newWithdrawal(ali, 5000);
  const newer = await signIn(ali.phone);
  expect(await cashOut(hold)).toBe('withdrawal-exposed');
  expect(await reasonOf(ali.act('wallet.withdraw', signed({ amountIqd: 500 })))).toBe(
    'device-unconfirmed',
  );
  must(await pay(newer, sara));
  expect(await cashOut(await newWithdrawal(ali, 500))).toBe('ok');
});

test('a payer learns that they have never paid someone, and that they joined this week', async () => {
  const check = async () => must(await ali.act('wallet.checkPayee', { payeeId: sara.id }));
  must(await pay(sara, ali));
  expect(await check()).toEqual({ isFirstPayment: true, isNewMember: true });
  must(await pay(ali, sara));
  pass(7 * DAY_MS);
  expect(await check()).toEqual({ isFirstPayment: false, isNewMember: false });
});

test('a payment is asked back once, and can be returned even after it was declined', async () => {
  const paid = must(await pay(ali, sara));
  const { refId } = paid;
  expect(await reasonOf(sara.act('wallet.declineReturn', { refId }))).toBe('not-allowed');
  for (let repeat = 0; repeat < 2; repeat += 1) {
    must(await ali.act('wallet.askForReturn', { refId }));
    must(await sara.act('wallet.declineReturn', { refId }));
  }
  expect([await newsOf(sara), await newsOf(ali)]).toEqual([
    ['returnAsked 1000'],
    ['returnDeclined 1000'],
  ]);
  expect(await giveBack(sara, paid)).toBe('ok');
  expect(await reasonOf(ali.act('wallet.askForReturn', { refId }))).toBe('already-returned');
});

test('a teenager gets a mistaken payment back from a stranger', async () => {
  const teenager = await newOwner({ pin: PIN, balanceIqd: 1000, birthDate: yearsAgo(15) });
  expect(await giveBack(sara, must(await pay(teenager, sara)))).toBe('ok');
  expect([await balanceOf(teenager), await reasonOf(pay(sara, teenager))]).toEqual([
    1000,
    'cannot-reach',
  ]);
});

test('a reported payment gives moderators its entry and the payer’s words', async () => {
  const { refId: id } = must(await pay(ali, sara));
  const target = { type: 'payment', id };
  expect(await reasonOf(fileReport(sara, target))).toBe('not-allowed');
  expect(await reasonOf(fileReport(ali, target, { words: 'x'.repeat(1001) }))).toBe(
    'report-too-long',
  );
  const reported = await newCase(ali, target, { words: 'The phone never came' }, project);
  expect(reported.authorId).toBe(sara.id);
  const exhibits = await exhibitsOf(reported, project);
  expect(exhibits[0].detail).not.toHaveProperty('balanceAfterIqd');
  expect(exhibits).toMatchObject([
    { text: 'The phone never came', detail: { refId: id, amountIqd: -1000, note: 'Taxi' } },
  ]);
});

test('someone suspended for good is neither paid nor given a gift', async () => {
  const suspend = (until) =>
    project.db.doc(paths.account(sara.id)).update({ suspension: { until } });
  await suspend(null);
  const giving = ali.act('wallet.sendGift', givingOf(await newGift(250, project), sara));
  expect([await reasonOf(giving), await reasonOf(pay(ali, sara))]).toEqual([
    'member-unavailable',
    'member-unavailable',
  ]);
  await suspend(new Date(project.now() + DAY_MS));
  expect(await reasonOf(pay(ali, sara))).toBe('ok');
});

test('someone who is out of a group cannot open its Eidiya, and what expires is said to be free', async () => {
  const groupId = await newGroup(ali, [sara]);
  const eidiya = await newEidiya(ali, groupId, 500, 1);
  await newWithdrawal(ali, 5000);
  must(await sara.act('groups.leave', { groupId }));
  expect(await open(sara, eidiya)).toBe('eidiya-not-yours');
  pass(1);
  must(await ali.act('groups.add', { groupId, userIds: [sara.id] }));
  expect(await open(sara, eidiya)).toBe('eidiya-not-yours');
  pass(DAY_MS);
  await expireHolds(project);
  expect(await newsOf(ali)).toEqual(['eidiyaExpired 500', 'withdrawalExpired 5000']);
});

test('undoing "Got cash" keeps a decline, and a returned share reopens its collection', async () => {
  const groupId = await newGroup(ali, [sara]);
  const change = async (who, { id: billId }, made) =>
    must(await who.act('wallet.changeBill', { billId, change: made }));
  const declined = await newBill(ali, groupId, [sara], 500);
  await change(sara, declined, { kind: 'decline' });
  for (const isPaid of [true, false])
    await change(ali, declined, { kind: 'cash', userId: sara.id, isPaid });
  expect(await read(paths.bill(declined.id))).toMatchObject({
    shares: [{ state: 'declined' }],
    dueIds: [],
  });

  const bill = await newBill(ali, groupId, [ali, sara], 500);
  await giveBack(ali, must(await sara.act('wallet.payBill', paymentOf(bill))));
  expect(isOpen(await read(paths.bill(bill.id)))).toBe(true);
  must(await sara.act('wallet.payBill', paymentOf(bill)));
  expect((await read(paths.bill(bill.id))).dueIds).toEqual([]);
});
