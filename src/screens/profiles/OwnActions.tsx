// What the member can do from their own profile.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AgentConsoleRow } from '@/components/agents/AgentConsoleRow';
import { Publications } from '@/components/Publications';
import { Button } from '@/components/ui/Button';
import { useLocale } from '@/i18n/locale';
import { ModeratorConsoleRow } from '../moderation/ModeratorConsoleRow';
import { ButtonRow } from './ButtonRow';

export function OwnActions(): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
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
      <AgentConsoleRow />
      <ModeratorConsoleRow />
      <Publications kind="post" />
    </>
  );
}
