// A conversation shows one unbroken run of its history, so messages are never joined across a gap.
import type { Message } from '@domain/chats/message';
import type { ChatSummary, Gap, History } from '@/stores/chatsStore';
import { isBefore, justAfter, positionOf, withGap } from './historyMerge';
import { unreadAfterOf } from './summaries';

export interface Run {
  messages: Message[];
  older: Gap | undefined;
  newer: Gap | undefined;
}

/** Until catching up has looked, there may be messages between the held ones and the new ones. */
function withPossibleGap(history: History, missed: ChatSummary['missed']): History {
  if (!missed) return history;
  const firstNew = history.messages.find(
    ({ createdAt }) => createdAt > missed.heldUpTo && createdAt >= (missed.to ?? 0),
  );
  const before = firstNew ?? history.messages.at(-1);
  if (!before) return history;
  return withGap(history, { after: justAfter(missed.heldUpTo), before: positionOf(before) });
}

function runBefore({ messages, gaps }: History, newer: Gap | undefined): Run {
  const older = newer ? gaps[gaps.indexOf(newer) - 1] : gaps.at(-1);
  const isInRun = (message: Message): boolean =>
    !(older && isBefore(message, older.before)) && !(newer && isBefore(newer.after, message));
  return { messages: messages.filter(isInRun), older, newer };
}

/** Where reading goes on from: the run before the first gap that may hold unread messages. */
export function readingRunOf(history: History, summary: ChatSummary | undefined): Run {
  const known = withPossibleGap(history, summary?.missed ?? null);
  const mayHaveUnread = summary && (summary.missed ?? summary.backlog ?? summary.unreadAt[0]);
  const unreadAfter = mayHaveUnread ? unreadAfterOf(summary) : Infinity;
  return runBefore(
    known,
    known.gaps.find(({ before }) => before.createdAt > unreadAfter),
  );
}

/** The newest run stands in while the device holds nothing of that one. */
export function shownRunOf(history: History, summary: ChatSummary | undefined): Run {
  const run = readingRunOf(history, summary);
  if (run.messages.length > 0) return run;
  return runBefore(withPossibleGap(history, summary?.missed ?? null), undefined);
}
