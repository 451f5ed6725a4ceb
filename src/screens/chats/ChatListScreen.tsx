// The Chats tab, drawn from the device's cache.
import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isBlank } from '@domain/text';
import { TabPage } from '@/components/TabPage';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { PillChoice } from '@/components/ui/PillChoice';
import { SearchField } from '@/components/ui/SearchField';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useBackButton } from '@/components/ui/useBackButton';
import { SPACE } from '@/config/metrics';
import { useChatIds, useUnreadInArchive, type ChatFilter } from '@/hooks/chats/useChatList';
import { useToday } from '@/hooks/useClock';
import { useLocale } from '@/i18n/locale';
import { CallLog } from '../calls/CallLog';
import { ArchiveRow } from './ArchiveRow';
import { ChatListRow } from './ChatListRow';
import { ChatMenuSheet } from './ChatMenuSheet';
import { DeliveryNotice } from './DeliveryNotice';
import { NewChatSheet } from './NewChatSheet';
import { OfflineNotice } from './OfflineNotice';
import { SearchAllChats } from './SearchAllChats';

const PLUS_SIZE = 56;
const FILTERS = ['all', 'group', 'channel', 'calls'] as const;

interface ChatsProps {
  filter: ChatFilter;
  onLongPress(chatId: string): void;
}

const Chats = memo(function Chats({ filter, onLongPress }: ChatsProps): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const today = useToday();
  const { chatIds, hasSynced } = useChatIds(filter);
  const unreadInArchive = useUnreadInArchive();
  const showsArchive = filter === 'all' && unreadInArchive !== null;

  if (chatIds.length > 0 || showsArchive) {
    const header = (
      <>
        <DeliveryNotice />
        {showsArchive && <ArchiveRow unreadCount={unreadInArchive} />}
      </>
    );
    return (
      <CardList
        data={chatIds}
        extraData={today}
        keyExtractor={(chatId) => chatId}
        renderItem={({ item }) => (
          <ChatListRow chatId={item} today={today} onLongPress={onLongPress} />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={<View style={styles.clearOfPlus} />}
      />
    );
  }
  if (!hasSynced) return <SkeletonRows style={styles.skeleton} />;
  if (filter !== 'all') {
    const action =
      filter === 'group'
        ? {
            label: t('groups.group.new'),
            onPress: () => navigation.navigate('NewGroup', { type: filter }),
          }
        : { label: t('groups.findTitle'), onPress: () => navigation.navigate('FindChannels') };
    return (
      <EmptyState
        icon={filter === 'group' ? 'people-outline' : 'megaphone-outline'}
        title={t(`groups.${filter}.none`)}
        help={t(`groups.${filter}.help`)}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('chats.emptyTitle')}
      help={t('people.addressBookHelp')}
      action={{
        label: t('people.addressBook'),
        onPress: () => navigation.navigate('AddressBook', { toDo: 'chat', isExplained: true }),
      }}
    >
      <Pill
        label={t('people.contacts')}
        onPress={() => navigation.navigate('ContactList', { toDo: 'chat' })}
      />
    </EmptyState>
  );
});

export function ChatListScreen(): ReactNode {
  const { t } = useLocale();
  const [query, setQuery] = useState<string | null>(null);
  const [isStarting, setStarting] = useState(false);
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const isSearching = query !== null;
  // The field shows first, since a search starts by reading every chat.
  const hasSearchStarted = useDeferredValue(isSearching);
  const foot = <View style={styles.clearOfPlus} />;
  const plus = {
    look: 'blue',
    icon: 'add',
    label: t('chats.new'),
    onPress: () => setStarting(true),
  } as const;
  useBackButton(() => setQuery(null), isSearching);

  return (
    <TabPage
      isWordmark
      title={t('common.appName')}
      buttons={
        <>
          {/* Floating, it would cover a row's call-back button. */}
          {filter === 'calls' && <IconButton {...plus} />}
          <IconButton
            look="glass"
            icon={isSearching ? 'close' : 'search-outline'}
            label={t(isSearching ? 'common.close' : 'chats.search')}
            onPress={() => setQuery(isSearching ? null : '')}
          />
        </>
      }
    >
      {isSearching && (
        <SearchField autoFocus label={t('chats.search')} value={query} onChangeText={setQuery} />
      )}
      <PillChoice
        label={t('groups.filter')}
        options={FILTERS}
        chosen={filter}
        nameOf={(option) => t(option === 'calls' ? 'calls.title' : `groups.filters.${option}`)}
        onChoose={setFilter}
        fillsRow
        style={styles.filters}
      />
      <OfflineNotice />
      <View style={styles.body}>
        {filter === 'calls' && <CallLog query={query ?? ''} />}
        {filter !== 'calls' && isBlank(query ?? '') && (
          <Chats filter={filter} onLongPress={setSelectedId} />
        )}
        {filter !== 'calls' && isSearching && hasSearchStarted && (
          <SearchAllChats query={query} filter={filter} foot={foot} onLongPress={setSelectedId} />
        )}
        {filter !== 'calls' && <IconButton {...plus} size={PLUS_SIZE} style={styles.plus} />}
      </View>
      {isStarting && <NewChatSheet onClose={() => setStarting(false)} />}
      {selectedId !== null && (
        <ChatMenuSheet chatId={selectedId} onClose={() => setSelectedId(null)} />
      )}
    </TabPage>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACE.listGutter },
  body: { flex: 1 },
  skeleton: { paddingHorizontal: SPACE.listGutter, paddingTop: SPACE.snug },
  plus: { position: 'absolute', end: SPACE.formGutter, bottom: SPACE.listGutter },
  clearOfPlus: { height: PLUS_SIZE + SPACE.listGutter },
});
