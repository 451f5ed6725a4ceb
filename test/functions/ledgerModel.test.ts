import { sortBy, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { paths } from '@domain/paths';
import { fundFloat, redeemFloat } from '@functions/admin/cash';
import { setFrozen, setMoneyPaused } from '@functions/admin/remedies';
import { expireHolds } from '@functions/ledger/expireHolds';
import { reconcile } from '@functions/ledger/reconcile';
import { must } from '../../dev/samples/builders';
import { newBill } from '../support/chatMoney';
import { PIN } from '../support/fixtures';
import { newGroup } from '../support/groups';
import { runStory } from '../support/ledgerModel/runStory';
import { AGENTS, GIFT_PRICE_IQD, PEOPLE, stories } from '../support/ledgerModel/steps';
import {
  givingOf,
  makeAgent,
  newGift,
  newMemberOf,
  newProject,
  reverseWithApproval,
  signed,
} from '../support/money';

async function realLedger(project) {
  const people = await Promise.all(PEOPLE.map(() => newMemberOf(project)));
  await Promise.all(AGENTS.map((agent) => makeAgent(people[agent], 0, {}, project)));
  const gift = await newGift(GIFT_PRICE_IQD, project);
  const chatId = await newGroup(people[0], people);
  const at = (now) => ({ ...project, now: () => now });
  const reversals = new Map();

  return {
    submit(
      { key, kind, actor, other, amountIqd, shareIqd, shareCount, hold, bill, transfer, original },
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
        // A reversal has no key of the operator's: a second one is a new request, and is refused.
        reversal: () =>
          reversals.get(key) ??
          reversals.set(key, reverseWithApproval(at(now), original.refId, amountIqd)).get(key),
        async topUpReversal() {
          const { refId } = original;
          await people[other].act('agents.askToReverse', { refId }, at(original.at));
          return pay('wallet.approveReversal', { refId, payeeId: otherId });
        },
      }[kind]();
    },
    restrict({ how, actor }, isOn) {
      const { id, phone, act } = people[actor];
      return {
        pause: () => setMoneyPaused(project, isOn),
        operatorFreeze: () => setFrozen(project, id, isOn),
        ownFreeze: () => (isOn ? act('wallet.freeze', {}) : act('wallet.unfreeze', { pin: PIN })),
        basic: () => project.db.doc(paths.account(id)).update({ phone: isOn ? null : phone }),
      }[how]();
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
        const entries = sortBy(under(`${path}/ledger/`), ['sequence']);
        let runningIqd = 0;
        expect(entries.map(({ sequence, balanceAfterIqd }) => [sequence, balanceAfterIqd])).toEqual(
          entries.map(({ amountIqd }, index) => [index + 1, (runningIqd += amountIqd)]),
        );
        return { balanceIqd: balanceIqd ?? floatIqd, heldIqd, openHolds, entries };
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

test('the real functions obey pauses, freezes and tiers, and reverse each kind of movement', async () => {
  const pay = (kind, actor, other, amountIqd) => ({ kind, actor, other, amountIqd });
  const restrict = (how, actor = 0) => [{ kind: 'restrict', how, actor }];
  const latest = (kind, more?) => ({ kind, earlier: 0, ...more });
  const open = latest('eidiyaOpening', { guest: 1 });
  const cashOut = latest('cashOut', { actor: 0 });
  const lift = [{ kind: 'lift' }];
  const script = [
    [pay('transfer', 3, 2, 400_000), 'transfer'],
    [{ kind: 'eidiya', actor: 2, shareIqd: 1000, shareCount: 2 }, 'eidiya'],
    [pay('withdrawal', 3, undefined, 600_000), 'withdrawal'],
    restrict('pause'),
    [pay('topUp', 0, 2, 250), 'money-paused'],
    [open, 'money-paused'],
    [pay('floatRedemption', 0, undefined, 900), 'floatRedemption'],
    [latest('reversal'), 'reversal'],
    lift,
    restrict('operatorFreeze', 3),
    [pay('transfer', 3, 2, 250), 'frozen-by-operator'],
    [pay('transfer', 2, 3, 250), 'member-unavailable'],
    [cashOut, 'member-unavailable'],
    lift,
    restrict('basic', 3),
    [open, 'wallet-limit'],
    [pay('topUp', 0, 3, 250), 'member-unavailable'],
    [pay('withdrawal', 3, undefined, 250), 'cash-out-limit'],
    [latest('return'), 'return'],
    [cashOut, 'cashOut'],
    [latest('reversal', { isWhole: false }), 'reversal'],
    [latest('reversal'), 'already-returned'],
    [pay('withdrawal', 3, undefined, 100_000), 'withdrawal'],
    [pay('transfer', 3, 2, 1_000_000), 'transfer'],
    [latest('topUpReversal'), 'insufficient-balance'],
    restrict('operatorFreeze', 2),
    [latest('reversal'), 'reversal'],
    [latest('topUpReversal'), 'topUpReversal'],
    lift,
    [open, 'eidiyaOpening'],
    [latest('reversal'), 'reversal'],
  ];
  const project = newProject();
  const [opening] = fc.sample(stories(0), 1);
  const steps = [...opening, ...script.map(([step]) => step)];
  expect((await runStory(await realLedger(project), steps)).slice(opening.length)).toEqual(
    script.flatMap(([, outcome]) => outcome ?? []),
  );
  expect((await reconcile(project)).differences).toEqual([]);
});
