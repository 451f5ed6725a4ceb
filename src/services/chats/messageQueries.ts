// The queries that find, count and page a member's messages.
import {
  and,
  documentId,
  endBefore,
  limit,
  or,
  orderBy,
  query,
  startAfter,
  where,
  type Query,
} from 'firebase/firestore';
import { SAID_KINDS } from '@domain/chats/content';
import { typeOfChat } from '@domain/chats/conversation';
import { collectionGroups, collections } from '@domain/paths';
import type { Instant } from '@domain/time';
import type { Gap } from '@/stores/chatsStore';
import { toTimestamp } from '../core/database';
import type { MemberContext } from '../core/memberContext';
import { MAX_COUNTED_UNREAD } from './summaries';

/** The most that Firestore's `in` takes. */
export const CHATS_PER_QUERY = 30;

export function inMyDirectChats({ userId, database }: MemberContext, collectionId: string): Query {
  return query(database.group(collectionId), where('participantIds', 'array-contains', userId));
}

export function messagesOf({ database }: MemberContext, chatId: string): Query {
  return database.collection(collections.messages(chatId));
}

/** All direct chats, or none: the rules allow the two in different ways. */
export function messagesOfAll(context: MemberContext, chatIds: string[]): Query {
  const readable = chatIds.every((id) => typeOfChat(id) === 'direct')
    ? inMyDirectChats(context, collectionGroups.messages)
    : context.database.group(collectionGroups.messages);
  return query(readable, where('conversationId', 'in', chatIds));
}

/** Starts from the gap's older end when ascending. The id breaks ties. */
export function pageOfGap(source: Query, gap: Gap, order: 'asc' | 'desc', size: number): Query {
  const [start, end] = order === 'asc' ? [gap.after, gap.before] : [gap.before, gap.after];
  return query(
    source,
    orderBy('createdAt', order),
    orderBy(documentId(), order),
    startAfter(toTimestamp(start.createdAt), start.id),
    endBefore(toTimestamp(end.createdAt), end.id),
    limit(size),
  );
}

/** As `wantsAttention` decides on the device. */
export function unreadBetween(
  context: MemberContext,
  chatId: string,
  [after, upTo]: [Instant, Instant],
): Query {
  return query(
    messagesOf(context, chatId),
    and(
      or(where('content.kind', 'in', SAID_KINDS), where('content.state', '==', 'missed')),
      where('createdAt', '>', toTimestamp(after)),
      where('createdAt', '<=', toTimestamp(upTo)),
      where('senderId', '!=', context.userId),
    ),
    limit(MAX_COUNTED_UNREAD),
  );
}
