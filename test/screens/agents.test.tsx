import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { Linking, Platform, Share } from 'react-native';
import MapView from 'react-native-maps';
import { refuse, succeed } from '@domain/result';
import { qrTextOf } from '@domain/wallet/memberCode';
import { expectText, press, readyToPay, renderApp, type } from '../support/renderApp';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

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
    member.account.store.setState(({ account }) => ({ account: { ...account, role: 'agent' } })),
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
  const agent = { userId: 'a', name: 'Al-Noor', address: 'Karrada', lat: 33.3, lng: 44.42, hours };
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
  notificationAsync.mockClear();
  await type('PIN', '482913');
  await waitFor(() => expect(screen.queryByText('Send a gift')).toBeNull());
  expect(notificationAsync).toHaveBeenCalledWith('success');
  expect(functions.mock.lastCall).toMatchObject([
    { action: 'wallet.sendGift', input: { giftId: 'tea', priceIqd: 250 } },
  ]);
});
