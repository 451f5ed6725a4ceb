// A one-to-one chat.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SubPage } from '@/components/SubPage';
import { EmptyState } from '@/components/ui/EmptyState';
import { useConversation, useHasReceived } from '@/hooks/chats/useConversation';
import { usePeerId } from '@/hooks/chats/useDirectChat';
import { useEdge } from '@/hooks/people/usePerson';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { BlockedNotice } from './BlockedNotice';
import { Composer } from './Composer';
import { ConversationHeader } from './ConversationHeader';
import { MessageList } from './MessageList';
import { OfflineNotice } from './OfflineNotice';
import { OlderMessagesHint } from './OlderMessagesHint';
import { StrangerNotice } from './StrangerNotice';

function Messages({ chatId }: { chatId: string }): ReactNode {
  const { t } = useLocale();
  const { rows, hasOlder, loadOlder } = useConversation(chatId);
  if (rows?.length) return <MessageList rows={rows} hasOlder={hasOlder} onNearOldest={loadOlder} />;
  if (!rows || hasOlder) return <View style={styles.waiting}>{rows && <OlderMessagesHint />}</View>;
  return (
    <EmptyState
      icon="chatbubble-ellipses-outline"
      title={t('chats.sayHello')}
      help={t('chats.sayHelloHelp')}
    />
  );
}

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactNode {
  const { chatId } = route.params;
  const peerId = usePeerId(chatId);
  const { isContact, isBlocked } = useEdge(peerId);
  const isFromStranger = useHasReceived(chatId) && !isContact && !isBlocked;

  return (
    <SubPage key={chatId} title={<ConversationHeader peerId={peerId} />}>
      <OfflineNotice />
      {isFromStranger && <StrangerNotice peerId={peerId} />}
      <Messages chatId={chatId} />
      {isBlocked ? <BlockedNotice peerId={peerId} /> : <Composer chatId={chatId} />}
    </SubPage>
  );
}

const styles = StyleSheet.create({
  waiting: { flex: 1, justifyContent: 'center' },
});
