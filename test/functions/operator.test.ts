import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { paths } from '@domain/paths';
import { baghdadDate } from '@domain/time';
import { fundFloat, payOutBalance, redeemFloat } from '@functions/admin/cash';
import { findWalletOwner } from '@functions/admin/findWalletOwner';
import { listGifts, setGift, stockGifts } from '@functions/admin/gifts';
import { appointModerator, retireAgent, retireModerator } from '@functions/admin/roles';
import { moveMoney } from '@functions/ledger/moveMoney';
import { reconcile, reconcileDaily } from '@functions/ledger/reconcile';
import { must } from '../../dev/samples/builders';
import { makeAgent, newMemberOf, newProject, newWithdrawal, signed } from '../support/money';
import { outcomesAtOnce } from '../support/outcomes';

async function smallEconomy() {
  const project = newProject();
  const [agent, member] = await Promise.all([newMemberOf(project), newMemberOf(project)]);
  await makeAgent(agent, 100_000, {}, project);
  must(await agent.act('agents.topUp', signed({ memberId: member.id, amountIqd: 30_000 })));
  const read = async (path) => (await project.db.doc(path).get()).data();
  const audit = async () =>
    (await project.db.collection('audit').orderBy('createdAt').get()).docs.map((doc) => doc.data());
  return { project, agent, member, read, audit };
}

/** The command inherits the tests' environment, which points every project at the emulator. */
const admin = (...args) =>
  new Promise((resolve) => {
    execFile(
      process.execPath,
      ['--import', 'tsx', 'scripts/admin/main.ts', ...args],
      { env: process.env },
      (error, stdout, stderr) =>
        resolve(`${error?.code ?? 0}: ${stdout}${stderr}`.replaceAll('\u00a0', ' ')),
    );
  });

test('reconcile names a balance, a hold and an issue that were tampered with', async () => {
  const { project, agent, member, read } = await smallEconomy();
  const hold = await newWithdrawal(member, 5000, project);
  expect(await reconcile(project)).toEqual({
    walletsIqd: 30_000,
    floatsIqd: 70_000,
    issuedIqd: 100_000,
    differences: [],
  });

  const path = paths.wallet(member.id);
  await project.db.doc(path).update({ balanceIqd: 30_001 });
  await project.db.doc(paths.hold(member.id, hold.id)).delete();
  await project.db.doc(paths.ledgerEntry(paths.float(agent.id), 'forged')).set({ amountIqd: 7 });
  const quiet = jest
    .spyOn(jest.requireActual('firebase-functions').logger, 'error')
    .mockImplementation();
  await reconcileDaily(project);
  expect(quiet).toHaveBeenCalledWith('The books do not balance', expect.anything());
  expect(new Set((await read(paths.reconciliation(baghdadDate(Date.now())))).differences)).toEqual(
    new Set([
      { check: 'balance', path, foundIqd: 30_001, expectedIqd: 30_000 },
      { check: 'balance', path: paths.float(agent.id), foundIqd: 70_000, expectedIqd: 70_007 },
      { check: 'held', path, foundIqd: 5000, expectedIqd: 0 },
      { check: 'issued', path: 'issuance', foundIqd: 100_001, expectedIqd: 100_000 },
    ]),
  );
  expect(await admin('--project', project.projectId, 'reconcile')).toMatch(
    new RegExp(`^1: .*${path} has 30,001 IQD, but its entries add up to 30,000 IQD`, 's'),
  );
});

test('reconcile is right while payments go on, across several pages of wallets', async () => {
  const { project, agent, member } = await smallEconomy();
  const batch = project.db.batch();
  for (let index = 0; index < 320; index += 1)
    batch.set(project.db.doc(paths.wallet(`0-${index}`)), { balanceIqd: 0, heldIqd: 0 });
  await batch.commit();

  let report;
  let paidCount = 0;
  const checking = reconcile(project).then((found) => (report = found));
  const movement = { kind: 'topUp', actorId: agent.id, memberId: member.id, amountIqd: 250 };
  for (; !report && paidCount < 250; paidCount += 1)
    must(await moveMoney(project, { movement, idempotencyKey: `k${paidCount}`, pin: null }));
  await checking;
  expect(report.differences).toEqual([]);
  expect(report.walletsIqd).toBeGreaterThanOrEqual(30_000);
  expect(report.walletsIqd).toBeLessThan(30_000 + 250 * paidCount);
});

test('redemptions and top-ups at once never overdraw a float, and a retired agent’s can be redeemed', async () => {
  const { project, agent, member, read } = await smallEconomy();
  const change = (amountIqd, voucher) => ({ agentId: agent.id, amountIqd, voucher });
  expect(
    await outcomesAtOnce(8, (index) =>
      index < 2
        ? agent.act('agents.topUp', signed({ memberId: member.id, amountIqd: 20_000 }))
        : redeemFloat(project, change(20_000, `R${index}`)),
    ),
  ).toEqual({ ok: 3, 'insufficient-float': 5 });

  must(await retireAgent(project, agent.id));
  expect((await fundFloat(project, change(1, 'F'))).reason).toBe('not-allowed');
  must(await redeemFloat(project, change(10_000, 'last')));
  expect(
    await Promise.all(
      [paths.float, paths.agent, paths.profile, paths.account].map((path) => read(path(agent.id))),
    ),
  ).toMatchObject([{ floatIqd: 0 }, { active: false }, { isAgent: false }, { role: 'member' }]);
  expect((await reconcile(project)).differences).toEqual([]);
});

