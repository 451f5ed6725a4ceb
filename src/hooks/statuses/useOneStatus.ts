// One status, and what its author and its viewers can do with it.
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { directChatId } from '@domain/chats/conversation';
import { parseMessageText } from '@domain/chats/message';
import type { Result } from '@domain/result';
import type { Status, StatusPointer, Viewing } from '@domain/statuses/status';
import { useMember } from '@/context/services';
import { useLocale } from '@/i18n/locale';
import type { StatusesService } from '@/services/statuses/statusesService';
import { useSendToChats } from '../chats/useSendToChats';
import { useDocumentPages, type Pages } from '../usePages';

/** Undefined while it is on its way, and null once it has gone. */
export function useOneStatus(statusId: string): Status | null | undefined {
  const { statuses } = useMember();
  useEffect(() => statuses.load(statusId), [statuses, statusId]);
  return useStore(statuses.store, (state) => state.statuses[statusId]);
}

export function useIsUnsupported(statusId: string): boolean {
  return useStore(useMember().statuses.store, ({ unsupportedIds }) =>
    unsupportedIds.includes(statusId),
  );
}

export function useStatusActions(): Pick<StatusesService, 'markSeen' | 'preload'> {
  return useMember().statuses;
}

export function useViewings(statusId: string): Pages<Viewing> {
  return useDocumentPages(['viewings', statusId], useMember().statuses.viewings(statusId));
}

/** A reply is a message in the chat with the author, and waits in the outbox like any other. */
export function useReplyTo({ id, authorId }: StatusPointer): (typed: string) => Promise<Result> {
  const { userId } = useMember();
  const sendTo = useSendToChats(useLocale().t('statuses.replied'));
  return async (typed) => {
    const text = parseMessageText(typed);
    if (!text.ok) return text;
    const card = { kind: 'card', subject: { kind: 'status', id }, text: text.value } as const;
    return sendTo([directChatId(userId, authorId)], card);
  };
}
