import { collections, paths } from '@domain/paths';
import { fundFloat } from '@functions/admin/cash';
import { reconcile } from '@functions/ledger/reconcile';
import { migrate } from '@functions/migrations/migrate';
import { MIGRATION_STEPS } from '@functions/migrations/steps';
import { act, must } from '../../dev/samples/builders';
import { makeAgent, newMemberOf, newProject, signed } from '../support/money';
import { restoreRelease } from '../support/releases/restore';

test('release 1’s entries get running balances beneath newer ones, and its vouchers stay used', async () => {
  const { project, memberId, friendId } = await restoreRelease(1);
  const transfer = signed({ payeeId: memberId, amountIqd: 250, note: '' });
  must(await act(project, friendId, 'wallet.transfer', transfer));
  await migrate(project);

  const ledger = project.db.collection(collections.ledger(paths.wallet(memberId)));
  const entries = (await ledger.orderBy('sequence').get()).docs.map((entry) => entry.data());
  let runningIqd = 0;
  expect(entries.map(({ balanceAfterIqd }) => balanceAfterIqd)).toEqual(
    entries.map(({ amountIqd }) => (runningIqd += amountIqd)),
  );
  expect(entries.slice(-3).map(({ sequence }) => sequence)).toEqual([-1, 0, 1]);
  const { id: agentId } = await makeAgent(await newMemberOf(project), 0, {}, project);
  const funding = { agentId, amountIqd: 3000, voucher: 'Opening' };
  expect((await fundFloat(project, funding)).reason).toBe('key-reused');
  expect((await reconcile(project)).differences).toEqual([]);
});

test('a reel that format 1 left unfinished gets an encoding, once', async () => {
  const project = newProject();
  await project.db
    .doc(paths.reel('r1'))
    .set({ authorId: 'ali', state: 'processing', busyUntil: new Date() });
  await project.db.doc(paths.reel('r2')).set({ authorId: 'ali', state: 'failed', busyUntil: null });
  const steps = MIGRATION_STEPS.filter(({ name }) => name === 'unfinished-reels');

  expect(await migrate(project, steps)).toEqual({ format: 2, visited: { 'unfinished-reels': 1 } });
  expect(await migrate(project, steps)).toEqual({ format: 2, visited: {} });
  const { docs } = await project.db.collectionGroup('encodings').get();
  expect(docs.map(({ ref }) => ref.path)).toEqual([
    paths.encoding('ali', { kind: 'reel', id: 'r1' }),
  ]);
});

test('a bill from format 1 can be found by who still owes it', async () => {
  const project = newProject();
  const bill = project.db.doc(paths.bill('b1'));
  const shares = Object.entries({ ali: 'own', sara: 'due', noor: 'paid' }).map(
    ([userId, state]) => ({ userId, state, amountIqd: 500 }),
  );
  await bill.set({
    id: 'b1',
    chatId: 'group-1',
    organiserId: 'ali',
    note: '',
    shares,
    isClosed: false,
  });
  await migrate(project);
  expect((await bill.get()).data()).toMatchObject({ shares, dueIds: ['sara'] });
});

test('a migration that is cut off goes on from its last page, and runs alone', async () => {
  const project = newProject();
  const batch = project.db.batch();
  for (let id = 1000; id < 1310; id += 1) batch.set(project.db.doc(`samples/${id}`), {});
  await batch.commit();

  let failsAt = '1305';
  const step = {
    name: 'samples',
    toFormat: 2,
    documents: (db) => db.collection('samples'),
    async migrate(_server, _writes, { id }) {
      if (id !== failsAt) return;
      await expect(migrate(project, [step])).rejects.toThrow('Another migration');
      throw new Error('Cut off');
    },
  };
  await expect(migrate(project, [step])).rejects.toThrow('Cut off');
  expect((await project.db.doc(paths.serverFormat()).get()).get('format')).toBe(1);

  failsAt = undefined;
  expect(await migrate(project, [step])).toEqual({ format: 2, visited: { samples: 10 } });
});

test('data from a newer release is left alone', async () => {
  const project = newProject();
  await project.db.doc(paths.serverFormat()).set({ format: 99, doneSteps: [], lastPath: null });
  await expect(migrate(project)).rejects.toThrow('format 99');
});
