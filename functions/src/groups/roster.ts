// Lets people into a group and out of it.
import { partition } from 'es-toolkit';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { Membership } from '@domain/chats/conversation';
import { cursorSchema, NO_MARKS } from '@domain/chats/receipts';
import {
  MAX_GROUP_MEMBERS,
  MAX_GROUPS_PER_MEMBER,
  plainRoleIn,
  typeOfGroup,
} from '@domain/groups/group';
import { collections, paths } from '@domain/paths';
import type { Instant } from '@domain/time';
import { membershipDocument } from '../chats/membership';
import { checkReach } from '../people/checkReach';
import { readOne } from '../platform/documents';
import type { GroupWrites } from '../chats/groupChange';

export function hasRoom(group: { id: string; memberCount: number }, newcomers: number): boolean {
  return typeOfGroup(group.id) === 'channel' || group.memberCount + newcomers <= MAX_GROUP_MEMBERS;
}

/** Null for a group that has closed. */
export async function findOwnerId(db: Firestore, groupId: string): Promise<string | null> {
  const roster = db.collection(collections.members(groupId)).orderBy('rank');
  return (await roster.limit(1).get()).docs[0]?.id ?? null;
}

export async function readGroupIds(db: Firestore, userId: string): Promise<string[]> {
  const list = await readOne(db, paths.groupList(userId), z.object({ ids: z.array(z.string()) }));
  return list?.ids ?? [];
}

export async function mayJoinAnother(db: Firestore, userId: string): Promise<boolean> {
  return (await readGroupIds(db, userId)).length < MAX_GROUPS_PER_MEMBER;
}

/** The rules check this list, so that one query can ask for the messages of thirty groups. */
export function writeGroupList(
  { db, writes, group }: GroupWrites,
  userId: string,
  isMember: boolean,
): void {
  const ids = isMember ? FieldValue.arrayUnion(group.id) : FieldValue.arrayRemove(group.id);
  writes.set(db.doc(paths.groupList(userId)), { ids }, { merge: true });
}

export async function sortByReach(
  db: Firestore,
  adderId: string,
  userIds: string[],
): Promise<[welcomeIds: string[], leftOutIds: string[]]> {
  const otherIds = [...new Set(userIds)].filter((userId) => userId !== adderId);
  const verdicts = await Promise.all(
    otherIds.map(async (userId) => {
      const reach = await checkReach(db, adderId, userId, 'whoCanAddToGroups');
      return reach.ok && mayJoinAnother(db, userId);
    }),
  );
  return partition(otherIds, (_, position) => verdicts[position] === true);
}

export function addToRoster(
  { db, writes, group }: GroupWrites,
  userId: string,
  joinedAt: Instant,
  role = plainRoleIn(group.id),
): void {
  const place = { conversationId: group.id, userId };
  writes.set(
    db.doc(paths.member(group.id, userId)),
    membershipDocument({ ...place, role, joinedAt, ended: null }),
  );
  writeGroupList({ db, writes, group }, userId, true);
  // With a cursor for every member, the hindmost one says what everyone has read.
  writes.set(db.doc(paths.cursor(group.id, userId)), {
    ...cursorSchema.encode({ ...place, ...NO_MARKS }),
    participantIds: [userId],
    updatedAt: FieldValue.serverTimestamp(),
  });
}

export function dismiss(
  { db, writes, group }: GroupWrites,
  membership: Membership,
  ended: NonNullable<Membership['ended']>,
): void {
  const { userId } = membership;
  writes.set(
    db.doc(paths.member(group.id, userId)),
    membershipDocument({ ...membership, role: plainRoleIn(group.id), ended }),
  );
  writeGroupList({ db, writes, group }, userId, false);
  writes.delete(db.doc(paths.cursor(group.id, userId)));
  writes.delete(db.doc(paths.typing(group.id, userId)));
}
