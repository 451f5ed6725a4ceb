// What the member can do from their own profile.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AgentConsoleRow } from '@/components/agents/AgentConsoleRow';
import { Pill } from '@/components/ui/Pill';
import { useLocale } from '@/i18n/locale';
import { ModeratorConsoleRow } from '../moderation/ModeratorConsoleRow';
import { PillRow } from './PillRow';

export function OwnActions(): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  return (
    <>
      <PillRow>
        <Pill
          isStretched
          label={t('account.editProfile')}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <Pill
          isStretched
          label={t('people.contacts')}
          onPress={() => navigation.navigate('ContactList', { toDo: 'chat' })}
        />
      </PillRow>
      <AgentConsoleRow />
      <ModeratorConsoleRow />
    </>
  );
}
