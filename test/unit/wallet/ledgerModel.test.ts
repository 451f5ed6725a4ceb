import fc from 'fast-check';
import { lineOfEntry, newLine } from '@domain/debts/line';
import { blankPage, withLine } from '@domain/debts/page';
import { paths } from '@domain/paths';
import { refuse, succeed } from '@domain/result';
import { roundOf } from '@domain/sulfa/rounds';
import { divide } from '@domain/wallet/bill';
import { heldIqdOf } from '@domain/wallet/hold';
import { planMovement } from '@domain/wallet/planner';
import { DEFAULT_TIERS } from '@domain/wallet/tiers';
import { EMPTY_WALLET } from '@domain/wallet/wallet';
import { runStory } from '../../support/ledgerModel/runStory';
import {
  NEIGHBOURHOOD_STEPS,
  PAGES,
  PEOPLE,
  REMEDY_STEPS,
  stories,
} from '../../support/ledgerModel/steps';

/** Books in memory, which do whatever the planner says and nothing else. */
function plannedLedger() {
  const holds = [];
  const bills = [];
  const pages = PAGES.map(({ keeper, customer }, pageId) => ({
    ...blankPage({ keeperId: keeper, pageId }, 0),
    customerId: customer,
    isLinked: true,
  }));
  const outcomes = new Map();
  const ledgerAccounts = {
    wallet: PEOPLE.map(() => ({ ...EMPTY_WALLET, entries: [] })),
    float: PEOPLE.map(() => ({ balanceIqd: 0, entries: [] })),
  };
  const openHoldsOf = (owner) =>
    holds.filter(({ userId, state }) => userId === owner && state === 'pending');
  const fundsOf = (owner) => ({
    wallet: ledgerAccounts.wallet[owner],
    floatIqd: ledgerAccounts.float[owner].balanceIqd,
    limits: DEFAULT_TIERS[ledgerAccounts.wallet[owner].isBasic ? 'basic' : 'standard'],
  });
  let issuedIqd = 0;
  let isPaused = false;

  function move(movement, now) {
    const { actorId, payeeId, holdId, billId, refId, side = 'wallet' } = movement;
    const wallet = ledgerAccounts.wallet[actorId];
    const funds = {
      ...fundsOf(actorId),
      isPaused,
      counterparty: PEOPLE.includes(payeeId) ? fundsOf(payeeId) : undefined,
      openHolds: openHoldsOf(actorId),
      namedHold: holds[holdId],
      namedBill: bills[billId],
      namedPage: pages[movement.pageId],
      namedEntry: ledgerAccounts[side][actorId].entries.find((entry) => entry.refId === refId),
    };
    if (movement.kind === 'topUpReversal') funds.namedEntry.returnRequest = 'asked';
    const planned = planMovement(movement, funds, now);
    if (!planned.ok) return planned;

    const { changedBill, returnedEntry, dailyCash } = planned.value;
    const postings = planned.value.postings.map((posting) => ({
      ...posting,
      createdAt: now,
      refId: `ref-${outcomes.size}`,
    }));
    const { opensHold, changedHolds = [], dailySentIqd } = planned.value;
    for (const { ledgerAccount, ...entry } of postings) {
      ledgerAccounts[ledgerAccount.kind][ledgerAccount.ownerId].balanceIqd += entry.amountIqd;
      ledgerAccounts[ledgerAccount.kind][ledgerAccount.ownerId].entries.push(entry);
    }
    for (const hold of changedHolds) {
      ledgerAccounts.wallet[hold.userId].heldIqd -= heldIqdOf(holds[hold.id]) - heldIqdOf(hold);
      holds[hold.id] = hold;
    }
    if (opensHold) {
      wallet.heldIqd += opensHold.amountIqd;
      holds.push({ ...opensHold, id: holds.length });
    }
    const page = pages.find(
      ({ keeperId, id }) => paths.debtPage(keeperId, id) === postings[0]?.debtPagePath,
    );
    const receipt = { ...postings[0], walletUserId: actorId, createdAt: now };
    if (page) pages[page.id] = withLine(page, lineOfEntry(receipt, page.keeperId));
    if (changedBill) bills[changedBill.id] = changedBill;
    if (returnedEntry) returnedEntry.isReturned = true;
    if (dailySentIqd) Object.assign(wallet, { dailySentIqd, lastSentAt: now });
    if (dailyCash) ledgerAccounts.wallet[dailyCash.userId].dailyCash = dailyCash;
    issuedIqd += planned.value.issuedIqd ?? 0;
    return succeed(opensHold ? holds.at(-1) : postings[0]);
  }

  const onceFor = (key, decide) => outcomes.get(key) ?? outcomes.set(key, decide()).get(key);
  return {
    submit: ({ key, actor, other, hold, bill, transfer, ...rest }, now) =>
      onceFor(key, () =>
        move(
          {
            ...rest,
            actorId: actor,
            payeeId: other,
            memberId: other,
            holdId: hold?.id,
            billId: bill?.id,
            pageId: rest.page,
            refId: (transfer ?? rest.original)?.refId,
          },
          now,
        ),
      ),
    sendBill({ actor, amountIqd }) {
      const shares = divide({ userIds: PEOPLE, split: 'each', amountIqd }, actor).value;
      return bills.push({ id: bills.length, organiserId: actor, shares }) - 1;
    },
    openRound: ({ actor, amountIqd }) =>
      bills.push({
        ...roundOf({ id: 's', chatId: 'group-g', memberIds: PEOPLE, amountIqd }, actor),
        id: bills.length,
      }) - 1,
    writeLine: (page, kind, amountIqd) =>
      (pages[page] = withLine(pages[page], newLine({ kind, amountIqd }, 0))),
    restrict({ how, actor }, isOn) {
      const field = { ownFreeze: 'freeze', operatorFreeze: 'isFrozenByOperator', basic: 'isBasic' }[
        how
      ];
      if (field) ledgerAccounts.wallet[actor][field] = isOn;
      else isPaused = isOn;
    },
    closeBill: ({ id }) => (bills[id].isClosed = true),
    settle: ({ key }) => onceFor(key, () => refuse('payment-abandoned')),
    sweep: (now) =>
      holds.forEach(({ id, userId }) =>
        move({ kind: 'holdExpiry', actorId: userId, holdId: id }, now),
      ),
    read: () => ({
      wallets: ledgerAccounts.wallet.map((wallet, owner) => ({
        ...wallet,
        openHolds: openHoldsOf(owner),
      })),
      floats: ledgerAccounts.float,
      debts: pages.map(({ owedIqd }) => owedIqd),
      issuedIqd,
    }),
  };
}

