// Search in the open chat: the field in its header, and the steps between matches.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { useBackButton } from '@/components/ui/useBackButton';
import { SPACE } from '@/config/metrics';
import { useHasOlder } from '@/hooks/chats/useConversation';
import type { ChatSearch } from '@/hooks/chats/useHighlight';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useLocale } from '@/i18n/locale';
import { useConversationControls } from './conversationContext';

export function SearchHeader({ query, setQuery }: ChatSearch): ReactNode {
  const { t } = useLocale();
  useBackButton(() => setQuery(null));
  return (
    <>
      <View style={styles.field}>
        <SearchField
          autoFocus
          label={t('messages.search')}
          value={query ?? ''}
          onChangeText={setQuery}
        />
      </View>
      <IconButton icon="close" label={t('common.close')} onPress={() => setQuery(null)} />
    </>
  );
}

export function SearchSteps({
  query,
  matchIds,
  position,
  step,
  goFurtherBack,
}: ChatSearch): ReactNode {
  const { t } = useLocale();
  const hasOlder = useHasOlder(useConversationControls().chatId);
  const isOffline = useIsOffline();
  const total = matchIds.length;
  if (!query) return null;
  return (
    <View style={styles.steps}>
      <Text variant="label" aria-live="polite" style={styles.count}>
        {total > 0
          ? t('messages.match', { position: position + 1, total })
          : t('messages.noMatches')}
      </Text>
      {hasOlder && (
        <Pill
          label={t('messages.searchEarlier')}
          disabled={isOffline}
          isBusy={goFurtherBack.isBusy}
          onPress={goFurtherBack.run}
        />
      )}
      <IconButton
        icon="chevron-up"
        label={t('messages.olderMatch')}
        disabled={position + 1 >= total}
        onPress={() => step(1)}
      />
      <IconButton
        icon="chevron-down"
        label={t('messages.newerMatch')}
        disabled={position === 0}
        onPress={() => step(-1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, marginHorizontal: -SPACE.betweenRows },
  steps: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACE.listGutter,
    paddingEnd: SPACE.tight,
  },
  count: { flex: 1 },
});
