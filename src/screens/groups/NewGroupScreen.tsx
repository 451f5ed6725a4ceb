// Creates a group or a channel.
import { useState, type ReactNode } from 'react';
import { PeopleSheet } from '@/components/people/PeopleSheet';
import { SubPage } from '@/components/SubPage';
import { SettingRow } from '@/components/ui/SettingRow';
import { useCreateGroup, useNewGroupId, useTellLeftOut } from '@/hooks/groups/useGroups';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { GroupForm } from './GroupForm';

export function NewGroupScreen({ navigation, route }: ScreenProps<'NewGroup'>): ReactNode {
  const { type } = route.params;
  const { t } = useLocale();
  const groupId = useNewGroupId(type);
  const create = useCreateGroup();
  const tellLeftOut = useTellLeftOut();
  const [userIds, setUserIds] = useState<string[]>([]);
  const [isChoosing, setChoosing] = useState(false);

  function choose(chosenIds: string[]): void {
    setUserIds(chosenIds);
    setChoosing(false);
  }

  return (
    <SubPage title={t(`groups.${type}.new`)}>
      <GroupForm
        groupId={groupId}
        initial={{ title: '', description: '', photoKey: null }}
        buttonLabel={t(`groups.${type}.create`)}
        save={async (fields) => {
          const created = await create({ ...fields, groupId, userIds });
          if (created.ok) tellLeftOut(created.value.leftOutIds);
          return created;
        }}
        onSaved={() => navigation.replace('Conversation', { chatId: groupId })}
      >
        <SettingRow
          icon="person-add-outline"
          label={t(`groups.${type}.add`)}
          detail={t('groups.chosen', { number: userIds.length })}
          onPress={() => setChoosing(true)}
        />
      </GroupForm>
      {isChoosing && (
        <PeopleSheet
          title={t(`groups.${type}.add`)}
          chosenAtFirst={userIds}
          confirm={{ label: t('common.done'), run: choose }}
          onClose={() => setChoosing(false)}
        />
      )}
    </SubPage>
  );
}
