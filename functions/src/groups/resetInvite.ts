// Replaces the invite link, so that the old one lets nobody in.
import { DONE } from '@domain/result';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { announce, changeGroup } from '../chats/groupChange';
import { issueInvite } from './invites';

export const resetInvite: Handler<'groups.resetInvite'> = {
  rateLimit: perHour(30),
  run: ({ db }, { userId }, { groupId }) =>
    changeGroup(db, { groupId, userId }, 'admins', (change) => {
      change.updateGroup({ inviteCode: issueInvite(change) });
      announce(change, userId, { kind: 'notice', event: 'linkReset' });
      return DONE;
    }),
};
