// What a search from the chats list finds: chats by their names, then messages by their words.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Message } from '@domain/chats/message';
import { isBlank } from '@domain/text';
import { InvitePill } from '@/components/people/InvitePill';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Spinner } from '@/components/ui/Spinner';
import { SPACE } from '@/config/metrics';
import {
  passesFilter,
  useAllChatIds,
  useChatsNamed,
  type ChatFilter,
} from '@/hooks/chats/useChatList';
import { useMessageSearch, type FoundMessages } from '@/hooks/chats/useMessageSearch';
import { useToday } from '@/hooks/useClock';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useLocale } from '@/i18n/locale';
import { ChatListRow } from './ChatListRow';
import { FoundMessageRow } from './FoundMessageRow';

interface Props {
  query: string;
  filter: ChatFilter;
  foot: ReactNode;
  onLongPress(chatId: string): void;
}

type Item =
  { type: 'chat' | 'heading'; id: string } | { type: 'message'; id: string; message: Message };

function OlderHistory({
  older,
  hasOlder,
  hasReadDevice,
  fetchOlder,
  stopFetching,
}: FoundMessages): ReactNode {
  const { t } = useLocale();
  const isOffline = useIsOffline();
  if (!hasReadDevice) return <Spinner />;
  if (older) {
    return (
      <Notice icon="hourglass-outline" text={t('chats.searchingOlder', older)}>
        <Pill label={t('chats.stopSearching')} onPress={stopFetching} />
      </Notice>
    );
  }
  return (
    hasOlder && (
      <Notice icon="time-outline" text={t('chats.olderNotSearched')}>
        <Pill
          isBlue
          label={t('messages.searchEarlier')}
          disabled={isOffline}
          onPress={fetchOlder}
        />
      </Notice>
    )
  );
}

/** Mount it when the search opens: it reads the device while the member types. */
export function SearchAllChats({ query, filter, foot, onLongPress }: Props): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const today = useToday();
  const chatIds = useChatsNamed(useAllChatIds(), query);
  const found = useMessageSearch(query);
  if (isBlank(query)) return null;

  const messages = found.messages.filter(({ conversationId }) =>
    passesFilter(conversationId, filter),
  );
  const items: Item[] = [
    ...chatIds.filter((id) => passesFilter(id, filter)).map((id): Item => ({ type: 'chat', id })),
    ...(messages.length > 0 ? [{ type: 'heading', id: 'messages' } as const] : []),
    ...messages.map((message): Item => ({
      type: 'message',
      id: message.conversationId + message.id,
      message,
    })),
  ];

  function renderItem({ item }: { item: Item }): ReactElement {
    if (item.type === 'message')
      return <FoundMessageRow message={item.message} today={today} query={query} />;
    if (item.type === 'heading') return <SectionLabel>{t('chats.messages')}</SectionLabel>;
    return <ChatListRow chatId={item.id} today={today} onLongPress={onLongPress} />;
  }

  const footer = (
    <View style={styles.footer}>
      <OlderHistory {...found} />
      {items.length === 0 && found.hasReadDevice && !found.older && (
        <EmptyState
          icon="search-outline"
          title={t('chats.noMatches')}
          help={t('chats.noMatchesHelp')}
          action={{
            label: t('people.contacts'),
            onPress: () => navigation.navigate('ContactList', { toDo: 'chat' }),
          }}
        >
          <InvitePill />
        </EmptyState>
      )}
      {foot}
    </View>
  );
  return (
    <CardList
      data={items}
      keyExtractor={({ id }) => id}
      getItemType={({ type }) => type}
      renderItem={renderItem}
      ListFooterComponent={footer}
    />
  );
}

const styles = StyleSheet.create({
  footer: { flexGrow: 1, paddingTop: SPACE.betweenRows },
});
