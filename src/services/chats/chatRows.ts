// Derives the chats list from the store.
import type { Content } from '@domain/chats/content';
import type { MessageState } from '@domain/chats/message';
import { stateOfSent } from '@domain/chats/receipts';
import type { Instant } from '@domain/time';
import type { ChatsState } from '@/stores/chatsStore';
import { stateOfOutgoing } from './messageRows';

export interface ChatRow {
  /** Undefined on a new device, until the row has been filled. */
  content: Content | undefined;
  at: Instant | undefined;
  /** Of the member's own last message, unless an earlier one has failed. */
  state: MessageState | undefined;
  unreadCount: number;
  draft: string | undefined;
}

export function chatRowOf(chats: ChatsState, chatId: string, myId: string): ChatRow {
  const summary = chats.summaries[chatId];
  const common = { unreadCount: summary?.unreadAt.length ?? 0, draft: chats.drafts[chatId] };
  const waiting = chats.outbox.filter(({ conversationId }) => conversationId === chatId);
  const hasFailure = waiting.some(({ stage }) => stage === 'failed');
  const stored = summary?.lastMessage;
  const outgoing = waiting
    .filter(({ stage, typedAt }) => stage !== 'failed' || typedAt > (stored?.createdAt ?? 0))
    .at(-1);

  if (outgoing) {
    const state = hasFailure ? 'failed' : stateOfOutgoing(outgoing);
    return { ...common, content: outgoing.content, at: outgoing.typedAt, state };
  }
  const isMine = summary && stored?.senderId === myId;
  const state = isMine ? stateOfSent(stored.createdAt, summary.peerMarks) : undefined;
  return {
    ...common,
    content: stored?.content,
    at: stored?.createdAt,
    state: hasFailure ? 'failed' : state,
  };
}

/** Most recently active first. */
export function orderedChatIds({
  summaries,
  outbox,
  drafts,
}: Pick<ChatsState, 'summaries' | 'outbox' | 'drafts'>): string[] {
  // A chat that is only a draft has no time of its own, so it leads.
  const activeAt = new Map(Object.keys(drafts).map((id) => [id, Number.MAX_SAFE_INTEGER]));
  for (const { id, isEmpty, lastMessage, joinedAt, myMarks, peerMarks } of Object.values(
    summaries,
  )) {
    const estimate = Math.max(joinedAt, myMarks.deliveredUpTo, peerMarks.deliveredUpTo);
    if (!isEmpty) activeAt.set(id, lastMessage?.createdAt ?? estimate);
  }
  for (const { conversationId, typedAt } of outbox) {
    activeAt.set(conversationId, Math.max(typedAt, activeAt.get(conversationId) ?? 0));
  }
  return [...activeAt].sort(([, one], [, other]) => other - one).map(([id]) => id);
}
