// Typing, online and last seen.
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { typeOfChat } from '@domain/chats/conversation';
import { isOnlineAt, type Presence, type Typing } from '@domain/chats/presence';
import { useMember } from '@/context/services';
import { useLocale } from '@/i18n/locale';
import { useEdge } from '../people/usePerson';
import { useAction, type RunningAction } from '../useAction';
import { useRoughNow } from '../useClock';
import { useToaster } from '../useToasts';
import { useIsMemberOf } from './useChat';

/** Whoever typed last, until their message arrives. */
export function useTypistId(chatId: string): string | null {
  const { store, typing } = useMember().chats;
  const [typists, setTypists] = useState<Typing[]>([]);
  const isWatched = useIsMemberOf(chatId) && typeOfChat(chatId) !== 'channel';
  useEffect(
    () => (isWatched ? typing.watch(chatId, setTypists) : undefined),
    [typing, chatId, isWatched],
  );

  return useStore(store, ({ summaries }) => {
    const last = summaries[chatId]?.lastMessage;
    const hasSent = ({ userId, typedAt }: Typing): boolean =>
      last?.senderId === userId && last.createdAt >= typedAt;
    return typists.find((typist) => !hasSent(typist))?.userId ?? null;
  });
}

/** "online", "last seen …", or null when it is not shared with the member. */
export function usePresenceLine(peerId: string): string | null {
  const service = useMember().chats.presence;
  const { t, format } = useLocale();
  const now = useRoughNow();
  const { isBlocked } = useEdge(peerId);
  const [presence, setPresence] = useState<Presence | null>(null);
  useEffect(
    () => (isBlocked ? undefined : service.watch(peerId, setPresence)),
    [service, peerId, isBlocked],
  );

  if (isBlocked || !presence?.seenAt) return null;
  if (isOnlineAt(presence, now)) return t('messages.online');
  return t('messages.lastSeen', { when: format.brief(presence.seenAt, now) });
}

export function usePresenceSharing(): { isShared: boolean; set: RunningAction<[boolean]> } {
  const { store, presence } = useMember().chats;
  return {
    isShared: useStore(store, ({ sharesPresence }) => sharesPresence),
    set: useAction(presence.setShared, { refusal: useToaster().explain }),
  };
}
