// The frame of every change that a member makes to a group: who they are in it, and its notices.
import { FieldValue, type DocumentData, type Firestore } from 'firebase-admin/firestore';
import { isAdmin, membershipSchema, type Membership } from '@domain/chats/conversation';
import type { ChatNotice } from '@domain/chats/notice';
import { groupSchema, typeOfGroup, type Group } from '@domain/groups/group';
import { paths } from '@domain/paths';
import { refuse, type Result } from '@domain/result';
import { postMessage } from './serverMessages';
import { commitOptimistically, unchangedSince, type Writes } from '../platform/commit';
import { decode, readAll } from '../platform/documents';

// Subscribers never learn of one another, so a channel tells nothing of its roster.
const TOLD_IN_CHANNELS: ChatNotice['event'][] = [
  'created',
  'descriptionChanged',
  'photoChanged',
  'pinned',
  'renamed',
  'timerSet',
  'unpinned',
];

export interface GroupWrites {
  db: Firestore;
  writes: Writes;
  group: { id: string };
}

export interface GroupChange extends GroupWrites {
  group: Group & { id: string };
  actor: Membership;
  /** Call it once in every change: it is what makes changes to one group take turns. */
  updateGroup(fields?: DocumentData): void;
}

export function announce(
  { db, writes, group }: GroupWrites,
  senderId: string,
  content: ChatNotice,
): void {
  if (typeOfGroup(group.id) === 'channel' && !TOLD_IN_CHANNELS.includes(content.event)) return;
  postMessage(db, writes, { id: group.id, timerSeconds: null }, { senderId, content });
}

export function changeGroup<Value>(
  db: Firestore,
  { groupId, userId }: { groupId: string; userId: string },
  who: 'admins' | 'anyone',
  change: (change: GroupChange) => Result<Value> | Promise<Result<Value>>,
): Promise<Result<Value>> {
  return commitOptimistically(db, async (writes) => {
    const [stored, member] = await readAll(
      db,
      paths.conversation(groupId),
      paths.member(groupId, userId),
    );
    const actor = decode(member, membershipSchema);
    if (actor?.ended !== null) return refuse('not-a-member');
    if (who === 'admins' && !isAdmin(actor.role)) return refuse('admins-only');

    return change({
      db,
      writes,
      actor,
      group: { ...groupSchema.parse(stored.data()), id: groupId },
      updateGroup(fields) {
        const updatedAt = FieldValue.serverTimestamp();
        writes.update(stored.ref, { ...fields, updatedAt }, unchangedSince(stored));
      },
    });
  });
}
