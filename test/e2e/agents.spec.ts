import { paths } from '@domain/paths';
import { DAY_MS } from '@domain/time';
import { fundFloat } from '@functions/admin/cash';
import { retireAgent } from '@functions/admin/roles';
import { runJobs } from '@functions/jobs';
import { age } from '../../dev/server/passTime';
import { expect, test } from '../support/browser';
import { drawnOrder } from '../support/drawnOrder';
import { balanceOf, db, PIN, read, server } from '../support/fixtures';
import { admin, floatOf, heldOf, makeAgent, memberCodeOf, newAgent } from '../support/money';
import {
  choosePill,
  expectFloat,
  openConsole,
  showQrToCamera,
  WITH_CAMERA_FILE,
  withdraw,
} from '../support/steps/agents';
import { confirmWithPin, expectBalance, loseRepliesOf, REFERENCE } from '../support/steps/wallet';

test.use(WITH_CAMERA_FILE);

test('check 9: an agent scans a member’s QR and credits 10,000, and is then paid by QR @agents @core', async ({
  newPerson,
}) => {
  const [agent, zainab] = await Promise.all(
    ['Karrada office', 'Zainab'].map((displayName) =>
      newPerson({ displayName, pin: PIN }, { permissions: ['camera'] }),
    ),
  );
  await makeAgent(agent.member, 50_000);
  await zainab.openTab('wallet');
  await zainab.tap('Top up');
  await showQrToCamera(zainab);

  await openConsole(agent);
  await agent.tap('Serve a member');
  await agent.sees(`@${zainab.member.username}`);
  await agent.field('Amount').fill('50,001');
  await agent.sees('float is too low');
  await agent.field('Amount').fill('10,000');
  await agent.tap('Continue');
  await confirmWithPin(agent);
  await agent.sees('10,000 IQD credited');
  await zainab.seesToast('Wallet topped up');
  await zainab.sees(await agent.text(REFERENCE).innerText());

  await agent.tap('Done');
  await expectFloat(agent, '40,000 IQD');
  await expect(agent.row('detail', '')).toHaveText([
    'Opening0 IQD',
    'In50,000 IQD',
    'Out10,000 IQD',
    'Closing40,000 IQD',
  ]);
  await zainab.tap('Back');
  await zainab.tap('Back');
  await expectBalance(zainab, '10,000 IQD');
  await zainab.doesNotSee('Agent console');
  expect([await balanceOf(zainab.member), await floatOf(agent.member)]).toEqual([10_000, 40_000]);

  await agent.tap('Back');
  // Or the agent's own viewfinder would see Zainab's QR again.
  await agent.page.context().clearPermissions();
  await agent.tap('My code');
  await showQrToCamera(agent);
  await zainab.tap('Scan');
  await zainab.field('Amount').fill('1500');
  await zainab.tap('Continue');
  await confirmWithPin(zainab);
  await zainab.sees('Reference');
  expect(await balanceOf(agent.member)).toBe(1500);
});

test('check 10: a withdrawal of 5,000 expires after 24 h and its hold is released @agents @core', async ({
  newPerson,
}) => {
  const phone = await newPerson({ balanceIqd: 8000 });
  await phone.openTab('wallet');
  await withdraw(phone, '1000');
  await phone.tap('Cancel this withdrawal');
  await phone.tap('Release the money');
  await phone.sees('The money stayed in your wallet');
  await phone.tap('Back');

  await withdraw(phone, '5,000');
  await phone.tap('Back');
  await phone.sees('5,000 IQD is held. You can spend 3,000 IQD.');
  await age(db.doc(paths.wallet(phone.member.id)), DAY_MS);
  await phone.doesNotSee('is held');
  await runJobs(server);
  expect([await balanceOf(phone.member), await heldOf(phone.member)]).toEqual([8000, 0]);

  await phone.tap('Withdraw');
  await phone.sees('You can spend 8,000 IQD');
  await expect(phone.row('withdrawal', '5,000 IQD')).toContainText('Expired');
  await expect(phone.row('withdrawal', '1,000 IQD')).toContainText('Cancelled');
});

