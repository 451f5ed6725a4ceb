// An admin adds people, as far as "may A reach B" allows.
import { MAX_NAMED_IN_NOTICE } from '@domain/chats/notice';
import { paths } from '@domain/paths';
import { refuse, succeed } from '@domain/result';
import { readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { announce, changeGroup } from '../chats/groupChange';
import { addToRoster, hasRoom, sortByReach } from './roster';

export const addMembers: Handler<'groups.add'> = {
  rateLimit: perHour(120),
  run: ({ db, now }, { userId }, { groupId, userIds }) =>
    changeGroup(db, { groupId, userId }, 'admins', async (change) => {
      const members = await readAll(db, ...userIds.map((id) => paths.member(groupId, id)));
      const outsiderIds = members.filter((one) => one.get('ended') !== null).map(({ id }) => id);
      const [welcomeIds, leftOutIds] = await sortByReach(db, userId, outsiderIds);
      const count = welcomeIds.length;
      if (count === 0) return succeed({ leftOutIds });
      if (!hasRoom(change.group, count)) return refuse('group-full');

      change.updateGroup({ memberCount: change.group.memberCount + count });
      for (const memberId of welcomeIds) addToRoster(change, memberId, now());
      const named = welcomeIds.slice(0, MAX_NAMED_IN_NOTICE);
      announce(change, userId, { kind: 'notice', event: 'added', userIds: named, count });
      return succeed({ leftOutIds });
    }),
};
