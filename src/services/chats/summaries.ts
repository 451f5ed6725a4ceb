// Changes to chat summaries. The preview and the unread count are derived here, on the device,
// so the server writes nothing per message but the message.
import { shortened } from '@domain/chats/content';
import { isEqual } from 'es-toolkit/predicate';
import { compareMessages, type Message } from '@domain/chats/message';
import { furthestMarks, NO_MARKS, type Cursor, type Marks } from '@domain/chats/receipts';
import type { ChatsStore, ChatSummary } from '@/stores/chatsStore';

export const MAX_COUNTED_UNREAD = 100;
const PREVIEW_CHARACTERS = 80;

export type SummaryChange = [chatId: string, change: (summary: ChatSummary) => ChatSummary];

function blankSummary(id: string): ChatSummary {
  return {
    id,
    joinedAt: 0,
    lastMessage: null,
    isEmpty: false,
    unreadAt: [],
    myMarks: NO_MARKS,
    reportedMarks: NO_MARKS,
    peerMarks: NO_MARKS,
  };
}

export function changeSummaries(store: ChatsStore, changes: SummaryChange[]): void {
  const { summaries } = store.getState();
  const changed: Record<string, ChatSummary> = {};
  for (const [chatId, change] of changes) {
    const before = changed[chatId] ?? summaries[chatId];
    const after = change(before ?? blankSummary(chatId));
    if (!isEqual(before, after)) changed[chatId] = after;
  }
  if (Object.keys(changed).length > 0) store.setState({ summaries: { ...summaries, ...changed } });
}

function asPreview(message: Message): Message {
  return { ...message, content: shortened(message.content, PREVIEW_CHARACTERS) };
}

function withMyMarks(summary: ChatSummary, marks: Marks): ChatSummary {
  const myMarks = furthestMarks(summary.myMarks, marks);
  return { ...summary, myMarks, unreadAt: summary.unreadAt.filter((at) => at > myMarks.readUpTo) };
}

export function withMessages(summary: ChatSummary, messages: Message[], myId: string): ChatSummary {
  const known = summary.lastMessage ? [summary.lastMessage] : [];
  const newest = [...known, ...messages]
    .sort((one, other) => compareMessages(one, other) || one.updatedAt - other.updatedAt)
    .at(-1);
  if (!newest) return summary;

  const receivedAt = messages.filter(({ senderId }) => senderId !== myId).map((m) => m.createdAt);
  const unreadAt = [...new Set([...summary.unreadAt, ...receivedAt])]
    .sort((one, other) => one - other)
    .slice(-MAX_COUNTED_UNREAD);
  return withMyMarks(
    { ...summary, lastMessage: asPreview(newest), isEmpty: false, unreadAt },
    { ...NO_MARKS, deliveredUpTo: Math.max(0, ...receivedAt) },
  );
}

export function withAllRead(summary: ChatSummary): ChatSummary {
  return withMyMarks(summary, { ...NO_MARKS, readUpTo: summary.myMarks.deliveredUpTo });
}

export function withCursor(summary: ChatSummary, cursor: Cursor, myId: string): ChatSummary {
  if (cursor.userId !== myId) {
    return { ...summary, peerMarks: furthestMarks(summary.peerMarks, cursor) };
  }
  const reportedMarks = furthestMarks(summary.reportedMarks, cursor);
  return withMyMarks({ ...summary, reportedMarks }, cursor);
}
