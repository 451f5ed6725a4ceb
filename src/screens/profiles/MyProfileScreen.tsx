// The Profile tab: how the member appears to others, and the way to their settings.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActivityButton } from '@/components/ActivityButton';
import { TabPage } from '@/components/TabPage';
import { IconButton } from '@/components/ui/IconButton';
import { Spinner } from '@/components/ui/Spinner';
import { useMe } from '@/hooks/account/useMe';
import { useLocale } from '@/i18n/locale';
import { NewPostButton } from '../posts/NewPostButton';
import { OwnActions } from './OwnActions';
import { ProfileBody } from './ProfileBody';

export function MyProfileScreen(): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { userId, profile } = useMe();
  const buttons = (
    <>
      <NewPostButton />
      <ActivityButton />
      <IconButton
        look="glass"
        icon="settings-outline"
        label={t('account.settings')}
        onPress={() => navigation.navigate('SettingsMenu')}
      />
    </>
  );
  return (
    <TabPage title={t('account.tab')} buttons={buttons}>
      {profile ? (
        <ProfileBody person={{ id: userId, ...profile }}>
          <OwnActions />
        </ProfileBody>
      ) : (
        <Spinner />
      )}
    </TabPage>
  );
}
