// Sends a copy of a message to several chats.
import { useState, type ReactNode } from 'react';
import type { Message } from '@domain/chats/message';
import { ChatAvatar, ChatName } from '@/components/chats/ChatIdentity';
import { ChoiceSheet, type ChoiceRowProps } from '@/components/ChoiceSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowCard } from '@/components/ui/RowCard';
import { useChat } from '@/hooks/chats/useChat';
import { useForwardTargets, useMessageActions } from '@/hooks/chats/useMessageActions';
import { useAction } from '@/hooks/useAction';
import { useToaster } from '@/hooks/useToasts';
import { useLocale } from '@/i18n/locale';

const MAX_CHATS = 10;

function Target({ chatId, ...row }: ChoiceRowProps & { chatId: string }): ReactNode {
  const chat = useChat(chatId);
  return (
    <RowCard {...row} leading={<ChatAvatar chat={chat} size={44} />}>
      <ChatName chat={chat} />
    </RowCard>
  );
}

export function ForwardSheet({
  message,
  onClose,
}: {
  message: Message;
  onClose(): void;
}): ReactNode {
  const { t } = useLocale();
  const toaster = useToaster();
  const [query, setQuery] = useState('');
  const forward = useAction(useMessageActions(message).forward, {
    success() {
      toaster.confirm(t('messages.forwarded'));
      onClose();
    },
  });

  return (
    <ChoiceSheet
      title={t('messages.forwardTo')}
      search={{ label: t('chats.search'), value: query, onChangeText: setQuery }}
      ids={useForwardTargets(query)}
      limit={{ max: MAX_CHATS, help: t('messages.forwardLimit', { max: MAX_CHATS }) }}
      renderRow={(chatId, row) => <Target chatId={chatId} {...row} />}
      whenEmpty={
        <EmptyState
          icon="search-outline"
          title={t('chats.noMatches')}
          help={t('chats.noMatchesHelp')}
        />
      }
      confirm={{ ...forward, label: t('messages.forward') }}
      onClose={onClose}
    />
  );
}
