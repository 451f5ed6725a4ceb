import { paths } from '@domain/paths';
import { DAY_MS } from '@domain/time';
import { age } from '../../dev/server/passTime';
import { expect, test } from '../support/browser';
import { codesSentTo, db, PIN } from '../support/fixtures';

test('a forgotten PIN waits 7 days, can be stopped, and signs other devices out @wallet @account', async ({
  newPerson,
  newPhone,
}) => {
  const [old, fresh] = await Promise.all([newPerson({ pin: PIN }), newPhone()]);
  const { member } = old;
  await member.act('account.setTwoFactor', { pin: PIN, enabled: true });
  async function giveCode(phone) {
    await phone.tap('Forgot your PIN?');
    await phone.tap('Text me a code');
    await expect(phone.field('Code')).toBeVisible();
    await phone.field('Code').fill((await codesSentTo(member.phone))[0]);
  }

  await fresh.passCode(member.phone);
  await giveCode(fresh);
  await fresh.sees('Come back here');
  await old.tap('Stop the reset');
  await old.seesToast('The PIN reset was stopped');
  await old.doesNotSee('If you did not ask for this');

  await old.openSettings();
  await giveCode(old);
  await old.sees('Come back here');
  await age(db.doc(paths.account(member.id)), 7 * DAY_MS);

  await fresh.tap('Done');
  await giveCode(fresh);
  await fresh.field('New PIN').fill('135790');
  await fresh.field('Repeat the PIN').fill('135790');
  await fresh.isHome();
  await expect(old.button('Send code')).toBeVisible();
  expect((await member.act('account.setTwoFactor', { pin: '135790', enabled: false })).ok).toBe(
    true,
  );
});
