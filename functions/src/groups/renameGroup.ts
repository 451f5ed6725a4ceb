// Changes the name of a group or a channel.
import { typeOfGroup } from '@domain/groups/group';
import { termsOf } from '@domain/groups/searchTerms';
import { DONE } from '@domain/result';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { announce, changeGroup } from './groupChange';

/** Only a channel can be found by name. */
export function titleFields(
  groupId: string,
  title: string,
): { title: string; searchTerms: string[] } {
  return { title, searchTerms: typeOfGroup(groupId) === 'channel' ? termsOf(title) : [] };
}

export const renameGroup: Handler<'groups.rename'> = {
  allowance: perHour(60),
  run: ({ db }, { userId }, { groupId, title }) =>
    changeGroup(db, { groupId, userId }, 'admins', (change) => {
      if (title === change.group.title) return DONE;
      change.updateGroup(titleFields(groupId, title));
      announce(change, userId, { kind: 'notice', event: 'renamed', title });
      return DONE;
    }),
};
