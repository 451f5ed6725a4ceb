import { collections, paths } from '@domain/paths';
import { DAY_MS } from '@domain/time';
import { tierSettingsSchema } from '@domain/wallet/tiers';
import { forgetIdentity } from '@functions/admin/remedies';
import { closeAccount } from '@functions/deletion/closeAccount';
import { reconcile } from '@functions/ledger/reconcile';
import { digest } from '@functions/platform/digest';
import { must } from '../../dev/samples/builders';
import { reasonOf } from '../support/devices';
import { PIN, yearsAgo } from '../support/fixtures';
import { cashOutOf, makeAgent, newMemberOf, newProject, signed } from '../support/money';
import { outcomesAtOnce } from '../support/outcomes';

const NOW = Date.now();
const project = { ...newProject(), now: () => NOW };
const tomorrow = { ...project, now: () => NOW + DAY_MS };
const UNAVAILABLE = { ok: false, reason: 'member-unavailable' };
let agent;

beforeAll(async () => {
  agent = await makeAgent(await newMemberOf(project), 50_000_000, {}, project);
});
afterAll(async () => expect((await reconcile(project)).differences).toEqual([]));

const topUp = ({ id: memberId }, amountIqd, on?) =>
  agent.act('agents.topUp', signed({ memberId, amountIqd }), on);
const showCard = ({ id: memberId }, cardNumber) =>
  reasonOf(agent.act('agents.checkIdentity', { memberId, cardNumber, pin: PIN }));

test('a teenager takes in and cashes out 500,000 IQD a day, and is told when money cannot arrive', async () => {
  const teenager = await newMemberOf(project, { birthDate: yearsAgo(14) });
  const withdraw = (amountIqd) => teenager.act('wallet.withdraw', signed({ amountIqd }));
  must(await topUp(teenager, 500_000));
  must(await agent.act('agents.cashOut', cashOutOf(must(await withdraw(400_000)))));
  expect(await topUp(teenager, 250)).toEqual(UNAVAILABLE);
  const told = await project.db.collection(collections.activity(teenager.id)).get();
  expect(told.docs.map((item) => item.get('kind'))).toContain('limitReached');

  expect(await topUp(teenager, 400_001, tomorrow)).toEqual(UNAVAILABLE);
  must(await topUp(teenager, 400_000, tomorrow));
  expect(await showCard(teenager, '201312345678')).toBe('identity-not-eligible');
});

test('payments that race from several servers never pass the cap, and no payer learns of it', async () => {
  const [payee, ...payers] = await Promise.all([0, 1, 2, 3, 4].map(() => newMemberOf(project)));
  await project.db.doc(paths.account(payee.id)).update({ phone: null });
  for (const payer of payers) must(await topUp(payer, 200_000));
  const transfers = payers.map(() => signed({ payeeId: payee.id, amountIqd: 200_000, note: '' }));
  const answers = await Promise.all(
    payers.map((payer, index) => payer.act('wallet.transfer', transfers[index], { ...project })),
  );
  expect(answers.filter(({ ok }) => !ok)).toEqual([UNAVAILABLE, UNAVAILABLE]);
  expect(answers.flatMap(({ value }) => value?.balanceAfterIqd ?? [])).toEqual([0, 0]);
});

test('the operator’s settings replace only the figures that they give', async () => {
  const member = await newMemberOf(project);
  const strict = {
    ...project,
    tiers: tierSettingsSchema.parse({ standard: { balanceIqd: 1000 } }),
  };
  expect(await topUp(member, 1001, strict)).toEqual(UNAVAILABLE);
  expect(must(await member.act('wallet.getTiers', {}, strict))).toMatchObject({
    basic: { balanceIqd: 500_000 },
    standard: { balanceIqd: 1000, dailyCashInIqd: 5_000_000, dailyCashOutIqd: 5_000_000 },
  });
  expect(tierSettingsSchema.safeParse({ standard: { balance: 1000 } }).success).toBe(false);
});

test('an identity card raises one wallet’s limits, is kept only as a keyed hash, and can be freed', async () => {
  const members = await Promise.all([newMemberOf(project), newMemberOf(project)]);
  const spellings = ['199012345678', '١٩٩٠ ١٢٣٤ ٥٦٧٨'];
  const answers = await Promise.all(members.map((one, index) => showCard(one, spellings[index])));
  expect([...answers].sort()).toEqual(['identity-card-taken', 'ok']);
  const [holder, other] = answers[0] === 'ok' ? members : members.reverse();
  expect([
    await showCard(holder, spellings[1]),
    await showCard(holder, '199087654321'),
    await showCard(other, '1990'),
    await showCard(agent, '199087654321'),
  ]).toEqual(['ok', 'identity-card-other', 'identity-card-invalid', 'yourself']);

  expect(await outcomesAtOnce(6, () => topUp(holder, 1_000_000))).toEqual({ ok: 6 });
  expect(await outcomesAtOnce(6, () => topUp(other, 1_000_000))).toEqual({
    ok: 5,
    'member-unavailable': 1,
  });
  const cards = project.db.collection(collections.identityCards);
  const [card] = (await cards.get()).docs;
  expect(Object.keys(card.data()).sort()).toEqual(['agentId', 'createdAt', 'userId']);
  expect([spellings[0], `identity:${spellings[0]}`].map(digest)).not.toContain(card.id);

  must(await forgetIdentity(project, holder.id));
  expect(await topUp(holder, 250, tomorrow)).toEqual(UNAVAILABLE);
  expect(await showCard(other, spellings[0])).toBe('ok');
  must(await other.act('account.requestDeletion', { pin: PIN }));
  await closeAccount({ ...project, now: () => NOW + 30 * DAY_MS }, other.id);
  expect((await cards.get()).empty).toBe(true);
});
