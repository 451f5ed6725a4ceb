import { directChatId } from '@domain/chats/conversation';
import { collections, paths } from '@domain/paths';
import { DAY_MS, HOUR_MS } from '@domain/time';
import { sweepMessages } from '@functions/chats/sweepMessages';
import { sweepUploads } from '@functions/media/release';
import { must } from '../../dev/samples/builders';
import { sendAs, uploadAs } from '../../dev/samples/uploadAs';
import { age } from '../../dev/server/passTime';
import {
  DAY_SECONDS,
  newGroup,
  noticesIn,
  post,
  WEEK_SECONDS,
  writeReaction,
} from '../support/groups';
import { taggedPhoto } from '../support/mediaFiles';
import { db, newChat, newMember, read, server } from '../support/world';

async function pair() {
  const [sender, reader] = await Promise.all([newMember(), newMember()]);
  return { sender, reader, chatId: await newChat(sender, reader) };
}

async function pass(chatId, durationMs) {
  await age(db.doc(paths.conversation(chatId)), durationMs);
  await sweepMessages(server);
}

const reportsBy = async ({ id }) =>
  (await db.collection('reports').where('reporterId', '==', id).get()).docs.map((one) =>
    one.data(),
  );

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

test('a timed photo leaves the store, and the copy in its report stays', async () => {
  const { sender, reader, chatId } = await pair();
  await sender.act('chats.setTimer', { chatId, timerSeconds: DAY_SECONDS });
  const file = must(await uploadAs(server, sender.id, 'image', await taggedPhoto()));
  const { messageId } = await sendAs(server, [sender.id, reader.id], {
    ...file,
    kind: 'image',
    text: 'look',
  });
  const report = {
    target: { type: 'message', conversationId: chatId, id: messageId },
    reason: 'abuse',
    alsoBlock: true,
  };
  for (const filed of await Promise.all([1, 2].map(() => reader.act('moderation.report', report))))
    must(filed);

  const reports = await reportsBy(reader);
  expect(reports).toMatchObject([
    { state: 'open', authorId: sender.id, content: { text: 'look' } },
  ]);
  const copyKey = reports[0].content.mediaKey;
  await age(db.doc(paths.upload(copyKey)), 60 * DAY_MS);
  await pass(chatId, DAY_MS);
  await sweepUploads(server);
  expect(await server.bucket.list(file.mediaKey)).toEqual([]);
  expect(await server.bucket.list(copyKey)).toContain(copyKey);
  expect(await read(paths.edge(reader.id, sender.id))).toMatchObject({ isBlocked: true });
  expect((await reader.act('moderation.report', report)).reason).toBe('message-gone');
});

test('a member reports only what they can see, and not themselves', async () => {
  const [owner, member, outsider] = await Promise.all([newMember(), newMember(), newMember()]);
  const groupId = await newGroup(owner, [member]);
  const message = {
    type: 'message',
    conversationId: groupId,
    id: await post(groupId, owner, 'hi'),
  };
  const verdictsOf = (reporter) =>
    Promise.all(
      [message, { type: 'group', id: groupId }, { type: 'user', id: owner.id }].map(
        async (target) =>
          (await reporter.act('moderation.report', { target, reason: 'spam', alsoBlock: false }))
            .reason ?? 'ok',
      ),
    );
  expect(await verdictsOf(member)).toEqual(['ok', 'ok', 'ok']);
  expect(await verdictsOf(outsider)).toEqual(['not-a-member', 'not-a-member', 'ok']);
  expect(await verdictsOf(owner)).toEqual(['yourself', 'ok', 'yourself']);
  expect(await reportsBy(member)).toHaveLength(3);
});
