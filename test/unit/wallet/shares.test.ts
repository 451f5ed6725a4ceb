import fc from 'fast-check';
import { divide, MAX_BILL_SHARES, sumOfShares } from '@domain/wallet/bill';
import { parseShareCount } from '@domain/wallet/eidiya';
import { planMovement } from '@domain/wallet/planner';
import { EMPTY_WALLET } from '@domain/wallet/wallet';

const split = (userIds, amountIqd) => divide({ userIds, split: 'total', amountIqd }, 'me');

test('a total is split into whole dinars that add up to it and differ by at most one', () => {
  const sizes = fc.integer({ min: 1, max: MAX_BILL_SHARES });
  fc.assert(
    fc.property(sizes, fc.nat(999_750), (size, extraIqd) => {
      const totalIqd = 250 * size + extraIqd;
      const { value: shares } = split(
        Array.from({ length: size }, (_, at) => `u${at}`),
        totalIqd,
      );
      const amounts = shares.map(({ amountIqd }) => amountIqd);
      expect(sumOfShares(shares)).toBe(totalIqd);
      expect(amounts.every(Number.isInteger)).toBe(true);
      expect(Math.max(...amounts) - Math.min(...amounts)).toBeLessThanOrEqual(1);
    }),
  );
});

test.each([
  [['me'], 1000, 'bill-needs-payer'],
  [['a', 'b'], 499, 'share-too-small'],
  [['a', 'b'], -1000, 'share-too-small'],
  [['a', 'b'], 1000.5, 'amount-fraction'],
  [['a', 'b'], 2_000_001, 'share-too-large'],
  [['a', 'a'], 2_000_000, 'share-too-large'],
])('%j cannot split %d', (userIds, amountIqd, reason) => {
  expect(split(userIds, amountIqd).reason).toBe(reason);
});

test.each([
  ['10', 10],
  [' ١٠ ', 10],
  ['\u200f۱۰', 10],
  ['', 'eidiya-share-count'],
  ['2.5', 'eidiya-share-count'],
  ['1e1', 'eidiya-share-count'],
  ['101', 'eidiya-share-count'],
  ['13', 'eidiya-too-many-shares'],
])('%j shares for 12 guests is %s', (typed, expected) => {
  const { value, reason } = parseShareCount(typed, 12);
  expect(value ?? reason).toBe(expected);
});

test.each([
  [2, 25_000, undefined],
  [2, 249, 'share-too-small'],
  [2, 250.5, 'amount-fraction'],
  [0, 250, 'eidiya-share-count'],
  [2, 25_001, 'insufficient-balance'],
  [2, 500_001, 'amount-above-maximum'],
])('an Eidiya of %d shares of %d, from 50,000, meets %s', (shareCount, shareIqd, reason) => {
  const funds = { wallet: { ...EMPTY_WALLET, balanceIqd: 50_000 }, openHolds: [] };
  expect(planMovement({ kind: 'eidiya', shareIqd, shareCount }, funds, 0).reason).toBe(reason);
});
