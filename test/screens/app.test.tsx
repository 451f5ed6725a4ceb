import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { Linking, Modal, Platform, Share } from 'react-native';
import MapView from 'react-native-maps';
import { refuse, succeed } from '@domain/result';
import { qrTextOf } from '@domain/wallet/memberCode';
import { useScreenfulFirst } from '@/components/ui/useScreenfulFirst';
import { expectText, press, readyToPay, renderApp, type } from '../support/renderApp';
import { PARAMS } from '../support/routeParams';

describe('the main paths', () => {
  test('sign-in sends the clean number and code, then asks for the PIN', async () => {
    const answers = { requestCode: succeed({ resendAt: 0 }), verifyCode: refuse('pin-required') };
    const { functions } = await renderApp({ isSignedIn: false, answers });
    await type('Mobile number', '٠٧٧٠ ٠٠٠ ٠١٢٣');
    await press('Send code');
    await type('Code', '٤٨٢٩١٣');
    await expectText('Enter your PIN');
    expect(functions).toHaveBeenLastCalledWith({
      action: 'verifyCode',
      build: expect.any(Number),
      input: {
        address: { kind: 'phone', value: '+9647700000123' },
        code: '482913',
        device: { name: expect.any(String), language: 'en' },
      },
    });
  });

  test('profile setup shows each error beside its field', async () => {
    const { member } = await renderApp();
    act(() =>
      member.account.store.setState(({ account }) => ({
        account: { ...account, birthDate: null },
      })),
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
    await press('Hide the balance');
    await waitFor(() => expect(screen.getByTestId('balance')).toHaveTextContent('••••••'));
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
    act(() =>
      member.chats.store.setState({ summaries: { [chatId]: { id: chatId, unreadAt: [] } } }),
    );
    await expectText('Something went wrong');
    expect(errors[0]).toBeInstanceOf(TypeError);

    act(() => member.chats.store.setState({ summaries }));
    await press('Try again');
    await expectText('Ali (sample)');
    quiet.mockRestore();
  });
});

describe('routes', () => {
  const stack = () =>
    screen.UNSAFE_root.findAll(({ props }) => props.route && props.navigation)[0].props.navigation;
  const changeAccount =
    (change) =>
    ({ account: { store } }) =>
      store.setState(({ account }) => ({ account: change && { ...account, ...change } }));

  // The names come from the navigator, so none can be left out. One that lacks its params throws.
  test.each([
    ['Welcome', null],
    ['AccountLoading', changeAccount(null)],
    ['ProfileSetup', changeAccount({ birthDate: null })],
    ['Home', changeAccount({})],
  ])('every route of the stack that starts at %s mounts', async (first, prepare) => {
    const { errors, member } = await renderApp({ isSignedIn: prepare !== null });
    await act(async () => prepare?.(member));
    const navigation = stack();
    const {
      routeNames,
      routes: [root],
    } = navigation.getState();
    expect(root.name).toBe(first);

    for (const tab of screen.queryAllByRole('tab').reverse())
      await act(async () => fireEvent.press(tab));
    for (const name of routeNames.slice(1)) {
      await act(async () => navigation.reset({ routes: [root, { name, params: PARAMS[name] }] }));
      expect({ name, errors }).toEqual({
        name: navigation.getState().routes.at(-1).name,
        errors: [],
      });
    }
    expect(errors).toEqual([]);
  });

  test('a collection can be typed before its group is read, but not sent', async () => {
    readyToPay((await renderApp()).member);
    await act(async () => stack().navigate('Collect', PARAMS.Collect));
    await type('Amount', '5000');
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start collecting' })).toBeDisabled();
  });
});

describe('agents and gifts', () => {
  const MEMBER_CODE = '482913005575';
  const HUDA = { id: 'huda', displayName: 'Huda', username: 'huda', isAgent: false };

  test('an agent scans a code, is told of another kind of QR, and reads "Not completed"', async () => {
    const answers = {
      'wallet.findMember': succeed(HUDA),
      'agents.topUp': refuse('member-unavailable'),
    };
    const { functions, member } = await renderApp({ answers });
    readyToPay(member);
    act(() =>
      member.account.store.setState(({ account }) => ({
        account: { ...account, role: 'agent', twoFactorEnabled: true },
      })),
    );
    requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: true });
    await press(/Wallet/, 'tab');
    await press(/Agent console/);
    await press('Serve a member');

    const scan = async (data) =>
      fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', { data });
    await scan('https://example.com/menu');
    await expectText(/not an Istikan member code/);
    await scan(qrTextOf(MEMBER_CODE));
    await type('Amount', '10k');
    await press('Continue');
    await press('Confirm');
    await type('PIN', '482913');
    await expectText('Not completed');
    await expectText(/Give the cash back/);
    expect(functions.mock.calls.flat()).toMatchObject([
      { input: { memberCode: MEMBER_CODE } },
      { input: { memberId: 'huda', amountIqd: 10_000 } },
    ]);
  });

  test('the code and the agents show from the device, with or without an Android maps key', async () => {
    const { member } = await renderApp();
    const hours = { opensMinute: 0, closesMinute: 0, closedWeekdays: [] };
    const agent = {
      userId: 'a',
      name: 'Al-Noor',
      address: 'Karrada',
      lat: 33.3,
      lng: 44.42,
      hours,
    };
    act(() => member.agents.store.setState({ directory: { baghdad: [agent] } }));
    await press(/Wallet/, 'tab');
    await press(/Top up/);
    await expectText(/4829\s1300\s5575/);
    await press('Nearest first');
    await press(/Al-Noor/);
    expect(screen.getAllByText(/324 km away/)).not.toHaveLength(0);
    await press('Open in Maps');
    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('33.3,44.42'));
    expect(MapView.mock.calls.length > 0).toBe(Platform.OS === 'ios');
  });

  test('a receipt goes to the phone’s share sheet with both people named', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    await renderApp();
    await press(/Wallet/, 'tab');
    await press(/Top-up/);
    await press('Share receipt');
    expect(share.mock.calls[0][0].message).toMatch(
      /5,000\sIQD.*Test agent.*@sample_zainab.*B2080089-021A/s,
    );
  });

  test('a gift is sent at the price shown, and is felt', async () => {
    const { functions, member } = await renderApp({ answers: { 'wallet.sendGift': succeed({}) } });
    readyToPay(member);
    const tea = { id: 'tea', iconKey: 'tea', priceIqd: 250, names: { en: 'Tea' } };
    act(() => member.wallet.store.setState({ giftCatalog: [tea] }));
    await press(/Ali \(sample\)/);
    await press('Attach');
    await press('Gift');
    await press(/Tea/);
    // iOS freezes when two modals close together.
    expect(screen.UNSAFE_getAllByType(Modal).length === 1).toBe(Platform.OS === 'ios');
    notificationAsync.mockClear();
    await type('PIN', '482913');
    await waitFor(() => expect(screen.queryByText('Send a gift')).not.toBeOnTheScreen());
    expect(notificationAsync).toHaveBeenCalledWith('success');
    expect(functions.mock.lastCall).toMatchObject([
      { action: 'wallet.sendGift', input: { giftId: 'tea', priceIqd: 250 } },
    ]);
  });
});

test('a sheet draws a screenful of new rows before the rest, and never takes one back', () => {
  const drawn = [];
  const { rerender } = renderHook(
    (count) => drawn.push(useScreenfulFirst(Array(count).fill('row')).length),
    { initialProps: 30 },
  );
  rerender(60);
  expect(drawn).toEqual([12, 30, 42, 60]);
});
