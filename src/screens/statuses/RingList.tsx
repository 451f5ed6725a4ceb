// The member's own status, then those that are new, seen and muted.
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { Publications } from '@/components/Publications';
import { StatusRing } from '@/components/statuses/StatusRing';
import { PersonName } from '@/components/people/PersonName';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowCard } from '@/components/ui/RowCard';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { WaitingRows } from '@/components/WaitingRows';
import { usePerson } from '@/hooks/people/usePerson';
import { usePlayStatuses } from '@/hooks/statuses/usePlayStatuses';
import { RING_GROUPS, useRingGroups, type ListedRing } from '@/hooks/statuses/useRings';
import { useLocale } from '@/i18n/locale';
import { OwnStatusRow } from './OwnStatusRow';
import { StatusAge } from './StatusAge';

function RingRow({ ring, onPress }: { ring: ListedRing; onPress(): void }): ReactNode {
  const { t } = useLocale();
  const { authorId, group, statuses, latestAt } = ring;
  return (
    <RowCard
      testID="ring"
      leading={<StatusRing userId={authorId} size={56} isNew={group === 'new'} />}
      onPress={onPress}
    >
      <PersonName person={usePerson(authorId)} />
      <StatusAge at={latestAt} detail={t('statuses.count', { count: statuses.length })} />
    </RowCard>
  );
}

function Head(): ReactNode {
  return (
    <>
      <OwnStatusRow />
      <Publications kind="status" />
    </>
  );
}

export function RingList(): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const play = usePlayStatuses();
  const groups = useRingGroups();
  const rows = useMemo(
    () => RING_GROUPS.flatMap((name) => (groups?.[name] ? [name, ...groups[name]] : [])),
    [groups],
  );

  /** It plays on through the rest of its group, unless that is the muted one. */
  function open(ring: ListedRing): void {
    const rings = ring.group === 'muted' ? [ring] : (groups?.[ring.group] ?? []);
    play({ playlist: rings.flatMap(({ statuses }) => statuses), firstAuthorId: ring.authorId });
  }

  const nothing = (
    <EmptyState
      icon="aperture-outline"
      title={t('statuses.emptyTitle')}
      help={t('statuses.emptyHelp')}
      action={{
        label: t('people.findFriends'),
        onPress: () => navigation.navigate('ContactList', { toDo: 'chat' }),
      }}
    />
  );
  return (
    <CardList
      data={rows}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.authorId)}
      getItemType={(row) => typeof row}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionLabel>{t(`statuses.groups.${item}`)}</SectionLabel>
        ) : (
          <RingRow ring={item} onPress={() => open(item)} />
        )
      }
      ListHeaderComponent={Head}
      ListEmptyComponent={groups ? nothing : WaitingRows}
    />
  );
}
