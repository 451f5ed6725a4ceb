import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { paths } from '@domain/paths';
import { fundFloat, redeemFloat } from '@functions/admin/cash';
import { expireHolds } from '@functions/ledger/expireHolds';
import { reconcile } from '@functions/ledger/reconcile';
import { must } from '../../dev/samples/builders';
import { newBill } from '../support/chatMoney';
import { newGroup } from '../support/groups';
import { runStory } from '../support/ledgerModel/runStory';
import { AGENTS, GIFT_PRICE_IQD, PEOPLE, stories } from '../support/ledgerModel/steps';
import { givingOf, makeAgent, newGift, newMemberOf, newProject, signed } from '../support/money';

async function realLedger(project) {
  const people = await Promise.all(PEOPLE.map(() => newMemberOf(project)));
  await Promise.all(AGENTS.map((agent) => makeAgent(people[agent], 0, {}, project)));
  const gift = await newGift(GIFT_PRICE_IQD, project);
  const chatId = await newGroup(people[0], people);
  const at = (now) => ({ ...project, now: () => now });

  return {
    submit(
      { key, kind, actor, other, amountIqd, shareIqd, shareCount, hold, bill, transfer },
      now,
    ) {
      const pay = (action, input) =>
        people[actor].act(action, signed({ ...input, idempotencyKey: key }), at(now));
      const floatChange = { agentId: people[actor].id, amountIqd, voucher: key };
      const otherId = people[other]?.id;
      return {
        transfer: () => pay('wallet.transfer', { payeeId: otherId, amountIqd, note: '' }),
        gift: () => pay('wallet.sendGift', givingOf(gift, people[other])),
        return: () => pay('wallet.returnPayment', { payeeId: otherId, refId: transfer.refId }),
        billPayment: () => pay('wallet.payBill', { payeeId: otherId, amountIqd, billId: bill.id }),
        eidiya: () => pay('wallet.sendEidiya', { chatId, shareIqd, shareCount, greeting: '' }),
        eidiyaOpening: () => people[actor].act('wallet.openEidiya', { holdId: hold.id }, at(now)),
        withdrawal: () => pay('wallet.withdraw', { amountIqd }),
        holdCancellation: () =>
          people[actor].act('wallet.cancelWithdrawal', { holdId: hold.id }, at(now)),
        topUp: () => pay('agents.topUp', { memberId: otherId, amountIqd }),
        cashOut: () => pay('agents.cashOut', { memberId: otherId, amountIqd, holdId: hold.id }),
        floatFunding: () => fundFloat(at(now), floatChange),
        floatRedemption: () => redeemFloat(at(now), floatChange),
      }[kind]();
    },
    sendBill: async ({ actor, amountIqd }) =>
      (await newBill(people[actor], chatId, people, amountIqd)).id,
    closeBill: async ({ id: billId, owner }) =>
      must(await people[owner].act('wallet.changeBill', { billId, change: { kind: 'close' } })),
    settle: async ({ key, actor }) =>
      must(await people[actor].act('wallet.settle', { idempotencyKey: key })).outcome,
    sweep: (now) => expireHolds(at(now)),
    async read() {
      const groups = ['wallets', 'floats', 'ledger', 'holds', 'issuance'];
      const stored = (
        await Promise.all(groups.map((group) => project.db.collectionGroup(group).get()))
      ).flatMap(({ docs }) => docs);
      const under = (prefix) =>
        stored.filter(({ ref }) => ref.path.startsWith(prefix)).map((doc) => doc.data());
      function ledgerAccountAt(path) {
        const {
          balanceIqd,
          floatIqd = 0,
          heldIqd,
        } = stored.find(({ ref }) => ref.path === path)?.data() ?? {};
        const openHolds = under(`${path}/holds/`).filter(({ state }) => state === 'pending');
        return {
          balanceIqd: balanceIqd ?? floatIqd,
          heldIqd,
          openHolds,
          entries: under(`${path}/ledger/`),
        };
      }
      return {
        wallets: people.map(({ id }) => ledgerAccountAt(paths.wallet(id))),
        floats: people.map(({ id }) => ledgerAccountAt(paths.float(id))),
        issuedIqd: sumBy(under('issuance/'), ({ amountIqd }) => amountIqd),
      };
    },
  };
}

test('the real functions keep the books balanced through 70 mixed operations', async () => {
  const project = newProject();
  // A seed whose short story reaches everything below.
  const [steps] = fc.sample(stories(60), { seed: 7222, numRuns: 1 });
  expect(await runStory(await realLedger(project), steps)).toEqual(
    expect.arrayContaining([
      'billPayment',
      'cashOut',
      'daily-limit',
      'eidiya',
      'eidiyaOpening',
      'floatRedemption',
      'gift',
      'holdCancellation',
      'payment-abandoned',
      'return',
      'transfer',
      'withdrawal-expired',
    ]),
  );
  expect((await reconcile(project)).differences).toEqual([]);
});
