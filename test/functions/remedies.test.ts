import { paths } from '@domain/paths';
import { DAY_MS, MINUTE_MS } from '@domain/time';
import { payOutBalance } from '@functions/admin/cash';
import { disable, enable, endSessions, setFrozen } from '@functions/admin/remedies';
import { closeAccount } from '@functions/deletion/closeAccount';
import { must } from '../../dev/samples/builders';
import { newTimedProject, reasonOf } from '../support/devices';
import { newUsername, PIN, yearsAgo } from '../support/fixtures';
import { signed } from '../support/money';
import { outcomesAtOnce } from '../support/outcomes';

let timed;
beforeAll(async () => {
  timed = await newTimedProject();
});

const pay = (payer) =>
  reasonOf(
    payer.act('wallet.transfer', signed({ payeeId: timed.agent.id, amountIqd: 250, note: '' })),
  );

test('the operator signs a member out, and disables them; no PIN undoes that freeze', async () => {
  const { project, newOwner, signIn, proofOf } = timed;
  const owner = await newOwner({ pin: PIN });
  must(await endSessions(project, owner.id));
  expect(await pay(owner)).toBe('session-ended');
  const second = await signIn(owner.phone);
  expect(await pay(second)).toBe('ok');

  must(await disable(project, owner.id));
  expect(await pay(second)).toBe('session-ended');
  expect(await reasonOf(signIn(owner.phone, PIN))).toBe('account-disabled');
  const reset = { ...(await proofOf(owner.phone)), newPin: null };
  expect(await reasonOf(second.act('account.resetPin', reset))).toBe('account-disabled');

  must(await enable(project, owner.id));
  const third = await signIn(owner.phone);
  must(await third.act('wallet.unfreeze', { pin: PIN }));
  expect(await pay(third)).toBe('frozen-by-operator');
  must(await setFrozen(project, owner.id, false));
  expect(await pay(third)).toBe('ok');
});

test('an agent can ask to reverse a top-up for 30 minutes, and only the member’s PIN completes it', async () => {
  const { agent, newOwner, pass, read, balanceOf } = timed;
  const teenager = await newOwner({ pin: PIN, balanceIqd: 0, birthDate: yearsAgo(15) });
  const topUp = async (amountIqd) =>
    must(await agent.act('agents.topUp', signed({ memberId: teenager.id, amountIqd })));
  const ask = ({ refId }) => reasonOf(agent.act('agents.askToReverse', { refId }));
  const approve = ({ refId }, more?) =>
    teenager.act('wallet.approveReversal', signed({ refId, payeeId: agent.id, ...more }));

  const mistake = await topUp(500_000);
  const { refId } = mistake;
  expect(await reasonOf(approve(mistake))).toBe('not-allowed');
  pass(30 * MINUTE_MS - 1);
  expect([await ask(mistake), await ask(mistake)]).toEqual(['ok', 'ok']);
  must(await teenager.act('wallet.declineReversal', { refId }));
  expect((await read(paths.activity(agent.id, `${refId}-declined`))).kind).toBe('reversalDeclined');
  expect(await reasonOf(approve(mistake, { pin: '730264' }))).toBe('pin-wrong');
  const asReturn = signed({ refId, payeeId: agent.id });
  expect(await reasonOf(teenager.act('wallet.returnPayment', asReturn))).toBe('not-allowed');
  expect(await balanceOf(teenager)).toBe(500_000);

  expect(await outcomesAtOnce(2, () => approve(mistake))).toEqual({ ok: 1, 'already-returned': 1 });
  expect((await read(paths.float(agent.id))).floatIqd).toBe(mistake.balanceAfterIqd + 500_000);
  const right = await topUp(50_000);
  pass(30 * MINUTE_MS);
  expect([await ask(right), await balanceOf(teenager)]).toEqual(['reversal-too-late', 50_000]);
});

test('a purge frees neither a banned member’s number, nor their money without its claim reference', async () => {
  const { project, newOwner, signIn, proofOf, pass, accountOf } = timed;
  const [banned, other] = [await newOwner({ pin: PIN }), await newOwner({ pin: PIN })];
  await project.db.doc(paths.account(banned.id)).update({ suspension: { until: null } });
  for (const one of [banned, other]) must(await one.act('account.requestDeletion', { pin: PIN }));
  const [claim, othersClaim] = (await Promise.all([banned, other].map(accountOf))).map(
    ({ claimReference }) => claimReference,
  );
  pass(30 * DAY_MS);
  await closeAccount(project, banned.id);

  const taking = { ...(await proofOf(banned.phone)), pin: PIN };
  expect(await reasonOf(other.act('account.changeAddress', taking))).toBe('address-taken');
  const again = await signIn(banned.phone);
  const profile = { displayName: 'Again', username: newUsername(), birthDate: yearsAgo(30) };
  must(await again.act('account.createProfile', profile));
  expect(await pay(again)).toBe('suspended');

  const payOut = (reference) => reasonOf(payOutBalance(project, banned.id, 'P1', reference));
  expect([await payOut(null), await payOut(othersClaim)]).toEqual(Array(2).fill('account-deleted'));
  await setFrozen(project, banned.id, true);
  expect(await payOut(claim)).toBe('frozen-by-operator');
  await setFrozen(project, banned.id, false);
  expect(await payOut(claim)).toBe('ok');
});
