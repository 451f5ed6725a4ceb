// Creating, joining and running groups and channels. Their messages belong to `chats`.
import { difference, union } from 'es-toolkit/array';
import { orderBy, query, where } from 'firebase/firestore';
import { z } from 'zod';
import type { ActionInput, ActionOutput } from '@domain/api';
import { membershipSchema, type Membership } from '@domain/chats/conversation';
import type { Message } from '@domain/chats/message';
import { cursorSchema, type Cursor } from '@domain/chats/receipts';
import { collections, paths } from '@domain/paths';
import { isTransient, succeed, type Result } from '@domain/result';
import { SECOND_MS } from '@domain/time';
import { whenState } from '@/utils/whenState';
import type { ChatsService } from '../chats/chatsService';
import { toTimestamp } from '../core/database';
import type { MemberContext } from '../core/memberContext';
import { pagesOf, type FetchPage } from '../core/pages';
import { watchOnceOnline } from '../core/watchOnceOnline';

const CATCH_UP_MS = 5 * SECOND_MS;

type GroupForm = ActionInput<'groups.create'>;

export interface GroupsService {
  /** The group ends up as this form says, even if an earlier try at it landed unanswered. */
  create(form: GroupForm): Promise<Result<ActionOutput<'groups.create'>>>;
  hasMember(groupId: string, userId: string): Promise<Result<boolean>>;
  /** The owner, then admins, then the rest. */
  roster(groupId: string): FetchPage<Membership>;
  /** The cursors of the others whom a message has reached. */
  recipients(message: Message): FetchPage<Cursor>;
  /** Keeps even the size current, which in a channel changes with no notice. */
  watch(groupId: string): () => void;
}

export function createGroupsService(context: MemberContext, chats: ChatsService): GroupsService {
  const { request, database, onSuccess, scope } = context;
  /** By group: everyone whom an earlier try may have added. */
  const triedIds = new Map<string, string[]>();

  async function catchUp(groupId: string): Promise<void> {
    await whenState(chats.store, ({ summaries }) => summaries[groupId]?.ended === null);
    await chats.refreshDetails(groupId);
  }

  // An action is over only when the screen that comes next would show it.
  onSuccess(
    [
      'groups.add',
      'groups.changeMember',
      'groups.create',
      'groups.edit',
      'groups.join',
      'groups.resetInvite',
      'groups.setWhoWrites',
    ],
    (_, { groupId }) => Promise.race([catchUp(groupId), scope.sleep(CATCH_UP_MS)]),
  );

  // The last to leave was told that the group would be deleted.
  async function deleteIfClosed(groupId: string): Promise<void> {
    await whenState(chats.store, ({ summaries }) => summaries[groupId]?.ended !== null);
    if (chats.store.getState().summaries[groupId]?.ended === 'closed')
      chats.settings.clear(groupId, { andDelete: true });
  }
  onSuccess('groups.leave', (_, { groupId }) => scope.run(deleteIfClosed(groupId)));

  return {
    async create(form) {
      const { groupId, userIds, ...details } = form;
      const earlierIds = triedIds.get(groupId);
      triedIds.set(groupId, union(earlierIds ?? [], userIds));
      const created = await request('groups.create', form);
      if (!created.ok || !earlierIds) return created;

      const edited = await request('groups.edit', { groupId, ...details });
      if (!edited.ok) return edited;
      for (const userId of difference(earlierIds, userIds)) {
        const removed = await request('groups.changeMember', { groupId, userId, change: 'remove' });
        // Any other refusal means that they were never in.
        if (!removed.ok && isTransient(removed.reason)) return removed;
      }
      return userIds.length > 0 ? request('groups.add', { groupId, userIds }) : created;
    },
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
    recipients: ({ conversationId, createdAt, senderId }) =>
      pagesOf(
        database,
        () =>
          query(
            database.collection(collections.cursors(conversationId)),
            where('deliveredUpTo', '>=', toTimestamp(createdAt)),
          ),
        cursorSchema,
        ({ userId }) => userId !== senderId,
      ),

    roster: (groupId) =>
      pagesOf(
        database,
        () =>
          query(
            database.collection(collections.members(groupId)),
            orderBy('rank'),
            orderBy('rankedAt'),
          ),
        membershipSchema,
      ),
  };
}
