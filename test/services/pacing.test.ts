// An honest phone that meets the pace slows down, and loses nothing.
import { range } from 'es-toolkit';
import { MAX_BURST } from '@domain/pacing';
import { collections, paths } from '@domain/paths';
import { eventually } from '../support/eventually';
import { db, newChat, newMember, read } from '../support/fixtures';
import { post } from '../support/groups';
import { startPhone } from '../support/headlessPhone';

/** As if another device had just used up the burst. */
const useUpBurst = ({ id }, kind) =>
  db
    .doc(paths.pacing(id, kind))
    .set({ recentWrites: MAX_BURST, writeId: 'other', subject: 'any', updatedAt: new Date() });

async function textsIn(chatId) {
  const { docs } = await db.collection(collections.messages(chatId)).orderBy('createdAt').get();
  return docs.map((message) => message.get('content.text'));
}

test('two devices past the burst send everything, in order, and use no attempt', async () => {
  const [me, one, other] = await Promise.all([newMember(), newMember(), newMember()]);
  const chatIds = await Promise.all([newChat(me, one), newChat(me, other)]);
  const phones = await Promise.all([startPhone(me), startPhone(me)]);
  const texts = range(5).map(String);
  const attempts = new Set();
  await useUpBurst(me, 'messages');
  for (const [position, phone] of phones.entries()) {
    phone.member.chats.store.subscribe(({ outbox }) =>
      outbox.forEach((entry) => attempts.add(entry.attempts)),
    );
    for (const text of texts) await phone.send(chatIds[position], text);
  }
  await Promise.all(phones.map((phone) => phone.hasSentAll()));
  expect(await Promise.all(chatIds.map(textsIn))).toEqual([texts, texts]);
  expect([...attempts]).toEqual([0]);
});

test('past the burst, a reaction waits and a block is still reported as one', async () => {
  const [me, other] = await Promise.all([newMember(), newMember()]);
  const conversationId = await newChat(me, other);
  const messageId = await post(conversationId, other, 'news');
  const phone = await startPhone(me);

  await useUpBurst(me, 'reactions');
  phone.member.chats.reactions.choices.add({ conversationId, messageId, emoji: '🌹' });
  await eventually(async () =>
    expect(await read(paths.reaction(conversationId, messageId, me.id))).toMatchObject({
      emoji: '🌹',
    }),
  );

  await other.act('people.setBlocked', { userId: me.id, isBlocked: true });
  await useUpBurst(me, 'messages');
  await phone.send(conversationId, 'hello');
  await eventually(() =>
    expect(phone.chats.outbox).toMatchObject([{ stage: 'failed', failure: 'cannot-reach' }]),
  );
});
