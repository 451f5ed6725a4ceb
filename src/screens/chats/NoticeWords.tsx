// The sentence of a notice, for use inside a text.
import type { ReactNode } from 'react';
import type { ChatNotice } from '@domain/chats/notice';
import { useNoticeText } from '@/hooks/chats/useNames';

interface Props {
  chatId: string;
  actorId: string;
  notice: ChatNotice;
}

export function NoticeWords({ chatId, actorId, notice }: Props): ReactNode {
  return useNoticeText(chatId, actorId, notice);
}
