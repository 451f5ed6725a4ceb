// The people whom the member has blocked.
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AddBackNotice } from '@/components/people/AddBackNotice';
import { PersonRow } from '@/components/people/PersonRow';
import { SubPage } from '@/components/SubPage';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { Pill } from '@/components/ui/Pill';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/config/metrics';
import { useBlockedIds } from '@/hooks/people/useBlockedIds';
import { useSetBlocked } from '@/hooks/people/useEdgeActions';
import { useOpenProfile } from '@/hooks/people/useOpenProfile';
import { usePerson } from '@/hooks/people/usePerson';
import { useLocale } from '@/i18n/locale';

function BlockedRow({ userId, onUnblocked }: { userId: string; onUnblocked(): void }): ReactNode {
  const { t } = useLocale();
  const person = usePerson(userId);
  const openProfile = useOpenProfile();
  const unblock = useSetBlocked(userId, false, onUnblocked);
  if (!person) return <SkeletonRows count={1} />;
  return (
    <>
      <PersonRow
        person={person}
        onPress={() => openProfile(userId)}
        action={
          <Pill
            label={t('people.unblock')}
            aria-label={t('privacy.unblockNamed', { name: person.displayName })}
            isBusy={unblock.isBusy}
            onPress={unblock.run}
          />
        }
      />
      <ErrorLine>{unblock.error}</ErrorLine>
    </>
  );
}

export function BlockedListScreen(): ReactNode {
  const { t } = useLocale();
  const blockedIds = useBlockedIds();
  const [unblockedId, setUnblockedId] = useState<string | null>(null);
  return (
    <SubPage title={t('privacy.blocked')}>
      {unblockedId && <AddBackNotice key={unblockedId} isInset userId={unblockedId} />}
      <CardList
        data={blockedIds}
        keyExtractor={(userId) => userId}
        // Keyed, or a recycled row would carry one person's spinner or error to another.
        renderItem={({ item }) => (
          <BlockedRow key={item} userId={item} onUnblocked={() => setUnblockedId(item)} />
        )}
        ListFooterComponent={
          blockedIds.length > 0 ? (
            <Text variant="subtitle" tone="secondary" align="center" style={styles.help}>
              {t('privacy.blockedHelp')}
            </Text>
          ) : (
            <EmptyState
              icon="ban-outline"
              title={t('privacy.noneBlocked')}
              help={t('privacy.noneBlockedHelp')}
            />
          )
        }
      />
    </SubPage>
  );
}

const styles = StyleSheet.create({ help: { padding: SPACE.listGutter } });
