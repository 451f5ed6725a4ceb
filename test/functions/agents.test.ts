import { setTimeout as wait } from 'node:timers/promises';
import { paths } from '@domain/paths';
import { withCheckDigit } from '@domain/wallet/memberCode';
import { retireAgent } from '@functions/admin/roles';
import { moveMoney } from '@functions/ledger/moveMoney';
import { must } from '../../dev/samples/builders';
import {
  cashOutOf,
  floatOf,
  heldOf,
  memberCodeOf,
  newAgent,
  newWithdrawal,
  admin,
  signed,
} from '../support/money';
import { outcomesAtOnce } from '../support/outcomes';
import {
  anotherCode,
  balanceOf,
  db,
  ledgerOf,
  newMember,
  read,
  server,
  serverAt,
  suspend,
} from '../support/fixtures';

async function counterWith(floatIqd, balanceIqd = 0) {
  const [agent, member] = await Promise.all([newAgent(floatIqd), newMember({ balanceIqd })]);
  const memberCode = await memberCodeOf(member);
  return {
    agent,
    member,
    memberCode,
    topUp: (amountIqd, overrides) =>
      agent.act('agents.topUp', signed({ memberId: member.id, amountIqd, ...overrides })),
    find: (code, by = agent) => by.act('agents.findWithdrawal', { memberCode, code }),
    funds: async () => ({
      float: await floatOf(agent),
      balance: await balanceOf(member),
      held: await heldOf(member),
    }),
  };
}

test('a top-up needs an active agent, their PIN, enough float and a member who can take it', async () => {
  const { agent, member, memberCode, topUp, funds } = await counterWith(10_000);
  expect(must(await agent.act('wallet.findMember', { memberCode })).id).toBe(member.id);
  const unused = withCheckDigit('00000000001');
  expect((await agent.act('wallet.findMember', { memberCode: unused })).reason).toBe(
    'member-code-unknown',
  );

  expect((await topUp(10_001)).reason).toBe('insufficient-float');
  expect((await topUp(1000, { pin: '000000' })).reason).toBe('pin-wrong');
  expect((await topUp(1000, { memberId: agent.id })).reason).toBe('yourself');
  expect(
    (await member.act('agents.topUp', signed({ memberId: agent.id, amountIqd: 250 }))).reason,
  ).toBe('not-allowed');
  const { refId } = must(await topUp(4000));
  expect(await read(paths.activity(member.id, refId))).toMatchObject({
    actorId: agent.id,
    entry: { type: 'topup', amountIqd: 4000 },
  });

  await suspend(member);
  expect((await topUp(1000)).reason).toBe('member-unavailable');
  must(await retireAgent(admin, agent.id));
  expect((await topUp(1000)).reason).toBe('not-allowed');
  expect(await funds()).toEqual({ float: 6000, balance: 4000, held: 0 });
});

test('a withdrawal is held with no entry, then paid into the float under one reference', async () => {
  const { agent, member, find, topUp, funds } = await counterWith(5000, 8000);
  const hold = await newWithdrawal(member, 5000);
  expect(hold).toMatchObject({
    code: expect.stringMatching(/^\d{6}$/),
    expiresAt: hold.createdAt + 86_400_000,
  });
  expect(await funds()).toEqual({ float: 5000, balance: 8000, held: 5000 });
  expect((await member.act('wallet.withdraw', signed({ amountIqd: 3001 }))).reason).toBe(
    'insufficient-balance',
  );

  await db.doc(paths.account(member.id)).update({ deletionRequestedAt: new Date() });
  expect((await topUp(1000)).reason).toBe('member-unavailable');
  const details = must(await find(hold.code));
  expect((await agent.act('agents.cashOut', signed({ ...details, amountIqd: 4000 }))).reason).toBe(
    'invalid-request',
  );
  expect(must(await agent.act('agents.cashOut', signed(details)))).toMatchObject({
    refId: hold.id,
    amountIqd: 5000,
  });
  expect(await ledgerOf(member)).toMatchObject([
    { type: 'topup' },
    { refId: hold.id, type: 'withdrawal', amountIqd: -5000 },
  ]);
  expect(await funds()).toEqual({ float: 10_000, balance: 3000, held: 0 });
  expect((await find(hold.code)).reason).toBe('withdrawal-completed');
});

