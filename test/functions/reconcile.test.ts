import { paths } from '@domain/paths';
import { baghdadDate, HOUR_MS } from '@domain/time';
import { fundFloat } from '@functions/admin/cash';
import { setMoneyPaused } from '@functions/admin/remedies';
import { moveMoney } from '@functions/ledger/moveMoney';
import { postPlan } from '@functions/ledger/post';
import { readLedgerState } from '@functions/ledger/readLedgerState';
import { reconcile } from '@functions/ledger/reconcile';
import { reconcileDaily, watchReconcile } from '@functions/ledger/reconcileDaily';
import { commitOptimistically } from '@functions/platform/commit';
import { must } from '../../dev/samples/builders';
import { everythingIn } from '../support/deletedUser';
import { emptyProject, newMemberOf, newWithdrawal } from '../support/money';
import { runAdmin, smallEconomy } from '../support/operator';

const logged = jest.spyOn(jest.requireActual('firebase-functions').logger, 'error');
beforeEach(() => logged.mockReset().mockImplementation());

test('the writer commits no plan that makes, destroys or overdraws money', async () => {
  const { project, agent, member } = await smallEconomy();
  const movement = { kind: 'transfer', actorId: member.id, payeeId: agent.id };
  const { seen } = await readLedgerState(project, movement, 'key');
  const posting = ({ id: ownerId }, amountIqd) => ({
    ledgerAccount: { kind: 'wallet', ownerId },
    ...{ type: 'transferIn', amountIqd, counterpartyId: null, note: '' },
  });
  for (const [plan, fault] of [
    [{ postings: [posting(member, 500)] }, 'do not balance'],
    [{ postings: [posting(member, -500), posting(agent, 501)] }, 'do not balance'],
    [{ postings: [posting(member, 500)], issuedIqd: 500 }, 'Only the operator'],
    [{ postings: [posting(member, -0.5), posting(agent, 0.5)] }, 'not whole dinars'],
    [{ postings: [posting(agent, 500), posting(member, -500)] }, 'wrong party'],
    [{ postings: [posting(member, -30_001), posting(agent, 30_001)] }, 'overdraw'],
  ]) {
    const committing = commitOptimistically(project.db, async (writes) =>
      postPlan(project.db, writes, plan, { movement, seen, idempotencyKey: 'key', now: 0 }),
    );
    await expect(committing).rejects.toThrow(fault);
  }
  expect(await reconcile(project)).toMatchObject({ walletsIqd: 30_000, differences: [] });
});

test('reconcile names what was tampered with, though it went round the writer, until it is mended', async () => {
  const { project, agent, member, refId, read } = await smallEconomy();
  const hold = await newWithdrawal(member, 5000, project);
  expect(await reconcile(project)).toEqual({
    walletsIqd: 30_000,
    floatsIqd: 70_000,
    issuedIqd: 100_000,
    checkedCount: 3,
    differences: [],
  });

  const [path, float] = [paths.wallet(member.id), paths.float(agent.id)];
  await project.db.doc(path).update({ balanceIqd: 30_001 });
  await project.db.doc(paths.hold(member.id, hold.id)).delete();
  await project.db.doc(paths.ledgerEntry(float, 'forged')).set({ amountIqd: 7 });
  const now = Date.now();
  await reconcileDaily({ ...project, now: () => now });
  expect(logged).toHaveBeenCalledWith('The books do not balance', expect.anything());
  const inFloat = { foundIqd: 70_000, expectedIqd: 70_007 };
  expect(new Set((await read(paths.reconciliation(baghdadDate(now)))).differences)).toEqual(
    new Set([
      { check: 'balance', path, foundIqd: 30_001, expectedIqd: 30_000 },
      { check: 'balance', path: float, ...inFloat },
      { check: 'running', path: paths.ledgerEntry(float, refId), ...inFloat },
      { check: 'held', path, foundIqd: 5000, expectedIqd: 0 },
      { check: 'issued', path: 'issuance', foundIqd: 100_001, expectedIqd: 100_000 },
    ]),
  );
  expect(
    await runAdmin('--project', project.projectId, 'reconcile', '--bank-balance', '99,000'),
  ).toMatch(
    new RegExp(
      `^1: .*${path} has 30,001 IQD, but its entries add up to 30,000 IQD.*1,000 IQD short`,
      's',
    ),
  );
});

test('reconcile resumes after a failure, is right while payments go on, and then checks only what moved', async () => {
  const { project, agent, member, topUp } = await smallEconomy();
  const { db } = project;
  const batch = db.batch();
  for (let index = 0; index < 310; index += 1)
    batch.set(db.doc(paths.float(`0-${index}`)), { floatIqd: 0 });
  await batch.commit();

  // The totals, the wallets and the first page of floats each take one.
  const runTransaction = db.runTransaction.bind(db);
  let readOnlyCount = 0;
  jest
    .spyOn(db, 'runTransaction')
    .mockImplementation((work, options) =>
      options.readOnly && ++readOnlyCount === 4
        ? Promise.reject(new Error('Cut off'))
        : runTransaction(work, options),
    );
  await expect(reconcileDaily(project)).rejects.toThrow('Cut off');
  expect(logged).toHaveBeenCalledWith('The books have not been checked', expect.anything());

  let report;
  const checking = reconcile(project).then((found) => (report = found));
  const movement = { kind: 'topUp', actorId: agent.id, memberId: member.id, amountIqd: 250 };
  for (let paidCount = 0; !report && paidCount < 250; paidCount += 1)
    must(await moveMoney(project, { movement, idempotencyKey: `k${paidCount}`, pin: null }));
  expect(await checking).toMatchObject({ checkedCount: 11, differences: [] });

  must(await topUp(250));
  expect(await reconcile(project)).toMatchObject({ checkedCount: 2, differences: [] });
});

test('a run that is missed raises an error, until one finishes', async () => {
  const { project } = await smallEconomy();
  const after = (hours) => ({ ...project, now: () => Date.now() + hours * HOUR_MS });
  await watchReconcile(project);
  await watchReconcile(after(24));
  expect(logged).not.toHaveBeenCalled();
  await watchReconcile(after(26));
  await reconcileDaily(after(26));
  await watchReconcile(after(50));
  expect(logged.mock.calls).toEqual([['The books have not been checked', expect.anything()]]);
});

test('the books balance after a backup is restored into an empty database, and not after an import over the old one', async () => {
  const { project, agent, topUp } = await smallEconomy();
  const backup = await everythingIn(project.db);
  function writeBackup() {
    const batch = project.db.batch();
    for (const [path, fields] of Object.entries(backup)) batch.set(project.db.doc(path), fields);
    return batch.commit();
  }
  const funding = { agentId: agent.id, amountIqd: 50_000, voucher: 'after the backup' };
  must(await fundFloat(project, funding));
  must(await topUp(5000, await newMemberOf(project)));

  await writeBackup();
  const { differences } = await reconcile(project, { isFull: true });
  expect(differences.map(({ check }) => check).sort()).toEqual(['balance', 'issued']);

  await emptyProject(project);
  await writeBackup();
  await setMoneyPaused(project, true);
  const withBank = { isFull: true, bankBalanceIqd: 150_000 };
  expect((await reconcile(project, withBank)).differences).toMatchObject([{ check: 'bank' }]);
  must(await fundFloat(project, funding));
  await setMoneyPaused(project, false);
  must(await topUp(1000));
  expect(await reconcile(project, withBank)).toMatchObject({ walletsIqd: 31_000, differences: [] });
});
