// The Profile tab: how the member appears to others, and the way to their settings.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActivityButton } from '@/components/ActivityButton';
import { AgentConsoleRow } from '@/components/agents/AgentConsoleRow';
import { Portrait } from '@/components/people/Portrait';
import { TabPage } from '@/components/TabPage';
import { Card } from '@/components/ui/Card';
import { Scroller } from '@/components/ui/Scroller';
import { SettingRow } from '@/components/ui/SettingRow';
import { Spinner } from '@/components/ui/Spinner';
import { useMe } from '@/hooks/account/useMe';
import { useLocale } from '@/i18n/locale';

export function MyProfileScreen(): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { userId, profile } = useMe();
  return (
    <TabPage title={t('account.tab')} buttons={<ActivityButton />}>
      <Scroller layout="rows">
        <Card>
          {profile ? <Portrait person={{ id: userId, ...profile }} size={110} /> : <Spinner />}
        </Card>
        <AgentConsoleRow />
        <SettingRow
          icon="create-outline"
          label={t('account.editProfile')}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <SettingRow
          icon="people-outline"
          label={t('people.contacts')}
          onPress={() => navigation.navigate('ContactList', { toDo: 'chat' })}
        />
        <SettingRow
          icon="settings-outline"
          label={t('account.settings')}
          onPress={() => navigation.navigate('SettingsMenu')}
        />
      </Scroller>
    </TabPage>
  );
}
