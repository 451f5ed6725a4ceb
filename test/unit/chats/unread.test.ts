import {
  changeSummaries,
  unreadCountOf,
  withBacklog,
  withBacklogCount,
  withMessages,
} from '@/services/chats/summaries';
import { createChatsStore } from '@/stores/chatsStore';

const received = (id, at, content = { kind: 'text', text: id }) => ({
  id,
  senderId: 'friend',
  content,
  createdAt: at,
  updatedAt: at,
  timerSeconds: null,
});

function chatAfter(...changes) {
  const store = createChatsStore();
  changeSummaries(
    store,
    changes.map((change) => ['group-1', change]),
  );
  return store.getState().summaries['group-1'];
}

const arrive =
  (...messages) =>
  (chat) =>
    withMessages(chat, messages, 'me');

describe('messages of one moment', () => {
  const [one, two, three] = ['a', 'b', 'c'].map((id) => received(id, 100));

  test('count once each, however often they come', () => {
    expect(unreadCountOf(chatAfter(arrive(one), arrive(one, two), arrive(one, two)))).toBe(2);
  });

  test('all still count when one comes again after the history was evicted', () => {
    expect(unreadCountOf(chatAfter(arrive(one, two, three), arrive(three)))).toBe(3);
  });

  test('lose only the one that is deleted', () => {
    const deleted = received('b', 100, { kind: 'deleted' });
    expect(unreadCountOf(chatAfter(arrive(one, two, three), arrive(one, deleted, three)))).toBe(2);
  });
});

test('a late commit into a gap that was counted has the server count again', () => {
  const counted = [
    (chat) => withBacklog(chat, 500),
    (chat) => withBacklogCount(chat, chat.backlog, 7),
  ];
  expect(chatAfter(...counted, arrive(received('next', 501))).backlog.isStale).toBe(false);
  expect(chatAfter(...counted, arrive(received('late', 499))).backlog.isStale).toBe(true);
});
