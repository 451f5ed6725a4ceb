// Shows what an invite link leads to.
import { groupPreviewSchema, groupSchema } from '@domain/groups/group';
import { paths } from '@domain/paths';
import { refuse, succeed } from '@domain/result';
import { readOne } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { inviteSchema } from './invites';

export const previewInvite: Handler<'groups.previewInvite'> = {
  rateLimit: perHour(120),
  allowsSuspended: true,
  async run({ db }, _caller, { invite }) {
    const id = (await readOne(db, paths.invite(invite), inviteSchema))?.groupId;
    const group = id && (await readOne(db, paths.conversation(id), groupSchema));
    if (!group) return refuse('invite-invalid');
    if (group.memberCount === 0) return refuse('group-closed');
    if (group.inviteCode !== invite) return refuse('invite-reset');
    return succeed(groupPreviewSchema.parse({ ...group, id }));
  },
};
