// A member's followers, and those whom they follow.
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FOLLOW_SIDES, type FollowSide } from '@domain/profiles/contracts';
import { PagedList } from '@/components/PagedList';
import { FollowPill } from '@/components/people/FollowPill';
import { PersonRowById } from '@/components/people/PersonRowById';
import { SubPage } from '@/components/SubPage';
import { PillChoice } from '@/components/ui/PillChoice';
import { SPACE } from '@/config/metrics';
import { useOpenProfile } from '@/hooks/people/useOpenProfile';
import { usePerson } from '@/hooks/people/usePerson';
import { useActionPages } from '@/hooks/usePages';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';

function People({ userId, side }: { userId: string; side: FollowSide }): ReactNode {
  const { t } = useLocale();
  const openProfile = useOpenProfile();
  return (
    <PagedList
      pages={useActionPages('people.listFollows', { userId, side })}
      keyOf={({ id }) => id}
      renderItem={(person) => (
        <PersonRowById
          userId={person.id}
          onPress={() => openProfile(person.id)}
          action={<FollowPill key={person.id} userId={person.id} />}
        />
      )}
      empty={{
        icon: 'people-outline',
        title: t('profiles.nobodyYet'),
        help: t(`profiles.nobodyHelp.${side}`),
      }}
    />
  );
}

export function FollowListScreen({ route: { params } }: ScreenProps<'FollowList'>): ReactNode {
  const { t } = useLocale();
  const [side, setSide] = useState(params.side);
  return (
    <SubPage title={usePerson(params.userId)?.displayName ?? ''}>
      <PillChoice
        fillsRow
        label={t('profiles.show')}
        options={FOLLOW_SIDES}
        chosen={side}
        nameOf={(name) => t(`profiles.counts.${name}`)}
        onChoose={setSide}
        style={styles.pills}
      />
      <People key={side} userId={params.userId} side={side} />
    </SubPage>
  );
}

const styles = StyleSheet.create({
  pills: { paddingHorizontal: SPACE.listGutter, paddingTop: SPACE.snug },
});
