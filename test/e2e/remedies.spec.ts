import { setFrozen } from '@functions/admin/remedies';
import { expect, test } from '../support/browser';
import { PIN } from '../support/fixtures';
import { admin, floatOf, makeAgent, memberCodeOf, newCardNumber } from '../support/money';
import { choosePill, openConsole } from '../support/steps/agents';
import { confirmWithPin, expectBalance } from '../support/steps/wallet';

test('an agent’s extra zero is reversed, a card raises the limits, and a freeze is explained @agents', async ({
  newPerson,
}) => {
  const [agent, zainab] = await Promise.all(
    ['Karrada office', 'Zainab'].map((displayName) => newPerson({ displayName, pin: PIN })),
  );
  await makeAgent(agent.member, 600_000);
  async function serve() {
    await agent.tap('Serve a member');
    await agent.field('Member code').fill(await memberCodeOf(zainab.member));
    await agent.tap('Find member');
  }
  await zainab.openTab('wallet');
  await zainab.tap('Limits');
  await zainab.sees('Show any agent your national card');

  await openConsole(agent);
  await serve();
  await agent.field('Amount').fill('500,000');
  await agent.tap('Continue');
  await confirmWithPin(agent);
  await expect(zainab.row('limit', 'Most it can hold')).toContainText('4,500,000 IQD left');
  await agent.tap(/Ask to reverse this top-up/);
  await Promise.all([zainab.seesToast('asks to reverse a top-up'), agent.tap('Send the request')]);
  await agent.sees('Nothing moves until they approve');
  await zainab.tap('Reverse the top-up');
  await confirmWithPin(zainab);
  await agent.sees('500,000 IQD of this was reversed');
  expect(await floatOf(agent.member)).toBe(600_000);
  await zainab.tap('Done');
  await expect(zainab.row('limit', 'Most it can hold')).toContainText('5,000,000 IQD left');

  await agent.restart();
  await openConsole(agent);
  await serve();
  await choosePill(agent, 'ID card');
  await agent.field('National card number').fill('1990');
  await agent.tap('Continue');
  await agent.sees('has 12 digits');
  await agent.field('National card number').fill(newCardNumber());
  await agent.tap('Continue');
  await agent.field('PIN').fill(PIN);
  await agent.sees('their limits are raised');
  await expect(zainab.row('limit', 'Most it can hold')).toContainText('25,000,000 IQD');

  await zainab.restart();
  await zainab.openTab('wallet');
  await expectBalance(zainab, '0 IQD');
  await setFrozen(admin, zainab.member.id, true);
  await zainab.sees('Istikan has frozen this wallet');
  await expect(zainab.button('Send')).toBeDisabled();
  await setFrozen(admin, zainab.member.id, false);
  await expect(zainab.button('Send')).toBeEnabled();
});
