// Turns disappearing messages on or off: either person in a direct chat, admins elsewhere.
import { FieldValue } from 'firebase-admin/firestore';
import { participantsOf, peerOf, typeOfChat } from '@domain/chats/conversation';
import type { ChatNotice } from '@domain/chats/notice';
import { paths } from '@domain/paths';
import { DONE, refuse } from '@domain/result';
import { announce, changeGroup } from './groupChange';
import { checkReach } from '../people/checkReach';
import { commitOptimistically } from '../platform/commit';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { openDirectChat, postMessage } from './serverMessages';

export const setTimer: Handler<'chats.setTimer'> = {
  rateLimit: perHour(120),
  async run(server, { userId }, { chatId, timerSeconds }) {
    const { db } = server;
    const content: ChatNotice = { kind: 'notice', event: 'timerSet', timerSeconds };
    if (typeOfChat(chatId) !== 'direct') {
      return changeGroup(db, { groupId: chatId, userId }, 'admins', (change) => {
        if (timerSeconds === change.group.timerSeconds) return DONE;
        change.updateGroup({ timerSeconds });
        announce(change, userId, content);
        return DONE;
      });
    }

    if (!participantsOf(chatId).includes(userId)) return refuse('not-a-member');
    const peerId = peerOf(chatId, userId);
    const reach = await checkReach(db, userId, peerId, 'whoCanMessage');
    if (!reach.ok) return reach;
    return commitOptimistically(db, async (writes) => {
      const chat = await openDirectChat(server, writes, userId, peerId);
      if (timerSeconds === chat.timerSeconds) return DONE;

      const memberPaths = [userId, peerId].map((memberId) => paths.member(chat.id, memberId));
      for (const path of [paths.conversation(chat.id), ...memberPaths]) {
        writes.update(db.doc(path), { timerSeconds, updatedAt: FieldValue.serverTimestamp() });
      }
      postMessage(db, writes, { id: chat.id, timerSeconds: null }, { senderId: userId, content });
      return DONE;
    });
  },
};
