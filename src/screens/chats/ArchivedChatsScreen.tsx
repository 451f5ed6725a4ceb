// The chats that the member has put away. They stay here, silent, until they are brought back.
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SubPage } from '@/components/SubPage';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/config/metrics';
import { useChatIds } from '@/hooks/chats/useChatList';
import { useToday } from '@/hooks/useClock';
import { useLocale } from '@/i18n/locale';
import { ChatListRow } from './ChatListRow';
import { ChatMenuSheet } from './ChatMenuSheet';

export function ArchivedChatsScreen(): ReactNode {
  const { t } = useLocale();
  const today = useToday();
  const { chatIds } = useChatIds('archived');
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const help = (
    <Text variant="subtitle" tone="secondary" align="center" style={styles.help}>
      {t('chats.archivedHelp')}
    </Text>
  );
  return (
    <SubPage title={t('chats.archived')}>
      {chatIds.length > 0 ? (
        <CardList
          data={chatIds}
          extraData={today}
          keyExtractor={(chatId) => chatId}
          renderItem={({ item }) => (
            <ChatListRow chatId={item} today={today} onLongPress={setSelectedId} />
          )}
          ListFooterComponent={help}
        />
      ) : (
        <EmptyState
          icon="archive-outline"
          title={t('chats.noneArchived')}
          help={t('chats.archivedHelp')}
        />
      )}
      {selectedId !== null && (
        <ChatMenuSheet chatId={selectedId} onClose={() => setSelectedId(null)} />
      )}
    </SubPage>
  );
}

const styles = StyleSheet.create({
  help: { padding: SPACE.listGutter },
});
