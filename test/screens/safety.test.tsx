import { act, screen } from '@testing-library/react-native';
import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { AppState } from 'react-native';
import { DONE } from '@domain/result';
import { createSecureStore } from '@/native/secureStore';
import { expectText, press, renderApp, type } from '../support/renderApp';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const LOCKED = 'Istikan is locked';
const phoneAnswers = (success) =>
  authenticateAsync.mockResolvedValue({ success, error: 'user_cancel' });

beforeEach(() => {
  getEnrolledLevelAsync.mockResolvedValue(3);
  AppState.addEventListener.mockClear();
});

async function leaveFor(durationMs) {
  const become = (state) =>
    act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)),
    );
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() - durationMs);
  await become('background');
  clock.mockRestore();
  await become('active');
}

test('the app lock is turned on by the phone’s owner, and closes after a minute away', async () => {
  const { services } = await renderApp();
  await press('Profile', 'tab');
  await press('Settings');
  getEnrolledLevelAsync.mockResolvedValueOnce(0);
  await press(/App lock/, 'switch');
  await expectText(/Set a fingerprint, face or screen lock/);
  act(() => services.toasts.setState({ toast: null }));

  phoneAnswers(true);
  await press(/App lock/, 'switch');
  expect(screen.getByRole('switch', { name: /App lock/ })).toBeChecked();

  phoneAnswers(false);
  await leaveFor(1000);
  expect(screen.queryByText(LOCKED)).toBeNull();
  await leaveFor(60_000);
  await expectText('Your phone did not confirm that it is you.');
  expect(services.attention.getState().isInForeground).toBe(false);

  phoneAnswers(true);
  await press('Unlock');
  expect(screen.queryByText(LOCKED)).toBeNull();

  await act(() => services.session.signOut());
  expect(await createSecureStore().getItem('locksApp')).toBeNull();
});

test('a locked app starts locked, and opens once the phone has no screen lock left', async () => {
  await createSecureStore().setItem('locksApp', 'on');
  phoneAnswers(false);
  const { services } = await renderApp({ opensOn: LOCKED });
  await expectText('Your phone did not confirm that it is you.');
  expect(authenticateAsync).toHaveBeenLastCalledWith({
    promptMessage: 'Confirm that it is you',
    cancelLabel: 'Cancel',
  });

  getEnrolledLevelAsync.mockResolvedValue(0);
  await press('Unlock');
  expect(services.appLock.store.getState()).toEqual({ isOn: false, phase: 'open' });
});

test('a suspension shows until it runs out, and does not stop a request for deletion', async () => {
  const { functions, member } = await renderApp({ answers: { 'account.requestDeletion': DONE } });
  const suspendUntil = (until) =>
    act(() =>
      member.account.store.setState(({ account }) => ({
        account: { ...account, suspension: { reason: 'spam', since: 0, until } },
      })),
    );
  suspendUntil(Date.now() - 60_000);
  expect(screen.queryByText(/Suspended/)).toBeNull();
  suspendUntil(null);
  await expectText(/Suspended permanently\. Reason: Spam\./);

  await press('Profile', 'tab');
  for (const label of ['Settings', 'Request data deletion', 'Delete in 30 days'])
    await press(label);
  await type('PIN', '٤٨٢٩١٣');
  await act(async () => {});
  expect(functions).toHaveBeenCalledWith({
    action: 'account.requestDeletion',
    input: { pin: '482913' },
  });
});
