// A chat as somewhere to send things, and what shows when a search finds none.
import type { ReactNode } from 'react';
import { useChat } from '@/hooks/chats/useChat';
import { useLocale } from '@/i18n/locale';
import type { ChoiceRowProps } from '../ChoiceSheet';
import { InvitePill } from '../people/InvitePill';
import { EmptyState } from '../ui/EmptyState';
import { RowCard } from '../ui/RowCard';
import { ChatAvatar, ChatName } from './ChatIdentity';

export function ChatTarget({ chatId, ...row }: ChoiceRowProps & { chatId: string }): ReactNode {
  const chat = useChat(chatId);
  return (
    <RowCard {...row} leading={<ChatAvatar chat={chat} size={44} />}>
      <ChatName chat={chat} />
    </RowCard>
  );
}

export function NoChatTargets(): ReactNode {
  const { t } = useLocale();
  return (
    <EmptyState icon="search-outline" title={t('chats.noMatches')} help={t('chats.noMatchesHelp')}>
      <InvitePill />
    </EmptyState>
  );
}