test('the planner keeps the books balanced through 6,000 mixed operations', async () => {
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(stories(200, REMEDY_STEPS), async (steps) => {
      for (const outcome of await runStory(plannedLedger(), steps)) seen.add(outcome);
    }),
    { seed: 964, numRuns: 30 },
  );
  // The stories prove little unless they reach these movements and refusals.
  expect([...seen].sort()).toEqual([
    'already-returned',
    'amount-above-maximum',
    'amount-below-minimum',
    'bill-closed',
    'bill-paid',
    'billPayment',
    'cash-out-limit',
    'cashOut',
    'daily-limit',
    'eidiya',
    'eidiya-empty',
    'eidiya-over',
    'eidiyaOpening',
    'floatFunding',
    'floatRedemption',
    'frozen-by-operator',
    'gift',
    'holdCancellation',
    'insufficient-balance',
    'insufficient-float',
    'member-unavailable',
    'money-paused',
    'payment-abandoned',
    'return',
    'reversal',
    'share-too-small',
    'topUp',
    'topUpReversal',
    'transfer',
    'wallet-frozen',
    'wallet-limit',
    'withdrawal',
    'withdrawal-cancelled',
    'withdrawal-completed',
    'withdrawal-expired',
    'yourself',
  ]);
});

test('it also keeps every debt right, among book payments and rounds', async () => {
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(stories(200, [...REMEDY_STEPS, ...NEIGHBOURHOOD_STEPS]), async (steps) => {
      for (const outcome of await runStory(plannedLedger(), steps)) seen.add(outcome);
    }),
    { seed: 1, numRuns: 10 },
  );
  expect([...seen]).toEqual(
    expect.arrayContaining([
      'billPayment',
      'debtPayment',
      'more-than-owed',
      'nothing-owed',
      'return',
      'reversal',
    ]),
  );
});

test('a sixth withdrawal waits until one of the five has expired', async () => {
  const withdrawal = { kind: 'withdrawal', actor: 2, amountIqd: 250 };
  const [opening] = fc.sample(stories(0), 1);
  const expiry = { kind: 'wait', until: 'expiry', offsetMs: 0 };
  const outcomes = await runStory(plannedLedger(), [
    ...opening,
    ...Array(6).fill(withdrawal),
    expiry,
    withdrawal,
  ]);
  expect(outcomes.slice(-3)).toEqual(['withdrawal', 'too-many-withdrawals', 'withdrawal']);
});
