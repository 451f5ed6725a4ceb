// What can happen to the books, as fast-check draws it. People are numbers, and the first two are agents.
import fc from 'fast-check';
import { HOUR_MS } from '@domain/time';

export const PEOPLE = [0, 1, 2, 3];
export const AGENTS = [0, 1];
/** Everyone has a page in everyone's book. */
export const PAGES = PEOPLE.flatMap((keeper) => PEOPLE.map((customer) => ({ keeper, customer })));
export const GIFT_PRICE_IQD = 600_000;

const person = fc.constantFrom(...PEOPLE);
const agent = fc.constantFrom(...AGENTS);
const amountIqd = fc.oneof(
  fc.integer({ min: 250, max: 400_000 }),
  fc.constantFrom(249, 250, 900_000, 1_000_000, 1_000_000, 1_000_000, 1_000_001),
);
const delivery = fc.constantFrom(
  'answered',
  'answered',
  'answered',
  'answered',
  'reply lost',
  'reply lost',
  'request late',
);
/** Counted back from the latest. */
const earlier = fc.nat(3);
/** Counted on from whoever sent the bill or the Eidiya. */
const guest = fc.integer({ min: 1, max: 3 });

const step = (weight, kind, fields = {}) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
});

const PAYMENT_STEPS = [
  step(14, 'transfer', { actor: person, other: person, amountIqd, delivery }),
  step(5, 'gift', {
    actor: person,
    other: person,
    amountIqd: fc.constant(GIFT_PRICE_IQD),
    delivery,
  }),
  step(4, 'return', { earlier, delivery }),
  step(2, 'bill', { actor: person, amountIqd: fc.integer({ min: 250, max: 1_000_000 }) }),
  step(5, 'billPayment', { earlier, guest, delivery }),
  step(1, 'billClosing', { earlier }),
  step(4, 'eidiya', { actor: person, shareIqd: amountIqd, shareCount: guest, delivery }),
  step(7, 'eidiyaOpening', { earlier, guest }),
  step(6, 'topUp', { actor: agent, other: person, amountIqd, delivery }),
  step(7, 'withdrawal', { actor: person, amountIqd, delivery }),
  step(6, 'cashOut', { actor: agent, earlier, delivery }),
  step(2, 'holdCancellation', { earlier }),
  step(2, 'floatFunding', { actor: agent, amountIqd: fc.integer({ min: 1, max: 3_000_000 }) }),
  step(1, 'floatRedemption', { actor: agent, amountIqd }),
  step(4, 'repeat', { earlier: fc.nat(20) }),
  step(1, 'sweep'),
  step(2, 'wait', {
    until: fc.constantFrom('midnight', 'expiry'),
    offsetMs: fc.constantFrom(-1, 0, HOUR_MS),
  }),
];

/** `lift` ends every restriction. `basic` is the lowest tier, whatever the wallet already holds. */
export const REMEDY_STEPS = [
  step(7, 'restrict', {
    actor: person,
    how: fc.constantFrom('pause', 'ownFreeze', 'operatorFreeze', 'basic', 'basic'),
  }),
  step(4, 'lift'),
  step(6, 'reversal', { earlier: fc.nat(8), isWhole: fc.boolean() }),
  step(3, 'topUpReversal', { earlier, delivery }),
];

/** `line` is written by `actor` on the page of a guest. A `round` is paid as a bill. */
export const NEIGHBOURHOOD_STEPS = [
  step(8, 'line', {
    actor: person,
    guest,
    amountIqd: fc.integer({ min: 250, max: 900_000 }),
    isCash: fc.constantFrom(false, false, true),
  }),
  step(12, 'debtPayment', { earlier, overIqd: fc.constantFrom(0, 0, -5000, 1), delivery }),
  step(4, 'return', { of: fc.constant('debtPayment'), earlier, delivery }),
  step(3, 'round', { actor: person, amountIqd: fc.integer({ min: 250, max: 1_000_000 }) }),
];

const OPENING = [
  ...AGENTS.map((actor) => ({ kind: 'floatFunding', actor, amountIqd: 6_000_000 })),
  ...[...PEOPLE, ...PEOPLE].map((other) => ({
    kind: 'topUp',
    actor: (other + 1) % 2,
    other,
    amountIqd: 1_000_000,
  })),
];

export const stories = (length, moreSteps = []) =>
  fc
    .array(fc.oneof(...PAYMENT_STEPS, ...moreSteps), { minLength: length, maxLength: length })
    .map((steps) => [...OPENING, ...steps]);
