// Who is in a group or a channel.
import { useState, type ReactNode } from 'react';
import type { Membership } from '@domain/chats/conversation';
import { typeOfGroup } from '@domain/groups/group';
import { PagesFooter } from '@/components/PagesFooter';
import { PeopleSheet } from '@/components/people/PeopleSheet';
import { PersonRowById } from '@/components/people/PersonRowById';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SettingRow } from '@/components/ui/SettingRow';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/account/useMe';
import type { Chat } from '@/hooks/chats/useChat';
import { useGroupActions, useRoster, useTellLeftOut } from '@/hooks/groups/useGroups';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/i18n/locale';
import { MemberSheet } from './MemberSheet';

function AddRow({ groupId }: { groupId: string }): ReactNode {
  const { t } = useLocale();
  const groups = useGroupActions();
  const tellLeftOut = useTellLeftOut();
  const [isChoosing, setChoosing] = useState(false);
  const add = useAction((userIds: string[]) => groups.add({ groupId, userIds }), {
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
          confirm={{ ...add, label: add.buttonLabel(t('people.add')) }}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

export function Roster({ chat }: { chat: Chat }): ReactNode {
  const { t } = useLocale();
  const myId = useMe().userId;
  const roster = useRoster(chat.id);
  const [chosen, setChosen] = useState<Membership | null>(null);

  return (
    <>
      <SectionLabel>{t(`groups.${typeOfGroup(chat.id)}.roster`)}</SectionLabel>
      {chat.isAdmin && <AddRow groupId={chat.id} />}
      {roster.items?.map((member) => (
        <PersonRowById
          key={member.userId}
          userId={member.userId}
          onPress={member.userId === myId ? undefined : () => setChosen(member)}
          trailing={
            (member.role === 'owner' || member.role === 'admin') && (
              <Text variant="label" tone="link">
                {t(`groups.roles.${member.role}`)}
              </Text>
            )
          }
        />
      ))}
      <PagesFooter {...roster} />
      {chosen && (
        <MemberSheet
          chat={chat}
          member={chosen}
          onChanged={roster.refresh}
          onClose={() => setChosen(null)}
        />
      )}
    </>
  );
}
