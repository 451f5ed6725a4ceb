// Changes to chat summaries. The preview and the unread count are derived here, so the server
// writes nothing per message but the message.
import { countBy, difference, partition, uniqBy } from 'es-toolkit/array';
import { shortened, wantsAttention } from '@domain/chats/content';
import { isEqual } from 'es-toolkit/predicate';
import { typeOfChat, type Membership } from '@domain/chats/conversation';
import { comparePositions, type Message } from '@domain/chats/message';
import { furthestMarks, NO_MARKS, type Cursor, type Marks } from '@domain/chats/receipts';
import { expiryOf } from '@domain/chats/timer';
import { hasPassed, type Instant } from '@domain/time';
import type { Backlog, ChatsStore, ChatSummary, History, Missed } from '@/stores/chatsStore';
import { MAX_COMMIT_DELAY_MS } from '../core/syncCursor';
import { newestOf } from './historyMerge';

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
    pinnedMessageId: null,
    group: null,
    activeAt: 0,
    nextExpiryAt: null,
    lastMessage: null,
    isEmpty: false,
    missed: { from: 0, to: null, heldUpTo: 0, revision: 0 },
    syncSlot: null,
    skippedUpTo: 0,
    backlog: null,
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

export function unreadAfterOf({ myMarks, skippedUpTo }: ChatSummary): Instant {
  return Math.max(myMarks.readUpTo, skippedUpTo);
}

export function unreadCountOf({ backlog, unreadAt }: ChatSummary): number {
  return Math.min((backlog?.count ?? 0) + unreadAt.length, MAX_COUNTED_UNREAD);
}

export function hasUnreadMention({ mentionedAt = [], unreadAt }: ChatSummary): boolean {
  return mentionedAt.some((at) => unreadAt.includes(at));
}

function stale(backlog: Backlog): Backlog {
  return { ...backlog, isStale: true, revision: backlog.revision + 1 };
}

function withMyMarks(
  summary: ChatSummary,
  marks: Marks,
  skippedUpTo = summary.skippedUpTo,
): ChatSummary {
  const marked = { ...summary, myMarks: furthestMarks(summary.myMarks, marks), skippedUpTo };
  const unreadAfter = unreadAfterOf(marked);
  const backlog = summary.backlog && summary.backlog.upTo > unreadAfter ? summary.backlog : null;
  const listedAfter = backlog?.upTo ?? unreadAfter;
  return {
    ...marked,
    backlog: backlog && unreadAfter > unreadAfterOf(summary) ? stale(backlog) : backlog,
    unreadAt: summary.unreadAt.filter((at) => at > listedAfter),
    timedUnread: summary.timedUnread.filter(({ at }) => at > listedAfter),
  };
}

/** Leaves it to the server to count what is unread up to the end of a gap. */
export function withBacklog(summary: ChatSummary, gapEnd: Instant): ChatSummary {
  const { count = 0, upTo = 0, revision = 0 } = summary.backlog ?? {};
  const backlog = stale({
    upTo: Math.max(upTo, gapEnd),
    count: count + summary.unreadAt.filter((at) => at <= gapEnd).length,
    isStale: true,
    revision,
  });
  const activeAt = Math.max(summary.activeAt, gapEnd);
  return withMyMarks({ ...summary, backlog, activeAt }, NO_MARKS);
}

export function withBacklogCount(
  summary: ChatSummary,
  counted: Backlog,
  count: number,
): ChatSummary {
  if (summary.backlog?.revision !== counted.revision) return summary;
  if (count === 0) return withSkippedUpTo(summary, counted.upTo);
  return withMyMarks(
    { ...summary, backlog: { ...counted, count, isStale: false } },
    { ...NO_MARKS, deliveredUpTo: counted.upTo },
  );
}

/** A null `from` means since the newest message known, and a null `to` until now. */
export function withMissed(
  summary: ChatSummary,
  from: Instant | null,
  to: Instant | null,
): ChatSummary {
  const { missed: earlier, activeAt } = summary;
  const since = from ?? earlier?.from ?? Math.max(0, activeAt - MAX_COMMIT_DELAY_MS);
  const missed = {
    from: Math.min(since, earlier?.from ?? Infinity),
    to,
    heldUpTo: earlier?.heldUpTo ?? activeAt,
    revision: (earlier?.revision ?? 0) + 1,
  };
  return { ...summary, missed };
}

export function withNothingHeld(summary: ChatSummary): ChatSummary {
  const revision = (summary.missed?.revision ?? 0) + 1;
  const missed = { from: 0, to: null, heldUpTo: 0, revision };
  return { ...summary, lastMessage: null, backlog: null, unreadAt: [], timedUnread: [], missed };
}

/** A listener that has just started has brought every change after this time. */
export function withCompleteAfter(summary: ChatSummary, at: Instant): ChatSummary {
  const { missed } = summary;
  if (missed?.to !== null) return summary;
  return at > missed.from
    ? { ...summary, missed: { ...missed, to: at } }
    : withCaughtUp(summary, missed);
}

export function withCaughtUp(summary: ChatSummary, { from, revision }: Missed): ChatSummary {
  if (summary.missed?.revision !== revision || summary.missed.from !== from) return summary;
  return { ...summary, missed: null, isEmpty: summary.isEmpty || summary.activeAt === 0 };
}

/** Sync has reported again a gap that the chat already has, in case a late commit fell into it. */
export function isSameGap({ backlog, missed }: ChatSummary): boolean {
  return backlog !== null && missed !== null && (missed.to ?? Infinity) <= missed.heldUpTo;
}

