// Anyone can leave. An owner is followed by the longest-serving admin, else member.
import { membershipSchema } from '@domain/chats/conversation';
import { collections } from '@domain/paths';
import { DONE, type Result } from '@domain/result';
import { membershipDocument } from '../chats/membership';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import type { Server } from '../platform/server';
import { closingFields } from './closeGroup';
import { announce, changeGroup, type GroupChange } from '../chats/groupChange';
import { dismiss } from './roster';

async function handOver(change: GroupChange): Promise<void> {
  const roster = change.db.collection(collections.members(change.group.id));
  const { docs } = await roster.orderBy('rank').orderBy('rankedAt').limit(2).get();
  const heir = docs.find(({ id }) => id !== change.actor.userId);
  if (!heir) return;
  const membership = membershipSchema.parse(heir.data());
  change.writes.set(heir.ref, membershipDocument({ ...membership, role: 'owner' }));
  announce(change, heir.id, { kind: 'notice', event: 'tookOver' });
}

export function leave({ db, now }: Server, groupId: string, userId: string): Promise<Result> {
  return changeGroup(db, { groupId, userId }, 'anyone', async (change) => {
    const memberCount = change.group.memberCount - 1;
    // The last to leave closes it.
    change.updateGroup(memberCount > 0 ? { memberCount } : closingFields(change, now()));
    dismiss(change, change.actor, memberCount > 0 ? 'left' : 'closed');
    announce(change, userId, { kind: 'notice', event: 'left' });
    if (change.actor.role === 'owner') await handOver(change);
    return DONE;
  });
}

export const leaveGroup: Handler<'groups.leave'> = {
  rateLimit: perHour(300),
  allowsSuspended: true,
  run: (server, { userId }, { groupId }) => leave(server, groupId, userId),
};
