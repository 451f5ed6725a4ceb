// Pure changes to a chat's history. Outside its gaps it holds every message, and inside them none.
import { comparePositions, type Message, type Position } from '@domain/chats/message';
import type { Instant } from '@domain/time';
import type { Gap, History } from '@/stores/chatsStore';

const MAX_KEPT_MESSAGES = 200;
const MAX_KEPT_CHARACTERS = 150_000;

export const NO_HISTORY: History = { messages: [], gaps: [] };

const AFTER_EVERY_ID = '~';

/** Sorts after every message of that moment. */
export function justAfter(createdAt: Instant): Position {
  return { createdAt, id: AFTER_EVERY_ID };
}

export const CHAT_START = justAfter(0);

export function positionOf({ createdAt, id }: Position): Position {
  return { createdAt, id };
}

export function isBefore(one: Position, other: Position): boolean {
  return comparePositions(one, other) < 0;
}

function isIn({ after, before }: Gap, position: Position): boolean {
  return isBefore(after, position) && isBefore(position, before);
}

function overlap(one: Gap, other: Gap): boolean {
  return isBefore(one.after, other.before) && isBefore(other.after, one.before);
}

/** Takes new and changed messages. One that falls in a gap is left for paging to bring. */
export function withChanges(history: History, changes: Message[]): History {
  const byId = new Map(history.messages.map((message) => [message.id, message]));
  const arrivals = changes
    .filter(({ id, updatedAt }) => updatedAt > (byId.get(id)?.updatedAt ?? 0))
    .filter((message) => !history.gaps.some((gap) => isIn(gap, message)));
  if (arrivals.length === 0) return history;
  for (const message of arrivals) byId.set(message.id, message);
  return { ...history, messages: [...byId.values()].sort(comparePositions) };
}

export function without(history: History, gone: Message[]): History {
  const goneIds = new Set(gone.map(({ id }) => id));
  const messages = history.messages.filter(({ id }) => !goneIds.has(id));
  return messages.length === history.messages.length ? history : { ...history, messages };
}

export function withGap(history: History, gap: Gap): History {
  if (!isBefore(gap.after, gap.before)) return history;
  const ends = [gap, ...history.gaps.filter((other) => overlap(gap, other))]
    .flatMap(({ after, before }) => [after, before])
    .sort(comparePositions);
  const joined = { after: ends[0] ?? gap.after, before: ends.at(-1) ?? gap.before };
  return {
    messages: history.messages.filter((message) => !isIn(joined, message)),
    gaps: [...history.gaps.filter((other) => !overlap(gap, other)), joined].sort((one, other) =>
      comparePositions(one.after, other.after),
    ),
  };
}

/**
 * The stretch that a page vouches for. It lacks the messages that it was asked between, so where
 * one of those has fallen into a gap meanwhile, the stretch ends with the page itself.
 */
export function coveredBy(page: Message[], asked: Gap, { gaps }: History): Gap {
  const isDropped = (end: Position): boolean =>
    end.id !== AFTER_EVERY_ID && gaps.some((gap) => isIn(gap, end));
  const positions = page.map(positionOf).sort(comparePositions);
  return {
    after: isDropped(asked.after) ? (positions[0] ?? asked.before) : asked.after,
    before: isDropped(asked.before) ? (positions.at(-1) ?? asked.after) : asked.before,
  };
}

/** Takes every message of a stretch of the chat, which closes the gaps there. */
export function withPage(history: History, page: Message[], covered: Gap): History {
  if (!isBefore(covered.after, covered.before) && page.length === 0) return history;
  const gaps = history.gaps
    .flatMap((gap) =>
      overlap(gap, covered)
        ? [
            { after: gap.after, before: covered.after },
            { after: covered.before, before: gap.before },
          ]
        : [gap],
    )
    .filter(({ after, before }) => isBefore(after, before));
  return withChanges({ ...history, gaps }, page);
}

/** The newest message, unless a gap follows it. */
export function newestOf({ messages, gaps }: History): Message | undefined {
  const [newest, gap] = [messages.at(-1), gaps.at(-1)];
  return newest && gap && isBefore(newest, gap.before) ? undefined : newest;
}

/** Cuts a history down to what one storage row holds. */
export function trimmed(history: History): History {
  let oldestKept: Message | undefined;
  let characters = 0;
  for (const message of history.messages.slice(-MAX_KEPT_MESSAGES).reverse()) {
    characters += JSON.stringify(message).length;
    if (characters > MAX_KEPT_CHARACTERS) break;
    oldestKept = message;
  }
  if (!oldestKept || oldestKept === history.messages[0]) return history;
  return withGap(history, { after: CHAT_START, before: positionOf(oldestKept) });
}
