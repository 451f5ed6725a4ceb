// An Eidiya: an envelope of equal shares, of which each guest may take one.
import { z } from 'zod';
import { typeOfChat } from '../chats/conversation';
import { refuse, succeed, type Result } from '../result';
import { foldTyped } from '../text';
import type { Instant } from '../time';

export const MAX_EIDIYA_SHARES = 100;
export const MAX_OPEN_EIDIYAS = 30;

export const eidiyaSchema = z.object({
  kind: z.literal('eidiya'),
  shareIqd: z.int(),
  shareCount: z.int(),
  /** In the order in which they opened it. */
  openerIds: z.array(z.string()),
});
export type Eidiya = z.infer<typeof eidiyaSchema>;

export function unopenedIqd({ shareIqd, shareCount, openerIds }: Eidiya): number {
  return shareIqd * (shareCount - openerIds.length);
}

/** A direct chat can be opened by the Eidiya itself. */
export function joinedAfter(
  { joinedAt }: { joinedAt: Instant },
  { chatId, createdAt }: { chatId: string; createdAt: Instant },
): boolean {
  return typeOfChat(chatId) === 'group' && joinedAt > createdAt;
}

export function checkShareCount(count: number, guestCount = Infinity): Result<number> {
  if (!Number.isInteger(count) || count < 1 || count > MAX_EIDIYA_SHARES) {
    return refuse('eidiya-share-count');
  }
  return count > guestCount ? refuse('eidiya-too-many-shares') : succeed(count);
}

export function parseShareCount(typed: string, guestCount: number): Result<number> {
  const digits = foldTyped(typed);
  return checkShareCount(/^\d+$/.test(digits) ? Number(digits) : NaN, guestCount);
}
