// Invite codes. A replaced one stays in the index, so that its link can say that it was reset.
import { randomBytes } from 'node:crypto';
import { z } from 'zod';
import { INVITE_CODE_BYTES } from '@domain/groups/invite';
import { paths } from '@domain/paths';
import type { GroupWrites } from '../chats/groupChange';

export const inviteSchema = z.object({ groupId: z.string() });

export function issueInvite({ db, writes, group }: GroupWrites): string {
  const code = randomBytes(INVITE_CODE_BYTES).toString('hex');
  writes.create(db.doc(paths.invite(code)), { groupId: group.id });
  return code;
}
