import { paths } from '@domain/paths';
import { DONE } from '@domain/result';
import { issueCode } from '@functions/account/codes';
import { must } from '../../dev/samples/builders';
import { expect, test } from '../support/browser';
import {
  balanceOf,
  codesSentTo,
  fund,
  newChat,
  newMember,
  newNumber,
  newUsername,
  PIN,
  read,
  server,
} from '../support/fixtures';
import { post } from '../support/groups';
import { signed } from '../support/money';
import { choosePin, setUpProfile } from '../support/steps/account';
import { choosePill } from '../support/steps/agents';
import { confirmWithPin, expectBalance, fillTransfer } from '../support/steps/wallet';

test('a new phone’s first PIN is capped, and the old phone undoes it @recovery @core', async ({
  newPhone,
}) => {
  const [old, fresh, payee] = await Promise.all([newPhone(), newPhone(), newMember()]);
  const [number, username] = [newNumber(), newUsername()];
  await old.passCode(number);
  await setUpProfile(old, { username });
  await old.isHome();
  await fund((await read(paths.username(username))).userId, 200_000);
  await old.sees('Protect it with a PIN');

  await fresh.passCode(number);
  await old.sees('New sign-in to your account');
  await fresh.tap('Create a PIN');
  for (const [pin, reason] of [
    ['000000', 'Repeated digits'],
    ['070395', 'your date of birth'],
  ]) {
    await fresh.field('New PIN').fill(pin);
    await fresh.sees(reason);
  }
  await choosePin(fresh, '730264');
  await fillTransfer(fresh, payee, '200000');
  await fresh.sees('two hundred thousand dinars');
  await expect(fresh.page.getByRole('alert')).toContainText('only 25,000 IQD more can leave');

  await old.sees('A newer device has set a PIN');
  await old.tap('This wasn’t me');
  await choosePin(old, PIN);
  await fresh.sees('This device was signed out from another one');
  await fillTransfer(old, payee, '100000');
  await confirmWithPin(old);
  await old.sees('100,000 IQD sent');
});

test('after a lost phone, the wallet is frozen and that phone signed out @recovery', async ({
  newPerson,
  newPhone,
}) => {
  const [lost, fresh] = await Promise.all([newPerson({ balanceIqd: 50_000 }), newPhone()]);
  await lost.openTab('wallet');
  await fresh.signIn(lost.member);
  await fresh.openSettings();
  await fresh.page.getByRole('switch', { name: 'Freeze my wallet' }).click();
  await fresh.seesToast('Your wallet is frozen');
  await expect(lost.button('Send')).toBeDisabled();

  await fresh.tap('Devices');
  await fresh.row('device', 'Last used').getByRole('button').click();
  await fresh.field('PIN').fill(PIN);
  await fresh.seesToast('That device is signed out');
  await lost.sees('This device was signed out from another one');

  await fresh.tap('Back');
  await fresh.tap('Back');
  await fresh.openTab('wallet');
  await fund(lost.member.id, 1000);
  await expectBalance(fresh, '51,000 IQD');
  await fresh.tap('Unfreeze');
  await fresh.field('PIN').fill(PIN);
  await expect(fresh.button('Send')).toBeEnabled();
  await fresh.tap('Hide the balance');
  await expectBalance(fresh, '••••••');
});

test('someone who lost their SIM moves to a new number by e-mail @recovery', async ({
  newPhone,
}) => {
  const [phone, member, friend] = await Promise.all([
    newPhone(),
    newMember({ balanceIqd: 9000 }),
    newMember(),
  ]);
  const [address, number] = [
    { kind: 'email', value: `${member.username}@example.com` },
    newNumber(),
  ];
  const { code } = must(await issueCode(server, address, async () => DONE));
  must(await member.act('account.addAddress', { address, code, pin: PIN }));
  must(await member.act('account.setTwoFactor', { pin: PIN, enabled: true }));
  await post(await newChat(member, friend), friend, 'Is this still your number?');

  await phone.tap('Use e-mail instead');
  await phone.passCode(address.value);
  await phone.tap('Forgot your PIN?');
  await phone.tap('E-mail me a code');
  await expect(phone.field('Code')).toBeVisible();
  await phone.field('Code').fill((await codesSentTo(address.value))[0]);
  await phone.tap('Done');
  await phone.field('PIN').fill(PIN);

  await phone.openSettings();
  await phone.tap(/^Mobile number/);
  await phone.passCode(number);
  // The new number is not the account's yet, so a reset goes through the address that is.
  await phone.tap('Forgot your PIN?');
  await expect(phone.button('E-mail me a code')).toBeVisible();
  await phone.tap('I remember my PIN');
  await phone.field('PIN').fill(PIN);
  await phone.seesToast('Mobile number changed');
  await phone.signOut();
  await expect.poll(async () => (await read(paths.account(member.id))).sessions).toEqual({});

  await phone.passCode(member.phone);
  await phone.sees('Set up your profile');
  await phone.tap('Use another account');
  await phone.signIn({ ...member, phone: number });
  await phone.sees('Is this still your number?');
  await phone.openTab('wallet');
  await expectBalance(phone, '9,000 IQD');
});

test('a payment to the wrong person is warned of, asked back, reported and returned @recovery', async ({
  newPerson,
}) => {
  const [ali, stranger, friend] = await Promise.all([
    newPerson({ displayName: 'Ali', balanceIqd: 30_000 }),
    newPerson({ displayName: 'Omar', pin: PIN }),
    newMember({ displayName: 'Omar' }),
  ]);
  must(
    await ali.member.act(
      'wallet.transfer',
      signed({ payeeId: friend.id, amountIqd: 1000, note: '' }),
    ),
  );
  await fillTransfer(ali, stranger.member, '25000');
  await ali.sees('You have never paid this person before. They joined Istikan this week.');
  await confirmWithPin(ali);
  await ali.tap(/^Ask for it back/);
  await stranger.seesToast('A payment is asked back');

  await ali.tap('Report this payment');
  await choosePill(ali, 'Something else');
  await ali.field('What happened?').fill('I meant the other Omar');
  await ali.tap('Send report');
  await ali.seesToast('Report sent');
  await ali.tap('Done');

  await stranger.tap('Return payment');
  await stranger.field('PIN').fill(PIN);
  await expectBalance(ali, '29,000 IQD');
  expect(await balanceOf(stranger.member)).toBe(0);
  await ali.tap('Send');
  await expect(ali.row('recent-payee', '')).toHaveText([new RegExp(friend.username)]);
});
