import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/browser';
import { drawnOrder } from '../support/drawnOrder';
import { anotherCode, newMember, newNumber, newUsername } from '../support/fixtures';
import { Phone } from '../support/phone';
import { setUpProfile } from '../support/steps/account';

const inArabicDigits = (text) => text.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);

test('check 1: a fresh install reaches "Start a chat" by number, code and profile @account @core', async ({
  newPhone,
}) => {
  const phone = await newPhone();
  const number = newNumber();
  await phone.passCode(number, number.replace('+964', '0'));
  await setUpProfile(phone);
  await phone.sees('Start a chat');
  await expect(phone.page.getByRole('tab')).toHaveText([
    /Chats/,
    /Reels/,
    /Statuses/,
    /Wallet/,
    /Profile/,
  ]);
  await phone.tap('Contacts');
  await phone.sees('No contacts yet');
});

test('a pasted number and a typed one are one account, and a code may be in any digits @account', async ({
  newPhone,
}) => {
  const [first, second] = await Promise.all([newPhone(), newPhone()]);
  const [number, username] = [newNumber(), newUsername()];
  await first.passCode(number, `\u202a${number.replace(/(\d{3})/g, '$1 ')}\u202c`);
  await setUpProfile(first, { username });
  await first.isHome();

  const code = await second.askForCode(number, number.replace('+964', '0'));
  await second.field('Code').fill(inArabicDigits(code));
  await second.openTab('account');
  await second.sees(`@${username}`);
});

test('a bad number, an unreachable server and a wrong code each say so, and lose nothing @account', async ({
  newPhone,
}) => {
  const [phone, member] = await Promise.all([newPhone(), newMember()]);
  const typed = member.phone.replace('+964', '0');
  await phone.field('Mobile number').fill('0770 123');
  await phone.tap('Send code');
  await phone.sees('That number is missing digits.');

  phone.proxy.set('down');
  await phone.field('Mobile number').fill(typed);
  await phone.tap('Send code');
  await phone.sees('could not be reached');
  await expect(phone.field('Mobile number')).toHaveValue(typed);
  phone.proxy.set('up');
  await phone.tap('Try again');
  await phone.sees(/new code in (0:\d\d|1:0\d)/);

  // Asking again within the minute leads back to the same code.
  await phone.tap('Back');
  const code = await phone.askForCode(member.phone);
  await phone.field('Code').fill(anotherCode(code));
  await phone.sees('Wrong code. 4 tries left.');
  await phone.field('Code').fill(code);
  await phone.isHome();
});

test('an e-mail address opens an account, whose profile is checked as it is typed @account', async ({
  newPhone,
}) => {
  const [phone, other] = await Promise.all([newPhone(), newMember()]);
  const address = `${randomUUID()}@example.com`;
  await phone.tap('Use e-mail instead');
  await phone.passCode(address, ` ${address.toUpperCase()}`);

  await phone.field('Username').fill(other.username);
  await phone.sees('That username is taken.');
  await phone.field('Username').fill('نور');
  await phone.sees('Use only a–z');
  await setUpProfile(phone, { year: String(new Date().getFullYear() - 10) });
  await phone.sees('is available.');
  await phone.sees('You must be at least 13');

  await phone.restart();
  await setUpProfile(phone);
  await phone.sees('Start a chat');
});

test('Arabic mirrors the screen, and a number and a code keep their order @account', async ({
  newPhone,
}) => {
  const phone = await newPhone({ locale: 'ar' });
  const number = newNumber();
  await phone.askForCode(number);
  expect((await phone.button('رجوع').boundingBox()).x).toBeGreaterThan(300);
  expect(await drawnOrder(phone.text('أرسلنا رمزاً'))).toContain(inArabicDigits(number));

  await phone.field('رمز التحقق').fill('48291');
  expect(await drawnOrder(phone.field('رمز التحقق').locator('..'))).toBe('٤٨٢٩١');
});

test('two tabs of one browser are two people @account', async ({ newPerson }) => {
  const first = await newPerson({ displayName: 'First tab' });
  const second = new Phone(await first.page.context().newPage(), first.proxy, 'en');
  await second.page.goto('/');
  await second.signIn(await newMember({ displayName: 'Second tab' }));
  for (const phone of [first, second]) {
    await phone.restart();
    await phone.openTab('account');
    await phone.sees(phone.member.displayName);
  }
});
