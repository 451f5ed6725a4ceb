// An open conversation: its rows, and reading it.
import { useCallback, useEffect, useLayoutEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { typeOfChat } from '@domain/chats/conversation';
import type { Instant } from '@domain/time';
import { useMember } from '@/context/services';
import { createRowsSelector, type MessageRow } from '@/services/chats/messageRows';
import type { Outbox } from '@/services/chats/outbox';
import { shownRunOf } from '@/services/chats/shownRun';
import { unreadAfterOf } from '@/services/chats/summaries';
import type { Outgoing } from '@/stores/chatsStore';
import { useNow } from '../useClock';
import { useIsInView } from '../useIsInView';
import { useIsMemberOf } from './useChat';

export interface Conversation {
  /** Null for the moment that the device takes to read its history. */
  rows: MessageRow[] | null;
  /** Whether the server may have messages that have not been looked for yet. */
  isCatchingUp: boolean;
  hasOlder: boolean;
  hasNewer: boolean;
  loadOlder(): void;
  loadNewer(): void;
  /** Skips what is unread, and shows the end of the chat. */
  skipToNewest(): void;
  /** Null while the member cannot see the chat. */
  markSeen: ((upTo: Instant) => void) | null;
}

export function useHasOlder(chatId: string): boolean {
  return useStore(useMember().chats.store, ({ summaries, histories }) => {
    const [history, summary] = [histories[chatId], summaries[chatId]];
    return summary?.ended === null && Boolean(history && shownRunOf(history, summary).older);
  });
}

export function useConversation(chatId: string): Conversation {
  const { chats, userId: myId } = useMember();
  const { store, refreshDetails, timeline } = chats;
  const now = useNow();
  const isMember = useIsMemberOf(chatId);
  const isCatchingUp = useStore(
    store,
    ({ hasSynced, summaries }) => !hasSynced || (isMember && Boolean(summaries[chatId]?.missed)),
  );
  const selectRows = useMemo(() => {
    // The divider stays where it was on opening, though the messages below it are now read.
    const chat = store.getState().summaries[chatId];
    const unread = chat && {
      after: unreadAfterOf(chat),
      upTo: chat.missed ? now() : chat.activeAt,
    };
    return createRowsSelector(chatId, { myId, unread });
  }, [store, chatId, myId, now]);
  const { rows = null, hasOlder = false, hasNewer = false } = useStore(store, selectRows) ?? {};

  const isOnScreen = useIsInView();
  useLayoutEffect(() => timeline.open(chatId), [timeline, chatId]);
  useEffect(
    () => (isOnScreen ? timeline.startReading(chatId) : undefined),
    [timeline, chatId, isOnScreen],
  );
  useEffect(() => {
    // A channel's size changes without a notice.
    if (typeOfChat(chatId) === 'channel') void refreshDetails(chatId);
  }, [refreshDetails, chatId]);

  // When messages vanish, too few may be left to scroll back with.
  const rowCount = rows?.length;
  useEffect(() => {
    if (hasOlder || hasNewer) timeline.fillScreen(chatId);
  }, [timeline, chatId, hasOlder, hasNewer, rowCount]);
  const markSeen = useCallback(
    (upTo: Instant) => timeline.markSeen(chatId, upTo),
    [timeline, chatId],
  );

  return {
    rows,
    isCatchingUp,
    hasOlder: hasOlder && isMember,
    hasNewer,
    loadOlder: () => timeline.loadOlder(chatId),
    loadNewer: () => timeline.loadNewer(chatId),
    skipToNewest: () => timeline.markRead(chatId),
    markSeen: isOnScreen ? markSeen : null,
  };
}

export function useOutboxActions(): Pick<Outbox, 'retry' | 'discard'> {
  return useMember().chats.outbox;
}

export function useUnsentMessage(messageId: string | null): Outgoing | undefined {
  return useStore(useMember().chats.store, ({ outbox }) =>
    outbox.find(({ id }) => id === messageId),
  );
}

export function useHasMessages(chatId: string): boolean {
  const { store } = useMember().chats;
  return useStore(store, ({ summaries }) => (summaries[chatId]?.activeAt ?? 0) > 0);
}
