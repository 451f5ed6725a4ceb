// What can be done about one member of a group.
import { useState, type ReactNode } from 'react';
import type { Membership } from '@domain/chats/conversation';
import { changesAllowed, type MemberChange } from '@domain/groups/group';
import { ActionDialog } from '@/components/ActionDialog';
import { PersonSheet } from '@/components/people/PersonSheet';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { SettingRow } from '@/components/ui/SettingRow';
import type { Chat } from '@/hooks/chats/useChat';
import { useOpenChatWith } from '@/hooks/chats/useDirectChat';
import { usePerson } from '@/hooks/people/usePerson';
import { useAction } from '@/hooks/useAction';
import { useRequest } from '@/hooks/useRequest';
import { isolate } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';

const ICONS = {
  promote: 'shield-checkmark-outline',
  demote: 'shield-outline',
  remove: 'exit-outline',
} as const;

interface Props {
  chat: Chat;
  member: Membership;
  onChanged(): void;
  onClose(): void;
}

export function MemberSheet({
  chat,
  member: { userId, role },
  onChanged,
  onClose,
}: Props): ReactNode {
  const { t } = useLocale();
  const person = usePerson(userId);
  const openChatWith = useOpenChatWith();
  const changeMember = useRequest('groups.changeMember');
  const [isConfirming, setConfirming] = useState(false);
  const apply = useAction(
    (change: MemberChange) => changeMember({ groupId: chat.id, userId, change }),
    {
      success() {
        onChanged();
        onClose();
      },
    },
  );
  if (!person) return null;

  return (
    <PersonSheet person={person} onClose={onClose}>
      <ErrorLine>{isConfirming ? null : apply.error}</ErrorLine>
      {changesAllowed(chat.id, chat.role, role).map((change) => (
        <SettingRow
          key={change}
          icon={ICONS[change]}
          label={t(`groups.changes.${change}`)}
          isDanger={change === 'remove'}
          isBusy={apply.isBusy && (change === 'remove') === isConfirming}
          onPress={() => (change === 'remove' ? setConfirming(true) : apply.run(change))}
        />
      ))}
      <SettingRow
        icon="chatbubble-outline"
        label={t('groups.writeTo')}
        onPress={() => openChatWith(userId)}
      />
      {isConfirming && (
        <ActionDialog
          title={t('groups.removeTitle', { name: isolate(person.displayName) })}
          help={t('groups.removeHelp')}
          confirmLabel={t('groups.changes.remove')}
          action={apply}
          onConfirm={() => apply.run('remove')}
          onClose={() => setConfirming(false)}
        />
      )}
    </PersonSheet>
  );
}
