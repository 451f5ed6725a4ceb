// The page of a direct chat: the person, what the chat holds, the groups that both are in, and block.
import { useState, type ReactNode } from 'react';
import type { Person } from '@domain/account/profile';
import { ChatTarget } from '@/components/chats/ChatTarget';
import { AddBackNotice } from '@/components/people/AddBackNotice';
import { BlockDialog } from '@/components/people/BlockDialog';
import { Portrait } from '@/components/people/Portrait';
import { ReportSheet } from '@/components/ReportSheet';
import { SubPage } from '@/components/SubPage';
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

function CommonGroups({ userId }: { userId: string }): ReactNode {
  const { t, explain } = useLocale();
  const openChat = useOpenChat();
  const { result } = useActionAnswer('groups.listCommon', { userId });
  return (
    <>
      <SectionLabel>{t('groups.inCommon')}</SectionLabel>
      {!result && <SkeletonRows count={1} />}
      {result?.ok === false && <Notice icon="cloud-offline-outline" text={explain(result)} />}
      {result?.ok && result.value.length === 0 && (
        <Notice icon="people-outline" text={t('groups.noneInCommon')} />
      )}
      {result?.ok &&
        result.value.map((id) => (
          <ChatTarget key={id} testID="common-group" chatId={id} onPress={() => openChat(id)} />
        ))}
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
