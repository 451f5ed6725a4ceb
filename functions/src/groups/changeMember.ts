// An admin promotes, demotes or removes someone.
import { changesAllowed, plainRoleIn } from '@domain/groups/group';
import { paths } from '@domain/paths';
import { DONE, refuse } from '@domain/result';
import { membershipDocument, readMembership } from '../chats/membership';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { announce, changeGroup } from '../chats/groupChange';
import { dismiss } from './roster';

const EVENTS = { promote: 'promoted', demote: 'demoted', remove: 'removed' } as const;

export const changeMember: Handler<'groups.changeMember'> = {
  rateLimit: perHour(1200),
  run: ({ db }, caller, { groupId, userId, change: wanted }) =>
    changeGroup(db, { groupId, userId: caller.userId }, 'admins', async (change) => {
      if (userId === caller.userId) return refuse('yourself');
      const target = await readMembership(db, groupId, userId);
      if (!target) return refuse('member-gone');
      const role = wanted === 'promote' ? 'admin' : plainRoleIn(groupId);
      if (wanted !== 'remove' && role === target.role) return DONE;
      if (!changesAllowed(groupId, change.actor.role, target.role).includes(wanted)) {
        return refuse('not-allowed');
      }

      if (wanted === 'remove') {
        change.updateGroup({ memberCount: change.group.memberCount - 1 });
        dismiss(change, target, 'removed');
      } else {
        change.updateGroup();
        change.writes.set(
          db.doc(paths.member(groupId, userId)),
          membershipDocument({ ...target, role }),
        );
      }
      const event = EVENTS[wanted];
      announce(change, caller.userId, { kind: 'notice', event, userIds: [userId], count: 1 });
      return DONE;
    }),
};
