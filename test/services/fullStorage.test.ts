import { must } from '../../dev/samples/builders';
import { eventually } from '../support/eventually';
import { startPhone } from '../support/headlessPhone';
import { newChat, newMember, textsOnServer, writeNumbered } from '../support/fixtures';

const CHATS = 100;
const MESSAGES_EACH = 200;

const historyKeys = ({ storage }) =>
  Object.keys(storage.rows).filter((key) => key.includes('/history/'));

test('on 6 MB of storage, 20,000 messages evict old history and spare the queued one', async () => {
  const [member, friend] = await Promise.all([newMember(), newMember()]);
  const chatId = await newChat(member, friend);
  await writeNumbered(chatId, friend, 3, { gapMs: 600_000 });
  const phone = await startPhone(member);
  await phone.hasSaved(`history/${chatId}`);
  phone.goOffline();

  // Handed over as the feed would: 20,000 documents would slow every other test's emulator.
  for (let chat = 0; chat < CHATS; chat += 1) {
    const senderId = `sender-${chat}`;
    await phone.member.chats.timeline.receive(
      Array.from({ length: MESSAGES_EACH }, (_, index) => ({
        id: `${senderId}-${index}`,
        conversationId: `${member.id}_${senderId}`,
        senderId,
        content: { kind: 'text', text: 'شلونك شخبارك؟ '.repeat(20) },
        createdAt: index + 1,
        updatedAt: index + 1,
      })),
    );
  }
  must(await phone.send(chatId, 'queued'));
  await phone.hasSaved(`history/${member.id}_sender-${CHATS - 1}`);
  await phone.restart();

  expect(phone.device.storage.usedBytes()).toBeLessThan(4_000_000);
  expect(historyKeys(phone.device).join()).not.toContain(chatId);
  expect(Object.keys(phone.chats.summaries)).toHaveLength(CHATS + 1);
  expect(phone.shown(chatId)).toEqual(['queued:queued']);

  phone.goOnline();
  phone.member.chats.timeline.open(chatId);
  await phone.shows(chatId, ['m1', 'm2', 'm3', 'queued:sent']);
});

test('when the disk is full, history makes way for a message', async () => {
  const [member, friend] = await Promise.all([newMember(), newMember()]);
  const chatId = await newChat(member, friend);
  await writeNumbered(chatId, friend, 40);
  const phone = await startPhone(member);
  await phone.hasSaved(`history/${chatId}`);
  phone.goOffline();

  phone.device.storage.totalBytes = phone.device.storage.usedBytes();
  must(await phone.send(chatId, 'must not be lost'));
  expect(historyKeys(phone.device)).toEqual([]);
  await phone.restart();
  phone.goOnline();
  await eventually(async () => expect(await textsOnServer(chatId)).toContain('must not be lost'));
});
