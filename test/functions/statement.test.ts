// Statements, and what a payment by scanning shows of its payer.
import { isNameOnly } from '@domain/activity/activity';
import { collections } from '@domain/paths';
import { must } from '../../dev/samples/builders';
import { signed } from '../support/money';
import { newNeighbourhood } from '../support/neighbourhood';

const { project, getAgent, newNeighbours } = newNeighbourhood();
const ALWAYS = { from: '2000-01-01', to: '2999-12-31' };

const at = (time) => ({ ...project, now: () => Date.parse(`${time}+03:00`) });
const statementOf = async (member, dates, kind = 'wallet', after = null) =>
  must(await member.act('wallet.readStatement', { kind, dates, after }));
const amountsIn = ({ openingIqd, rows }) => [
  openingIqd,
  ...rows.map(({ entry }) => entry.amountIqd),
];

test('a statement is cut at Baghdad’s midnights, for a wallet and for a float', async () => {
  const [[member], agent] = await Promise.all([newNeighbours(0), getAgent()]);
  const times = [
    '2025-02-28T23:59:59',
    '2025-03-01T00:00',
    '2025-03-31T23:59:59',
    '2025-04-01T00:00',
  ];
  for (const [index, time] of times.entries())
    must(
      await agent.act(
        'agents.topUp',
        signed({ memberId: member.id, amountIqd: 1000 * (index + 1) }),
        at(time),
      ),
    );

  const march = { from: '2025-03-01', to: '2025-03-31' };
  expect(amountsIn(await statementOf(member, march))).toEqual([1000, 3000, 2000]);
  expect(amountsIn(await statementOf(agent, march, 'float')).slice(1)).toEqual([-3000, -2000]);
  expect(amountsIn(await statementOf(member, { from: '2025-05-01', to: '2025-05-01' }))).toEqual([
    10_000,
  ]);
  expect(amountsIn(await statementOf(member, march, 'float'))).toEqual([0]);
  const reversed = { kind: 'wallet', dates: { from: march.to, to: march.from }, after: null };
  expect((await member.act('wallet.readStatement', reversed)).reason).toBe('dates-reversed');

  const { refId: id, createdAt } = (await statementOf(member, march)).rows[0].entry;
  expect(amountsIn(await statementOf(member, march, 'wallet', { id, at: createdAt }))).toEqual([
    1000, 2000,
  ]);
});

test('a stranger who scans stays a name to the shop, through asking back and the return', async () => {
  const [shop, stranger, friend] = await newNeighbours(0, 1000, 1000);
  must(await friend.act('people.setContact', { userId: shop.id, isContact: true }));
  const scanAndPay = async (payer) =>
    must(
      await payer.act(
        'wallet.transfer',
        signed({ payeeId: shop.id, amountIqd: 500, note: '', isScanned: true }),
      ),
    );
  await scanAndPay(friend);
  const { refId } = await scanAndPay(stranger);
  must(await stranger.act('wallet.askForReturn', { refId }));
  must(await shop.act('wallet.returnPayment', signed({ refId, payeeId: stranger.id })));

  const hasUsernames = async (member) =>
    (await statementOf(member, ALWAYS)).rows.map(
      ({ counterparty }) => counterparty.username !== '',
    );
  expect(await hasUsernames(shop)).toEqual([false, false, true]);
  expect(await hasUsernames(stranger)).toEqual([true, true, true]);
  const told = await project.db
    .collection(collections.activity(shop.id))
    .orderBy('createdAt')
    .get();
  expect(told.docs.map((item) => isNameOnly(item.data()))).toEqual([false, true, true]);
});
