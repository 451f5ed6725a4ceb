import { omit } from 'es-toolkit';
import {
  collection,
  collectionGroup,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  serverTimestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import { EMOJI } from '@domain/chats/reactions';
import { collections, paths } from '@domain/paths';
import { HOUR_MS } from '@domain/time';
import { CHAT, cursorData, messageData } from '../support/chatData';
import { clientOf, isAllowed, mayWrite, seed } from '../support/rules';

const [GROUP, CHANNEL] = ['group-1', 'channel-1'];
const [DAY, WEEK] = [86_400, 604_800];

function messageIn(conversationId, senderId, overrides = {}) {
  const message = messageData({ conversationId, senderId });
  return {
    ...(conversationId === CHAT ? message : omit(message, ['participantIds'])),
    ...overrides,
  };
}

function maySend(userId, chatId, overrides) {
  const message = messageIn(chatId, userId, overrides);
  return mayWrite(userId, paths.message(chatId, message.id), message);
}

const mayGet = (userId, path) => isAllowed(getDoc(doc(clientOf(userId), path)));
const mayList = (userId, path) =>
  isAllowed(getDocs(query(collection(clientOf(userId), path), limit(10))));
const mayMerge = (userId, path, data) => mayWrite(userId, path, data, { merge: true });

const mayReact = (userId, conversationId, overrides = {}) =>
  mayMerge(userId, paths.reaction(conversationId, 'm1', overrides.userId ?? userId), {
    conversationId,
    messageId: 'm1',
    userId,
    emoji: '👍',
    isCounted: false,
    updatedAt: serverTimestamp(),
    ...overrides,
  });

const mayDelete = (userId, overrides = {}) =>
  isAllowed(
    updateDoc(doc(clientOf(userId), paths.message(GROUP, 'm1')), {
      content: { kind: 'deleted' },
      sweepAt: serverTimestamp(),
      updatedAt: serverTimestamp(),
      ...overrides,
    }),
  );

const member = (conversationId, userId, role, ended = null) => ({
  [paths.member(conversationId, userId)]: { conversationId, userId, role, ended },
});
const chatOf = (chatId, peersRole) => ({
  [paths.conversation(chatId)]: { timerSeconds: null },
  [paths.message(chatId, 'm1')]: messageIn(chatId, 'owner', { id: 'm1' }),
  ...member(chatId, 'owner', 'owner'),
  ...member(chatId, 'peer', peersRole),
});

beforeEach(() => seed({ ...chatOf(GROUP, 'member'), ...chatOf(CHANNEL, 'subscriber') }));

test('a member posts in a group, but not as another, nor for outside readers', async () => {
  expect(await maySend('peer', GROUP, { replyToId: 'm1', isForwarded: true })).toBe(true);
  expect(await maySend('stranger', GROUP)).toBe(false);
  for (const forgery of [
    { senderId: 'owner' },
    { participantIds: ['peer', 'stranger'] },
    { content: { kind: 'notice', event: 'tookOver' } },
    { reactions: { '👍': 99 } },
    { replyToId: '../m1' },
  ]) {
    expect([forgery, await maySend('peer', GROUP, forgery)]).toEqual([forgery, false]);
  }
});

test('a subscriber reacts and does not post, until made an admin', async () => {
  expect(await maySend('peer', CHANNEL)).toBe(false);
  for (const emoji of [...EMOJI, null])
    expect(await mayReact('peer', CHANNEL, { emoji })).toBe(true);
  await seed(member(CHANNEL, 'peer', 'admin'));
  expect(await maySend('peer', CHANNEL)).toBe(true);
});

test('members of a group see one another, and subscribers never do', async () => {
  const views = (chatId) =>
    Promise.all([
      mayGet('peer', paths.member(chatId, 'owner')),
      mayGet('peer', paths.cursor(chatId, 'owner')),
      mayList('peer', collections.members(chatId)),
      mayList('peer', collections.cursors(chatId)),
      mayList('peer', collections.reactions(chatId, 'm1')),
      mayList('peer', collections.typing(chatId)),
    ]);
  expect(await views(GROUP)).not.toContain(false);
  expect(await views(CHANNEL)).not.toContain(true);
  expect(await mayList('owner', collections.members(CHANNEL))).toBe(true);
  const anothers = query(
    collectionGroup(clientOf('peer'), 'reactions'),
    where('userId', '==', 'owner'),
    limit(5),
  );
  expect(await isAllowed(getDocs(anothers))).toBe(false);
});

test('nobody promotes themselves, lets themselves in, or sets a role directly', async () => {
  expect(await mayMerge('peer', paths.member(GROUP, 'peer'), { role: 'admin' })).toBe(false);
  expect(await mayMerge('owner', paths.member(GROUP, 'peer'), { role: 'admin' })).toBe(false);
  expect(await mayMerge('stranger', paths.member(GROUP, 'stranger'), { role: 'member' })).toBe(
    false,
  );
  expect(await mayMerge('owner', paths.conversation(GROUP), { timerSeconds: DAY })).toBe(false);
});

test.each(['removed', 'left'])(
  'a member who was %s reads and writes nothing more',
  async (ended) => {
    const cursor = cursorData({ conversationId: GROUP, userId: 'peer', participantIds: ['peer'] });
    const attempts = () =>
      Promise.all([
        mayGet('peer', paths.conversation(GROUP)),
        mayGet('peer', paths.message(GROUP, 'm1')),
        mayList('peer', collections.messages(GROUP)),
        mayList('peer', collections.members(GROUP)),
        maySend('peer', GROUP),
        mayReact('peer', GROUP),
        mayWrite('peer', paths.cursor(GROUP, 'peer'), cursor),
        mayWrite('peer', paths.typing(GROUP, 'peer'), {
          userId: 'peer',
          typedAt: serverTimestamp(),
        }),
      ]);
    expect(await attempts()).not.toContain(false);
    await seed(member(GROUP, 'peer', 'member', ended));
    expect(await attempts()).not.toContain(true);
  },
);

test.each([CHAT, GROUP])('the timer of %s cannot be dodged', async (chatId) => {
  const timers = [
    {},
    { timerSeconds: null },
    { timerSeconds: 1 },
    { timerSeconds: WEEK },
    { timerSeconds: DAY },
  ];
  const verdicts = () => Promise.all(timers.map((timer) => maySend('owner', chatId, timer)));
  expect(await verdicts()).toEqual([true, false, false, true, true]);
  await seed({ [paths.conversation(chatId)]: { timerSeconds: DAY } });
  expect(await verdicts()).toEqual([false, false, false, false, true]);
  expect(await mayMerge('owner', paths.message(chatId, 'm1'), { timerSeconds: WEEK })).toBe(false);
});

test.each([
  [47.9, true],
  [48.1, false],
])('deleting for all after %s hours: %s', async (hours, expected) => {
  const createdAt = new Date(Date.now() - hours * HOUR_MS);
  await seed({ [paths.message(GROUP, 'm1')]: messageIn(GROUP, 'owner', { createdAt }) });
  expect(await mayDelete('owner')).toBe(expected);
});

test('only the sender deletes, a deletion is no edit, and a resend does not undo it', async () => {
  expect(await mayDelete('peer')).toBe(false);
  expect(await mayDelete('owner', { content: { kind: 'text', text: 'edited' } })).toBe(false);
  expect(await mayDelete('owner', { senderId: 'peer' })).toBe(false);
  expect(await mayDelete('owner')).toBe(true);
  expect(await maySend('owner', GROUP, { id: 'm1' })).toBe(false);
});

test('what the server wrote in a member’s name is not theirs to delete', async () => {
  await seed({ [paths.message(GROUP, 'm1')]: omit(messageIn(GROUP, 'owner'), ['firstTriedAt']) });
  expect(await mayDelete('owner')).toBe(false);
});

test('a reaction is its owner’s, from the list, and cannot touch the count', async () => {
  expect(await mayReact('peer', GROUP)).toBe(true);
  for (const forgery of [
    { userId: 'owner' },
    { emoji: 'spam' },
    { counted: '😢' },
    { isCounted: true },
  ]) {
    expect([forgery, await mayReact('peer', GROUP, forgery)]).toEqual([forgery, false]);
  }
  await mayDelete('owner');
  expect(await mayReact('peer', GROUP)).toBe(false);
});

test('a block stops reactions, typing and last seen', async () => {
  await seed({
    [paths.message(CHAT, 'm1')]: messageData(),
    [paths.edge('owner', 'peer')]: { isContact: true },
    [paths.edge('peer', 'owner')]: { isContact: true },
  });
  const attempts = () =>
    Promise.all([
      mayReact('peer', CHAT),
      mayWrite('peer', paths.typing(CHAT, 'peer'), { userId: 'peer', typedAt: serverTimestamp() }),
      mayGet('peer', paths.presence('owner')),
      mayGet('owner', paths.presence('peer')),
    ]);
  expect(await attempts()).not.toContain(false);
  await seed({ [paths.edge('owner', 'peer')]: { isBlocked: true } });
  expect(await attempts()).not.toContain(true);
});

test('once last seen is off, another device’s heartbeat cannot bring it back', async () => {
  const path = paths.presence('owner');
  expect(await mayWrite('owner', path, { isShared: false, isOnline: false, seenAt: null })).toBe(
    true,
  );
  expect(await mayMerge('owner', path, { isOnline: true, seenAt: serverTimestamp() })).toBe(false);
});

test('one query reads many groups, but only those on the member’s own list', async () => {
  await seed({
    [paths.groupList('peer')]: { ids: [GROUP, CHANNEL] },
    [paths.groupList('owner')]: { ids: [GROUP, 'group-other'] },
  });
  const mayRead = (userId, ...constraints) =>
    isAllowed(getDocs(query(collectionGroup(clientOf(userId), 'messages'), ...constraints)));
  const among = (...ids) => where('conversationId', 'in', ids);
  expect(await mayRead('peer', among(GROUP, CHANNEL), limit(25))).toBe(true);
  const refused = await Promise.all([
    mayRead('peer', among(GROUP, 'group-other'), limit(25)),
    mayRead('peer', among(GROUP, 'one_another'), limit(25)),
    mayRead('peer', among(GROUP)),
    mayRead('peer', limit(25)),
    mayRead('stranger', among(GROUP), limit(25)),
  ]);
  expect(refused).toEqual(Array(5).fill(false));
});
