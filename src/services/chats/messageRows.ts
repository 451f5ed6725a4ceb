// Derives the rows of a conversation from its history and the outbox.
import { isSameDay } from 'date-fns/isSameDay';
import { omit } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { shallow } from 'zustand/vanilla/shallow';
import { isPicture, isSaid, wantsAttention, type Content } from '@domain/chats/content';
import type { Envelope, Message, MessageState } from '@domain/chats/message';
import type { Totals } from '@domain/chats/reactions';
import { NO_MARKS, stateOfSent, type Marks } from '@domain/chats/receipts';
import { MAX_FILES_AT_ONCE } from '@domain/media/file';
import type { RefusalCode } from '@domain/refusals';
import { MINUTE_MS, type Instant } from '@domain/time';
import type { ChatsState, Outgoing } from '@/stores/chatsStore';
import { shownRunOf, type Run } from './shownRun';

const RUN_GAP_MS = 5 * MINUTE_MS;

interface Bubble extends Envelope {
  id: string;
  conversationId: string;
  senderId: string;
  isMine: boolean;
  content: Content;
  reactions?: Totals;
  votes?: number[];
  editCount?: number;
  at: Instant;
  /** Null for a received message, a notice and a tombstone. */
  state: MessageState | null;
  failure: RefusalCode | null;
}

export interface MessageRow extends Bubble {
  startsDay: boolean;
  startsUnread: boolean;
  /** It closely follows another from the same person. */
  joinsRun: boolean;
  /** Every picture that this row stands for. It has the first one's id, and the last one's time. */
  album?: MessageRow[];
}

interface Sources {
  myId: string;
  run: Run;
  outgoing: Outgoing[];
  peerMarks: Marks;
  /** What was unread on opening the chat. */
  unread?: { after: Instant; upTo: Instant };
}

export function stateOfOutgoing({ stage }: Outgoing): MessageState {
  return stage === 'saving' ? 'queued' : stage;
}

function bubblesOf({ myId, run, outgoing, peerMarks }: Sources): Bubble[] {
  const fromStored = (message: Message): Bubble => {
    const isMine = message.senderId === myId;
    const state =
      isMine && isSaid(message.content) ? stateOfSent(message.createdAt, peerMarks) : null;
    return { ...message, isMine, at: message.createdAt, state, failure: null };
  };
  const fromOutgoing = (entry: Outgoing): Bubble => ({
    ...omit(entry, ['attempts', 'firstTriedAt', 'stage']),
    senderId: myId,
    isMine: true,
    at: entry.typedAt,
    state: stateOfOutgoing(entry),
  });

  // What is unsent belongs after the newest message.
  if (run.newer) return run.messages.map(fromStored);
  const storedIds = new Set(run.messages.map(({ id }) => id));
  const unsent = outgoing.filter(({ id }) => !storedIds.has(id)).map(fromOutgoing);
  // A failed message stays where it was typed. One on its way will land last, so it waits there.
  const placed = [...run.messages.map(fromStored), ...unsent.filter((one) => one.failure)];
  return [
    ...placed.sort((one, other) => one.at - other.at),
    ...unsent.filter((one) => !one.failure),
  ];
}

export function messageRowsOf(sources: Sources): MessageRow[] {
  const { run, unread } = sources;
  const bubbles = bubblesOf(sources);
  const firstUnread =
    unread && (run.older?.before.createdAt ?? 0) <= unread.after
      ? bubbles.find(
          ({ isMine, content, at }) =>
            !isMine && wantsAttention(content) && at > unread.after && at <= unread.upTo,
        )
      : undefined;
  return bubbles.map((bubble, position) => {
    const above = bubbles[position - 1];
    const startsDay = above ? bubble.at > above.at && !isSameDay(above.at, bubble.at) : !run.older;
    const startsUnread = bubble === firstUnread;
    const followsSameSender =
      above?.senderId === bubble.senderId && above.content.kind !== 'notice';
    const joinsRun = followsSameSender && bubble.at - above.at < RUN_GAP_MS;
    return { ...bubble, startsDay, startsUnread, joinsRun };
  });
}

// A picture that has failed stands alone, with its reason.
const mayBeInAlbum = ({ albumId, content, failure }: MessageRow): boolean =>
  albumId !== undefined && isPicture(content) && !failure;

function joinsAlbum(above: MessageRow, row: MessageRow): boolean {
  return (
    mayBeInAlbum(row) &&
    mayBeInAlbum(above) &&
    row.albumId === above.albumId &&
    row.senderId === above.senderId &&
    !row.startsDay &&
    !row.startsUnread &&
    above.album?.length !== MAX_FILES_AT_ONCE
  );
}

export function withAlbums(rows: MessageRow[]): MessageRow[] {
  const joined: MessageRow[] = [];
  for (const row of rows) {
    const above = joined.at(-1);
    if (above && joinsAlbum(above, row)) {
      const album = [...(above.album ?? [above]), row];
      const editCount = above.editCount ?? row.editCount;
      joined.splice(-1, 1, { ...above, album, editCount, at: row.at, state: row.state });
    } else joined.push(row);
  }
  return joined;
}

function reusing(drawn: MessageRow[], rows: MessageRow[]): MessageRow[] {
  const drawnById = new Map(drawn.map((row) => [row.id, row]));
  const reused = rows.map((row) => {
    const before = drawnById.get(row.id);
    return before && isEqual(before, row) ? before : row;
  });
  return shallow(reused, drawn) ? drawn : reused;
}

export interface Rows {
  rows: MessageRow[];
  /** Whether a gap lies above them, and beneath. */
  hasOlder: boolean;
  hasNewer: boolean;
}

/** A row keeps its identity while it looks the same, so that only what changed is drawn again. */
export function createRowsSelector(
  chatId: string,
  reader: Pick<Sources, 'myId' | 'unread'>,
): (chats: ChatsState) => Rows | null {
  let derivedFrom: unknown[] = [];
  let shown: Rows | null = null;
  return ({ histories, outbox, summaries }) => {
    const [history, summary] = [histories[chatId], summaries[chatId]];
    if (!history) return null;
    const outgoing = outbox.filter(({ conversationId }) => conversationId === chatId);
    const sources = [history, summary, ...outgoing];
    if (shallow(sources, derivedFrom)) return shown;
    derivedFrom = sources;

    const run = shownRunOf(history, summary);
    const peerMarks = summary?.peerMarks ?? NO_MARKS;
    const rows = reusing(
      shown?.rows ?? [],
      withAlbums(messageRowsOf({ ...reader, run, outgoing, peerMarks })),
    );
    const next = { rows, hasOlder: Boolean(run.older), hasNewer: Boolean(run.newer) };
    if (!shallow(next, shown)) shown = next;
    return shown;
  };
}
