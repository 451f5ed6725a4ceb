// What a seed decides: who meets each fault, in what order, and what they send and pay meanwhile.
import fc from 'fast-check';
import { FAULTS } from './faults';

export const PEOPLE = 3;
const FAULT_NAMES = Object.keys(FAULTS);

const anotherPerson = fc.integer({ min: 1, max: PEOPLE - 1 });
const message = fc.record({
  to: fc.option(anotherPerson, { nil: 'group', freq: 3 }),
  group: fc.nat(1),
  pauseMs: fc.nat(15),
});
const payment = fc.record({ to: anotherPerson, amountIqd: fc.integer({ min: 250, max: 5000 }) });
const exactly = (count, item) => fc.array(item, { minLength: count, maxLength: count });

/** The part of `total` that falls to one of several, so that the parts add up. */
export const shareOf = (total, among, index) => Math.floor((total + index) / among);

const draw = (arbitrary, seed) => fc.sample(fc.noBias(arbitrary), { seed, numRuns: 1 })[0];

/** Deals from a shuffled pack, so that no fault comes again before every other has come. */
export function dealFaults(seed, count = FAULT_NAMES.length) {
  const pack = fc.shuffledSubarray(FAULT_NAMES, { minLength: FAULT_NAMES.length });
  return draw(exactly(Math.ceil(count / FAULT_NAMES.length), pack), seed)
    .flat()
    .slice(0, count);
}

export function planRound(seed, { faults, messages, payments }) {
  if (Math.min(messages, payments) < faults.length)
    throw new Error(`Each of a round’s ${faults.length} faults needs a message and a payment.`);

  const episodes = faults.map((fault, index) =>
    fc.record({
      fault: fc.constant(fault),
      who: fc.constant(index % PEOPLE),
      startsAfterMs: fc.nat(60),
      lastsMs: fc.nat(600),
      lags: fc.record({
        listenLagMs: fc.integer({ min: 50, max: 200 }),
        writeLagMs: fc.integer({ min: 100, max: 300 }),
      }),
      glance: fc.record({ chat: fc.nat(4), rowCount: fc.nat(20) }),
      restarts: fc.boolean(),
      messages: exactly(shareOf(messages, faults.length, index), message),
      payments: exactly(shareOf(payments, faults.length, index), payment),
    }),
  );
  return draw(fc.tuple(...episodes), seed);
}
