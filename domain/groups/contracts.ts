// Server actions for groups and channels. Roles change only here.
import { z } from 'zod';
import { MAX_SELECTED_MESSAGES } from '../chats/message';
import type { Contracts } from '../contract';
import { idSchema } from '../ids';
import { mediaKeySchema } from '../media/file';
import { pageCursorSchema, pageSchemaOf } from '../page';
import { typedInput } from '../validation';
import {
  channelPostSchema,
  groupIdSchema as groupId,
  groupPreviewSchema,
  MAX_GROUP_MEMBERS,
  memberChangeSchema,
  parseDescription,
  parseTitle,
} from './group';
import { MAX_PASTED_LENGTH, parseInvite } from './invite';

const title = typedInput(parseTitle);
/** Left out, it stays as it is. */
const description = typedInput(parseDescription).nullish();
const photoKey = mediaKeySchema.nullable().default(null);
const userIds = z.array(idSchema).max(MAX_GROUP_MEMBERS - 1, 'group-full');
const invite = typedInput(parseInvite);
/** Those whose privacy settings or blocks kept them out. */
const leftOut = z.object({ leftOutIds: z.array(z.string()) });

export const groupContracts = {
  'groups.create': {
    input: z.strictObject({ groupId, title, description, photoKey, userIds }),
    output: leftOut,
  },
  'groups.edit': {
    input: z.strictObject({ groupId, title, description, photoKey }),
    output: z.null(),
  },
  'groups.setWhoWrites': {
    input: z.strictObject({ groupId, onlyAdminsWrite: z.boolean() }),
    output: z.null(),
  },
  'groups.deleteMessages': {
    input: z.strictObject({
      groupId,
      messageIds: z.array(idSchema).min(1).max(MAX_SELECTED_MESSAGES),
    }),
    output: z.null(),
  },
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
  'groups.listCommon': { input: z.strictObject({ userId: idSchema }), output: z.array(z.string()) },
  'groups.readChannel': {
    input: z.strictObject({ groupId, after: pageCursorSchema.nullable() }),
    output: pageSchemaOf(channelPostSchema),
  },
  'groups.suggestChannels': { input: z.strictObject({}), output: z.array(groupPreviewSchema) },
  'groups.findChannels': {
    input: z.strictObject({ query: z.string().max(MAX_PASTED_LENGTH) }),
    output: z.array(groupPreviewSchema),
  },
} satisfies Contracts;
