// Who is in a group or a channel.
import { useState, type ReactNode } from 'react';
import type { Membership } from '@domain/chats/conversation';
import { typeOfGroup } from '@domain/groups/group';
import { PagesFooter } from '@/components/PagesFooter';
import { PersonRowById } from '@/components/people/PersonRowById';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useScreenfulFirst } from '@/components/ui/useScreenfulFirst';
import { useMe } from '@/hooks/account/useMe';
import type { Chat } from '@/hooks/chats/useChat';
import { useRoster } from '@/hooks/groups/useGroups';
import { useLocale } from '@/i18n/locale';
import { AddMembersRow } from './AddMembersRow';
import { MemberSheet } from './MemberSheet';

export function Roster({ chat }: { chat: Chat }): ReactNode {
  const { t } = useLocale();
  const myId = useMe().userId;
  const roster = useRoster(chat.id);
  const members = useScreenfulFirst(roster.items);
  const [chosen, setChosen] = useState<Membership | null>(null);

  return (
    <>
      <SectionLabel>{t(`groups.${typeOfGroup(chat.id)}.roster`)}</SectionLabel>
      {chat.isAdmin && <AddMembersRow groupId={chat.id} />}
      {members.map((member) => (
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
