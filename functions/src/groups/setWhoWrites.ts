// An admin lets everyone write in a group, or only its admins.
import { typeOfGroup } from '@domain/groups/group';
import { DONE, refuse } from '@domain/result';
import { announce, changeGroup } from '../chats/groupChange';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';

export const setWhoWrites: Handler<'groups.setWhoWrites'> = {
  rateLimit: perHour(60),
  run: ({ db }, { userId }, { groupId, onlyAdminsWrite }) =>
    changeGroup(db, { groupId, userId }, 'admins', (change) => {
      if (typeOfGroup(groupId) === 'channel') return refuse('not-allowed');
      if (onlyAdminsWrite === change.group.onlyAdminsWrite) return DONE;
      change.updateGroup({ onlyAdminsWrite });
      const event = onlyAdminsWrite ? 'onlyAdminsWrite' : 'everyoneWrites';
      announce(change, userId, { kind: 'notice', event });
      return DONE;
    }),
};
