import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { paths } from '@domain/paths';
import { shortReference } from '@domain/wallet/ledger';
import { fundFloat, payOutBalance, redeemFloat } from '@functions/admin/cash';
import { findWalletOwner } from '@functions/admin/findWalletOwner';
import { listGifts, setGift, stockGifts } from '@functions/admin/gifts';
import { appointModerator, retireAgent, retireModerator } from '@functions/admin/roles';
import { claimPath } from '@functions/deletion/claims';
import { reconcile } from '@functions/ledger/reconcile';
import { must } from '../../dev/samples/builders';
import { makeAgent, newWithdrawal, signed } from '../support/money';
import { runAdmin as admin, smallEconomy } from '../support/operator';
import { outcomesAtOnce } from '../support/outcomes';

const CLAIM = '1234123412341234';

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
      Promise.all([
        account.delete(),
        account.firestore.doc(paths.pinRecord(account.id)).delete(),
        account.firestore.doc(claimPath(CLAIM)).set({ userId: account.id }),
      ]),
  ],
])('a %s member is paid everything once, held money included', async (_, remove) => {
  const { project, member, read, audit } = await smallEconomy();
  const hold = await newWithdrawal(member, 5000, project);
  const account = project.db.doc(paths.account(member.id));
  await account.update({ suspension: { until: new Date(Date.now() + 1e9) } });
  expect((await payOutBalance(project, member.id, 'P1')).reason).toBe('not-allowed');

  await remove(account);
  const receipt = must(
    await payOutBalance(project, must(await findWalletOwner(project, member.id)), 'P1', CLAIM),
  );
  expect(must(await payOutBalance(project, member.id, ' p١'))).toEqual(receipt);
  expect((await payOutBalance(project, member.id, 'P2')).reason).toBe('insufficient-balance');
  expect((await read(paths.hold(member.id, hold.id))).state).toBe('cancelled');
  expect((await audit()).slice(2)).toMatchObject([
    { action: 'balance-payout', details: { amountIqd: -30_000, voucher: 'P1' } },
  ]);
  expect(await reconcile(project)).toMatchObject({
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

test('two operators reverse a top-up by its receipt, and the statement and the report show the day', async () => {
  const { project, agent, member, refId } = await smallEconomy();
  const run = (by, ...args) => admin('--project', project.projectId, '--by', by, ...args);
  const noon = { ...project, now: () => Date.parse('2021-03-21T12:00:00+03:00') };
  await makeAgent(agent, 600_000, { name: '=صيرفة, "النور"' }, noon);
  must(await agent.act('agents.topUp', signed({ memberId: member.id, amountIqd: 600_000 }), noon));
  const payment = signed({ payeeId: agent.id, amountIqd: 590_000, note: '+كهرباء' });
  must(await member.act('wallet.transfer', payment, noon));

  const folder = await mkdtemp(`${tmpdir()}/istikan-`);
  const [asked] = await Promise.all([
    run('Huda', 'reverse', shortReference(refId)),
    run('Huda', 'report', '٢٠٢١/٣/٢١', '--csv', `${folder}/day.csv`),
  ]);
  const [agentName, memberName] = [agent, member].map(({ username }) => `@${username}`);
  expect(asked).toContain(`moving 30,000 IQD from ${memberName} to ${agentName}`);
  expect(await run('Omar', 'approve', /approve (\w+)/.exec(asked)[1])).toContain(
    `0: Booked: 30,000 IQD from ${memberName}`,
  );
  expect(await run('Huda', 'statement', member.phone)).toMatch(
    /10,000 IQD now.*30,000 │ +30,000 │ reversed.*-590,000 │ +40,000 .*كهرباء.*-30,000 │ +10,000 │ reverses/s,
  );

  const shop = `"'${agentName}","'=صيرفة, ""النور""",basra`;
  expect((await readFile(`${folder}/day.csv`, 'utf8')).split('\r\n')).toEqual(
    expect.arrayContaining([
      '\ufeffMoney issued on 2021-03-21',
      expect.stringMatching(/^2021-03-21 12:00:00,.*,float-funding,.*,600000$/),
      'Total,,,,,,600000',
      `${shop},600000,0,0`,
      `${shop},70000`,
      `"'${memberName}",600000,590000,passed on nearly all that came in`,
    ]),
  );
  await rm(folder, { recursive: true });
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
