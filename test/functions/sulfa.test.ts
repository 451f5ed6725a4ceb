// A sulfa from its proposal to its end, in a project whose books no other test touches.
import { collections, paths } from '@domain/paths';
import { debtsAfter, isComplete, roundIdOf } from '@domain/sulfa/rounds';
import { DAY_MS } from '@domain/time';
import { purgeChatMoney } from '@functions/chatMoney/takeDown';
import { purgeSulfas } from '@functions/sulfa/endSulfa';
import { advanceSulfas } from '@functions/sulfa/rounds';
import { must } from '../../dev/samples/builders';
import { yearsAgo } from '../support/fixtures';
import { newGroups } from '../support/groups';
import { newNeighbourhood } from '../support/neighbourhood';
import {
  answer,
  passDays,
  proposeSulfa,
  roundPaymentOf,
  startSulfa,
  sulfaOf,
} from '../support/sulfa';

const { project, newNeighbours, balanceOf, eventsOf, setAccount, differences } = newNeighbourhood();
const { db } = project;

let circle, ali, sara, noor, chatId;
beforeEach(async () => {
  [ali, sara, noor] = circle = await newNeighbours(5000, 5000, 5000);
  [chatId] = await newGroups(project, circle, 1);
  await db.doc(paths.conversation(chatId)).update({ type: 'group', timerSeconds: null });
});

const current = async ({ id }) => (await db.doc(paths.sulfa(id)).get()).data();
const pay = async (member, sulfa, turn) =>
  (await member.act('wallet.payBill', roundPaymentOf(sulfa, turn))).reason;
const changeRound = async (member, { id }, turn, change) =>
  (await member.act('wallet.changeBill', { billId: roundIdOf(id, turn), change })).reason;
const balances = () => Promise.all(circle.map(balanceOf));

async function billsOf({ id }) {
  const { docs } = await db.collection(collections.bills).where('sulfaId', '==', id).get();
  return docs.map((bill) => bill.data());
}

test('it starts once all have accepted, opens each round once, and leaves everyone even', async () => {
  const proposed = await proposeSulfa(chatId, circle, { period: 'week', isDrawn: true });
  expect(await billsOf(proposed)).toEqual([]);
  (await Promise.all([sara, noor, noor].map((one) => answer(one, proposed, 'accept')))).forEach(
    must,
  );
  const sulfa = await current(proposed);
  expect([...sulfa.memberIds].sort()).toEqual([...proposed.memberIds].sort());

  const counts = [];
  for (const days of [6, 7, 14, 21]) {
    const later = { ...project, now: () => Date.now() + days * DAY_MS };
    await Promise.all([advanceSulfas(later), advanceSulfas(later)]);
    counts.push((await billsOf(sulfa)).length);
  }
  expect(counts).toEqual([1, 2, 3, 3]);
  for (const [position, receiverId] of sulfa.memberIds.entries())
    for (const payer of circle.filter(({ id }) => id !== receiverId))
      await pay(payer, sulfa, position + 1);
  expect(isComplete(sulfa, await billsOf(sulfa))).toBe(true);
  expect(await balances()).toEqual([5000, 5000, 5000]);
  expect(await differences()).toEqual([]);
});

test('a teenager can neither propose nor accept one, and one refusal calls it off', async () => {
  await setAccount(noor, { birthDate: yearsAgo(15) });
  expect((await noor.act('sulfa.propose', sulfaOf(chatId, circle))).reason).toBe('adults-only');
  const sulfa = await proposeSulfa(chatId, circle);
  expect((await answer(noor, sulfa, 'accept')).reason).toBe('adults-only');
  must(await answer(noor, sulfa, 'decline'));
  expect((await answer(sara, sulfa, 'accept')).reason).toBe('sulfa-over');
  expect(await eventsOf(sara)).toEqual(['proposed', 'cancelled']);
});

test('only the receiver marks cash, nobody ends a round, and only the unpaid are reminded', async () => {
  const sulfa = await startSulfa(chatId, circle);
  const cash = { kind: 'cash', userId: sara.id, isPaid: true };
  expect([
    await changeRound(sara, sulfa, 1, cash),
    await changeRound(sara, sulfa, 1, { kind: 'decline' }),
    await changeRound(ali, sulfa, 1, { kind: 'close' }),
    await changeRound(ali, sulfa, 1, cash),
  ]).toEqual(['not-allowed', 'not-allowed', 'not-allowed', undefined]);

  const now = Date.now();
  const stopped = { ...project, now: () => now };
  const remind = async () => (await ali.act('sulfa.remind', { sulfaId: sulfa.id }, stopped)).reason;
  expect([await remind(), await remind()]).toEqual([undefined, 'already-reminded']);
  await passDays(sulfa, 3, project);
  await passDays(sulfa, 1, project);
  expect(await eventsOf(sara)).toEqual(['proposed', 'roundOpened']);
  expect(await eventsOf(noor)).toEqual(['proposed', 'roundOpened', 'reminder', 'reminder']);
});

test('after a stop, only what is owed back can be paid, and paying it leaves everyone even', async () => {
  const sulfa = await startSulfa(chatId, circle);
  await pay(noor, sulfa, 1);
  await passDays(sulfa, 31, project);
  await pay(ali, sulfa, 2);
  must(await answer(noor, sulfa, 'stop'));
  await passDays(sulfa, 31, project);

  const debts = debtsAfter(await billsOf(sulfa)).map(({ fromId, toId }) => [fromId, toId]);
  expect(debts).toEqual([
    [ali.id, noor.id],
    [sara.id, ali.id],
  ]);
  expect([await pay(noor, sulfa, 2), await pay(sara, sulfa, 3)]).toEqual([
    'not-allowed',
    'not-allowed',
  ]);
  expect([await pay(ali, sulfa, 3), await pay(sara, sulfa, 1)]).toEqual([undefined, undefined]);
  expect(debtsAfter(await billsOf(sulfa))).toEqual([]);
  expect(await balances()).toEqual([5000, 5000, 5000]);
});

test('a block stops no round, a freeze or a suspension leaves it due, and a purge stops the sulfa', async () => {
  const sulfa = await startSulfa(chatId, circle);
  must(await ali.act('people.setBlocked', { userId: sara.id, isBlocked: true }));
  await setAccount(ali, { suspension: { until: new Date(Date.now() + DAY_MS) } });
  expect(await pay(sara, sulfa, 1)).toBe('member-unavailable');
  await setAccount(ali, { suspension: null });
  must(await noor.act('wallet.freeze', {}));
  expect([await pay(sara, sulfa, 1), await pay(noor, sulfa, 1)]).toEqual([
    undefined,
    'wallet-frozen',
  ]);

  await purgeSulfas(project, ali.id);
  await purgeChatMoney(project, ali.id);
  expect(await current(sulfa)).toMatchObject({ state: 'stopped', nextRoundAt: null });
  expect(debtsAfter(await billsOf(sulfa))).toEqual([
    { fromId: ali.id, toId: sara.id, amountIqd: 1000 },
  ]);
  expect(await balances()).toEqual([6000, 4000, 5000]);
});
