// Kills the back end under the app. Nobody retries, reconnects or restarts a phone.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { countBy } from 'es-toolkit';
import { collections, paths } from '@domain/paths';
import { DAY_MS } from '@domain/time';
import { runJobs } from '@functions/jobs';
import { reconcile } from '@functions/ledger/reconcile';
import { sweepEncodings } from '@functions/media/encodings';
import { LEASE_MS } from '@functions/platform/lease';
import { PROJECT_ID } from '../../dev/ports';
import { must } from '../../dev/samples/builders';
import { age } from '../../dev/server/passTime';
import { stackDir } from '../../dev/stack/folders';
import { everythingIn, MARK, newDeletedUser } from '../support/deletedUser';
import { eventually, until } from '../support/eventually';
import {
  balanceOf,
  db,
  newChat,
  newMember,
  PIN,
  ports,
  server,
  textsOnServer,
} from '../support/fixtures';
import { newGroup } from '../support/groups';
import { startPhone } from '../support/headlessPhone';
import { taggedVideo } from '../support/mediaFiles';
import { createNetworkProxy } from '../support/networkProxy';
import { wholeFeed } from '../support/reels';
import { killAll, stackProcesses } from '../support/stackProcesses';

const workers = () => stackProcesses('functionsEmulatorRuntime');
const pay = (phone, { id: payeeId }) =>
  phone.member.wallet.transfer({ payeeId, amountIqd: 3000, note: '' }, PIN);

async function outcomeOn(phone) {
  await until(() => phone.wallet.payment?.outcome);
  const { outcome } = phone.wallet.payment;
  phone.member.wallet.payments.acknowledge();
  return outcome.reason ?? 'paid';
}

/** Resolves once it is listening, so that it sees only what comes next. */
const onNextChange = (watched, then) =>
  new Promise((listening) => {
    let snapshots = 0;
    const stop = watched.onSnapshot(() => {
      if (++snapshots === 1) return listening(null);
      then();
      stop();
    });
  });

describe('the functions are killed', () => {
  test('before a payment commits: the member learns that it was not paid, and pays once', async () => {
    const [payer, payee] = await Promise.all([newMember({ balanceIqd: 9000 }), newMember()]);
    const phone = await startPhone(payer);
    const running = workers();
    // A request is counted first, and its PIN is hashed next.
    await onNextChange(db.collection(collections.rateLimits), () => killAll(running));
    must(await pay(phone, payee));
    expect(await outcomeOn(phone)).toBe('payment-abandoned');

    must(await pay(phone, payee));
    expect(await outcomeOn(phone)).toBe('paid');
    expect([await balanceOf(payer), await balanceOf(payee)]).toEqual([6000, 3000]);
  });

  test('after a payment commits: the member gets its receipt', async () => {
    const [payer, payee] = await Promise.all([newMember({ balanceIqd: 9000 }), newMember()]);
    const phone = await startPhone(payer);
    // The reply follows the commit too closely for a signal, so the proxy holds it back.
    phone.proxy.set('one-way');
    void pay(phone, payee);
    await until(() => balanceOf(payee));
    killAll(workers());
    phone.proxy.set('up');

    expect(await outcomeOn(phone)).toBe('paid');
    expect([await balanceOf(payer), await balanceOf(payee)]).toEqual([6000, 3000]);
  });

  test('while ffmpeg converts an upload, and again while it makes the reel: one reel comes', async () => {
    const author = await newMember();
    const phone = await startPhone(author);
    const video = await taggedVideo({ seconds: 60, codec: 'mpeg4' });
    const key = must(
      await phone.member.media.uploads.keep('video', phone.device.files.picked('video', video).uri),
    );
    must(
      await phone.member.media.publisher.publish({
        kind: 'reel',
        id: key,
        videoKey: key,
        form: { caption: 'Twice', topics: [], soundId: null },
      }),
    );
    const draft = () => phone.member.media.publisher.store.getState().publications[key];
    const isEncoding = () => workers().some(({ command }) => command.includes('libx264'));

    // The emulator fires no schedule.
    const sweeping = setInterval(() => void sweepEncodings(server), LEASE_MS / 4);
    for (const isUploaded of [false, true]) {
      await until(() => key in draft().uploadedKeys === isUploaded && isEncoding(), 3 * LEASE_MS);
      killAll(workers());
    }
    await eventually(() => expect(draft()).toBeUndefined(), 3 * LEASE_MS);
    clearInterval(sweeping);
    expect(await wholeFeed(author, { kind: 'author', userId: author.id })).toMatchObject([
      { caption: 'Twice', renditions: [{ size: 360 }, { size: 540 }, { size: 720 }] },
    ]);
  });

  test('again and again in a purge: it ends as one that was left alone does', async () => {
    const [killed, spared] = await Promise.all([newDeletedUser(), newDeletedUser()]);
    for (const { project, deletedUser } of [killed, spared]) {
      must(await deletedUser.act('account.requestDeletion', { pin: PIN }));
      await age(project.db.doc(paths.account(deletedUser.id)), 30 * DAY_MS);
    }
    const progress = killed.project.db.doc(paths.purge(killed.deletedUser.id));
    const cutAt = new Set();
    for (let bytes = 10_000; await sweepIsKilledAfter(bytes, killed.project); bytes += 1000)
      cutAt.add((await progress.get()).get('doneSteps')?.length);
    expect(cutAt.size).toBeGreaterThan(4);

    // Whatever one job leaves for another waits for the next run.
    for (const { project } of [spared, spared, killed]) await runJobs(project);
    expect(await remainsOf(killed)).toEqual({ ...(await remainsOf(spared)), traces: [] });
  });
});

