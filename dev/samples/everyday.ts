// What Zainab's chats gather with use: an album, a contact, an edit, a pin, a star and her notes.
import { directChatId } from '@domain/chats/conversation';
import { groupIdOf } from '@domain/groups/group';
import { paths } from '@domain/paths';
import type { Server } from '@functions/platform/server';
import { act, must, writeHistory } from './builders';
import { SAMPLE_PEOPLE, type SampleIds } from './people';
import { drawPicture } from './pictures';
import { sendAs, uploadAs } from './uploadAs';

async function seedAlbum(server: Server, { ali, zainab }: SampleIds): Promise<void> {
  for (const name of ['marsh', 'palms', 'tea'] as const) {
    const photo = must(await uploadAs(server, ali, 'image', await drawPicture(name)));
    const sent = await sendAs(server, [ali, zainab], { ...photo, kind: 'image', text: '' });
    await server.db
      .doc(paths.message(sent.conversationId, sent.messageId))
      .update({ albumId: 'sample' });
  }
}

export async function seedEveryday(server: Server, ids: SampleIds): Promise<void> {
  const { agent, ali, rojan, sara, zainab } = ids;
  const choose = (conversationId: string, fields: object): Promise<unknown> =>
    server.db
      .doc(paths.chatSettings(zainab, conversationId))
      .set({ conversationId, ...fields, updatedAt: new Date(server.now()) });

  await seedAlbum(server, ids);
  await sendAs(server, [sara, zainab], { kind: 'contact', contact: { userId: rojan } });

  const chatId = groupIdOf('group', 'sample-picnic');
  const [messageId, at] = ['meeting-time', server.now()];
  await writeHistory(server, chatId, [
    { id: messageId, senderId: zainab, text: 'نتجمع الساعة ٧', at },
    {
      senderId: ali,
      text: `@${SAMPLE_PEOPLE.zainab.username} أمر عليچ بالسيارة؟`,
      replyToId: messageId,
      at: at + 1,
    },
  ]);
  const edit = { chatId, messageId, text: 'نتجمع الساعة ٨ يم الجسر', chosenAt: at };
  must(await act(server, zainab, 'chats.editMessage', edit));
  must(await act(server, zainab, 'chats.pinMessage', { chatId, messageId }));
  await choose(chatId, { starredIds: [messageId] });

  await choose(directChatId(agent, zainab), { archivedAt: new Date(at) });
  await sendAs(server, [zainab, zainab], { kind: 'text', text: 'للسفرة: هيل، استكانات، بطانية' });
}
