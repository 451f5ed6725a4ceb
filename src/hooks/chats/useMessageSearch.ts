// A search of every chat, which is open for as long as its component is mounted.
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Message } from '@domain/chats/message';
import { isBlank } from '@domain/text';
import { useMember } from '@/context/services';
import type { MessageSearch, SearchProgress } from '@/services/chats/messageSearch';
import { useUnexpired } from './useMessage';

export interface FoundMessages
  extends Omit<SearchProgress, 'revision'>, Pick<MessageSearch, 'fetchOlder' | 'stopFetching'> {
  messages: Message[];
  hasOlder: boolean;
}

export function useMessageSearch(query: string): FoundMessages {
  const [search] = useState(useMember().chats.createSearch);
  useEffect(() => search.open(), [search]);
  const { hasReadDevice, older } = useStore(search.progress);
  return {
    messages: useUnexpired(isBlank(query) ? [] : search.find(query)),
    hasReadDevice,
    hasOlder: hasReadDevice && search.hasOlder(),
    older,
    fetchOlder: search.fetchOlder,
    stopFetching: search.stopFetching,
  };
}