/** Runs the deployed bundle's schedule in a process, until it has sent Firestore so many bytes. */
async function sweepIsKilledAfter(bytes, { projectId }) {
  const proxy = createNetworkProxy();
  const env = {
    ...process.env,
    GCLOUD_PROJECT: projectId,
    FIRESTORE_EMULATOR_HOST: `127.0.0.1:${await proxy.forward(ports.firestore)}`,
  };
  const sweep = spawn(process.execPath, ['-e', 'require(".").sweep.run().then(process.exit)'], {
    cwd: path.join(stackDir(ports), 'functions'),
    env,
    stdio: 'inherit',
  });
  void proxy.cutAfter(bytes).then(() => sweep.kill('SIGKILL'));
  const [exitCode, signal] = await once(sweep, 'exit');
  proxy.close();
  expect(exitCode ?? 0).toBe(0);
  return signal !== null;
}

async function remainsOf({ project, deletedUser, friend, groupId, messageId, friendsPostId }) {
  const left = await everythingIn(project.db);
  return {
    documents: countBy(Object.keys(left), (key) => key.split('/').at(-2)),
    traces: Object.keys(left).filter((key) => JSON.stringify([key, left[key]]).includes(MARK)),
    files: await project.bucket.list(`${deletedUser.id}_`),
    heir: left[paths.member(groupId, friend.id)].role,
    memberCount: left[paths.conversation(groupId)].memberCount,
    reactions: left[paths.message(groupId, messageId)].reactions,
    totals: left[paths.post(friendsPostId)].totals,
    ledgerState: await reconcile(project),
  };
}

/** The emulator holds its data in memory, so it is saved first. Resolves to what starts it again. */
async function killFirestore() {
  const folder = stackDir(ports);
  const name = `restart-${process.pid}`;
  const saved = await fetch(
    `http://127.0.0.1:${ports.firestore}/emulator/v1/projects/${PROJECT_ID}:export`,
    {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({
        database: `projects/${PROJECT_ID}/databases/(default)`,
        export_directory: folder,
        export_name: name,
      }),
    },
  );
  expect(saved.status).toBe(200);
  const emulator = stackProcesses('--websocket_port');
  killAll(emulator);
  const [java, ...args] = emulator[0].command;
  const data = path.join(folder, name, `${name}.overall_export_metadata`);
  // It shares this process's group, which the runner ends.
  return () => spawn(java, [...args, '--seed_from_export', data], { stdio: 'ignore' });
}

test('Firestore restarts under open apps, and what was sent and paid meanwhile comes right', async () => {
  const [one, other, payee] = await Promise.all(
    [9000, 0, 0].map((balanceIqd) => newMember({ balanceIqd })),
  );
  const chatId = await newChat(one, other);
  const groupId = await newGroup(one, [other]);
  const [a, b] = await Promise.all([startPhone(one), startPhone(other)]);
  await a.send(chatId, '1');
  await a.shows(chatId, ['1:delivered']);

  const restart = await killFirestore();
  const paying = pay(a, payee);
  await a.send(chatId, '2');
  await until(() => a.status === 'offline' && b.status === 'offline');
  await Promise.all([a.send(chatId, '3'), b.send(groupId, 'to the group')]);
  restart();

  await b.shows(chatId, ['1', '2', '3']);
  await a.shows(chatId, ['1:delivered', '2:delivered', '3:delivered']);
  await eventually(() => expect(a.shown(groupId).at(-1)).toBe('to the group'));
  must(await paying);
  const paidIqd = { paid: 3000, 'payment-abandoned': 0 }[await outcomeOn(a)];
  const balances = [9000 - paidIqd, paidIqd];
  await eventually(() => expect(a.wallet.wallet.balanceIqd).toBe(balances[0]));
  expect([await balanceOf(one), await balanceOf(payee)]).toEqual(balances);
  expect(await textsOnServer(chatId)).toEqual(['1', '2', '3']);
  expect((await reconcile(server)).differences).toEqual([]);
});