test.each([
  ['banned', (account) => account.update({ suspension: { until: null } })],
  [
    'deleted',
    (account) =>
      Promise.all([account.delete(), account.firestore.doc(paths.pinRecord(account.id)).delete()]),
  ],
])('a %s member is paid everything once, held money included', async (_, remove) => {
  const { project, member, read, audit } = await smallEconomy();
  const hold = await newWithdrawal(member, 5000, project);
  const account = project.db.doc(paths.account(member.id));
  await account.update({ suspension: { until: new Date(Date.now() + 1e9) } });
  expect((await payOutBalance(project, member.id, 'P1')).reason).toBe('not-allowed');

  await remove(account);
  const receipt = must(
    await payOutBalance(project, must(await findWalletOwner(project, member.id)), 'P1'),
  );
  expect(must(await payOutBalance(project, member.id, ' p١'))).toEqual(receipt);
  expect((await payOutBalance(project, member.id, 'P2')).reason).toBe('insufficient-balance');
  expect((await read(paths.hold(member.id, hold.id))).state).toBe('cancelled');
  expect((await audit()).slice(2)).toMatchObject([
    { action: 'balance-payout', details: { amountIqd: -30_000, voucher: 'P1' } },
  ]);
  expect(await reconcile(project)).toEqual({
    walletsIqd: 0,
    floatsIqd: 70_000,
    issuedIqd: 70_000,
    differences: [],
  });
});

test('roles and the catalog can be set twice with no harm', async () => {
  const { project, agent, member, read } = await smallEconomy();
  const { memberCode } = await read(paths.account(member.id));
  for (const typed of [`@${member.username}`, member.phone.replace('+964', '0'), memberCode]) {
    must(await appointModerator(project, must(await findWalletOwner(project, typed))));
    expect((await read(paths.account(member.id))).role).toBe('moderator');
  }
  expect((await retireModerator(project, agent.id)).reason).toBe('not-allowed');
  expect(await outcomesAtOnce(2, () => retireModerator(project, member.id))).toEqual({ ok: 2 });
  expect((await read(paths.account(member.id))).role).toBe('member');

  await stockGifts(project);
  const [tea, ...rest] = await listGifts(project);
  await setGift(project, { ...tea, priceIqd: 300 });
  await stockGifts(project);
  expect(await listGifts(project)).toEqual([{ ...tea, priceIqd: 300 }, ...rest]);
});

test('the command appoints and funds an agent, books a voucher once, and names bad input', async () => {
  const { project, member, read, audit } = await smallEconomy();
  const run = (...args) => admin('--project', project.projectId, '--by', 'Huda', ...args);
  const appoint = (lat, lng) =>
    run(
      'appoint-agent',
      member.username,
      '--name',
      'صيرفة النور',
      '--address',
      'العشار',
      ...`--governorate basra --hours 9:00-21:30 --closed fri --lat ${lat} --lng ${lng}`.split(' '),
    );
  expect(
    await Promise.all([admin('reconcile'), appoint('47.8', '30.5'), appoint('30.5', '47.8')]),
  ).toEqual([
    expect.stringMatching(/^1: .*--project <id> or --dev/),
    expect.stringMatching(/^1: .*at lat/s),
    expect.stringMatching(/^0: .*is an agent/),
  ]);
  expect(await run('fund-float', member.username, '٥٬٠٠٠٬٠٠٠', '--voucher', 'V-17')).toMatch(
    /^0: Booked: 5,000,000 IQD to/,
  );
  expect(await run('fund-float', member.phone, '5000000', '--voucher', 'v-17')).toMatch(
    /^0: ALREADY booked/,
  );

  expect((await read(paths.float(member.id))).floatIqd).toBe(5_000_000);
  expect((await audit()).slice(2)).toMatchObject([
    {
      action: 'appoint-agent',
      staffName: 'Huda',
      details: { hours: { opensMinute: 540, closesMinute: 1290, closedWeekdays: [5] } },
    },
    { action: 'float-funding', staffName: 'Huda' },
  ]);
});

test('check-settings takes the manual’s example, and says which services are unset', async () => {
  const [, json] = /```json([^`]+)/.exec(await readFile('docs/deploying.md', 'utf8'));
  const example = JSON.parse(json.replaceAll('…', 's'.repeat(32)));
  const folder = await mkdtemp(`${tmpdir()}/istikan-`);
  const file = `${folder}/settings.json`;
  await writeFile(file, `\ufeff${JSON.stringify({ ...example, calls: undefined })}`);
  expect(await admin('check-settings', file)).toMatch(
    /^0: calls: not set.*\nmail: set\nmedia: set\nsms: set/,
  );
  await writeFile(file, `\ufeff${JSON.stringify(example)}`, 'utf16le');
  expect((await admin('print-secret', 'ISTIKAN_MEDIA_SETTINGS', file)).trim()).toBe(
    `0: ${JSON.stringify({ media: example.media })}`,
  );
  await rm(folder, { recursive: true });
});
