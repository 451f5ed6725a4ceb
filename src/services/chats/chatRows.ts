// Derives the chats list from the store.
import { isSaid, type Content } from '@domain/chats/content';
import { typeOfChat } from '@domain/chats/conversation';
import type { MessageState } from '@domain/chats/message';
import { stateOfSent } from '@domain/chats/receipts';
import type { Instant } from '@domain/time';
import type { ChatsState, ChatSummary } from '@/stores/chatsStore';
import { stateOfOutgoing } from './messageRows';
import { hasUnreadMention, newestKnownAt, unreadCountOf } from './summaries';

export interface ChatRow {
  /** On a new device, until the row has been filled. */
  isLoading: boolean;
  content: Content | undefined;
  senderId: string | undefined;
  at: Instant | undefined;
  /** Of the member's own last message, unless an earlier one has failed. */
  state: MessageState | undefined;
  unreadCount: number;
  mentionsMe: boolean;
  draft: string | undefined;
}

export function chatRowOf(chats: ChatsState, chatId: string, myId: string): ChatRow {
  const summary = chats.summaries[chatId];
  const common = {
    isLoading: summary?.lastMessage === null && summary.activeAt === 0 && !summary.isEmpty,
    unreadCount: summary ? unreadCountOf(summary) : 0,
    mentionsMe: summary !== undefined && hasUnreadMention(summary),
    draft: chats.drafts[chatId],
  };
  const waiting = chats.outbox.filter(({ conversationId }) => conversationId === chatId);
  const hasFailure = waiting.some(({ stage }) => stage === 'failed');
  const stored = summary?.lastMessage;
  const outgoing = waiting
    .filter(({ stage, typedAt }) => stage !== 'failed' || typedAt > (stored?.createdAt ?? 0))
    .at(-1);

  if (outgoing) {
    const state = hasFailure ? 'failed' : stateOfOutgoing(outgoing);
    return { ...common, content: outgoing.content, senderId: myId, at: outgoing.typedAt, state };
  }
  const isMine = summary && stored?.senderId === myId && isSaid(stored.content);
  const state = isMine ? stateOfSent(stored.createdAt, summary.peerMarks) : undefined;
  return {
    ...common,
    content: stored?.content,
    senderId: stored?.senderId,
    at: stored?.createdAt,
    state: hasFailure ? 'failed' : state,
  };
}

function isListed(summary: ChatSummary, deletedAt: Instant): boolean {
  const newestAt = newestKnownAt(summary);
  if (deletedAt > 0 && deletedAt >= Math.max(newestAt, summary.joinedAt)) return false;
  if (typeOfChat(summary.id) === 'direct') return !summary.isEmpty || newestAt > 0;
  // A former member can no longer fetch even the name.
  return summary.ended === null || summary.group !== null;
}

/** Pinned chats first, then the most recently active. */
export function orderedChatIds({ summaries, outbox, drafts, settings }: ChatsState): string[] {
  // A chat that is only a draft has no time of its own, so it leads.
  const activeAt = new Map(Object.keys(drafts).map((id) => [id, Number.MAX_SAFE_INTEGER]));
  for (const summary of Object.values(summaries)) {
    if (!isListed(summary, settings[summary.id]?.deletedAt ?? 0)) continue;
    activeAt.set(
      summary.id,
      summary.activeAt || Math.max(summary.joinedAt, newestKnownAt(summary)),
    );
  }
  for (const { conversationId, typedAt } of outbox) {
    activeAt.set(conversationId, Math.max(typedAt, activeAt.get(conversationId) ?? 0));
  }
  return [...activeAt]
    .map(([id, at]) => ({ id, at, pinnedAt: settings[id]?.pinnedAt ?? 0 }))
    .sort((one, other) => other.pinnedAt - one.pinnedAt || other.at - one.at)
    .map(({ id }) => id);
}
