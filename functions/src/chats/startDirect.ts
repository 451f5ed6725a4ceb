// Ahead of the caller's first message to someone: creates their chat, and lets the other answer.
import { directChatId } from '@domain/chats/conversation';
import { DONE } from '@domain/result';
import { writeEdge } from '../people/edges';
import { commitOptimistically } from '../platform/commit';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { checkMayWrite } from './mayWrite';
import { openDirectChat } from './serverMessages';

export const startDirect: Handler<'chats.startDirect'> = {
  rateLimit: perHour(200),
  async run(server, caller, { userId: peerId }) {
    const { db } = server;
    const reach = await checkMayWrite(db, directChatId(caller.userId, peerId), caller.userId);
    if (!reach.ok) return reach;

    return commitOptimistically(db, async (writes) => {
      await openDirectChat(server, writes, caller.userId, peerId);
      if (peerId !== caller.userId)
        writeEdge(db, writes, { ownerId: caller.userId, otherId: peerId, mayAnswer: true });
      return DONE;
    });
  },
};
