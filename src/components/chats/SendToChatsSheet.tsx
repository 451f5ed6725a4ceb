// Sends to several chats: messages that are forwarded, or a card that is shared.
import { useState, type ReactNode } from 'react';
import type { Content } from '@domain/chats/content';
import { useIsUnderAge } from '@/hooks/account/useIsUnderAge';
import { useForwardTargets } from '@/hooks/chats/useMessageActions';
import { useSendToChats } from '@/hooks/chats/useSendToChats';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/i18n/locale';
import { ChoiceSheet } from '../ChoiceSheet';
import { ChatTarget, NoChatTargets } from './ChatTarget';
import { LocationDialog } from './LocationDialog';

const MAX_CHATS = 10;
const FORWARDING = {
  title: 'messages.forwardTo',
  send: 'messages.forward',
  sent: 'messages.forwarded',
} as const;
const SHARING = {
  title: 'engagement.share',
  send: 'chats.send',
  sent: 'engagement.shared',
} as const;

interface Props {
  content: Content | Content[];
  isForwarded?: true;
  onClose(): void;
}

export function SendToChatsSheet({ content, onClose, ...envelope }: Props): ReactNode {
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  const needsWarning = useIsUnderAge() && [content].flat().some(({ kind }) => kind === 'location');
  const [warnedOf, setWarnedOf] = useState<string[] | null>(null);
  const words = envelope.isForwarded ? FORWARDING : SHARING;
  const sendTo = useSendToChats(t(words.sent));
  const send = useAction((chatIds: string[]) => sendTo(chatIds, content, envelope), {
    success: onClose,
  });

  return (
    <ChoiceSheet
      title={t(words.title)}
      search={{ label: t('chats.search'), value: query, onChangeText: setQuery }}
      ids={useForwardTargets(query)}
      limit={{ max: MAX_CHATS, help: t('messages.forwardLimit', { max: MAX_CHATS }) }}
      renderRow={(chatId, row) => <ChatTarget chatId={chatId} {...row} />}
      whenEmpty={<NoChatTargets />}
      confirm={{ ...send, label: t(words.send), run: needsWarning ? setWarnedOf : send.run }}
      onClose={onClose}
    >
      {warnedOf && (
        <LocationDialog
          chatIds={warnedOf}
          onSend={() => send.run(warnedOf)}
          onClose={() => setWarnedOf(null)}
        />
      )}
    </ChoiceSheet>
  );
}
