import fc from 'fast-check';
import { planMovement } from '@domain/wallet/planner';
import { EMPTY_WALLET } from '@domain/wallet/wallet';

const MIDNIGHT = Date.parse('2027-03-10T00:00:00+03:00');

const plan = (amountIqd, wallet, now = MIDNIGHT) =>
  planMovement(
    { kind: 'transfer', actorId: 'payer', payeeId: 'payee', amountIqd, note: '' },
    { wallet: { ...EMPTY_WALLET, ...wallet }, floatIqd: 0, openHolds: [] },
    now,
  );

test('held money cannot be spent', () => {
  expect(plan(3001, { balanceIqd: 5000, heldIqd: 2000 }).reason).toBe('insufficient-balance');
  expect(plan(3000, { balanceIqd: 5000, heldIqd: 2000 }).ok).toBe(true);
});

test('the daily limit says what is left, and starts again at midnight in Baghdad', () => {
  const wallet = { balanceIqd: 9_000_000, dailySentIqd: 2_999_500, lastSentAt: MIDNIGHT - 5000 };
  expect(plan(750, wallet, MIDNIGHT - 1)).toEqual({
    ok: false,
    reason: 'daily-limit',
    amountIqd: 500,
  });
  expect(plan(500, wallet, MIDNIGHT - 1).value.dailySentIqd).toBe(3_000_000);
  expect(plan(750, wallet, MIDNIGHT).value.dailySentIqd).toBe(750);
});

test('a transfer is planned exactly when it is allowed, and neither makes nor destroys a dinar', () => {
  const amounts = fc.oneof(fc.integer({ min: -500, max: 1_100_000 }), fc.double());
  fc.assert(
    fc.property(amounts, fc.nat(1_200_000), (amountIqd, balanceIqd) => {
      const planned = plan(amountIqd, { balanceIqd });
      const isAllowed =
        Number.isInteger(amountIqd) && amountIqd >= 250 && amountIqd <= Math.min(balanceIqd, 1e6);
      expect(planned.ok && planned.value.postings.map((posting) => posting.amountIqd)).toEqual(
        isAllowed && [-amountIqd, amountIqd],
      );
    }),
  );
});

test('a top-up needs float, and an agent cannot serve themselves', () => {
  const topUp = (memberId, floatIqd) =>
    planMovement(
      { kind: 'topUp', actorId: 'agent', memberId, amountIqd: 1000 },
      { floatIqd, wallet: EMPTY_WALLET },
      0,
    );
  expect(topUp('member', 999).reason).toBe('insufficient-float');
  expect(topUp('agent', 1000).reason).toBe('yourself');
  expect(topUp('member', 1000).value.postings).toMatchObject([
    { ledgerAccount: { kind: 'float', ownerId: 'agent' }, amountIqd: -1000 },
    { ledgerAccount: { kind: 'wallet', ownerId: 'member' }, amountIqd: 1000 },
  ]);
});
