// What the member can do from their own profile.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AgentConsoleRow } from '@/components/agents/AgentConsoleRow';
import { Publications } from '@/components/Publications';
import { Button } from '@/components/ui/Button';
import { SettingRow } from '@/components/ui/SettingRow';
import { useMe } from '@/hooks/account/useMe';
import { useProfileCounts } from '@/hooks/profiles/useProfile';
import { useLocale } from '@/i18n/locale';
import { ModeratorConsoleRow } from '../moderation/ModeratorConsoleRow';
import { ButtonRow } from './ButtonRow';

export function OwnActions(): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { userId } = useMe();
  const requests = useProfileCounts(userId)?.requests;
  return (
    <>
      <ButtonRow>
        <Button
          look="secondary"
          label={t('account.editProfile')}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <Button
          look="secondary"
          label={t('people.contacts')}
          onPress={() => navigation.navigate('ContactList', { toDo: 'chat' })}
        />
      </ButtonRow>
      <ButtonRow>
        <Button
          look="secondary"
          label={t('profiles.qr')}
          onPress={() => navigation.navigate('ProfileQr', { userId })}
        />
        <Button
          look="secondary"
          label={t('insights.title')}
          onPress={() => navigation.navigate('Insights')}
        />
        <Button
          look="secondary"
          label={t('engagement.saved')}
          onPress={() => navigation.navigate('Saved')}
        />
      </ButtonRow>
      {requests !== undefined && (
        <SettingRow
          icon="person-add-outline"
          label={t('profiles.followRequests')}
          detail={t('statuses.people', { count: requests })}
          onPress={() => navigation.navigate('FollowList', { side: 'requests' })}
        />
      )}
      <AgentConsoleRow />
      <ModeratorConsoleRow />
      <Publications kind="post" />
    </>
  );
}
