import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { refuse, succeed } from '@domain/result';
import { expectText, press, readyToPay, renderApp, type } from '../support/renderApp';

test('sign-in sends the clean number and code, then asks for the PIN', async () => {
  const answers = { requestCode: succeed({ resendAt: 0 }), verifyCode: refuse('pin-required') };
  const { functions } = await renderApp({ isSignedIn: false, answers });
  await type('Mobile number', '٠٧٧٠ ٠٠٠ ٠١٢٣');
  await press('Send code');
  await type('Code', '٤٨٢٩١٣');
  await expectText('Enter your PIN');
  expect(functions).toHaveBeenLastCalledWith({
    action: 'verifyCode',
    input: { address: { kind: 'phone', value: '+9647700000123' }, code: '482913' },
  });
});

test('profile setup shows each error beside its field', async () => {
  const { member } = await renderApp();
  act(() =>
    member.account.store.setState(({ account }) => ({ account: { ...account, birthDate: null } })),
  );
  await press('Continue');
  await expectText('Enter your name.');
  await expectText('A username has 3 to 24 characters.');
  await expectText(/Enter a real date/);
});

test('a chat opens from the device, and a new message is queued', async () => {
  const { member } = await renderApp();
  await press(/Ali \(sample\)/);
  await expectText('هلو زينب');
  await expectText('Unread messages');
  await press('Send');
  await expectText('Half a thought');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  expect(member.chats.store.getState().outbox).toHaveLength(2);
});

test('a denied address book explains itself and links to Settings', async () => {
  await renderApp();
  await press('New');
  await press(/New chat/);
  await press(/Find friends in your phone/);
  await press('Find friends');
  await expectText(/not allowed to read your address book/);
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('the wallet shows its cached balance, a receipt, and a payment still in doubt', async () => {
  await renderApp();
  await press(/Wallet/, 'tab');
  expect(await screen.findByTestId('balance')).toHaveTextContent('5,000 IQD');
  await press(/Top-up/);
  await expectText('Reference');
  await press('Back');
  await press(/Send/);
  await expectText(/while sending 3,000\sIQD/);
});

test('a payment refused for a locked PIN counts down, and the secure store keeps the lock', async () => {
  const retryAt = Date.now() + 30 * 60_000;
  const { member, services } = await renderApp({
    answers: { 'wallet.transfer': refuse('pin-locked', { retryAt }) },
  });
  readyToPay(member);

  await press(/Wallet/, 'tab');
  await press(/Send/);
  await press(/@sample_ali/);
  await type('Amount', '2k');
  await press('Continue');
  await press('Confirm');
  await type('PIN', '000000');
  expect(await screen.findAllByText(/locked for \d\d:\d\d/)).not.toHaveLength(0);
  expect(await services.device.secureStore.getItem('pinLockedUntil')).toBe(String(retryAt));
});

test('each settings screen opens, and signing out wipes the member from the phone', async () => {
  const { member, services } = await renderApp();
  await press(/Profile/, 'tab');
  await press(/Settings/);
  for (const [row, shown] of [
    [/Edit profile/, 'Username'],
    [/Add an e-mail address/, 'Send code'],
    [/Change PIN/, /Choose a 6-digit PIN/],
    [/Appearance/, 'Backdrop'],
  ]) {
    await press(row);
    await expectText(shown);
    await press('Back');
  }

  await press(/Sign out/);
  await expectText('1 message has not been sent and will be lost.');
  await press('Sign out');
  await expectText('Send code');
  const secrets = [...jest.requireMock('expo-secure-store').items];
  expect(JSON.stringify([await services.device.storage.getAllKeys(), secrets])).not.toContain(
    member.userId,
  );
});

test('a screen that throws is reported, and "Try again" brings the app back', async () => {
  const { errors, member } = await renderApp();
  const quiet = jest.spyOn(console, 'error').mockImplementation();
  const { summaries } = member.chats.store.getState();
  const [chatId] = Object.keys(summaries);
  act(() => member.chats.store.setState({ summaries: { [chatId]: { id: chatId } } }));
  await expectText('Something went wrong');
  expect(errors[0]).toBeInstanceOf(TypeError);

  act(() => member.chats.store.setState({ summaries }));
  await press('Try again');
  await expectText('Ali (sample)');
  quiet.mockRestore();
});
