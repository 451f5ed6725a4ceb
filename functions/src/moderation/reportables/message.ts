// A message, as it is reported and removed.
import { isSaid, hasFile, wordsOf } from '@domain/chats/content';
import { messageSchema } from '@domain/chats/message';
import { paths } from '@domain/paths';
import { succeed } from '@domain/result';
import { takeDownMoney } from '../../chatMoney/takeDown';
import { readEarlierTexts } from '../../chats/editMessage';
import { readSaid } from '../../chats/readSaid';
import type { Reportable } from '../reportable';
import { readOne } from '../../platform/documents';
import { replaceWithTombstone, removeAttachments } from '../../chats/tombstones';
import { takeDownSulfa } from '../../sulfa/endSulfa';

export const reportableMessage: Reportable<'message'> = {
  async examine(server, { userId }, { conversationId, id }) {
    const found = await readSaid(server, userId, conversationId, id);
    if (!found.ok) return found;
    const { message } = found.value;
    const { senderId: authorId, content } = message;
    const exhibit = {
      text: wordsOf(content),
      mediaKeys: hasFile(content) ? [content.mediaKey] : [],
      detail: content,
      ...(message.editCount && { earlierTexts: await readEarlierTexts(server.db, message) }),
    };
    return succeed({ authorId, exhibit });
  },
  async remove(server, { conversationId, id }) {
    const path = paths.message(conversationId, id);
    const message = await readOne(server.db, path, messageSchema);
    if (message) await takeDownMoney(server, message);
    if (message?.content.kind === 'sulfa') await takeDownSulfa(server, id);
    if (message && isSaid(message.content))
      await replaceWithTombstone(server, server.db.doc(path), 'deleted');
    await removeAttachments(server, server.db.doc(path));
  },
};
