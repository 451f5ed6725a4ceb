// A conversation and who belongs to it.
import { z } from 'zod';
import { storedInstant } from '../time';

const PAIR_SEPARATOR = '_';

/** Both people work out the same id, even offline, so a pair never has two chats. */
export function directChatId(oneId: string, otherId: string): string {
  return [oneId, otherId].sort().join(PAIR_SEPARATOR);
}

export function participantsOf(directId: string): string[] {
  return directId.split(PAIR_SEPARATOR);
}

export function peerOf(directId: string, myId: string): string {
  return participantsOf(directId).find((userId) => userId !== myId) ?? myId;
}

export const membershipSchema = z.object({
  conversationId: z.string(),
  userId: z.string(),
  role: z.enum(['owner', 'admin', 'member', 'subscriber']),
  joinedAt: storedInstant,
});
export type Membership = z.infer<typeof membershipSchema>;
