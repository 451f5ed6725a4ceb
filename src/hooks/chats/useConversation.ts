// An open conversation: its rows, and reading it.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { typeOfChat } from '@domain/chats/conversation';
import { NO_MARKS } from '@domain/chats/receipts';
import { useMember } from '@/context/services';
import { messageRowsOf, type MessageRow } from '@/services/chats/messageRows';
import type { Outbox } from '@/services/chats/outbox';
import { useIsInForeground } from '../useIsInForeground';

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
  const { store, groupFeeds, refreshDetails, timeline } = chats;
  const history = useStore(store, ({ histories }) => histories[chatId]);
  const peerMarks = useStore(store, ({ summaries }) => summaries[chatId]?.peerMarks ?? NO_MARKS);
  const hasOlder = useHasOlder(chatId);
  const outgoing = useStore(
    store,
    useShallow(({ outbox }) => outbox.filter(({ conversationId }) => conversationId === chatId)),
  );
  // The divider stays where it was on opening, though the messages below it are now read.
  const [firstUnreadAt] = useState(() => store.getState().summaries[chatId]?.unreadAt[0]);

  const isFocused = useIsFocused();
  const isOnScreen = useIsInForeground() && isFocused;
  useLayoutEffect(() => timeline.open(chatId), [timeline, chatId]);
  useEffect(
    () => (isOnScreen ? timeline.startReading(chatId) : undefined),
    [timeline, chatId, isOnScreen],
  );
  useEffect(() => {
    // A channel's size changes without a notice.
    if (typeOfChat(chatId) === 'channel') void refreshDetails(chatId);
    return groupFeeds.show(chatId);
  }, [groupFeeds, refreshDetails, chatId]);

  // When messages vanish, too few may be left to scroll back with.
  const heldCount = history?.messages.length;
  useEffect(() => {
    if (hasOlder) timeline.fillScreen(chatId);
  }, [timeline, chatId, hasOlder, heldCount]);

  const rows = useMemo(
    () => (history ? messageRowsOf({ myId, history, outgoing, peerMarks, firstUnreadAt }) : null),
    [myId, history, outgoing, peerMarks, firstUnreadAt],
  );
  return { rows, hasOlder, loadOlder: () => timeline.loadOlder(chatId) };
}

export function useOutboxActions(): Pick<Outbox, 'retry' | 'discard'> {
  return useMember().chats.outbox;
}

export function useHasReceived(chatId: string): boolean {
  const { store } = useMember().chats;
  return useStore(store, ({ summaries }) => (summaries[chatId]?.myMarks.deliveredUpTo ?? 0) > 0);
}
