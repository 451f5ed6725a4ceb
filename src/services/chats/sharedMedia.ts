// The photos, videos and documents of a chat, newest first.
import { orderBy, query, where, type Query } from 'firebase/firestore';
import { messageSchema, type Message } from '@domain/chats/message';
import { collections } from '@domain/paths';
import type { MemberContext } from '../core/memberContext';
import { pagesOf, type FetchPage } from '../core/pages';

export const SHARED_KINDS = ['image', 'video', 'document'];

export function sharedMediaOf(
  context: MemberContext,
  chatId: string,
  keeps: (message: Message) => boolean,
): FetchPage<Message> {
  const source = (): Query =>
    query(
      context.database.collection(collections.messages(chatId)),
      where('content.kind', 'in', SHARED_KINDS),
      orderBy('createdAt', 'desc'),
    );
  return pagesOf(context.database, source, messageSchema, keeps);
}
