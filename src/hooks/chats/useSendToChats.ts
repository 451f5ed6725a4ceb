// Sends from outside a chat, where no ticks show, and says what has really happened.
import type { Content } from '@domain/chats/content';
import type { Envelope } from '@domain/chats/message';
import { DONE, type Result } from '@domain/result';
import { useAppServices, useMember } from '@/context/services';
import { isolate } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';
import type { ToastContent } from '@/stores/toastStore';
import { chatOf } from './useChat';

type SendToChats = (chatIds: string[], content: Content, envelope?: Envelope) => Promise<Result>;

/** It refuses only when nothing was saved. A message that fails later stays in its chat. */
export function useSendToChats(sentTitle: string): SendToChats {
  const { toasts } = useAppServices();
  const { chats, people, userId } = useMember();
  const { t, explain } = useLocale();

  function nameOf(chatId: string): string {
    const { group, peerId } = chatOf(chats.store.getState(), chatId, userId);
    const name = group?.title ?? people.store.getState().people[peerId ?? '']?.displayName;
    return isolate(name ?? t('notices.someone'));
  }

  function toastOf(chatIds: string[], outcomes: Result<'sent' | 'queued'>[]): ToastContent {
    const refusal = outcomes.find((outcome) => !outcome.ok);
    if (refusal) {
      const failedIds = chatIds.filter((_, position) => !outcomes[position]?.ok);
      const names = failedIds.map(nameOf).join(`${t('notices.comma')} `);
      return { icon: 'alert', title: t('messages.notSentTo', { names }), body: explain(refusal) };
    }
    return outcomes.some((outcome) => outcome.ok && outcome.value === 'queued')
      ? { icon: 'time', title: t('messages.waitsToBeSent') }
      : { icon: 'checkmark', title: sentTitle };
  }

  return async (chatIds, content, envelope) => {
    const outcomes = await Promise.all(
      chatIds.map((chatId) =>
        chats.outbox.sendAndWait(chatId, content, {
          envelope,
          onLateFailure: (refusal) => toasts.setState({ toast: toastOf([chatId], [refusal]) }),
        }),
      ),
    );
    const unsaved = outcomes
      .filter((outcome) => !outcome.ok)
      .filter(({ reason }) => reason === 'storage-full');
    if (unsaved[0] && unsaved.length === chatIds.length) return unsaved[0];
    toasts.setState({ toast: toastOf(chatIds, outcomes) });
    return DONE;
  };
}
