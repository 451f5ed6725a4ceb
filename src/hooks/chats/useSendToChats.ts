// Sends from outside a chat, where no ticks show, and says what has really happened.
import { isPicture, type Content } from '@domain/chats/content';
import { isChatWithSelf } from '@domain/chats/conversation';
import type { Envelope } from '@domain/chats/message';
import { DONE, succeed, type Result } from '@domain/result';
import { useAppServices, useMember } from '@/context/services';
import { isolate } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';
import type { ToastContent } from '@/stores/toastStore';
import { chatOf } from './useChat';

type SendToChats = (
  chatIds: string[],
  content: Content | Content[],
  envelope?: Envelope,
) => Promise<Result>;

/** It refuses only when nothing was saved. A message that fails later stays in its chat. */
export function useSendToChats(sentTitle: string): SendToChats {
  const { device, toasts } = useAppServices();
  const { chats, people, userId } = useMember();
  const { t, explain } = useLocale();

  function nameOf(chatId: string): string {
    const { group, peerId } = chatOf(chats.store.getState(), chatId, userId);
    if (isChatWithSelf(chatId)) return t('chats.withSelf');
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

  /** Resolves to the outcome of the message that got least far. */
  async function sendAll(
    chatId: string,
    contents: Content[],
    envelope?: Envelope,
  ): Promise<Result<'sent' | 'queued'>> {
    const albumId = contents.filter(isPicture).length > 1 ? device.newId() : undefined;
    const outcomes = await Promise.all(
      contents.map((content) =>
        chats.outbox.sendAndWait(chatId, content, {
          envelope: { ...envelope, ...(isPicture(content) && { albumId }) },
          onLateFailure: (refusal) => toasts.setState({ toast: toastOf([chatId], [refusal]) }),
        }),
      ),
    );
    const isWaiting = outcomes.some((outcome) => outcome.ok && outcome.value === 'queued');
    return outcomes.find(({ ok }) => !ok) ?? succeed(isWaiting ? 'queued' : 'sent');
  }

  return async (chatIds, content, envelope) => {
    const outcomes = await Promise.all(
      chatIds.map((chatId) => sendAll(chatId, [content].flat(), envelope)),
    );
    const unsaved = outcomes
      .filter((outcome) => !outcome.ok)
      .filter(({ reason }) => reason === 'storage-full');
    if (unsaved[0] && unsaved.length === chatIds.length) return unsaved[0];
    toasts.setState({ toast: toastOf(chatIds, outcomes) });
    return DONE;
  };
}
