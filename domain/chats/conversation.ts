// A conversation and who belongs to it.
import { z } from 'zod';
import { openEnum } from '../builds';
import { storedInstant } from '../time';
import { timerSchema } from './timer';

const PAIR_SEPARATOR = '_';

export type ChatType = 'direct' | 'group' | 'channel';

export const chatIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}(_[A-Za-z0-9-]{1,64})?$/);

/** An id tells its type, so that neither the app nor the rules need look it up. */
export function typeOfChat(chatId: string): ChatType {
  if (chatId.startsWith('group-')) return 'group';
  return chatId.startsWith('channel-') ? 'channel' : 'direct';
}

/** Both people work out the same id, even offline, so a pair never has two chats. */
export function directChatId(oneId: string, otherId: string): string {
  return [oneId, otherId].sort().join(PAIR_SEPARATOR);
}

export function participantsOf(directId: string): string[] {
  return directId.split(PAIR_SEPARATOR);
}

/** A member's notes are a direct chat in which they are both people. */
export function isChatWithSelf(chatId: string): boolean {
  const [oneId, otherId] = participantsOf(chatId);
  return oneId === otherId;
}

export function peerOf(directId: string, myId: string): string {
  return participantsOf(directId).find((userId) => userId !== myId) ?? myId;
}

const CHAT_ROLES = ['owner', 'admin', 'member', 'subscriber'] as const;
export const chatRoleSchema = openEnum(z.enum(CHAT_ROLES), 'member');
export type ChatRole = z.infer<typeof chatRoleSchema>;

/** Lower is mightier. */
export function rankOf(role: ChatRole): number {
  return CHAT_ROLES.indexOf(role);
}

export function isAdmin(role: ChatRole): boolean {
  return role === 'owner' || role === 'admin';
}

export const conversationSchema = z.object({
  timerSeconds: timerSchema.nullable().default(null),
  /** Never a copy of its words, which would outlive them. */
  pinnedMessageId: z.string().nullable().default(null),
});
export type ChatDetails = z.infer<typeof conversationSchema>;

export const membershipSchema = z.object({
  conversationId: z.string(),
  userId: z.string(),
  role: chatRoleSchema,
  joinedAt: storedInstant,
  ended: openEnum(z.enum(['closed', 'left', 'removed']), 'removed')
    .nullable()
    .default(null),
  /** A direct chat's timer and pin are copied here, so that it needs no listener of its own. */
  timerSeconds: timerSchema.nullable().optional(),
  pinnedMessageId: z.string().nullable().optional(),
});
export type Membership = z.infer<typeof membershipSchema>;
