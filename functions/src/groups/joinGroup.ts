// Joins a group by its invite, or subscribes to a channel.
import { FieldValue } from 'firebase-admin/firestore';
import { membershipSchema } from '@domain/chats/conversation';
import { groupSchema, typeOfGroup } from '@domain/groups/group';
import { paths } from '@domain/paths';
import { DONE, refuse } from '@domain/result';
import { isBlockedEitherWay } from '../people/blocks';
import { commitOptimistically, unchangedSince } from '../platform/commit';
import { decode, readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { announce } from '../chats/groupChange';
import { addToRoster, findOwnerId, hasRoom, mayJoinAnother } from './roster';

export const joinGroup: Handler<'groups.join'> = {
  rateLimit: perHour(60),
  async run({ db, now }, { userId }, { groupId, invite }) {
    const isChannel = typeOfGroup(groupId) === 'channel';
    // A link is no way round a block with a group's owner. A channel's refusal would name its owner.
    const ownerId = isChannel ? null : await findOwnerId(db, groupId);
    const isShutOut = ownerId !== null && (await isBlockedEitherWay(db, userId, ownerId));
    return commitOptimistically(db, async (writes) => {
      const [stored, member] = await readAll(
        db,
        paths.conversation(groupId),
        paths.member(groupId, userId),
      );
      const group = decode(stored, groupSchema);
      const ended = decode(member, membershipSchema)?.ended;
      if (ended === null) return DONE;
      if (!group || (!isChannel && !invite) || isShutOut) return refuse('invite-invalid');
      if (group.memberCount === 0) return refuse('group-closed');
      if (invite && invite !== group.inviteCode) return refuse('invite-reset');
      if (ended === 'removed') return refuse('removed-by-admin');
      const to = { db, writes, group: { ...group, id: groupId } };
      if (!hasRoom(to.group, 1)) return refuse('group-full');
      if (!(await mayJoinAnother(db, userId))) return refuse('too-many-groups');

      // A channel has no limit to guard, so a crowd need not take turns. Each is still counted
      // once, because their own document must be as it was read.
      const canClose = group.memberCount === 1;
      const guard = isChannel && !canClose ? { exists: true } : unchangedSince(stored);
      writes.update(stored.ref, { memberCount: FieldValue.increment(1) }, guard);
      if (member.exists) writes.delete(member.ref, unchangedSince(member));
      else writes.create(member.ref, {});
      addToRoster(to, userId, now());
      announce(to, userId, { kind: 'notice', event: 'joined' });
      return DONE;
    });
  },
};
