// The members who are suspended now.
import type { ReactNode } from 'react';
import type { SuspendedMember } from '@domain/moderation/contracts';
import { PagedList } from '@/components/PagedList';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { PersonName } from '@/components/people/PersonName';
import { RowCard } from '@/components/ui/RowCard';
import { Text } from '@/components/ui/Text';
import { useSuspendedMembers } from '@/hooks/moderation/useConsole';
import { useOpenProfile } from '@/hooks/people/useOpenProfile';
import { usePerson } from '@/hooks/people/usePerson';
import { describeSuspension } from '@/i18n/describeCase';
import { useLocale } from '@/i18n/locale';
import { LiftPill } from './LiftPill';

function SuspendedRow({ member }: { member: SuspendedMember }): ReactNode {
  const { userId } = member;
  const person = usePerson(userId);
  const openProfile = useOpenProfile();
  return (
    <RowCard
      testID="suspended"
      onPress={() => openProfile(userId)}
      leading={<PersonAvatar userId={userId} profile={person} size={44} />}
      action={<LiftPill key={userId} userId={userId} />}
    >
      <PersonName person={person} />
      <Text variant="caption" tone="secondary">
        {describeSuspension(member, useLocale())}
      </Text>
    </RowCard>
  );
}

export function SuspendedList(): ReactNode {
  const { t } = useLocale();
  const pages = useSuspendedMembers();
  return (
    <PagedList
      pages={pages}
      keyOf={({ userId }) => userId}
      renderItem={(member) => <SuspendedRow member={member} />}
      empty={{
        icon: 'happy-outline',
        title: t('cases.noneSuspended'),
        help: t('cases.noneSuspendedHelp'),
      }}
    />
  );
}
