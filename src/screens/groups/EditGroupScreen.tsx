// An admin changes the name, description or photo.
import type { ReactNode } from 'react';
import { SubPage } from '@/components/SubPage';
import { useChat } from '@/hooks/chats/useChat';
import { useRequest } from '@/hooks/useRequest';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { GroupForm } from './GroupForm';

export function EditGroupScreen({ navigation, route }: ScreenProps<'EditGroup'>): ReactNode {
  const { t } = useLocale();
  const { id: groupId, group } = useChat(route.params.chatId);
  const edit = useRequest('groups.edit');
  return (
    <SubPage title={t('groups.edit')}>
      {group && (
        <GroupForm
          groupId={groupId}
          initial={group}
          buttonLabel={t('common.save')}
          save={(fields) => edit({ ...fields, groupId })}
          onSaved={() => navigation.goBack()}
        />
      )}
    </SubPage>
  );
}
