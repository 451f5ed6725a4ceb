// Looks into the chats whose changes sync skipped. A few changes are fetched. Many become a gap,
// with the newest message after it. Each chat is saved as it is done, so a cut loses no progress.
import { chunk, partition } from 'es-toolkit/array';
import { once } from 'es-toolkit/function';
import { limit, query, where, type Query } from 'firebase/firestore';
import { typeOfChat } from '@domain/chats/conversation';
import { messageSchema, type Message } from '@domain/chats/message';
import { DONE, succeed, type Result } from '@domain/result';
import { SECOND_MS, type Instant } from '@domain/time';
import type { ChatsStore, ChatSummary, Missed } from '@/stores/chatsStore';
import { limitConcurrency } from '@/utils/limitConcurrency';
import { toTimestamp } from '../core/database';
import type { MemberContext } from '../core/memberContext';
import { changedBetween, newestFirst } from '../core/paging';
import { withRetry } from '../core/retry';
import type { RefreshDetails } from './details';
import { justAfter, positionOf, withGap } from './historyMerge';
import type { LocalMessages } from './localMessages';
import { CHATS_PER_QUERY, messagesOf, messagesOfAll } from './messageQueries';
import { changeSummaries, isSameGap, withBacklog, withCaughtUp } from './summaries';

const MAX_FETCHED_CHANGES = 10;
const MAX_CHANGES_TO_HELD = 25;
const CHATS_AT_ONCE = 6;
const AFTER_REFUSAL_MS = 10 * SECOND_MS;

interface Behind {
  id: string;
  missed: Missed;
}

interface Parts {
  localMessages: LocalMessages;
  refreshDetails: RefreshDetails;
  /** Whether a listener will bring whatever happens in the chat from now on. */
  isLive(chatId: string): boolean;
  onMessages(messages: Message[]): Promise<void>;
}

