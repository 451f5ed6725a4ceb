// Asks which chat gets what another app has shared. Nothing is sent until the member has seen it there.
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ChatTarget, NoChatTargets } from '@/components/chats/ChatTarget';
import { SubPage } from '@/components/SubPage';
import { CardList } from '@/components/ui/CardList';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/config/metrics';
import { useAddToDraft } from '@/hooks/chats/useIncomingShares';
import { useForwardTargets } from '@/hooks/chats/useMessageActions';
import { isolate } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';

export function IncomingShareScreen({
  navigation,
  route,
}: ScreenProps<'IncomingShare'>): ReactNode {
  const { text, files } = route.params;
  const { t, format } = useLocale();
  const [query, setQuery] = useState('');
  const chatIds = useForwardTargets(query);
  const addToDraft = useAddToDraft();

  function choose(chatId: string): void {
    addToDraft(chatId, text);
    navigation.replace('Conversation', { chatId });
    if (files.length > 0) navigation.navigate('SendFiles', { chatId, picked: files });
  }

  return (
    <SubPage title={t('sharing.title')}>
      <Text variant="subtitle" tone="secondary" numberOfLines={2} style={styles.summary}>
        {files.length > 0
          ? t('sharing.files', { number: format.digits(files.length) })
          : isolate(text)}
      </Text>
      <SearchField label={t('chats.search')} value={query} onChangeText={setQuery} />
      <CardList
        data={chatIds}
        keyExtractor={(chatId) => chatId}
        renderItem={({ item }) => (
          <ChatTarget testID="share-target" chatId={item} onPress={() => choose(item)} />
        )}
        ListFooterComponent={chatIds.length === 0 ? <NoChatTargets /> : null}
      />
    </SubPage>
  );
}

const styles = StyleSheet.create({
  summary: { marginHorizontal: SPACE.formGutter, marginTop: SPACE.snug },
});
