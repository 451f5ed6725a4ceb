// The names of a chat, of a message's author, and in a notice.
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { typeOfChat } from '@domain/chats/conversation';
import type { ChatNotice } from '@domain/chats/notice';
import { useMember } from '@/context/services';
import { describeNotice } from '@/i18n/describeNotice';
import { useLocale } from '@/i18n/locale';
import { usePerson } from '../people/usePerson';
import { useChat, type Chat } from './useChat';

/** Undefined until it has been fetched. */
export function useChatTitle({ isWithSelf, peerId, group }: Chat): string | undefined {
  const { t } = useLocale();
  const peer = usePerson(peerId);
  return isWithSelf ? t('chats.withSelf') : (peer?.displayName ?? group?.title);
}

/** A channel speaks under its own name. */
export function useAuthorName(chatId: string, senderId: string): string {
  const { t } = useLocale();
  const { type, group } = useChat(chatId);
  const isMe = senderId === useMember().userId;
  const sender = usePerson(isMe || type === 'channel' ? null : senderId);
  if (type === 'channel') return group?.title ?? '';
  return isMe ? t('messages.you') : (sender?.displayName ?? t('notices.someone'));
}

export function useNoticeText(chatId: string, actorId: string, notice: ChatNotice): string {
  const { people, userId } = useMember();
  const locale = useLocale();
  const userIds = [actorId, ...('userIds' in notice ? notice.userIds : [])];
  useEffect(() => people.profiles.ensure(userIds));
  const names = useStore(
    people.store,
    useShallow((state) => userIds.map((id) => state.people[id]?.displayName)),
  );

  const nameOf = (id: string): string => names[userIds.indexOf(id)] || locale.t('notices.someone');
  const othersVoice = typeOfChat(chatId) === 'channel' ? 'byChannel' : 'byOther';
  const voice = actorId === userId ? 'byMe' : othersVoice;
  return describeNotice(
    notice,
    { voice, actorName: nameOf(actorId), readerId: userId, nameOf },
    locale,
  );
}
