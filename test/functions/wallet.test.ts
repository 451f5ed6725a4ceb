import { randomUUID } from 'node:crypto';
import { setTimeout as wait } from 'node:timers/promises';
import { sumBy } from 'es-toolkit';
import { paths } from '@domain/paths';
import { MINUTE_MS } from '@domain/time';
import { must } from '../../dev/samples/builders';
import { outcomesAtOnce } from '../support/outcomes';
import {
  balanceOf,
  db,
  fund,
  ledgerOf,
  newMember,
  PIN,
  read,
  serverAt,
  suspend,
  yearsAgo,
} from '../support/fixtures';

async function payerWith(balanceIqd, payeeDetails = {}) {
  const [payer, payee] = await Promise.all([newMember({ balanceIqd }), newMember(payeeDetails)]);
  const pay = (amountIqd, overrides = {}, on = undefined) =>
    payer.act(
      'wallet.transfer',
      {
        payeeId: payee.id,
        amountIqd,
        note: '',
        pin: PIN,
        idempotencyKey: randomUUID(),
        ...overrides,
      },
      on,
    );
  async function expectBalances(...expected) {
    expect(await Promise.all([payer, payee].map(balanceOf))).toEqual(expected);
    const ledgers = await Promise.all([payer, payee].map(ledgerOf));
    expect(ledgers.map((entries) => sumBy(entries, (entry) => entry.amountIqd))).toEqual(expected);
  }
  return { payer, payee, pay, expectBalances };
}

test('a transfer posts two entries under one reference', async () => {
  const { payer, payee, pay, expectBalances } = await payerWith(5000);
  const { refId } = must(await pay(2000, { note: ' المولدة\u202e\n' }));
  const shared = { refId, note: 'المولدة' };
  expect((await ledgerOf(payer)).at(-1)).toMatchObject({
    ...shared,
    type: 'transferOut',
    amountIqd: -2000,
    counterpartyId: payee.id,
  });
  expect(await ledgerOf(payee)).toMatchObject([
    { ...shared, type: 'transferIn', amountIqd: 2000, counterpartyId: payer.id },
  ]);
  await expectBalances(3000, 2000);
});

test('each refusal names its cause and moves nothing', async () => {
  const { payer, payee, pay, expectBalances } = await payerWith(5000);
  const reasonFor = async (...request) => (await pay(...request)).reason;
  expect(await reasonFor(5001)).toBe('insufficient-balance');
  expect(await reasonFor(249)).toBe('amount-below-minimum');
  expect(await reasonFor(1_000_001)).toBe('amount-above-maximum');
  expect(await reasonFor(-1000)).toBe('amount-negative');
  expect(await reasonFor(250.5)).toBe('amount-fraction');
  expect(await reasonFor('1000')).toBe('invalid-request');
  expect(await reasonFor(1000, { note: 'x'.repeat(141) })).toBe('note-too-long');
  expect(await reasonFor(1000, { pin: '000000' })).toBe('pin-wrong');
  expect(await reasonFor(1000, { pin: null })).toBe('invalid-request');
  expect(await reasonFor(1000, { payeeId: payer.id })).toBe('yourself');
  expect(await reasonFor(1000, { payeeId: randomUUID() })).toBe('person-not-found');

  await db.doc(paths.account(payee.id)).update({ deletionRequestedAt: new Date() });
  expect(await reasonFor(1000)).toBe('cannot-reach');
  await suspend(payer);
  expect(await reasonFor(1000)).toBe('suspended');
  await expectBalances(5000, 0);
});

test('money does not reach a teenager from a stranger, or anyone across a block', async () => {
  const { payer, payee, pay, expectBalances } = await payerWith(5000, { birthDate: yearsAgo(15) });
  expect((await pay(250)).reason).toBe('cannot-reach');
  must(await payee.act('people.setContact', { userId: payer.id, isContact: true }));
  must(await pay(250));
  must(await payee.act('people.setBlocked', { userId: payer.id, isBlocked: true }));
  expect((await pay(250, { note: 'answer me' })).reason).toBe('cannot-reach');
  await expectBalances(4750, 250);
});

test('a member with no PIN is asked to create one', async () => {
  const [payer, payee] = await Promise.all([
    newMember({ balanceIqd: 500, pin: undefined }),
    newMember(),
  ]);
  const request = { payeeId: payee.id, amountIqd: 250, note: '', pin: PIN, idempotencyKey: 'a' };
  expect((await payer.act('wallet.transfer', request)).reason).toBe('pin-not-set');
});

