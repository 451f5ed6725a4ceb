// Changes what every type of chat has: either person may in a direct chat, and admins elsewhere.
import { isEqual, uniq } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { participantsOf, peerOf, typeOfChat, type ChatDetails } from '@domain/chats/conversation';
import type { ChatNotice } from '@domain/chats/notice';
import { paths } from '@domain/paths';
import { DONE, type Result } from '@domain/result';
import { commitOptimistically } from '../platform/commit';
import type { Server } from '../platform/server';
import { announce, changeGroup } from './groupChange';
import { checkMayWrite } from './mayWrite';
import { openDirectChat, postMessage } from './serverMessages';

interface ChatChange {
  chatId: string;
  userId: string;
  fields: Partial<ChatDetails>;
  notice: ChatNotice;
}

export async function changeChat(
  server: Server,
  { chatId, userId, fields, notice }: ChatChange,
): Promise<Result> {
  const { db } = server;
  const isUnchanged = (chat: ChatDetails): boolean => isEqual(chat, { ...chat, ...fields });

  if (typeOfChat(chatId) !== 'direct') {
    return changeGroup(db, { groupId: chatId, userId }, 'admins', (change) => {
      if (isUnchanged(change.group)) return DONE;
      change.updateGroup(fields);
      announce(change, userId, notice);
      return DONE;
    });
  }

  const allowed = await checkMayWrite(db, chatId, userId);
  if (!allowed.ok) return allowed;
  return commitOptimistically(db, async (writes) => {
    if (isUnchanged(await openDirectChat(server, writes, userId, peerOf(chatId, userId))))
      return DONE;
    const memberPaths = uniq(participantsOf(chatId)).map((id) => paths.member(chatId, id));
    for (const path of [paths.conversation(chatId), ...memberPaths]) {
      writes.update(db.doc(path), { ...fields, updatedAt: FieldValue.serverTimestamp() });
    }
    postMessage(
      db,
      writes,
      { id: chatId, timerSeconds: null },
      { senderId: userId, content: notice },
    );
    return DONE;
  });
}
