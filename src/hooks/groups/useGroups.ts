// Creating and running groups and channels.
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Membership } from '@domain/chats/conversation';
import type { Message } from '@domain/chats/message';
import type { Cursor } from '@domain/chats/receipts';
import { groupIdOf, type GroupType } from '@domain/groups/group';
import { useAppServices, useMember } from '@/context/services';
import { isolate } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';
import type { GroupsService } from '@/services/groups/groupsService';
import { useChat, type Chat } from '../chats/useChat';
import { useAnswer } from '../useAnswer';
import { useDocumentPages, type Pages } from '../usePages';

export function useCreateGroup(): GroupsService['create'] {
  return useMember().groups.create;
}

/** The same for as long as the form is open, so that trying again creates one group. */
export function useNewGroupId(type: GroupType): string {
  const { newId } = useAppServices().device;
  return useState(() => groupIdOf(type, newId()))[0];
}

/** Says who could not be added, if anyone. */
export function useTellLeftOut(): (leftOutIds: string[]) => void {
  const { toasts } = useAppServices();
  const { store } = useMember().people;
  const { t } = useLocale();
  return (leftOutIds) => {
    if (leftOutIds.length === 0) return;
    const names = leftOutIds
      .map((id) => isolate(store.getState().people[id]?.displayName ?? t('notices.someone')))
      .join(`${t('notices.comma')} `);
    toasts.setState({
      toast: {
        icon: 'alert',
        title: t('groups.leftOut', { names }),
        body: t('groups.leftOutHelp'),
      },
    });
  };
}

export function useLiveGroup(groupId: string): Chat {
  const { groups } = useMember();
  useEffect(() => groups.watch(groupId), [groups, groupId]);
  return useChat(groupId);
}

/** False until the server has said otherwise. */
export function useIsInGroup(groupId: string, userId: string): boolean {
  const { groups } = useMember();
  const { result } = useAnswer(
    ['member', groupId, userId],
    () => groups.hasMember(groupId, userId),
    { gcTime: 0 },
  );
  return result?.ok === true && result.value;
}

export function useRecipients(message: Message): Pages<Cursor> {
  const { groups } = useMember();
  return useDocumentPages(
    ['recipients', message.conversationId, message.id],
    groups.recipients(message),
  );
}

export function useRoster(groupId: string): Pages<Membership> {
  const { chats, groups } = useMember();
  const changes = useStore(chats.store, ({ summaries, histories }) => {
    const { group, role } = summaries[groupId] ?? {};
    const notice = histories[groupId]?.messages.findLast(
      ({ content }) => content.kind === 'notice',
    );
    return [group?.memberCount, role, notice?.id].join();
  });
  return useDocumentPages(['roster', groupId, changes], groups.roster(groupId));
}
