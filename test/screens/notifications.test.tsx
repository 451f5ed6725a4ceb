import { act, screen, waitFor } from '@testing-library/react-native';
import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { setItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';
import { MAX_MESSAGE_CHARACTERS } from '@domain/chats/message';
import { succeed } from '@domain/result';
import { expectText, press, renderApp, setAppState } from '../support/renderApp';

const { android } = jest.requireMock('react-native-notify-kit');
const isAndroid = Platform.OS === 'android';

beforeEach(() => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.scheduleNotificationAsync.mockClear();
});

/** The newest notification, and pressing it or one of its buttons, on either platform. */
const tray = isAndroid
  ? {
      newest: () => [...android.shown.values()].findLast(({ id }) => id !== 'lockScreen'),
      lines: () => tray.newest().android.style.text.split('<br>'),
      buttons: () => tray.newest().android.actions.map(({ title }) => title),
      press: (title?, text?) => act(async () => void android.press(tray.newest(), title, text)),
    }
  : {
      newest: () => Notifications.scheduleNotificationAsync.mock.lastCall[0],
      lines: () => tray.newest().content.body.split('\n'),
      actions: () =>
        Notifications.setNotificationCategoryAsync.mock.calls.findLast(
          ([id]) => id === tray.newest().content.categoryIdentifier,
        )[1],
      buttons: () => tray.actions().map(({ buttonTitle }) => buttonTitle),
      press(title?, userText?) {
        const [respond] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
        const actionIdentifier = title
          ? tray.actions().find(({ buttonTitle }) => buttonTitle === title).identifier
          : 'expo.modules.notifications.actions.DEFAULT';
        return act(async () =>
          respond({ actionIdentifier, userText, notification: { request: tray.newest() } }),
        );
      },
    };

async function appInPocket(options?) {
  const app = await renderApp(options);
  const { chats } = app.member;
  const [{ id: chatId, lastMessage }] = Object.values(chats.store.getState().summaries);
  let sentAt = Date.now() + 1000;
  async function receive(text) {
    const createdAt = Math.max(lastMessage.createdAt, sentAt) + 1;
    sentAt = createdAt;
    chats.announce({ ...lastMessage, id: text, createdAt, content: { kind: 'text', text } });
    await waitFor(() => expect(tray.lines().at(-1)).toBe(text));
  }
  // There is no server here to reconnect to.
  app.member.connection.reconnect = () => {};
  await setAppState('background');
  return { ...app, chatId, receive };
}

afterEach(() => setAppState('active'));

test('the phone is asked for notifications, and how they arrive is explained once', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  const { services } = await renderApp();
  const words = isAndroid
    ? /stays connected while it is closed/
    : /calls ring only while Istikan is open/;
  await expectText(words);
  await waitFor(() => expect(Notifications.requestPermissionsAsync).toHaveBeenCalled());

  await press('Got it');
  expect(screen.queryByText(words)).toBeNull();
  const [[, saved]] = await services.device.storage.multiGet(['device/preferences']);
  expect(JSON.parse(saved).hasReadDeliveryNotice).toBe(true);
});

test('a chat’s messages share one notification, and a tap on it opens the chat', async () => {
  const { receive, errors } = await appInPocket();
  await receive('one');
  await receive('two');
  expect([tray.lines(), tray.buttons()]).toEqual([
    ['one', 'two'],
    ['Reply', 'Mark as read'],
  ]);

  await tray.press();
  await setAppState('active');
  await expectText('هلو زينب');
  expect(errors).toEqual([]);
});

