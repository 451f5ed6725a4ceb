// One status, and what its author and its viewers can do with it.
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { directChatId } from '@domain/chats/conversation';
import { parseMessageText } from '@domain/chats/message';
import type { Result } from '@domain/result';
import type { Status, StatusPointer, Viewing } from '@domain/statuses/status';
import { useMember } from '@/context/services';
import type { StatusesService } from '@/services/statuses/statusesService';
import { usePages, type Pages } from '../usePages';

/** Undefined while it is on its way, and null once it has gone. */
export function useOneStatus(statusId: string): Status | null | undefined {
  const { statuses } = useMember();
  useEffect(() => statuses.load(statusId), [statuses, statusId]);
  return useStore(statuses.store, (state) => state.statuses[statusId]);
}

export function useStatusActions(): Pick<
  StatusesService,
  'markSeen' | 'preload' | 'remove' | 'setAudience' | 'setCloseFriend' | 'setMuted'
> {
  return useMember().statuses;
}

export function useViewings(statusId: string): Pages<Viewing> {
  return usePages(useMember().statuses.viewings(statusId), statusId);
}

/** It is counted again whenever `version` changes. */
export function useViewerCount(statusId: string, version: unknown): number | null {
  const { statuses } = useMember();
  const [count, setCount] = useState<number | null>(null);
  useEffect(() => {
    void statuses
      .countViewers({ statusId })
      .then((counted) => counted.ok && setCount(counted.value));
  }, [statuses, statusId, version]);
  return count;
}

/** A reply is a message in the chat with the author, and waits in the outbox like any other. */
export function useReplyTo({ id, authorId }: StatusPointer): (typed: string) => Promise<Result> {
  const { chats, userId } = useMember();
  return async (typed) => {
    const text = parseMessageText(typed);
    if (!text.ok) return text;
    const card = { kind: 'card', subject: { kind: 'status', id }, text: text.value } as const;
    return chats.outbox.send(directChatId(userId, authorId), card);
  };
}