/** Each moment as often as the list that has it more often. */
function unionOfMoments(one: Instant[], other: Instant[]): Instant[] {
  const unmatched = countBy(one, (at) => at);
  return [...one, ...other.filter((at) => (unmatched[at] = (unmatched[at] ?? 0) - 1) < 0)];
}

/**
 * `messages` holds every known message of each moment that it touches, so none is counted twice.
 * It may lack some that were counted and then evicted, so only a deletion lowers a count.
 */
export function withMessages(summary: ChatSummary, messages: Message[], myId: string): ChatSummary {
  const known = summary.lastMessage ? [summary.lastMessage] : [];
  const newest = [...known, ...messages]
    .sort((one, other) => comparePositions(one, other) || one.updatedAt - other.updatedAt)
    .at(-1);
  if (!newest) return summary;

  const received = messages.filter(
    ({ senderId, content }) => senderId !== myId && wantsAttention(content),
  );
  const receivedAt = received.map(({ createdAt }) => createdAt);
  const deletedAt = messages
    .filter(({ content }) => content.kind === 'deleted')
    .map(({ createdAt }) => createdAt);
  const unreadAt = unionOfMoments(difference(summary.unreadAt, deletedAt), receivedAt)
    .sort((one, other) => one - other)
    .slice(-MAX_COUNTED_UNREAD);
  const timed = received
    .filter(({ timerSeconds }) => timerSeconds)
    .map((message) => ({ id: message.id, at: message.createdAt, expiresAt: expiryOf(message) }));
  const timedUnread = uniqBy([...summary.timedUnread, ...timed], ({ id }) => id).filter(({ at }) =>
    unreadAt.includes(at),
  );
  const activeAt = Math.max(summary.activeAt, newest.createdAt);
  // One that was committed late may have missed the server's count.
  const isInBacklog = (at: Instant): boolean =>
    at > unreadAfterOf(summary) && at <= (summary.backlog?.upTo ?? 0);
  const backlog =
    summary.backlog && receivedAt.some(isInBacklog) ? stale(summary.backlog) : summary.backlog;
  return withMyMarks(
    { ...summary, lastMessage: asPreview(newest), activeAt, backlog, unreadAt, timedUnread },
    { ...NO_MARKS, deliveredUpTo: Math.max(0, ...receivedAt) },
  );
}

interface Aftermath {
  gone: Message[];
  /** With those deleted for all. */
  vanished: Message[];
  history: History;
  keeps(message: Message): boolean;
  now: Instant;
}

/** The history may have been evicted, so the summary's own copies are checked as well. */
export function withoutGone(
  summary: ChatSummary,
  { gone, vanished, history, keeps, now }: Aftermath,
): ChatSummary {
  const isGone = ({ id }: { id: string }): boolean => gone.some((message) => message.id === id);
  const [lapsed, timedUnread] = partition(
    summary.timedUnread,
    (unread) => isGone(unread) || hasPassed(unread.expiresAt, now),
  );
  const goneAt = [...gone.map(({ createdAt }) => createdAt), ...lapsed.map(({ at }) => at)];
  const last = summary.lastMessage;
  const newest = last && !isGone(last) && keeps(last) ? last : newestOf(history);
  const nextExpiryAt = Math.min(
    ...[...history.messages, ...(newest ? [newest] : [])].map(expiryOf),
    ...timedUnread.map(({ expiresAt }) => expiresAt),
  );
  const { backlog } = summary;
  const isInBacklog = ({ createdAt }: Message): boolean => createdAt <= (backlog?.upTo ?? 0);
  return {
    ...summary,
    backlog: backlog && vanished.some(isInBacklog) ? stale(backlog) : backlog,
    lastMessage: newest ? asPreview(newest) : null,
    isEmpty: history.gaps.length === 0 && !summary.missed && !newest,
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
  const { joinedAt, role, ended, timerSeconds = null, pinnedMessageId = null } = membership;
  if (typeOfChat(summary.id) === 'direct')
    return { ...summary, joinedAt, timerSeconds, pinnedMessageId };
  const syncSlot = ended === null ? summary.syncSlot : null;
  return withSkippedUpTo({ ...summary, joinedAt, role, ended, syncSlot }, joinedAt);
}

export function withSkippedUpTo(summary: ChatSummary, at: Instant): ChatSummary {
  return withMyMarks(summary, NO_MARKS, Math.max(summary.skippedUpTo, at));
}

/** `receivedAt` is for a message that is on screen a moment before its summary has counted it. */
export function withReadUpTo(summary: ChatSummary, at: Instant, receivedAt = 0): ChatSummary {
  const deliveredUpTo = Math.max(summary.myMarks.deliveredUpTo, receivedAt);
  return withMyMarks(summary, { deliveredUpTo, readUpTo: Math.min(at, deliveredUpTo) });
}

export function withAllRead(summary: ChatSummary): ChatSummary {
  const read = withReadUpTo(summary, Infinity);
  // The end of a gap may be a notice, or the member's own message, which no mark covers.
  return read.backlog || read.missed ? withSkippedUpTo(read, read.activeAt) : read;
}

export function withCursor(summary: ChatSummary, cursor: Cursor, myId: string): ChatSummary {
  if (cursor.userId !== myId) {
    return { ...summary, peerMarks: furthestMarks(summary.peerMarks, cursor) };
  }
  const reportedMarks = furthestMarks(summary.reportedMarks, cursor);
  return withMyMarks({ ...summary, reportedMarks }, cursor);
}
