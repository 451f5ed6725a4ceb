// The end of a group. Its content goes first. Its ended memberships stay for as long as a
// tombstone, so that every device learns of it.
import type { DocumentData } from 'firebase-admin/firestore';
import { membershipSchema } from '@domain/chats/conversation';
import { TOMBSTONE_LIFE_MS } from '@domain/chats/message';
import { collections, paths } from '@domain/paths';
import type { Instant } from '@domain/time';
import { removeAttachments } from '../chats/tombstones';
import { releaseMedia } from '../media/release';
import { commitOptimistically, unchangedSince } from '../platform/commit';
import { readAll } from '../platform/documents';
import type { Server } from '../platform/server';
import { deleteAll, drain } from '../platform/sweep';
import type { GroupWrites } from '../chats/groupChange';
import { issueInvite } from './invites';
import { dismiss } from './roster';

/** With these it cannot be found, and nobody holds its link. The sweep does the rest. */
export function closingFields(to: GroupWrites, now: Instant): DocumentData {
  return { memberCount: 0, searchTerms: [], inviteCode: issueInvite(to), sweepAt: new Date(now) };
}

async function empty(server: Server, id: string): Promise<void> {
  const { db, now } = server;
  const group = db.doc(paths.conversation(id));
  await group.update({ title: '', photoKey: null });
  await releaseMedia(server, group.path);
  await drain(db.collection(collections.members(id)).orderBy('rank'), (member) =>
    commitOptimistically(db, async (writes) =>
      dismiss({ db, writes, group }, membershipSchema.parse(member.data()), 'closed'),
    ),
  );
  await drain(db.collection(collections.messages(id)), async ({ ref }) => {
    await ref.update({ content: { kind: 'expired' } });
    await removeAttachments(server, ref);
    await ref.delete();
  });
  await group.update({ isEmptied: true, sweepAt: new Date(now() + TOMBSTONE_LIFE_MS) });
}

/** Closes a group with its members still in it. */
export async function closeDown(server: Server, id: string): Promise<void> {
  const { db, now } = server;
  const isThere = await commitOptimistically(db, async (writes) => {
    const [stored] = await readAll(db, paths.conversation(id));
    if (stored.get('memberCount')) {
      const closing = closingFields({ db, writes, group: { id } }, now());
      writes.update(stored.ref, closing, unchangedSince(stored));
    }
    return stored.exists;
  });
  if (isThere) await empty(server, id);
}

export function sweepClosedGroups(server: Server): Promise<void> {
  const { db, now } = server;
  const due = db.collection(collections.conversations).where('sweepAt', '<=', new Date(now()));
  return drain(due, async (group) => {
    if (!group.get('isEmptied')) return empty(server, group.id);
    await deleteAll(db.collection(collections.invites).where('groupId', '==', group.id));
    await deleteAll(db.collection(collections.members(group.id)));
    return group.ref.delete();
  });
}
