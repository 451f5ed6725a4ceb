import { collectionGroup, getDocs, limit, query, serverTimestamp, where } from 'firebase/firestore';
import { paths } from '@domain/paths';
import { defaultPrivacy } from '@domain/people/reach';
import { SHARDS } from '@domain/shards';
import { DAY_MS } from '@domain/time';
import { REACH_CASES } from '../support/reachCases';
import { CHAT, cursorData, messageData } from '../support/chatData';
import { clientOf, isAllowed, mayWrite, seed } from '../support/rules';

const inDays = (days) => new Date(Date.now() + days * DAY_MS);
const saying = (text) => ({ content: { kind: 'text', text } });

function maySend(overrides = {}, userId = 'owner', chatId = CHAT) {
  const message = messageData(overrides);
  return mayWrite(userId, paths.message(chatId, message.id), message);
}

test('a fitting id is not enough to type or leave a mark in a chat that nobody started', async () => {
  const chatId = 'owner_stranger';
  const typing = { userId: 'owner', typedAt: serverTimestamp() };
  const cursor = cursorData({ conversationId: chatId, participantIds: ['owner', 'stranger'] });
  expect(await mayWrite('owner', paths.typing(CHAT, 'owner'), typing)).toBe(true);
  expect(await mayWrite('owner', paths.typing(chatId, 'owner'), typing)).toBe(false);
  expect(await mayWrite('owner', paths.cursor(chatId, 'owner'), cursor)).toBe(false);
});

describe('a message', () => {
  test.each([
    ['4,000 Arabic letters', saying('س'.repeat(4000))],
    ['4,000 vowelled letters, flags and joined emoji', saying('بِّ🇮🇶👩🏽‍🍳❤️'.repeat(1000))],
    ['4,000 emoji', saying('🌹'.repeat(4000))],
    ['a first try 29 days ago', { firstTriedAt: inDays(-29) }],
  ])('may have %s', async (_name, overrides) => {
    expect(await maySend(overrides)).toBe(true);
  });

  test.each([
    ['4,001 characters', saying('س'.repeat(4001))],
    ['32,000 marks on one letter', saying(`a${'\u0301'.repeat(32_000)}`)],
    ['4,001 emoji', saying('🌹'.repeat(4001))],
    ['no text', saying('')],
    ['a list as its text', saying(['a'])],
    ['a kind that only the server writes', { content: { kind: 'gift', text: 'a' } }],
    ['an extra field', { amountIqd: 1 }],
    ['an extra field in its content', { content: { kind: 'text', text: 'a', amountIqd: 1 } }],
    ['a forged sender', { senderId: 'peer' }],
    ['a third reader', { participantIds: ['owner', 'peer', 'stranger'] }],
    ['another reader', { participantIds: ['owner', 'stranger'] }],
    ['the id of another chat', { conversationId: 'peer_stranger' }],
    ['the phone’s own time', { createdAt: inDays(-2) }],
    ['a change time that would move readers’ bookmarks', { updatedAt: inDays(2) }],
    ['a shard that the sweep never reads', { shard: SHARDS.length }],
    ['a first try 31 days ago', { firstTriedAt: inDays(-31) }],
  ])('may not have %s', async (_name, overrides) => {
    expect(await maySend(overrides)).toBe(false);
  });

  test('needs membership, even with a fitting id', async () => {
    expect(await maySend({ senderId: 'stranger' }, 'stranger')).toBe(false);
    const unstarted = { conversationId: 'owner_stranger', participantIds: ['owner', 'stranger'] };
    expect(await maySend(unstarted, 'owner', 'owner_stranger')).toBe(false);
  });

  test.each([
    ['for good', null, false],
    ['until tomorrow', inDays(1), false],
    ['until yesterday', inDays(-1), true],
  ])('from a member suspended %s', async (_name, until, expected) => {
    await seed({ [paths.account('owner')]: { suspension: { until } } });
    expect(await maySend()).toBe(expected);
  });

  test.each(REACH_CASES)(
    'from $name',
    async ({ audience, sendersEdge, recipientsEdge, mayMessage }) => {
      await seed({
        [paths.settings('peer')]: { ...defaultPrivacy(false), whoCanMessage: audience },
        ...(sendersEdge && { [paths.edge('owner', 'peer')]: sendersEdge }),
        ...(recipientsEdge && { [paths.edge('peer', 'owner')]: recipientsEdge }),
      });
      expect(await maySend()).toBe(mayMessage);
    },
  );
});

test.each([
  ['moves forward', { readUpTo: new Date(2000) }, true],
  ['does not unread', { readUpTo: new Date(999) }, false],
  ['does not undeliver', { deliveredUpTo: new Date(1999) }, false],
  ['does not read what was not delivered', { readUpTo: new Date(2001) }, false],
  ['does not reach into the future', { deliveredUpTo: inDays(1) }, false],
  ['does not speak for the other person', { userId: 'peer' }, false],
  ['does not show itself to a third', { participantIds: ['owner', 'stranger'] }, false],
])('a cursor %s', async (_name, overrides, expected) => {
  const path = paths.cursor(CHAT, 'owner');
  await seed({ [path]: cursorData() });
  expect(await mayWrite('owner', path, cursorData(overrides))).toBe(expected);
});

test.each([
  ['messages', where('participantIds', 'array-contains', 'owner')],
  ['cursors', where('participantIds', 'array-contains', 'owner')],
  ['members', where('userId', '==', 'owner')],
])('only a member can list their %s across chats, a page at a time', async (group, ownersOwn) => {
  const mayList = (userId, ...constraints) =>
    isAllowed(getDocs(query(collectionGroup(clientOf(userId), group), ...constraints)));
  expect(await mayList('owner', ownersOwn, limit(300))).toBe(true);
  expect(await mayList('owner', ownersOwn, limit(301))).toBe(false);
  expect(await mayList('owner', limit(10))).toBe(false);
  for (const userId of ['peer', 'stranger', null]) {
    expect(await mayList(userId, ownersOwn, limit(10))).toBe(false);
  }
});

test.each([{ whoCanMessage: 'friends' }, { whoCanPay: true }, { role: 'everyone' }])(
  'privacy settings refuse %j',
  async (change) => {
    const settings = { ...defaultPrivacy(false), ...change };
    expect(await mayWrite('owner', paths.settings('owner'), settings)).toBe(false);
  },
);