test('an agent reads "Not completed" with too little float, and "Pay now" after a lost reply @agents', async ({
  newPerson,
}) => {
  const [agent, ali] = await Promise.all([
    newPerson({ pin: PIN }),
    newPerson({ displayName: 'علي', balanceIqd: 60_000 }, { locale: 'ar' }),
  ]);
  await makeAgent(agent.member, 49_999);
  await ali.openTab('wallet');
  const { code, memberCode } = await withdraw(ali, '٥٠ الف');
  for (const [testId, shown] of [
    ['withdrawal-code', code],
    ['member-code', memberCode],
  ]) {
    expect(await drawnOrder(ali.page.getByTestId(testId))).toBe(shown.replace(/[^٠-٩]/g, ''));
  }

  async function serve() {
    await agent.tap('Serve a member');
    await agent.sees('Open Settings');
    await agent.field('Member code').fill(memberCode);
    await agent.tap('Find member');
    await choosePill(agent, 'Withdrawal');
    await agent.field('Withdrawal code').fill(code);
    await expect(agent.page.getByRole('dialog')).toContainText(/علي.*50,000\sIQD/);
  }
  await openConsole(agent);
  await serve();
  await confirmWithPin(agent);
  await expect(agent.page.getByRole('alert')).toContainText(
    /Not completed.*Do not pay any cash.*float is too low.*50,000\sIQD.*علي.*\d:\d\d/s,
  );
  await agent.tap('Done');

  await fundFloat(admin, { agentId: agent.member.id, amountIqd: 1, voucher: agent.member.id });
  await serve();
  await loseRepliesOf(agent, 'wallet');
  await confirmWithPin(agent);
  await agent.sees('Do not pay 50,000 IQD');
  await agent.page.goto('about:blank');
  await agent.page.unrouteAll({ behavior: 'ignoreErrors' });
  await agent.page.goto('/');
  await openConsole(agent);
  await agent.tap('Serve a member');
  await agent.sees('Pay 50,000 IQD now');
  await ali.sees(await agent.text(REFERENCE).innerText());
  await agent.hasStored('shownAt');
  await agent.restart();
  await agent.tap('View');
  await expect(agent.page.getByRole('alert')).toContainText(
    /Already shown.*50,000\sIQD on .*\d:\d\d/,
  );
  await agent.tap('Done');
  await openConsole(agent);
  await expectFloat(agent, '100,000 IQD');
  expect(await balanceOf(ali.member)).toBe(10_000);
});

test('agents are listed nearest first and mapped, and stay there offline with the code @agents', async ({
  newPerson,
}) => {
  const inHalabja = (name, lat) =>
    newAgent(0, { name, address: `${name} street`, governorate: 'halabja', lat, lng: 45.99 });
  const [phone, ...agents] = await Promise.all([
    newPerson(
      {},
      { permissions: ['geolocation'], geolocation: { latitude: 35.18, longitude: 45.99 } },
    ),
    inHalabja('Closed down', 35.18),
    inHalabja('Far', 35.27),
    inHalabja('Near', 35.184),
  ]);
  await retireAgent(admin, agents[0].id);
  await phone.openTab('wallet');
  await phone.tap('Top up');
  // Before any choice, the list is that of the nearest governorate.
  await expect(phone.row('agent', 'Near street')).toBeVisible();
  await phone.tap(/Agents in Halabja/);
  await expect(phone.page.getByRole('dialog').getByRole('radio')).toHaveCount(19);
  await choosePill(phone, 'Halabja');
  await expect
    .poll(async () => (await phone.rowsFromTop('agent')).filter((row) => row.includes('street')))
    .toEqual([
      expect.stringMatching(/Near street\n9:00\sAM to 9:00\sPM, except Friday.*450 m away/is),
      expect.stringMatching(/Far street.*10 km away/s),
    ]);
  await choosePill(phone, 'Map');
  await phone.tap('Far');
  await expect(phone.page.getByRole('dialog')).toContainText('Far street');
  await expect
    .poll(() => read(paths.account(phone.member.id)))
    .toMatchObject({ governorate: 'halabja' });

  await phone.hasStored('halabja\\",\\"activitySeenAt');
  phone.proxy.set('down');
  await phone.restart();
  await phone.openTab('wallet');
  await phone.tap('Top up');
  await phone.sees((await memberCodeOf(phone.member)).replace(/\d{4}(?!$)/g, '$& '));
  await phone.sees('Near street');
  for (const { id } of agents) await retireAgent(admin, id);
});
