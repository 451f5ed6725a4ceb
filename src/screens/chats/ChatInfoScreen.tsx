// The page of a direct chat: the person, what the chat holds, the groups that both are in, and block.
import { memo, useState, type ReactNode } from 'react';
import type { Person } from '@domain/account/profile';
import { ChatTarget } from '@/components/chats/ChatTarget';
import { AddBackNotice } from '@/components/people/AddBackNotice';
import { BlockDialog } from '@/components/people/BlockDialog';
import { Portrait } from '@/components/people/Portrait';
import { ReportSheet } from '@/components/ReportSheet';
import { SubPage } from '@/components/SubPage';
import { Button } from '@/components/ui/Button';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { Notice } from '@/components/ui/Notice';
import { Scroller } from '@/components/ui/Scroller';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SettingRow } from '@/components/ui/SettingRow';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useChat } from '@/hooks/chats/useChat';
import { useOpenChat } from '@/hooks/chats/useDirectChat';
import { useSetBlocked } from '@/hooks/people/useEdgeActions';
import { useOpenProfile } from '@/hooks/people/useOpenProfile';
import { useEdge, usePerson } from '@/hooks/people/usePerson';
import { useActionAnswer } from '@/hooks/useAnswer';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { ChatShortcuts } from './ChatShortcuts';

// Few at first, so that Block and Report stay within reach.
const GROUPS_AT_FIRST = 3;
const GROUPS_AT_ONCE = 30;

const CommonGroup = memo(function CommonGroup({ chatId }: { chatId: string }): ReactNode {
  const openChat = useOpenChat();
  return <ChatTarget testID="common-group" chatId={chatId} onPress={() => openChat(chatId)} />;
});

function CommonGroups({ userId }: { userId: string }): ReactNode {
  const { t, explain } = useLocale();
  const { result } = useActionAnswer('groups.listCommon', { userId });
  const [shownCount, setShownCount] = useState(GROUPS_AT_FIRST);
  const ids = result?.ok ? result.value : [];
  return (
    <>
      <SectionLabel>{t('groups.inCommon')}</SectionLabel>
      {!result && <SkeletonRows count={1} />}
      {result?.ok === false && <Notice icon="cloud-offline-outline" text={explain(result)} />}
      {result?.ok && ids.length === 0 && (
        <Notice icon="people-outline" text={t('groups.noneInCommon')} />
      )}
      {ids.slice(0, shownCount).map((id) => (
        <CommonGroup key={id} chatId={id} />
      ))}
      {ids.length > shownCount && (
        <Button
          look="link"
          label={t('groups.showMore')}
          onPress={() => setShownCount(shownCount + GROUPS_AT_ONCE)}
        />
      )}
    </>
  );
}

function BlockAndReport({ person }: { person: Person }): ReactNode {
  const { t } = useLocale();
  const { isBlocked } = useEdge(person.id);
  const unblock = useSetBlocked(person.id, false);
  const [open, setOpen] = useState<'block' | 'report' | null>(null);
  const close = (): void => setOpen(null);
  return (
    <>
      <AddBackNotice userId={person.id} />
      <ErrorLine>{unblock.error}</ErrorLine>
      <SettingRow
        isDanger={!isBlocked}
        icon={isBlocked ? 'lock-open-outline' : 'ban-outline'}
        label={t(isBlocked ? 'people.unblock' : 'people.block')}
        isBusy={unblock.isBusy}
        onPress={isBlocked ? unblock.run : () => setOpen('block')}
      />
      <SettingRow
        isDanger
        icon="flag-outline"
        label={t('moderation.report')}
        onPress={() => setOpen('report')}
      />
      {open === 'block' && <BlockDialog person={person} onClose={close} />}
      {open === 'report' && (
        <ReportSheet
          target={{ type: 'user', id: person.id }}
          authorId={person.id}
          onClose={close}
        />
      )}
    </>
  );
}

export function ChatInfoScreen({ route }: ScreenProps<'ChatInfo'>): ReactNode {
  const { t } = useLocale();
  const openProfile = useOpenProfile();
  const chat = useChat(route.params.chatId);
  const peer = usePerson(chat.peerId);

  return (
    <SubPage title={t(chat.isWithSelf ? 'chats.withSelf' : 'people.about')}>
      <Scroller layout="rows">
        {chat.isWithSelf && <Notice icon="bookmark-outline" text={t('chats.withSelfHelp')} />}
        {peer && <Portrait person={peer} size={84} />}
        <ChatShortcuts chat={chat} />
        {peer && !peer.isDeleted && (
          <>
            <SettingRow
              icon="person-outline"
              label={t('profiles.view')}
              onPress={() => openProfile(peer.id)}
            />
            <CommonGroups userId={peer.id} />
            <BlockAndReport person={peer} />
          </>
        )}
      </Scroller>
    </SubPage>
  );
}
