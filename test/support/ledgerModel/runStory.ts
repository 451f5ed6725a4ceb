// Takes some books through a story beside the oracle, checking the invariants after every step.
import { sum, sumBy } from 'es-toolkit';
import { Oracle } from './oracle';
import { PAGES, PEOPLE } from './steps';

const total = (items) => sumBy(items, ({ amountIqd }) => amountIqd);

async function expectBalancedLedger(ledgerState, oracle) {
  const { wallets, floats, debts, issuedIqd } = await ledgerState.read();
  expect(debts).toEqual(oracle.debts);
  const ledgerAccounts = [...wallets, ...floats];
  const balances = ledgerAccounts.map(({ balanceIqd }) => balanceIqd);
  expect(balances).toEqual(ledgerAccounts.map(({ entries }) => total(entries)));
  expect(wallets.map(({ heldIqd }) => heldIqd)).toEqual(
    wallets.map(({ openHolds }) => total(openHolds)),
  );
  expect(sum(balances)).toBe(issuedIqd);

  expect([...balances, issuedIqd]).toEqual([
    ...oracle.balances,
    ...oracle.floats,
    oracle.issuedIqd,
  ]);
  expect(wallets.filter(({ balanceIqd, heldIqd }) => heldIqd > balanceIqd)).toEqual([]);
  return wallets;
}

const pick = (items, { earlier }) => items.at(-1 - (earlier % items.length));

/** What a step takes from earlier in the story, or nothing if the step cannot be made. */
function detailsOf(step, { holds, bills, moved, written, debts }) {
  const movedBy = (wanted) => moved.filter(({ kind }) => kind === wanted);
  const holdOf = (wanted) =>
    pick(
      holds.filter(({ kind }) => kind === wanted),
      step,
    );
  const guestOf = ({ owner }) => ({ actor: (owner + step.guest) % PEOPLE.length, other: owner });
  // A second cancellation or opening is the same request again, which "repeat" covers.
  switch (step.kind) {
    case 'cashOut':
    case 'holdCancellation': {
      const hold = holdOf('withdrawal');
      if (!hold || (step.kind === 'holdCancellation' && hold.state === 'cancelled')) return null;
      return {
        hold,
        actor: step.actor ?? hold.owner,
        other: hold.owner,
        amountIqd: hold.amountIqd,
      };
    }
    case 'eidiyaOpening': {
      const hold = holdOf('eidiya');
      if (!hold || hold.openedBy.includes(guestOf(hold).actor)) return null;
      return { hold, ...guestOf(hold), amountIqd: hold.shareIqd };
    }
    case 'billPayment': {
      const bill = pick(bills, step);
      return bill && { bill, ...guestOf(bill), amountIqd: bill.amountIqd };
    }
    case 'debtPayment': {
      const page = pick(written, step);
      if (page === undefined) return null;
      const amountIqd = Math.max(250, debts[page] + step.overIqd);
      return { page, actor: PAGES[page].customer, other: PAGES[page].keeper, amountIqd };
    }
    case 'return': {
      const transfer = pick(movedBy(step.of ?? 'transfer'), step);
      return (
        transfer && {
          transfer,
          page: transfer.page,
          actor: transfer.other,
          other: transfer.actor,
          amountIqd: transfer.amountIqd,
        }
      );
    }
    case 'reversal':
    case 'topUpReversal': {
      const original = pick(step.kind === 'reversal' ? moved : movedBy('topUp'), step);
      // Its agent could no longer ask.
      if (!original || (step.kind === 'topUpReversal' && original.isReturned)) return null;
      const { actor, other, amountIqd, balances, floats } = original;
      const wentToOther = balances[other] > 0;
      return {
        original,
        ...(wentToOther ? { actor: other, other: actor } : { actor, other: other ?? null }),
        side: !wentToOther && floats[actor] ? 'float' : 'wallet',
        amountIqd: step.isWhole === false ? Math.ceil(amountIqd / 3) : amountIqd,
      };
    }
    case 'eidiya':
      return { amountIqd: step.shareIqd * step.shareCount };
    default:
      return {};
  }
}

async function deliver(ledgerState, oracle, request) {
  const isLate = request.delivery === 'request late';
  const expected = isLate ? 'payment-abandoned' : oracle.verify(request);
  if (isLate) expect((await ledgerState.settle(request)).reason).toBe(expected);
  const outcome = await ledgerState.submit(request, oracle.now);
  expect(outcome.reason).toBe(expected);
  if (request.delivery === 'reply lost') expect(await ledgerState.settle(request)).toEqual(outcome);
  if (outcome.ok) oracle.apply(request, outcome.value);
  return outcome;
}

/** Resolves to what became of each request: its kind if it went through, else its refusal. */
export async function runStory(ledgerState, steps) {
  const oracle = new Oracle();
  const made = [];
  for (const [index, step] of steps.entries()) {
    if (step.kind === 'wait') {
      oracle.wait(step);
    } else if (step.kind === 'sweep') {
      await ledgerState.sweep(oracle.now);
    } else if (step.kind === 'line') {
      const page = step.actor * PEOPLE.length + ((step.actor + step.guest) % PEOPLE.length);
      await ledgerState.writeLine(page, step.isCash ? 'cash' : 'took', step.amountIqd);
      oracle.debts[page] += step.isCash ? -step.amountIqd : step.amountIqd;
      oracle.written.push(page);
    } else if (step.kind === 'bill' || step.kind === 'round') {
      const id = await (step.kind === 'bill'
        ? ledgerState.sendBill(step)
        : ledgerState.openRound(step));
      oracle.bills.push({ id, owner: step.actor, amountIqd: step.amountIqd, paidBy: [] });
    } else if (step.kind === 'billClosing') {
      const bill = pick(oracle.bills, step);
      if (bill) await ledgerState.closeBill(Object.assign(bill, { isClosed: true }));
    } else if (step.kind === 'restrict') {
      oracle.restrictions.push(step);
      await ledgerState.restrict(step, true);
    } else if (step.kind === 'lift') {
      for (const lifted of oracle.restrictions.splice(0)) await ledgerState.restrict(lifted, false);
    } else if (step.kind === 'repeat') {
      const { request, outcome } = made.at(-1 - (step.earlier % made.length));
      // Only a key that came from an app keeps a refusal.
      if (outcome.ok || request.delivery)
        expect(await ledgerState.submit(request, oracle.now)).toEqual(outcome);
    } else {
      const details = detailsOf(step, oracle);
      if (details) {
        const request = { ...step, ...details, key: `key-${index}` };
        made.push({ request, outcome: await deliver(ledgerState, oracle, request) });
      }
    }

    const wallets = await expectBalancedLedger(ledgerState, oracle);
    if (step.kind === 'sweep') {
      expect(wallets.map(({ heldIqd }) => heldIqd)).toEqual(
        wallets.map((_, owner) => total(oracle.pendingOf(owner))),
      );
    }
  }
  return made.map(({ request, outcome }) => outcome.reason ?? request.kind);
}
