// Server actions for groups and channels. Roles change only here.
import { z } from 'zod';
import type { Contracts } from '../contract';
import { idSchema } from '../ids';
import { mediaKeySchema } from '../media/file';
import { typedInput } from '../validation';
import {
  groupPreviewSchema,
  groupIdSchema as groupId,
  MAX_GROUP_MEMBERS,
  memberChangeSchema,
  parseTitle,
} from './group';
import { MAX_PASTED_LENGTH, parseInvite } from './invite';

const title = typedInput(parseTitle);
const photoKey = mediaKeySchema.nullable().default(null);
const userIds = z.array(idSchema).max(MAX_GROUP_MEMBERS - 1, 'group-full');
const invite = typedInput(parseInvite);
/** Those whose privacy settings or blocks kept them out. */
const leftOut = z.object({ leftOutIds: z.array(z.string()) });

export const groupContracts = {
  'groups.create': {
    input: z.strictObject({ groupId, title, photoKey, userIds }),
    output: leftOut,
  },
  'groups.edit': { input: z.strictObject({ groupId, title, photoKey }), output: z.null() },
  'groups.add': { input: z.strictObject({ groupId, userIds }), output: leftOut },
  'groups.changeMember': {
    input: z.strictObject({ groupId, userId: idSchema, change: memberChangeSchema }),
    output: z.null(),
  },
  'groups.leave': { input: z.strictObject({ groupId }), output: z.null() },
  'groups.resetInvite': { input: z.strictObject({ groupId }), output: z.null() },
  'groups.previewInvite': { input: z.strictObject({ invite }), output: groupPreviewSchema },
  'groups.join': {
    /** A channel needs no invite. A callable turns undefined into null. */
    input: z.strictObject({ groupId, invite: invite.nullish() }),
    output: z.null(),
  },
  'groups.findChannels': {
    input: z.strictObject({ query: z.string().max(MAX_PASTED_LENGTH) }),
    output: z.array(groupPreviewSchema),
  },
} satisfies Contracts;
