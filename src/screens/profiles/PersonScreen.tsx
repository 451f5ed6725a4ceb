// The profile that a name or an avatar opens.
import { useState, type ReactNode } from 'react';
import { PersonSheet } from '@/components/people/PersonSheet';
import { SubPage } from '@/components/SubPage';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Scroller } from '@/components/ui/Scroller';
import { WaitingRows } from '@/components/WaitingRows';
import { useMe } from '@/hooks/account/useMe';
import { useLatestPerson } from '@/hooks/profiles/useProfile';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { OwnActions } from './OwnActions';
import { PersonActions } from './PersonActions';
import { ProfileBody } from './ProfileBody';

export function PersonScreen({ route }: ScreenProps<'Person'>): ReactNode {
  const { userId } = route.params;
  const { t } = useLocale();
  const person = useLatestPerson(userId);
  const isMe = useMe().userId === userId;
  const [isInMenu, setInMenu] = useState(false);
  const menuButton = (
    <IconButton
      icon="ellipsis-vertical"
      size={20}
      label={t('profiles.more')}
      onPress={() => setInMenu(true)}
    />
  );

  if (person?.isDeleted) {
    return (
      <SubPage title={t('profiles.title')}>
        <EmptyState
          icon="person-outline"
          title={person.displayName}
          help={t('refusals.piece-gone')}
        />
      </SubPage>
    );
  }
  return (
    <SubPage title={t('profiles.title')} button={person && !isMe && menuButton}>
      {person ? (
        <ProfileBody person={person}>
          {isMe ? <OwnActions /> : <PersonActions userId={userId} />}
        </ProfileBody>
      ) : (
        <Scroller layout="rows">
          <WaitingRows />
        </Scroller>
      )}
      {isInMenu && person && <PersonSheet person={person} onClose={() => setInMenu(false)} />}
    </SubPage>
  );
}
