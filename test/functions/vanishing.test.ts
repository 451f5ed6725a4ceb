import { range } from 'es-toolkit';
import { directChatId } from '@domain/chats/conversation';
import { collections, paths } from '@domain/paths';
import { DAY_MS, HOUR_MS } from '@domain/time';
import { sweepMessages } from '@functions/chats/sweepMessages';
import { replaceWithTombstone } from '@functions/chats/tombstones';
import { sweepStatuses } from '@functions/statuses/removeStatus';
import { age } from '../../dev/server/passTime';
import { db, newChat, newMember, read, server } from '../support/fixtures';
import { DAY_SECONDS, noticesIn, post, WEEK_SECONDS, writeReaction } from '../support/groups';
import { newProject } from '../support/money';

async function pair() {
  const [sender, reader] = await Promise.all([newMember(), newMember()]);
  return { sender, reader, chatId: await newChat(sender, reader) };
}

async function pass(chatId, durationMs) {
  await age(db.doc(paths.conversation(chatId)), durationMs);
  await sweepMessages(server);
}

test('the sweep takes what is due, leaves a bare tombstone, and drops that after 32 days', async () => {
  const { sender, reader, chatId } = await pair();
  const ids = [
    await post(chatId, sender, 'a day', { timerSeconds: DAY_SECONDS, replyToId: 'x' }),
    await post(chatId, sender, 'a week', { timerSeconds: WEEK_SECONDS }),
    await post(chatId, sender, 'for good'),
  ];
  const kinds = () =>
    Promise.all(ids.map(async (id) => (await read(paths.message(chatId, id)))?.content.kind));
  await writeReaction(chatId, ids[0], reader, '👍');

  await pass(chatId, 23 * HOUR_MS);
  expect(await kinds()).toEqual(['text', 'text', 'text']);
  await pass(chatId, HOUR_MS);
  expect(await kinds()).toEqual(['expired', 'text', 'text']);
  expect(JSON.stringify(await read(paths.message(chatId, ids[0])))).not.toMatch(/a day|replyToId/);
  expect((await db.collection(collections.reactions(chatId, ids[0])).get()).size).toBe(0);
  await pass(chatId, 31 * DAY_MS);
  expect(await kinds()).toEqual(['expired', 'expired', 'text']);
  await pass(chatId, DAY_MS);
  expect(await kinds()).toEqual([undefined, 'expired', 'text']);
});

test('one message or status that cannot be swept holds back no later one', async () => {
  const project = newProject();
  const batch = project.db.batch();
  for (const number of range(302)) {
    const updatedAt = number === 0 ? 'spoiled' : new Date(0);
    const tombstone = { shard: 0, sweepAt: new Date(number), updatedAt };
    batch.set(project.db.doc(paths.message('chat', `m${number}`)), tombstone);
  }
  for (const number of range(12)) {
    const status = { authorId: 'author', expiresAt: new Date(number) };
    batch.set(project.db.doc(paths.status(`s${number}`)), status);
  }
  batch.set(project.db.doc(paths.upload('spoiled')), { shownIn: paths.status('s0') });
  // A ring that cannot be read costs no status its removal.
  batch.set(project.db.doc(paths.ring('viewer', 'author')), { authorId: 'author' });
  await batch.commit();

  await expect(sweepMessages(project)).rejects.toThrow();
  await expect(sweepStatuses(project)).rejects.toThrow();
  const idsIn = async (path) => (await project.db.collection(path).get()).docs.map(({ id }) => id);
  expect(await idsIn(collections.messages('chat'))).toEqual(['m0']);
  expect(await idsIn(collections.statuses)).toEqual(['s0']);
});

test('either person sets the timer, even before a first message, unless blocked', async () => {
  const [one, other, third] = await Promise.all([newMember(), newMember(), newMember()]);
  const chatId = directChatId(one.id, other.id);
  const set = async (member, timerSeconds) =>
    (await member.act('chats.setTimer', { chatId, timerSeconds })).reason;
  expect([
    await set(one, DAY_SECONDS),
    await set(other, DAY_SECONDS),
    await set(other, WEEK_SECONDS),
  ]).toEqual([undefined, undefined, undefined]);
  await other.act('people.setBlocked', { userId: one.id, isBlocked: true });
  expect([await set(third, null), await set(one, null), await set(other, 60)]).toEqual([
    'not-a-member',
    'cannot-reach',
    'invalid-request',
  ]);
  expect(await noticesIn(chatId)).toEqual(['timerSet', 'timerSet']);
});

test('a message that another job has just deleted stays deleted, and fails nothing', async () => {
  const gone = db.doc(paths.message('closed', 'gone'));
  await replaceWithTombstone(server, gone, 'expired');
  expect((await gone.get()).exists).toBe(false);
});
