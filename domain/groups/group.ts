// Groups and channels. In code a channel is a group in which only admins post.
import { z } from 'zod';
import { isAdmin, typeOfChat, conversationSchema, type ChatRole } from '../chats/conversation';
import { messageSchema } from '../chats/message';
import { refuse, succeed, type Result } from '../result';
import { isBlank, isLongerThan, tidyLine, tidyParagraphs } from '../text';

export const MAX_GROUP_MEMBERS = 1024;
/** Groups and channels together. */
export const MAX_GROUPS_PER_MEMBER = 1000;
export const MAX_TITLE_CHARACTERS = 64;
const MAX_DESCRIPTION_CHARACTERS = 500;
const MAX_TYPED_LENGTH = 640;

export type GroupType = 'group' | 'channel';

export const groupIdSchema = z.string().regex(/^(group|channel)-[A-Za-z0-9-]{1,40}$/);

/** The app makes the id, so that asking twice creates one group. */
export function groupIdOf(type: GroupType, uniquePart: string): string {
  return `${type}-${uniquePart}`;
}

export function typeOfGroup(groupId: string): GroupType {
  return typeOfChat(groupId) === 'channel' ? 'channel' : 'group';
}

export function parseTitle(typed: string): Result<string> {
  if (typed.length > MAX_TYPED_LENGTH) return refuse('title-too-long');
  const title = tidyLine(typed);
  if (isBlank(title)) return refuse('title-empty');
  return isLongerThan(title, MAX_TITLE_CHARACTERS) ? refuse('title-too-long') : succeed(title);
}

export function parseDescription(typed: string): Result<string> {
  const description = isBlank(typed) ? '' : tidyParagraphs(typed);
  return isLongerThan(description, MAX_DESCRIPTION_CHARACTERS)
    ? refuse('description-too-long')
    : succeed(description);
}

export const groupSchema = conversationSchema.extend({
  title: z.string(),
  description: z.string().default(''),
  onlyAdminsWrite: z.boolean().default(false),
  photoKey: z.string().nullable(),
  memberCount: z.int(),
  inviteCode: z.string(),
});
export type Group = z.infer<typeof groupSchema>;

/** All that is shown before joining. */
export const groupPreviewSchema = groupSchema
  .pick({ title: true, description: true, photoKey: true, memberCount: true })
  .extend({ id: z.string() });
export type GroupPreview = z.infer<typeof groupPreviewSchema>;

/** What someone who has not subscribed reads of a channel. It does not say which admin wrote it. */
export const channelPostSchema = messageSchema
  .pick({ id: true, content: true, editCount: true, timerSeconds: true })
  .extend({ createdAt: z.number() });
export type ChannelPost = z.infer<typeof channelPostSchema>;

export function isForAdminsToWrite(
  chatId: string,
  group?: Pick<Group, 'onlyAdminsWrite'> | null,
): boolean {
  return typeOfChat(chatId) === 'channel' || group?.onlyAdminsWrite === true;
}

export function plainRoleIn(groupId: string): ChatRole {
  return typeOfGroup(groupId) === 'channel' ? 'subscriber' : 'member';
}

export const memberChangeSchema = z.enum(['promote', 'demote', 'remove']);
export type MemberChange = z.infer<typeof memberChangeSchema>;

/** What one member may do to another. In a channel, only the owner manages admins. */
export function changesAllowed(groupId: string, actor: ChatRole, target: ChatRole): MemberChange[] {
  if (!isAdmin(actor) || target === 'owner') return [];
  const managesAdmins = actor === 'owner' || typeOfGroup(groupId) === 'group';
  if (target === 'admin') return managesAdmins ? ['demote', 'remove'] : [];
  return managesAdmins ? ['promote', 'remove'] : ['remove'];
}
