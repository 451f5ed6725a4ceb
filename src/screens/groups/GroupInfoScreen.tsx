// All about a group or a channel: its link, its media, its people, and the way out.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { typeOfGroup } from '@domain/groups/group';
import { ActionDialog } from '@/components/ActionDialog';
import { ReportSheet } from '@/components/ReportSheet';
import { SubPage } from '@/components/SubPage';
import { Notice } from '@/components/ui/Notice';
import { Scroller } from '@/components/ui/Scroller';
import { SettingRow } from '@/components/ui/SettingRow';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import type { Chat } from '@/hooks/chats/useChat';
import { useLiveGroup } from '@/hooks/groups/useGroups';
import { useAction } from '@/hooks/useAction';
import { useRequest } from '@/hooks/useRequest';
import { useToaster } from '@/hooks/useToasts';
import { isolate } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { ChatShortcuts } from '../chats/ChatShortcuts';
import { GroupPortrait } from './GroupPortrait';
import { InviteLinkCard } from './InviteLinkCard';
import { Roster } from './Roster';

function WaysOut({ chat: { id: groupId, group, role } }: { chat: Chat }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const type = typeOfGroup(groupId);
  const [open, setOpen] = useState<'report' | 'leave' | null>(null);
  const close = (): void => setOpen(null);
  const leave = useAction(useRequest('groups.leave'), {
    success: () => navigation.navigate('Home', { screen: 'Chats' }, { pop: true }),
  });
  const sequel = role === 'owner' ? 'groups.handOver' : (`groups.${type}.leaveHelp` as const);

  return (
    <>
      <SettingRow
        isDanger
        icon="flag-outline"
        label={t('moderation.report')}
        onPress={() => setOpen('report')}
      />
      <SettingRow
        isDanger
        icon="log-out-outline"
        label={t(`groups.${type}.leave`)}
        onPress={() => setOpen('leave')}
      />
      {open === 'report' && (
        <ReportSheet target={{ type: 'group', id: groupId }} authorId={null} onClose={close} />
      )}
      {open === 'leave' && (
        <ActionDialog
          title={t('groups.leaveTitle', { title: isolate(group?.title ?? '') })}
          help={t(group?.memberCount === 1 ? 'groups.lastToLeave' : sequel)}
          confirmLabel={t(`groups.${type}.leave`)}
          action={leave}
          onConfirm={() => leave.run({ groupId })}
          onClose={close}
        />
      )}
    </>
  );
}

function WhoWritesRow({
  groupId,
  onlyAdminsWrite,
}: {
  groupId: string;
  onlyAdminsWrite: boolean;
}): ReactNode {
  const { t } = useLocale();
  const change = useAction(useRequest('groups.setWhoWrites'), { refusal: useToaster().explain });
  return (
    <SettingRow
      icon="megaphone-outline"
      label={t('groups.onlyAdminsWrite')}
      isOn={onlyAdminsWrite}
      isBusy={change.isBusy}
      onPress={() => change.run({ groupId, onlyAdminsWrite: !onlyAdminsWrite })}
    />
  );
}

export function GroupInfoScreen({ navigation, route }: ScreenProps<'GroupInfo'>): ReactNode {
  const { chatId } = route.params;
  const { t } = useLocale();
  const chat = useLiveGroup(chatId);
  const { group, ended, isAdmin } = chat;
  const type = typeOfGroup(chatId);

  return (
    <SubPage title={t(`groups.${type}.info`)}>
      <Scroller layout="rows">
        {group ? <GroupPortrait card={{ ...group, id: chatId }} /> : <SkeletonRows count={1} />}
        {ended && <Notice icon="exit-outline" text={t(`groups.${type}.${ended}`)} />}
        <ChatShortcuts chat={chat} />
        {group && !ended && <InviteLinkCard {...group} groupId={chatId} mayReset={isAdmin} />}
        {isAdmin && (
          <SettingRow
            icon="create-outline"
            label={t('groups.edit')}
            onPress={() => navigation.navigate('EditGroup', { chatId })}
          />
        )}
        {isAdmin && group && type === 'group' && (
          <WhoWritesRow groupId={chatId} onlyAdminsWrite={group.onlyAdminsWrite} />
        )}
        {!ended && (type === 'group' || isAdmin) && <Roster chat={chat} />}
        {!ended && <WaysOut chat={chat} />}
      </Scroller>
    </SubPage>
  );
}
