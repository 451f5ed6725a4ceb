// Editing and pinning, as the server allows them.
import { paths } from '@domain/paths';
import { MINUTE_MS } from '@domain/time';
import { reportableMessage } from '@functions/moderation/reportables/message';
import { must } from '../../dev/samples/builders';
import { everythingIn } from '../support/deletedUser';
import { db, newChat, newMember, read, server } from '../support/fixtures';
import { DAY_SECONDS, noticesIn, post } from '../support/groups';
import { exhibitsOf, newCase } from '../support/moderation';

let sender, reader, chatId;

beforeAll(async () => {
  [sender, reader] = await Promise.all([newMember(), newMember()]);
  chatId = await newChat(sender, reader);
});

const minutesAgo = (minutes) => Date.now() - minutes * MINUTE_MS;
const stored = (messageId) => read(paths.message(chatId, messageId));
const edit = async (messageId, text, more = {}, editor = sender) =>
  (await editor.act('chats.editMessage', { chatId, messageId, text, ...more })).reason ?? 'ok';

test.each([
  ['after 14 minutes', 14, undefined, 'ok'],
  ['after 16 minutes', 16, undefined, 'too-late-to-edit'],
  ['made offline in time, and arriving after three hours', 180, 170, 'ok'],
  ['made offline too late', 180, 160, 'too-late-to-edit'],
  ['said to be in time, and arriving after a day', 1450, 1445, 'too-late-to-edit'],
])('an edit %s', async (_, sentAgo, chosenAgo, outcome) => {
  const id = await post(chatId, sender, 'tpyo', { at: minutesAgo(sentAgo) });
  expect(await edit(id, 'typo', chosenAgo && { chosenAt: minutesAgo(chosenAgo) })).toBe(outcome);
  expect((await stored(id)).content.text).toBe(outcome === 'ok' ? 'typo' : 'tpyo');
});

test('only the sender edits, only their own words, and not across a block', async () => {
  const [id, forwardedId] = await Promise.all([
    post(chatId, sender, 'mine'),
    post(chatId, sender, 'theirs', { isForwarded: true }),
  ]);
  expect(await edit(id, 'forged', {}, reader)).toBe('not-allowed');
  expect(await edit(forwardedId, 'forged')).toBe('not-allowed');
  expect(await edit(id, ' ')).toBe('message-empty');

  const blocker = await newMember();
  const theirChatId = await newChat(sender, blocker);
  const sentId = await post(theirChatId, sender, 'hello');
  must(await blocker.act('people.setBlocked', { userId: sender.id, isBlocked: true }));
  expect(await edit(sentId, 'a threat', { chatId: theirChatId })).toBe('cannot-reach');
});

test('a repeat is one edit, the later of two devices wins, and ten is the most', async () => {
  const id = await post(chatId, sender, 'first', { at: minutesAgo(5) });
  expect(await Promise.all([edit(id, 'second'), edit(id, 'second')])).toEqual(['ok', 'ok']);
  expect(await edit(id, 'from the tablet', { chosenAt: minutesAgo(2) })).toBe('superseded');
  expect(await stored(id)).toMatchObject({ content: { text: 'second' }, editCount: 1 });

  await db.doc(paths.message(chatId, id)).update({ editCount: 10 });
  expect(await edit(id, 'third')).toBe('too-many-edits');
});

test('a report keeps the earlier words, which otherwise go with the message', async () => {
  const id = await post(chatId, sender, 'an insult');
  for (const text of ['a milder one', 'good morning']) await edit(id, text);
  expect(JSON.stringify(await stored(id))).not.toContain('insult');

  const opened = await newCase(reader, { type: 'message', conversationId: chatId, id });
  await reportableMessage.remove(server, { conversationId: chatId, id });
  expect(await everythingIn(db.doc(paths.message(chatId, id)))).toEqual({});
  expect(await exhibitsOf(opened)).toMatchObject([
    { text: 'good morning', earlierTexts: ['an insult', 'a milder one'] },
  ]);
});

test('either person pins, once, and only a message that is there', async () => {
  const pin = (member, messageId) => member.act('chats.pinMessage', { chatId, messageId });
  const id = await post(chatId, sender, 'the address');
  const expiredId = await post(chatId, sender, 'gone', {
    at: minutesAgo(1441),
    timerSeconds: DAY_SECONDS,
  });
  expect((await pin(reader, expiredId)).reason).toBe('message-gone');
  for (const member of [reader, sender]) must(await pin(member, id));
  expect((await read(paths.member(chatId, sender.id))).pinnedMessageId).toBe(id);
  must(await pin(sender, null));
  expect(await noticesIn(chatId)).toEqual(['pinned', 'unpinned']);
});
