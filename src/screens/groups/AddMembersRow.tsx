// Lets an admin add people to a group or a channel.
import { useState, type ReactNode } from 'react';
import { typeOfGroup } from '@domain/groups/group';
import type { ChoiceRowProps } from '@/components/ChoiceSheet';
import { PeopleSheet } from '@/components/people/PeopleSheet';
import { PersonRowById } from '@/components/people/PersonRowById';
import { SettingRow } from '@/components/ui/SettingRow';
import { Text } from '@/components/ui/Text';
import { useIsInGroup, useTellLeftOut } from '@/hooks/groups/useGroups';
import { useAction } from '@/hooks/useAction';
import { useRequest } from '@/hooks/useRequest';
import { useLocale } from '@/i18n/locale';

interface CandidateProps extends ChoiceRowProps {
  groupId: string;
  userId: string;
}

function Candidate({ groupId, userId, ...row }: CandidateProps): ReactNode {
  const { t } = useLocale();
  const isIn = useIsInGroup(groupId, userId);
  // One ticked before the answer came can still be unticked.
  if (!isIn || row['aria-checked']) return <PersonRowById userId={userId} {...row} />;
  const label = (
    <Text variant="label" tone="secondary">
      {t('groups.alreadyIn')}
    </Text>
  );
  // Still takes the focus, or a keyboard could not scroll past a screenful of them.
  return <PersonRowById userId={userId} {...row} disabled tabIndex={0} trailing={label} />;
}

export function AddMembersRow({ groupId }: { groupId: string }): ReactNode {
  const { t } = useLocale();
  const addMembers = useRequest('groups.add');
  const tellLeftOut = useTellLeftOut();
  const [isChoosing, setChoosing] = useState(false);
  const add = useAction((userIds: string[]) => addMembers({ groupId, userIds }), {
    success({ leftOutIds }) {
      tellLeftOut(leftOutIds);
      setChoosing(false);
    },
  });
  const title = t(`groups.${typeOfGroup(groupId)}.add`);
  return (
    <>
      <SettingRow icon="person-add-outline" label={title} onPress={() => setChoosing(true)} />
      {isChoosing && (
        <PeopleSheet
          title={title}
          renderRow={(userId, row) => <Candidate groupId={groupId} userId={userId} {...row} />}
          confirm={{ ...add, label: add.buttonLabel(t('people.add')) }}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
