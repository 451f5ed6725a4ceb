// Creates the chat of two people, ahead of its first message.
import { FieldValue } from 'firebase-admin/firestore';
import { directChatId, membershipSchema, participantsOf } from '@domain/chats/conversation';
import { paths } from '@domain/paths';
import { DONE } from '@domain/result';
import { checkReach } from '../people/checkReach';
import { writeEdge } from '../people/edges';
import { commitOptimistically } from '../platform/commit';
import { readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';

export const startDirect: Handler<'chats.startDirect'> = {
  allowance: perHour(200),
  async run({ db, now }, caller, { userId: peerId }) {
    const reach = await checkReach(db, caller.userId, peerId, 'whoCanMessage');
    if (!reach.ok) return reach;

    const conversationId = directChatId(caller.userId, peerId);
    return commitOptimistically(db, async (writes) => {
      const [conversation] = await readAll(db, paths.conversation(conversationId));
      // Starting a chat adds the other person, so that they may answer.
      writeEdge(db, writes, { ownerId: caller.userId, otherId: peerId, isContact: true });
      if (conversation.exists) return DONE;

      const updatedAt = FieldValue.serverTimestamp();
      writes.create(conversation.ref, { type: 'direct', createdBy: caller.userId, updatedAt });
      for (const userId of participantsOf(conversationId)) {
        writes.create(db.doc(paths.member(conversationId, userId)), {
          ...membershipSchema.encode({ conversationId, userId, role: 'member', joinedAt: now() }),
          updatedAt,
        });
      }
      return DONE;
    });
  },
};
