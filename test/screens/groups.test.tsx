import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { succeed } from '@domain/result';
import { tray } from '@/native/tray';
import { expectText, press, renderApp } from '../support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function hold(text) {
  fireEvent(await screen.findByText(text), 'longPress');
}

test('a held message is copied, answered and deleted with no network', async () => {
  const { member, services } = await renderApp();
  await press(/Ali \(sample\)/);
  await hold('هلو زينب');
  await press('Copy');
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('هلو زينب');
  act(() => services.toasts.setState({ toast: null }));

  await hold('چۆنیت؟');
  await press('Reply');
  await press('Send');
  const { outbox, summaries } = member.chats.store.getState();
  expect(outbox.at(-1).replyToId).toBe(Object.values(summaries)[0].lastMessage.id);

  await hold('هلو زينب');
  await press('Delete');
  await press('Delete for me');
  expect(screen.queryByText('هلو زينب')).toBeNull();
});

test('a link that starts the app opens its preview', async () => {
  const invite = '0123456789abcdef01234567';
  Linking.getInitialURL.mockResolvedValueOnce(`istikan://?invite=${invite}`);
  const card = { id: 'group-1', title: 'Picnic', photoKey: null, memberCount: 12 };
  const { functions } = await renderApp({
    answers: { 'groups.previewInvite': succeed(card) },
    opensOn: 'Invitation',
  });
  await expectText('12 members');
  await press('Join');
  expect(functions).toHaveBeenLastCalledWith({
    action: 'groups.join',
    input: { groupId: 'group-1', invite },
  });
  await expectText('Try again');
});

test('the tray is asked for, and a tap on its notification opens the chat', async () => {
  const { member } = await renderApp();
  const [chatId] = Object.keys(member.chats.store.getState().summaries);
  await tray.show({
    id: 'news',
    title: 'Ali',
    place: { name: 'Conversation', params: { chatId } },
  });
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  const channelId = Notifications.setNotificationChannelAsync.mock.lastCall?.[0];
  expect(request.trigger).toEqual(Platform.OS === 'android' ? { channelId } : null);

  const [onResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  act(() => onResponse({ notification: { request } }));
  await expectText('هلو زينب');
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalled();
});