/** Returns a function that looks for work. A change to the store does so too. */
export function createCatchUp(
  context: MemberContext,
  store: ChatsStore,
  { localMessages, refreshDetails, isLive, onMessages }: Parts,
): () => void {
  const { database, scope } = context;
  const busyIds = new Set<string>();
  const limited = limitConcurrency(CHATS_AT_ONCE);
  const waiting = new Map<string, () => Promise<void>>();

  async function receive(
    source: Query,
    size: number,
  ): Promise<Result<{ first?: Message; chatId?: string; isAll: boolean }>> {
    const page = await withRetry(context, () => database.fetchPage(query(source, limit(size))));
    if (!page.ok) return page;
    const messages = database.decode(page.value, messageSchema);
    await onMessages(messages);
    const chatId = page.value[0]?.ref.parent.parent?.id;
    return succeed({ first: messages[0], chatId, isAll: page.value.length < size });
  }

  /** Resolves to the time up to which the device's messages stand, which is earlier if many changed. */
  async function refreshHeld(chat: Behind, upTo: Instant): Promise<Result<Instant>> {
    if (upTo === 0) return succeed(0);
    const { from } = chat.missed;
    const held = query(messagesOf(context, chat.id), where('createdAt', '<=', toTimestamp(upTo)));
    const changes = await receive(changedBetween(held, from), MAX_CHANGES_TO_HELD);
    if (!changes.ok) return changes;
    return changes.value.isAll ? succeed(upTo) : refreshHeld(chat, upTo > from ? from : 0);
  }

  async function leaveGap(chat: Behind, lastChanged?: Message): Promise<Result> {
    const { id, missed } = chat;
    const unexpired = query(messagesOf(context, id), where('createdAt', '>', toTimestamp(0)));
    const [newest, keptUpTo] = await Promise.all([
      lastChanged && lastChanged.createdAt === lastChanged.updatedAt
        ? succeed({ first: lastChanged })
        : receive(newestFirst(unexpired, 1), 1),
      refreshHeld(chat, Math.max(missed.from, missed.heldUpTo)),
    ]);
    if (!newest.ok) return newest;
    if (!keptUpTo.ok) return keptUpTo;

    const heldEnd = justAfter(missed.heldUpTo);
    const head = positionOf(newest.value.first ?? heldEnd);
    const end = missed.to !== null && head.createdAt > missed.to ? justAfter(missed.to) : head;
    // If the newest held message has gone from the server, the gap takes it too.
    const before = head.createdAt < missed.heldUpTo ? heldEnd : end;
    const gap = { after: justAfter(keptUpTo.value), before };
    await localMessages.receivePage(id, [], (history) => withGap(history, gap));
    changeSummaries(store, [[id, (summary) => withBacklog(summary, before.createdAt)]]);
    // A notice in the gap may have changed the name or the timer.
    if (typeOfChat(id) !== 'direct' && missed.from > 0) scope.run(refreshDetails(id));
    return DONE;
  }

  async function bringUpToDate(chat: Behind, lastChanged?: Message): Promise<Result> {
    const changes = changedBetween(messagesOf(context, chat.id), chat.missed.from);
    const counted = await withRetry(context, () =>
      database.count(query(changes, limit(MAX_FETCHED_CHANGES + 1))),
    );
    if (!counted.ok) return counted;
    if (counted.value > MAX_FETCHED_CHANGES) return leaveGap(chat, lastChanged);
    if (counted.value <= (lastChanged ? 1 : 0)) return DONE;
    const received = await receive(changes, 2 * MAX_FETCHED_CHANGES);
    if (!received.ok) return received;
    return received.value.isAll ? DONE : leaveGap(chat, lastChanged);
  }

  async function finish(chats: Behind[], outcome: Result<unknown>): Promise<void> {
    // A refusal means that a membership has ended, which its own sync is about to bring.
    if (!outcome.ok) await scope.sleep(AFTER_REFUSAL_MS);
    else
      changeSummaries(
        store,
        chats.map(({ id, missed }) => [id, (chat) => withCaughtUp(chat, missed)]),
      );
    for (const { id } of chats) busyIds.delete(id);
    wake();
  }

  // One read finds the chat that changed last, or shows that none did. The rest are halved.
  async function search(chats: Behind[]): Promise<unknown> {
    const since = Math.min(...chats.map(({ missed }) => missed.from));
    const ids = chats.map(({ id }) => id);
    const found = await receive(changedBetween(messagesOfAll(context, ids), since), 1);
    const changed = found.ok && chats.find(({ id }) => id === found.value.chatId);
    if (!changed) return finish(chats, found);

    const others = chats.filter((chat) => chat !== changed);
    const update = once(async () => {
      waiting.delete(changed.id);
      await finish([changed], await bringUpToDate(changed, found.value.first));
    });
    waiting.set(changed.id, update);
    wake();
    return Promise.all([
      limited(update),
      ...chunk(others, Math.ceil(others.length / 2) || 1).map(search),
    ]);
  }

  function isDue(chat: ChatSummary): chat is ChatSummary & Behind {
    const { id, ended, missed } = chat;
    if (!missed || ended !== null || busyIds.has(id) || !isLive(id)) return false;
    // A second look at the same gap would take away the pages that the member is reading.
    return !isSameGap(chat) || store.getState().readingChatId !== id;
  }

  function wake(): void {
    if (scope.isClosed()) return;
    // The chat on screen does not wait for its turn.
    const onScreen = waiting.get(store.getState().readingChatId ?? '');
    if (onScreen) scope.run(onScreen());
    const due = Object.values(store.getState().summaries).filter(isDue);
    for (const { id } of due) busyIds.add(id);
    for (const ofOneKind of partition(due, ({ id }) => typeOfChat(id) === 'direct'))
      for (const chats of chunk(ofOneKind, CHATS_PER_QUERY)) scope.run(search(chats));
  }

  store.subscribe(wake);
  return wake;
}
