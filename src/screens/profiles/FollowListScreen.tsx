// A member's followers and those whom they follow. Their own also lists who has asked to.
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Person } from '@domain/account/profile';
import { FOLLOW_LISTS, FOLLOW_SIDES, type FollowList } from '@domain/profiles/contracts';
import { PagedList } from '@/components/PagedList';
import { FollowPill } from '@/components/people/FollowPill';
import { PersonRowById } from '@/components/people/PersonRowById';
import { SubPage } from '@/components/SubPage';
import { PillChoice } from '@/components/ui/PillChoice';
import { SPACE } from '@/config/metrics';
import { useMe } from '@/hooks/account/useMe';
import { useOpenProfile } from '@/hooks/people/useOpenProfile';
import { usePerson } from '@/hooks/people/usePerson';
import { useActionPages } from '@/hooks/usePages';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { RemoveFollowerPill, RequestAnswers } from './FollowerActions';

const FollowAction = ({ id }: Person): ReactNode => <FollowPill userId={id} />;
const OWN_ACTIONS = {
  followers: RemoveFollowerPill,
  following: FollowAction,
  requests: RequestAnswers,
};

function People({ userId, side }: { userId: string; side: FollowList }): ReactNode {
  const Action = useMe().userId === userId ? OWN_ACTIONS[side] : FollowAction;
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
          action={<Action key={person.id} {...person} />}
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
  const me = useMe();
  const { userId = me.userId } = params;
  const hasRequests = params.side === 'requests' || (me.userId === userId && me.account?.isPrivate);
  return (
    <SubPage title={usePerson(userId)?.displayName ?? ''}>
      <PillChoice
        fillsRow
        label={t('profiles.show')}
        options={hasRequests ? FOLLOW_LISTS : FOLLOW_SIDES}
        chosen={side}
        nameOf={(name) => t(`profiles.counts.${name}`)}
        onChoose={setSide}
        style={styles.pills}
      />
      <People key={side} userId={userId} side={side} />
    </SubPage>
  );
}

const styles = StyleSheet.create({
  pills: { paddingHorizontal: SPACE.listGutter, paddingTop: SPACE.snug },
});
