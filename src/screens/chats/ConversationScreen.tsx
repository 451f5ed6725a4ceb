// A direct chat, a group or a channel.
import { useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isChatWithSelf } from '@domain/chats/conversation';
import { SubPage } from '@/components/SubPage';
import { EmptyState } from '@/components/ui/EmptyState';
import { useChat } from '@/hooks/chats/useChat';
import { useConversation, useHasMessages, useUnsentMessage } from '@/hooks/chats/useConversation';
import { useChatSearch, useJump } from '@/hooks/chats/useHighlight';
import { useCachedMessage } from '@/hooks/chats/useMessage';
import { useTypistId } from '@/hooks/chats/usePeerPresence';
import { useEdge } from '@/hooks/people/usePerson';
import { useIsInView } from '@/hooks/useIsInView';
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
import { PinnedMessage } from './PinnedMessage';
import { SearchHeader, SearchSteps } from './SearchInChat';
import { StrangerNotice } from './StrangerNotice';
import { TickedToolbar } from './TickedToolbar';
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
  const help = t(isChatWithSelf(chatId) ? 'chats.withSelfHelp' : 'chats.sayHelloHelp');
  return (
    <EmptyState
      icon="chatbubble-ellipses-outline"
      title={t('chats.sayHello')}
      help={mayReply ? help : ''}
    />
  );
}

function Conversation({ navigation, route }: ScreenProps<'Conversation'>): ReactNode {
  const { chatId, target, opensSearch } = route.params;
  const chat = useChat(chatId);
  const { isContact, isBlocked } = useEdge(chat.peerId ?? '');
  const isWithStranger = useHasMessages(chatId) && !isContact && !isBlocked;
  const typistId = useTypistId(chatId);
  const search = useChatSearch(chatId);
  const { litId, jumpTo } = useJump(chatId);
  const [selectedId, select] = useState<string | null>(null);
  const selected = useCachedMessage(chatId, selectedId);
  const unsent = useUnsentMessage(selectedId);
  const [tickedIds, setTickedIds] = useState<string[] | null>(null);
  const [editedId, edit] = useState<string | null>(null);
  const [billAnswer, answerBill] = useState<BillAnswer | null>(null);

  const isInView = useIsInView();
  const obeyRoute = useEffectEvent(() => {
    if (target) jumpTo(target);
    if (opensSearch) search.setQuery('');
    navigation.setParams({ target: undefined, opensSearch: undefined });
  });
  useEffect(() => {
    if (isInView && (target ?? opensSearch)) obeyRoute();
  }, [isInView, target, opensSearch]);

  const namesSenders = chat.type === 'group';
  const mayReply = chat.mayPost && !isBlocked;
  const mayReact = chat.ended === null && !isBlocked;
  const controls = useMemo(
    () => ({
      chatId,
      namesSenders,
      mayReply,
      mayReact,
      select,
      setTickedIds,
      edit,
      jumpTo,
      answerBill,
    }),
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
        {chat.pinnedMessageId && <PinnedMessage messageId={chat.pinnedMessageId} />}
        <OfflineNotice />
        {isWithStranger && chat.peerId && <StrangerNotice peerId={chat.peerId} />}
        <Messages
          selectedId={(selected ?? unsent)?.id ?? editedId ?? undefined}
          tickedIds={tickedIds}
          spotlitId={litId ?? search.matchIds[search.position]}
          isSomeoneTyping={typistId !== null}
        />
        {selected && (
          <MessageToolbar key={selected.id} message={selected} onClose={() => select(null)} />
        )}
        {unsent && !selected && <UnsentToolbar message={unsent} onClose={() => select(null)} />}
        {tickedIds && <TickedToolbar tickedIds={tickedIds} onClose={() => setTickedIds(null)} />}
        <ConversationFoot chat={chat} isBlocked={isBlocked} editedId={editedId} />
        {billAnswer && <BillPrompt {...billAnswer} onClose={() => answerBill(null)} />}
      </SubPage>
    </ConversationContext>
  );
}

export function ConversationScreen(props: ScreenProps<'Conversation'>): ReactNode {
  return <Conversation key={props.route.params.chatId} {...props} />;
}

const styles = StyleSheet.create({
  waiting: { flex: 1, justifyContent: 'center' },
});
