import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/browser';
import { newUsername, PIN } from '../support/fixtures';

test('two-factor asks for the PIN at sign-in, and the PIN can be changed @account', async ({
  newPerson,
}) => {
  const phone = await newPerson();
  const twoFactor = phone.page.getByRole('switch', { name: 'Two-factor sign-in' });
  await phone.openSettings();
  await twoFactor.click();
  await phone.field('New PIN').fill('۴۸۲۹۱۳');
  await phone.field('Repeat the PIN').fill('111111');
  await phone.sees('The two PINs differ');
  await phone.field('New PIN').fill('۴۸۲۹۱۳');
  await phone.field('Repeat the PIN').fill('۴۸۲۹۱۳');
  await expect(twoFactor).toBeChecked();

  await phone.tap('Change PIN');
  await phone.field('New PIN').fill('135790');
  await phone.field('Repeat the PIN').fill('135790');
  await phone.field('PIN').fill('482913');
  await phone.seesToast('PIN saved');

  await phone.signOut();
  await phone.passCode(phone.member.phone);
  await phone.field('PIN').fill('482913');
  await phone.sees('Wrong PIN. 4 tries left.');
  await phone.field('PIN').fill('135790');
  await phone.openSettings();
  await twoFactor.click();
  await phone.field('PIN').fill('135790');
  await phone.seesToast('Two-factor sign-in is off');

  await phone.signOut();
  await phone.signIn(phone.member);
});

test('an e-mail address is added with its code and the PIN, and then signs in @account', async ({
  newPerson,
}) => {
  const phone = await newPerson({ pin: PIN });
  const address = `${randomUUID()}@example.com`;
  await phone.openSettings();
  await phone.tap('Add an e-mail address');
  await phone.passCode(address);
  await phone.field('PIN').fill(PIN);
  await phone.seesToast('E-mail address added');
  await phone.sees(address);

  await phone.signOut();
  await phone.tap('Use e-mail instead');
  await phone.passCode(address);
  await phone.openTab('account');
  await phone.sees(`@${phone.member.username}`);
});

test('a profile edit asks before it is thrown away, and shows once saved @account', async ({
  newPerson,
}) => {
  const phone = await newPerson();
  const username = newUsername();
  await phone.openTab('account');
  await phone.tap('Edit profile');
  await phone.field('Name').fill('Abu Ali');
  await phone.field('Username').fill(username);
  await phone.tap('Back');
  await phone.sees('Discard what you typed?');
  await phone.tap('Cancel');
  await phone.tap('Save');
  await phone.isHome();
  await phone.sees('Abu Ali');
  await phone.sees(`@${username}`);
});

test('language and appearance apply at once and survive a restart @account', async ({
  newPerson,
}) => {
  const phone = await newPerson();
  const choose = (name) => phone.page.getByRole('radio', { name }).click();
  await phone.openSettings();
  await phone.tap('Appearance');
  await choose('Dark');
  await phone.tap('Back');
  await phone.tap(/^Language/);
  await choose('کوردی');
  await phone.sees('ڕێکخستنەکان');

  await phone.restart();
  const wordmark = phone.page.getByRole('heading', { name: 'ئیستیکان' });
  await expect(wordmark).toHaveCSS('color', 'rgb(255, 255, 255)');
  expect((await phone.page.getByRole('tab').first().boundingBox()).x).toBeGreaterThan(250);
});
