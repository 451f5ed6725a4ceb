// Changes to chat summaries. The preview and the unread count are derived here, on the device,
// so the server writes nothing per message but the message.
import { difference, partition, uniqBy } from 'es-toolkit/array';
import { shortened, wantsAttention } from '@domain/chats/content';
import { isEqual } from 'es-toolkit/predicate';
import { typeOfChat, type Membership } from '@domain/chats/conversation';
import { compareMessages, type Message } from '@domain/chats/message';
import { furthestMarks, NO_MARKS, type Cursor, type Marks } from '@domain/chats/receipts';
import { expiryOf } from '@domain/chats/timer';
import { hasPassed, type Instant } from '@domain/time';
import type { ChatsStore, ChatSummary, History } from '@/stores/chatsStore';

export const MAX_COUNTED_UNREAD = 100;
const PREVIEW_CHARACTERS = 80;

export type SummaryChange = [chatId: string, change: (summary: ChatSummary) => ChatSummary];

function blankSummary(id: string): ChatSummary {
  return {
    id,
    joinedAt: 0,
    role: 'member',
    ended: null,
    timerSeconds: null,
    group: null,
    activeAt: 0,
    nextExpiryAt: null,
    lastMessage: null,
    isEmpty: false,
    unreadAt: [],
    timedUnread: [],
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
  return {
    ...summary,
    myMarks,
    unreadAt: summary.unreadAt.filter((at) => at > myMarks.readUpTo),
    timedUnread: summary.timedUnread.filter(({ at }) => at > myMarks.readUpTo),
  };
}

/** `messages` holds every known message of each moment that it touches, so none is counted twice. */
export function withMessages(summary: ChatSummary, messages: Message[], myId: string): ChatSummary {
  const known = summary.lastMessage ? [summary.lastMessage] : [];
  const newest = [...known, ...messages]
    .sort((one, other) => compareMessages(one, other) || one.updatedAt - other.updatedAt)
    .at(-1);
  if (!newest) return summary;

  const received = messages.filter(
    ({ senderId, content }) => senderId !== myId && wantsAttention(content),
  );
  const receivedAt = received.map(({ createdAt }) => createdAt);
  const deletedAt = messages
    .filter(({ content }) => content.kind === 'deleted')
    .map(({ createdAt }) => createdAt);
  const unreadAt = [...difference(summary.unreadAt, receivedAt), ...receivedAt]
    .filter((at) => !deletedAt.includes(at))
    .sort((one, other) => one - other)
    .slice(-MAX_COUNTED_UNREAD);
  const timed = received
    .filter(({ timerSeconds }) => timerSeconds)
    .map((message) => ({ id: message.id, at: message.createdAt, expiresAt: expiryOf(message) }));
  const timedUnread = uniqBy([...summary.timedUnread, ...timed], ({ id }) => id).filter(({ at }) =>
    unreadAt.includes(at),
  );
  const activeAt = Math.max(summary.activeAt, newest.createdAt);
  return withMyMarks(
    { ...summary, lastMessage: asPreview(newest), activeAt, unreadAt, timedUnread },
    { ...NO_MARKS, deliveredUpTo: Math.max(0, ...receivedAt) },
  );
}

interface Aftermath {
  gone: Message[];
  history: History;
  keeps(message: Message): boolean;
  now: Instant;
}

/** The history may have been evicted, so the summary's own copies are checked as well. */
export function withoutGone(
  summary: ChatSummary,
  { gone, history, keeps, now }: Aftermath,
): ChatSummary {
  const isGone = ({ id }: { id: string }): boolean => gone.some((message) => message.id === id);
  const [lapsed, timedUnread] = partition(
    summary.timedUnread,
    (unread) => isGone(unread) || hasPassed(unread.expiresAt, now),
  );
  const goneAt = [...gone.map(({ createdAt }) => createdAt), ...lapsed.map(({ at }) => at)];
  const last = summary.lastMessage;
  const newest = last && !isGone(last) && keeps(last) ? last : history.messages.at(-1);
  const nextExpiryAt = Math.min(
    ...[...history.messages, ...(newest ? [newest] : [])].map(expiryOf),
    ...timedUnread.map(({ expiresAt }) => expiresAt),
  );
  return {
    ...summary,
    lastMessage: newest ? asPreview(newest) : null,
    isEmpty: history.reachedStart && !newest,
    nextExpiryAt: Number.isFinite(nextExpiryAt) ? nextExpiryAt : null,
    unreadAt: summary.unreadAt.filter((at) => !goneAt.includes(at)),
    timedUnread,
  };
}

/** When the newest message that the device knows of was sent, whether or not it holds it. */
export function newestKnownAt({ id, activeAt, myMarks, peerMarks }: ChatSummary): Instant {
  const peerHas = typeOfChat(id) === 'direct' ? peerMarks.deliveredUpTo : 0;
  return Math.max(activeAt, myMarks.deliveredUpTo, peerHas);
}

export function withMembership(summary: ChatSummary, membership: Membership): ChatSummary {
  const { userId, joinedAt, role, ended, timerSeconds = null } = membership;
  if (typeOfChat(summary.id) === 'direct') return { ...summary, joinedAt, timerSeconds };
  // Nothing from before joining is unread.
  const cursor = { ...membership, deliveredUpTo: joinedAt, readUpTo: joinedAt };
  return withCursor({ ...summary, joinedAt, role, ended }, cursor, userId);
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