test('Reply queues a message and reads the chat, and one that is refused stays as a draft', async () => {
  const { member, chatId, receive } = await appInPocket();
  const state = () => member.chats.store.getState();
  await receive('tea?');
  await tray.press('Reply', 'yes');
  await waitFor(() => expect(state().outbox.at(-1).content.text).toBe('yes'));
  expect(state().summaries[chatId].unreadAt).toEqual([]);
  if (!isAndroid) expect(Notifications.setBadgeCountAsync.mock.calls.slice(-2)).toEqual([[1], [0]]);

  const essay = 'a'.repeat(MAX_MESSAGE_CHARACTERS + 1);
  await receive('and?');
  await tray.press('Reply', essay);
  await waitFor(() => expect(JSON.stringify(tray.newest())).toContain('Your reply was not sent'));
  expect(state().drafts[chatId]).toContain(essay);
});

test('behind the app lock a message goes to the tray, with no Reply', async () => {
  const { services, receive } = await appInPocket();
  await setAppState('active');
  act(() => services.appLock.store.setState({ isOn: true, phase: 'away' }));
  await receive('tea?');
  expect(tray.buttons()).toEqual(['Mark as read']);
  if (isAndroid) return;
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('money has its own sound, and a locked screen shows no amount', async () => {
  const { services } = await appInPocket();
  if (!isAndroid) setItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed.'));
  const payment = { id: 'p1', channel: 'money', title: 'Money received', body: '3,000 IQD' };
  await services.device.tray.show(
    { ...payment, route: { name: 'Activity' }, buttons: [], count: 1, isCorrection: false },
    services.preferences.locale(),
  );

  const onLockScreen = JSON.stringify(isAndroid ? android.onLockScreen() : tray.newest());
  expect(onLockScreen).toContain('Something new is waiting');
  expect(onLockScreen).not.toMatch(/3,000|Money received/);
  if (!isAndroid) return expect(tray.newest().content.sound).toBe('money.wav');
  expect(android.channels.get(tray.newest().android.channelId)).toMatchObject({
    name: 'Money',
    sound: 'money',
  });
  await android.swipe(tray.newest());
  expect(android.shown.size).toBe(0);
});

test('Answer in the tray takes the call once the app is on screen', async () => {
  const { member } = await appInPocket({ answers: { 'calls.getIceServers': succeed([]) } });
  const accept = jest.spyOn(member.calls, 'accept').mockReturnValue();
  const [peerId] = Object.keys(member.people.store.getState().edges);
  const call = { id: 'c1', peerId, role: 'callee', media: 'audio' };
  act(() => member.calls.store.setState({ phase: { name: 'ringing', call, ringsForMs: 45_000 } }));
  await waitFor(() => expect(tray.buttons()).toEqual(['Decline', 'Answer']));
  if (isAndroid)
    expect(android.onLockScreen()).toMatchObject([
      {
        android: {
          category: 'call',
          lightUpScreen: true,
          fullScreenAction: { launchActivity: 'default' },
        },
      },
    ]);

  await tray.press('Answer');
  expect(accept).not.toHaveBeenCalled();
  await setAppState('active');
  await waitFor(() => expect(accept.mock.calls).toEqual([['c1', true]]));
});

test('Settings says how news arrives off screen, and signing out ends it', async () => {
  const { services, errors } = await renderApp();
  await press('Got it');
  await press('Profile', 'tab');
  await press('Settings');
  const isRunning = (isOn) =>
    waitFor(() =>
      expect([Boolean(android.service), android.scheduled.size > 0]).toEqual([isOn, isOn]),
    );

  if (isAndroid) {
    await isRunning(true);
    await press(/Battery use/);
    expect(android.batterySettingsOpened).toBe(1);
    await press(/Stay connected/, 'switch');
    await expectText('Nothing reaches you until you open Istikan.');
    await isRunning(false);
    await press(/Stay connected/, 'switch');
    await isRunning(true);
  } else {
    await expectText(/notifications can be hours late/);
    expect(registerTaskAsync).toHaveBeenCalled();
    unregisterTaskAsync.mockClear();
  }

  await act(() => services.session.signOut());
  if (isAndroid) await isRunning(false);
  else expect(unregisterTaskAsync).toHaveBeenCalled();
  expect(errors).toEqual([]);
});
