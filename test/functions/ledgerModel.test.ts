import { sortBy, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { paths } from '@domain/paths';
import { roundIdOf } from '@domain/sulfa/rounds';
import { fundFloat, redeemFloat } from '@functions/admin/cash';
import { setFrozen, setMoneyPaused } from '@functions/admin/remedies';
import { expireHolds } from '@functions/ledger/expireHolds';
import { reconcile } from '@functions/ledger/reconcile';
import { must } from '../../dev/samples/builders';
import { newBill } from '../support/chatMoney';
import { newPage, writeLine } from '../support/debts';
import { PIN } from '../support/fixtures';
import { newGroup } from '../support/groups';
import { runStory } from '../support/ledgerModel/runStory';
import { AGENTS, GIFT_PRICE_IQD, PAGES, PEOPLE, stories } from '../support/ledgerModel/steps';
import {
  givingOf,
  makeAgent,
  newGift,
  newMemberOf,
  newProject,
  reverseWithApproval,
  signed,
} from '../support/money';
import { startSulfa } from '../support/sulfa';

async function realLedger(project) {
  const people = await Promise.all(PEOPLE.map(() => newMemberOf(project)));
  await Promise.all(AGENTS.map((agent) => makeAgent(people[agent], 0, {}, project)));
  const gift = await newGift(GIFT_PRICE_IQD, project);
  const chatId = await newGroup(people[0], people);
  const at = (now) => ({ ...project, now: () => now });
  const reversals = new Map();
  const pages = [];

  return {
    submit(
      {
        key,
        kind,
        actor,
        other,
        amountIqd,
        shareIqd,
        shareCount,
        hold,
        bill,
        page,
        transfer,
        original,
      },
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
        debtPayment: () =>
          pay('wallet.payDebt', { payeeId: otherId, amountIqd, pageId: pages[page].pageId }),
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
    async openRound({ actor, amountIqd }) {
      const circle = [...people.slice(actor), ...people.slice(0, actor)];
      return roundIdOf((await startSulfa(chatId, circle, { amountIqd })).id, 1);
    },
    async writeLine(page, ...line) {
      const [keeper, customer] = [people[PAGES[page].keeper], people[PAGES[page].customer]];
      await writeLine(keeper, (pages[page] ??= await newPage(keeper, { customer })), ...line);
    },
    closeBill: async ({ id: billId, owner }) =>
      must(await people[owner].act('wallet.changeBill', { billId, change: { kind: 'close' } })),
    settle: async ({ key, actor }) =>
      must(await people[actor].act('wallet.settle', { idempotencyKey: key })).outcome,
    sweep: (now) => expireHolds(at(now)),
    async read() {
      const groups = ['wallets', 'floats', 'ledger', 'holds', 'issuance', 'debtPages', 'debtLines'];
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
      function debtOn({ keeperId, pageId }) {
        const [{ owedIqd }, ...lines] = under(paths.debtPage(keeperId, pageId));
        expect(owedIqd).toBe(sumBy(lines, ({ amountIqd }) => amountIqd));
        return owedIqd;
      }
      return {
        debts: PAGES.map((_, page) => (pages[page] ? debtOn(pages[page]) : 0)),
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

/** Each line of the script is a step, with its outcome if it is a request. */
async function expectOutcomes(script) {
  const project = newProject();
  const [opening] = fc.sample(stories(0), 1);
  const steps = [...opening, ...script.map(([step]) => step)];
  expect((await runStory(await realLedger(project), steps)).slice(opening.length)).toEqual(
    script.flatMap(([, outcome]) => outcome ?? []),
  );
  expect((await reconcile(project)).differences).toEqual([]);
  return project;
}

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
  await expectOutcomes(script);
});

test('the real functions keep debts and rounds in step with the ledger, which reconcile checks', async () => {
  const line = (amountIqd, isCash?) => [{ kind: 'line', actor: 2, guest: 1, amountIqd, isCash }];
  const payDebt = (overIqd, delivery?) => ({ kind: 'debtPayment', earlier: 0, overIqd, delivery });
  const payRound = (guest) => ({ kind: 'billPayment', earlier: 0, guest });
  const reversal = (isWhole) => [{ kind: 'reversal', earlier: 0, isWhole }, 'reversal'];
  const project = await expectOutcomes([
    line(90_000),
    [payDebt(1), 'more-than-owed'],
    [payDebt(-60_000, 'reply lost'), 'debtPayment'],
    reversal(false),
    [payDebt(0, 'request late'), 'payment-abandoned'],
    line(10_000, true),
    [payDebt(0), 'debtPayment'],
    [payDebt(0), 'nothing-owed'],
    [{ kind: 'return', of: 'debtPayment', earlier: 0 }, 'return'],
    [{ kind: 'round', actor: 1, amountIqd: 50_000 }],
    [{ kind: 'restrict', how: 'pause', actor: 0 }],
    [payDebt(0), 'money-paused'],
    [payRound(1), 'money-paused'],
    reversal(true),
    [{ kind: 'lift' }],
    [payRound(1), 'billPayment'],
    [payRound(1), 'bill-paid'],
    [payRound(2), 'billPayment'],
    reversal(true),
  ]);

  const first = async (query) => (await query.limit(1).get()).docs[0].ref;
  const lines = project.db.collectionGroup('debtLines');
  await (await first(lines.where('kind', '==', 'wallet'))).delete();
  await (await first(project.db.collection('bills'))).update({ shares: [] });
  const { differences } = await reconcile(project, { isFull: true });
  expect(differences.map(({ check, path }) => `${check} ${path.split('/')[0]}`)).toEqual([
    'paid bills',
    'debt debtBooks',
    'paid debtBooks',
  ]);
});
