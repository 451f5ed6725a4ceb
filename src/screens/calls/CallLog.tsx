// The member's calls, newest first, under the Calls pill.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isBlank } from '@domain/text';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { MoreRows } from '@/components/ui/MoreRows';
import { WaitingRows } from '@/components/WaitingRows';
import { SPACE } from '@/config/metrics';
import { useCallLog } from '@/hooks/calls/useCall';
import { useToday } from '@/hooks/useClock';
import { useLocale } from '@/i18n/locale';
import { CallLogRow } from './CallLogRow';

export function CallLog({ query }: { query: string }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const today = useToday();
  const { entries, hasOlder, loadOlder } = useCallLog(query);

  if (!entries) {
    return (
      <View style={styles.waiting}>
        <WaitingRows />
      </View>
    );
  }
  if (entries.length === 0) {
    return (
      <EmptyState
        icon={isBlank(query) ? 'call-outline' : 'search-outline'}
        title={t(isBlank(query) ? 'calls.emptyTitle' : 'calls.noMatches')}
        help={t('calls.emptyHelp')}
        action={{
          label: t('people.contacts'),
          onPress: () => navigation.navigate('ContactList', { toDo: 'chat' }),
        }}
      />
    );
  }
  return (
    <CardList
      data={entries}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <CallLogRow call={item} today={today} />}
      onEndReached={loadOlder}
      ListFooterComponent={hasOlder ? MoreRows : null}
    />
  );
}

const styles = StyleSheet.create({
  waiting: { flex: 1, paddingHorizontal: SPACE.listGutter, paddingTop: SPACE.snug },
});
