// Takes some books through a story beside the oracle, checking the invariants after every step.
import { sum, sumBy } from 'es-toolkit';
import { Oracle } from './oracle';

const total = (items) => sumBy(items, ({ amountIqd }) => amountIqd);

async function expectBalancedBooks(books, oracle) {
  const { wallets, floats, issuedIqd } = await books.read();
  const purses = [...wallets, ...floats];
  const balances = purses.map(({ balanceIqd }) => balanceIqd);
  expect(balances).toEqual(purses.map(({ entries }) => total(entries)));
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

function requestOf(step, key, { holds }) {
  if (step.kind !== 'cashOut' && step.kind !== 'holdCancellation') return { ...step, key };
  const hold = holds.at(-1 - (step.earlier % holds.length));
  return (
    hold && { actor: hold.owner, ...step, key, hold, other: hold.owner, amountIqd: hold.amountIqd }
  );
}

async function deliver(books, oracle, request) {
  const isLate = request.delivery === 'request late';
  const expected = isLate ? 'payment-abandoned' : oracle.judge(request);
  if (isLate) expect((await books.settle(request)).reason).toBe(expected);
  const outcome = await books.submit(request, oracle.now);
  expect(outcome.reason).toBe(expected);
  if (request.delivery === 'reply lost') expect(await books.settle(request)).toEqual(outcome);
  if (outcome.ok) oracle.apply(request, outcome.value);
  return outcome;
}

/** Resolves to what became of each request: its kind if it went through, else its refusal. */
export async function runStory(books, steps) {
  const oracle = new Oracle();
  const made = [];
  for (const [index, step] of steps.entries()) {
    if (step.kind === 'wait') {
      oracle.wait(step);
    } else if (step.kind === 'sweep') {
      await books.sweep(oracle.now);
    } else if (step.kind === 'repeat') {
      const { request, outcome } = made.at(-1 - (step.earlier % made.length));
      expect(await books.submit(request, oracle.now)).toEqual(outcome);
    } else {
      const request = requestOf(step, `key-${index}`, oracle);
      // A second cancellation is the same request again, which "repeat" covers.
      if (request && !(step.kind === 'holdCancellation' && request.hold.state === 'cancelled')) {
        made.push({ request, outcome: await deliver(books, oracle, request) });
      }
    }

    const wallets = await expectBalancedBooks(books, oracle);
    if (step.kind === 'sweep') {
      expect(wallets.map(({ heldIqd }) => heldIqd)).toEqual(
        wallets.map((_, owner) => total(oracle.pendingOf(owner))),
      );
    }
  }
  return made.map(({ request, outcome }) => outcome.reason ?? request.kind);
}
