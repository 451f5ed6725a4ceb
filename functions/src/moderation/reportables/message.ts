// A message, as it is reported and removed.
import { isSaid, hasFile, wordsOf } from '@domain/chats/content';
import { messageSchema } from '@domain/chats/message';
import { hasExpired } from '@domain/chats/timer';
import { paths } from '@domain/paths';
import { refuse, succeed } from '@domain/result';
import { takeDownMoney } from '../../chatMoney/takeDown';
import type { Reportable } from '../reportable';
import { readOne } from '../../platform/documents';
import { readMembership } from '../../chats/membership';
import { replaceWithTombstone, removeAttachments } from '../../chats/tombstones';
import { takeDownSulfa } from '../../sulfa/endSulfa';

export const reportableMessage: Reportable<'message'> = {
  async examine({ db, now }, { userId }, { conversationId, id }) {
    if (!(await readMembership(db, conversationId, userId))) return refuse('not-a-member');
    const message = await readOne(db, paths.message(conversationId, id), messageSchema);
    if (!message || !isSaid(message.content) || hasExpired(message, now())) {
      return refuse('message-gone');
    }
    const { senderId: authorId, content } = message;
    const mediaKeys = hasFile(content) ? [content.mediaKey] : [];
    return succeed({ authorId, exhibit: { text: wordsOf(content), mediaKeys, detail: content } });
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
