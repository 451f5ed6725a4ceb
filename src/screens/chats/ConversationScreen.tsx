// A direct chat, a group or a channel.
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SubPage } from '@/components/SubPage';
import { EmptyState } from '@/components/ui/EmptyState';
import { useChat } from '@/hooks/chats/useChat';
import { useConversation, useHasMessages, useUnsentMessage } from '@/hooks/chats/useConversation';
import { useTypistId } from '@/hooks/chats/usePeerPresence';
import { useCachedMessage } from '@/hooks/chats/useQuote';
import { useChatSearch, useJumpToQuoted } from '@/hooks/chats/useHighlight';
import { useEdge } from '@/hooks/people/usePerson';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { BillPrompt, type BillAnswer } from '../chatMoney/BillPrompt';
import { ConversationContext, useConversationControls } from './conversationContext';
import { ConversationFoot } from './ConversationFoot';
import { ConversationHeader } from './ConversationHeader';
import { GapHint } from './GapHint';
import { MessageList, type Emphasis } from './MessageList';
import { MessageToolbar } from './MessageToolbar';
import { OfflineNotice } from './OfflineNotice';
import { SearchHeader, SearchSteps } from './SearchInChat';
import { StrangerNotice } from './StrangerNotice';
import { UnsentToolbar } from './UnsentToolbar';

function Messages(emphasis: Emphasis): ReactNode {
  const { t } = useLocale();
  const { chatId, mayReply } = useConversationControls();
  const { rows, isCatchingUp, ...conversation } = useConversation(chatId);
  const { hasOlder, hasNewer } = conversation;
  if (rows?.length) return <MessageList {...emphasis} {...conversation} rows={rows} />;
  if (!rows || isCatchingUp || hasOlder || hasNewer)
    return (
      <View style={styles.waiting}>{rows && <GapHint side={hasNewer ? 'newer' : 'older'} />}</View>
    );
  return (
    <EmptyState
      icon="chatbubble-ellipses-outline"
      title={t('chats.sayHello')}
      help={mayReply ? t('chats.sayHelloHelp') : ''}
    />
  );
}

function Conversation({ chatId }: { chatId: string }): ReactNode {
  const chat = useChat(chatId);
  const { isContact, isBlocked } = useEdge(chat.peerId ?? '');
  const isWithStranger = useHasMessages(chatId) && !isContact && !isBlocked;
  const typistId = useTypistId(chatId);
  const search = useChatSearch(chatId);
  const { quotedId, jumpTo } = useJumpToQuoted();
  const [selectedId, select] = useState<string | null>(null);
  const selected = useCachedMessage(chatId, selectedId);
  const unsent = useUnsentMessage(selectedId);
  const [billAnswer, answerBill] = useState<BillAnswer | null>(null);

  const namesSenders = chat.type === 'group';
  const mayReply = chat.mayPost && !isBlocked;
  const mayReact = chat.ended === null && !isBlocked;
  const controls = useMemo(
    () => ({ chatId, namesSenders, mayReply, mayReact, select, jumpTo, answerBill }),
    [chatId, namesSenders, mayReply, mayReact, jumpTo],
  );
  const header =
    search.query === null ? (
      <ConversationHeader chat={chat} typistId={typistId} onSearch={() => search.setQuery('')} />
    ) : (
      <SearchHeader {...search} />
    );

  return (
    <ConversationContext value={controls}>
      <SubPage title={header}>
        {search.query !== null && <SearchSteps {...search} />}
        <OfflineNotice />
        {isWithStranger && chat.peerId && <StrangerNotice peerId={chat.peerId} />}
        <Messages
          selectedId={(selected ?? unsent)?.id}
          spotlitId={quotedId ?? search.matchIds[search.position]}
          isSomeoneTyping={typistId !== null}
        />
        {selected && (
          <MessageToolbar key={selected.id} message={selected} onClose={() => select(null)} />
        )}
        {unsent && !selected && <UnsentToolbar message={unsent} onClose={() => select(null)} />}
        <ConversationFoot chat={chat} isBlocked={isBlocked} />
        {billAnswer && <BillPrompt {...billAnswer} onClose={() => answerBill(null)} />}
      </SubPage>
    </ConversationContext>
  );
}

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactNode {
  return <Conversation key={route.params.chatId} chatId={route.params.chatId} />;
}

const styles = StyleSheet.create({
  waiting: { flex: 1, justifyContent: 'center' },
});
