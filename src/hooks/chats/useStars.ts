// The member's starred messages. Only their ids are stored, so a star outlives no words.
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { isSaid } from '@domain/chats/content';
import { comparePositions, type Message } from '@domain/chats/message';
import { useMember } from '@/context/services';
import type { ChatSettingsService } from '@/services/chats/chatSettings';
import { keyOfMessage } from '@/stores/chatsStore';

export function useIsStarred(chatId: string, messageIds: string[]): boolean {
  return useStore(useMember().chats.store, ({ settings }) =>
    messageIds.some((id) => settings[chatId]?.starredIds.includes(id)),
  );
}

export function useSetStarred(): ChatSettingsService['star'] {
  return useMember().chats.settings.star;
}

/** Newest first. `isWhole` is false while some have yet to be fetched. */
export function useStarred(onlyChatId?: string): { messages: Message[]; isWhole: boolean } {
  const { store, fetchReferenced } = useMember().chats;
  const settings = useStore(store, (state) => state.settings);
  const referenced = useStore(store, (state) => state.referenced);

  const stars = Object.entries(settings)
    .filter(([chatId]) => chatId === (onlyChatId ?? chatId))
    .flatMap(([chatId, { starredIds }]) =>
      starredIds.map((id) => ({ chatId, id, message: referenced[keyOfMessage(chatId, id)] })),
    );
  const unknown = stars.filter(({ message }) => message === undefined);
  useEffect(() => unknown.forEach(({ chatId, id }) => fetchReferenced(chatId, id)));

  return {
    messages: stars
      .flatMap(({ message }) => (message && isSaid(message.content) ? message : []))
      .sort((one, other) => comparePositions(other, one)),
    isWhole: unknown.length === 0,
  };
}