test('too little float, or a suspension, leaves a withdrawal pending and able to be cancelled', async () => {
  const { agent, member, funds } = await counterWith(4999, 5000);
  const hold = await newWithdrawal(member, 5000);
  expect((await agent.act('agents.cashOut', cashOutOf(hold))).reason).toBe('insufficient-float');
  await suspend(member);
  expect((await agent.act('agents.cashOut', cashOutOf(hold))).reason).toBe('member-unavailable');
  expect((await agent.act('wallet.cancelWithdrawal', { holdId: hold.id })).ok).toBe(false);
  expect(await heldOf(member)).toBe(5000);

  expect(
    await outcomesAtOnce(3, () => member.act('wallet.cancelWithdrawal', { holdId: hold.id })),
  ).toEqual({ ok: 3 });
  expect(await funds()).toEqual({ float: 4999, balance: 5000, held: 0 });
});

test('an agent gets 5 wrong codes for a member, and another agent can still serve them', async () => {
  const [{ member, find }, other] = await Promise.all([counterWith(0, 1000), newAgent(0)]);
  const { code } = await newWithdrawal(member, 1000);
  for (let tries = 0; tries < 5; tries += 1) {
    must(await find(code));
    expect((await find(anotherCode(code))).reason).toBe('withdrawal-code-wrong');
  }
  expect((await find(code)).reason).toBe('withdrawal-tries-spent');

  must(await find(code, other));
  const guesses = await outcomesAtOnce(20, () => find(anotherCode(code), other));
  expect(guesses['withdrawal-tries-spent']).toBeGreaterThanOrEqual(15);
});

test('two agents completing one code pay once', async () => {
  const [{ agent, member, find, funds }, rival] = await Promise.all([
    counterWith(5000, 5000),
    newAgent(5000),
  ]);
  const hold = await newWithdrawal(member, 2000);
  const agents = [agent, rival, agent, rival];
  const details = must(await find(hold.code));
  expect(must(await find(hold.code, rival))).toEqual(details);
  expect(
    await outcomesAtOnce(4, (index) => agents[index].act('agents.cashOut', signed(details))),
  ).toEqual({ ok: 1, 'withdrawal-completed': 3 });
  expect(await funds()).toEqual({ float: 12_000 - (await floatOf(rival)), balance: 3000, held: 0 });
});

describe('an agent completes a withdrawal just as', () => {
  const ENDINGS = {
    'it is cancelled': [
      'cancelled',
      (member, hold) => member.act('wallet.cancelWithdrawal', { holdId: hold.id }),
    ],
    'it is swept': [
      'expired',
      ({ id: actorId }, { id: holdId, expiresAt }) =>
        moveMoney(serverAt(expiresAt), {
          movement: { kind: 'holdExpiry', actorId, holdId },
          idempotencyKey: holdId,
          pin: null,
        }),
    ],
    'it expires and its money is spent': [
      'expired',
      (member, { expiresAt }, payeeId) =>
        member.act(
          'wallet.transfer',
          signed({ payeeId, amountIqd: 250, note: '' }),
          serverAt(expiresAt),
        ),
    ],
  };

  test.each(Object.keys(ENDINGS))('%s, between the agent’s plan and its commit', async (name) => {
    const [state, end] = ENDINGS[name];
    const { agent, member, funds } = await counterWith(1000, 1000);
    const hold = await newWithdrawal(member, 1000);
    // On another instance, since one instance would make the two take turns.
    const paid = await moveMoney(
      { ...server },
      {
        movement: {
          kind: 'cashOut',
          actorId: agent.id,
          memberId: member.id,
          holdId: hold.id,
          amountIqd: 1000,
        },
        idempotencyKey: 'racing',
        pin: null,
        alsoWrite: async () => must(await end(member, hold, agent.id)),
      },
    );
    expect([paid.reason, (await read(paths.hold(member.id, hold.id))).state]).toEqual([
      `withdrawal-${state}`,
      state,
    ]);
    expect(await funds()).toMatchObject({ float: 1000, held: 0 });
  });

  test('it is cancelled, at any moment: one of them happens, and both are told the same', async () => {
    const { agent, member, funds } = await counterWith(1000, 5000);
    let paidIqd = 0;
    for (const delayMs of [0, 80, 120, 600]) {
      const hold = await newWithdrawal(member, 1000);
      const [paid, cancelled] = await Promise.all([
        agent.act('agents.cashOut', cashOutOf(hold)),
        wait(delayMs).then(() => member.act('wallet.cancelWithdrawal', { holdId: hold.id })),
      ]);
      expect([paid.reason, cancelled.reason]).toEqual(
        paid.ok ? [undefined, 'withdrawal-completed'] : ['withdrawal-cancelled', undefined],
      );
      paidIqd += paid.ok ? 1000 : 0;
    }
    expect(await funds()).toEqual({ float: 1000 + paidIqd, balance: 5000 - paidIqd, held: 0 });
  });
});