test('3,000,000 go in a day, even at once, and more after midnight in Baghdad', async () => {
  const { pay, expectBalances } = await payerWith(5_000_000);
  const midnight = Date.parse('2040-03-10T00:00:00+03:00');
  expect(await outcomesAtOnce(5, () => pay(1_000_000, {}, serverAt(midnight - 1)))).toEqual({
    ok: 3,
    'daily-limit': 2,
  });
  must(await pay(1_000_000, {}, serverAt(midnight)));
  await expectBalances(1_000_000, 4_000_000);
});

describe('at once', () => {
  test('50 debits with funds for 30 pay exactly 30', async () => {
    const { pay, expectBalances } = await payerWith(30_000);
    expect(await outcomesAtOnce(50, () => pay(1000))).toEqual({
      ok: 30,
      'insufficient-balance': 20,
    });
    await expectBalances(0, 30_000);
  });

  test('of 50 wrong PINs 5 are judged, and the wallet locks for 30 minutes', async () => {
    const { payer, pay, expectBalances } = await payerWith(5000);
    const lockedAt = Date.now();
    const guess = (index) => pay(1000, { pin: String(100_000 + index) }, serverAt(lockedAt));
    expect(await outcomesAtOnce(50, guess)).toEqual({ 'pin-wrong': 4, 'pin-locked': 46 });
    expect((await read(paths.pinRecord(payer.id))).revision).toBe(5);

    expect((await pay(1000, {}, serverAt(lockedAt + 30 * MINUTE_MS - 1))).reason).toBe(
      'pin-locked',
    );
    must(await pay(1000, {}, serverAt(lockedAt + 30 * MINUTE_MS)));
    await expectBalances(4000, 1000);
  });

  test('one key sent 50 times pays once, and every reply is the same receipt', async () => {
    const { pay, expectBalances } = await payerWith(5000);
    const replies = await Promise.all(
      Array.from({ length: 50 }, () => pay(3000, { idempotencyKey: 'once' })),
    );
    expect(replies).toEqual(Array(50).fill({ ok: true, value: replies[0].value }));
    await expectBalances(2000, 3000);
  });

  test('two people paying each other lose nothing', async () => {
    const { payer, payee, pay, expectBalances } = await payerWith(5000, { balanceIqd: 5000 });
    const payBack = () =>
      payee.act('wallet.transfer', {
        payeeId: payer.id,
        amountIqd: 250,
        note: '',
        pin: PIN,
        idempotencyKey: randomUUID(),
      });
    expect(await outcomesAtOnce(10, (index) => (index % 2 ? pay(1000) : payBack()))).toEqual({
      ok: 10,
    });
    await expectBalances(1250, 8750);
  });
});

describe('a key', () => {
  const key = { idempotencyKey: 'the-key' };
  const settle = async (payer, input = key) =>
    must(await payer.act('wallet.settle', input)).outcome;

  test('keeps "Insufficient balance" for ever, and refuses other details', async () => {
    const { payer, pay, expectBalances } = await payerWith(1000);
    expect((await pay(2000, key)).reason).toBe('insufficient-balance');
    await fund(payer.id, 5000);
    expect((await pay(2000, key)).reason).toBe('insufficient-balance');
    expect((await pay(500, key)).reason).toBe('key-reused');
    await expectBalances(6000, 0);
  });

  test('is not used up by a wrong PIN, and settles to its receipt even after a suspension', async () => {
    const { payer, pay } = await payerWith(1000);
    await pay(500, { ...key, pin: '000000' });
    const receipt = must(await pay(500, key));
    await suspend(payer);
    expect(await settle(payer)).toEqual({ ok: true, value: receipt });
  });

  test('that was settled before its request arrived can no longer pay', async () => {
    const { payer, pay, expectBalances } = await payerWith(1000);
    expect((await settle(payer)).reason).toBe('payment-abandoned');
    expect((await pay(500, key)).reason).toBe('payment-abandoned');
    await expectBalances(1000, 0);
  });

  test('gives a payment and its settling the same answer when they race', async () => {
    const { payer, pay, expectBalances } = await payerWith(5000);
    let paidIqd = 0;
    for (const delayMs of [0, 40, 80, 120, 160, 400]) {
      const racing = { idempotencyKey: randomUUID() };
      const [paid, settled] = await Promise.all([
        pay(250, racing),
        wait(delayMs).then(() => settle(payer, racing)),
      ]);
      expect(settled).toEqual(paid);
      paidIqd += paid.ok ? 250 : 0;
    }
    await expectBalances(5000 - paidIqd, paidIqd);
  });
});
