// An open conversation: its rows, and reading it.
import { useEffect, useLayoutEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { typeOfChat } from '@domain/chats/conversation';
import { useMember } from '@/context/services';
import { createRowsSelector, type MessageRow } from '@/services/chats/messageRows';
import type { Outbox } from '@/services/chats/outbox';
import { useIsInView } from '../useIsInView';

interface Conversation {
  /** Null for the moment that the device takes to read its history. */
  rows: MessageRow[] | null;
  hasOlder: boolean;
  loadOlder(): void;
}

export function useHasOlder(chatId: string): boolean {
  return useStore(useMember().chats.store, ({ hasSynced, summaries, histories }) => {
    const mayRead = !hasSynced || summaries[chatId]?.ended === null;
    return mayRead && !histories[chatId]?.reachedStart;
  });
}

export function useConversation(chatId: string): Conversation {
  const { chats, userId: myId } = useMember();
  const { store, groupSync, refreshDetails, timeline } = chats;
  const hasOlder = useHasOlder(chatId);
  const selectRows = useMemo(() => {
    // The divider stays where it was on opening, though the messages below it are now read.
    const firstUnreadAt = store.getState().summaries[chatId]?.unreadAt[0];
    return createRowsSelector(chatId, { myId, firstUnreadAt });
  }, [store, chatId, myId]);
  const rows = useStore(store, selectRows);

  const isOnScreen = useIsInView();
  useLayoutEffect(() => timeline.open(chatId), [timeline, chatId]);
  useEffect(
    () => (isOnScreen ? timeline.startReading(chatId) : undefined),
    [timeline, chatId, isOnScreen],
  );
  useEffect(() => {
    // A channel's size changes without a notice.
    if (typeOfChat(chatId) === 'channel') void refreshDetails(chatId);
    return groupSync.show(chatId);
  }, [groupSync, refreshDetails, chatId]);

  // When messages vanish, too few may be left to scroll back with.
  const cachedCount = useStore(store, ({ histories }) => histories[chatId]?.messages.length);
  useEffect(() => {
    if (hasOlder) timeline.fillScreen(chatId);
  }, [timeline, chatId, hasOlder, cachedCount]);

  return { rows, hasOlder, loadOlder: () => timeline.loadOlder(chatId) };
}

export function useOutboxActions(): Pick<Outbox, 'retry' | 'discard'> {
  return useMember().chats.outbox;
}

export function useHasReceived(chatId: string): boolean {
  const { store } = useMember().chats;
  return useStore(store, ({ summaries }) => (summaries[chatId]?.myMarks.deliveredUpTo ?? 0) > 0);
}
