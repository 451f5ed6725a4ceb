// Creating, joining and running groups and channels. Their messages belong to `chats`.
import { orderBy, query } from 'firebase/firestore';
import { z } from 'zod';
import { membershipSchema, type Membership } from '@domain/chats/conversation';
import { collections, paths } from '@domain/paths';
import { succeed, type Result } from '@domain/result';
import { SECOND_MS } from '@domain/time';
import { whenState } from '@/utils/whenState';
import type { ChatsService } from '../chats/chatsService';
import type { Action } from '../core/api';
import type { MemberContext } from '../core/memberContext';
import { pagesOf, type FetchPage } from '../core/pages';
import { watchOnceOnline } from '../core/watchOnceOnline';

const CATCH_UP_MS = 5 * SECOND_MS;

export interface GroupsService {
  add: Action<'groups.add'>;
  changeMember: Action<'groups.changeMember'>;
  create: Action<'groups.create'>;
  edit: Action<'groups.edit'>;
  findChannels: Action<'groups.findChannels'>;
  join: Action<'groups.join'>;
  leave: Action<'groups.leave'>;
  previewInvite: Action<'groups.previewInvite'>;
  resetInvite: Action<'groups.resetInvite'>;
  hasMember(groupId: string, userId: string): Promise<Result<boolean>>;
  /** The owner, then admins, then the rest. */
  roster(groupId: string): FetchPage<Membership>;
  /** Keeps even the size current, which in a channel changes with no notice. */
  watch(groupId: string): () => void;
}

export function createGroupsService(context: MemberContext, chats: ChatsService): GroupsService {
  const { request, database, scope } = context;

  async function catchUp(groupId: string): Promise<void> {
    await whenState(chats.store, ({ summaries }) => summaries[groupId]?.ended === null);
    await chats.refreshDetails(groupId);
  }

  // An action is over only when the screen that comes next would show it.
  async function shown<Value>(
    groupId: string,
    asked: Promise<Result<Value>>,
  ): Promise<Result<Value>> {
    const result = await asked;
    if (result.ok) await Promise.race([catchUp(groupId), scope.sleep(CATCH_UP_MS)]);
    return result;
  }

  return {
    add: (input) => shown(input.groupId, request('groups.add', input)),
    changeMember: (input) => shown(input.groupId, request('groups.changeMember', input)),
    create: (input) => shown(input.groupId, request('groups.create', input)),
    edit: (input) => shown(input.groupId, request('groups.edit', input)),
    findChannels: (input) => request('groups.findChannels', input),
    join: (input) => shown(input.groupId, request('groups.join', input)),
    leave: (input) => request('groups.leave', input),
    previewInvite: (input) => request('groups.previewInvite', input),
    resetInvite: (input) => shown(input.groupId, request('groups.resetInvite', input)),
    watch: (groupId) =>
      watchOnceOnline(context, () =>
        database.watchDocument(paths.conversation(groupId), z.unknown(), {
          mayBeDenied: true,
          onValue: () => scope.run(chats.refreshDetails(groupId)),
        }),
      ),
    async hasMember(groupId, userId) {
      const member = await database.fetchDocument(paths.member(groupId, userId));
      return member.ok ? succeed(member.value.get('ended') === null) : member;
    },
    roster(groupId) {
      const members = database.collection(collections.members(groupId));
      return pagesOf(
        context,
        query(members, orderBy('rank'), orderBy('rankedAt')),
        membershipSchema,
      );
    },
  };
}
