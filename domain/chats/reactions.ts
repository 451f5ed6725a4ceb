// A reaction is its owner's own document. The server rolls them up into totals on the message.
import { z } from 'zod';
import { storedInstant } from '../time';

/** Offered first. The rules accept any one emoji. */
export const EMOJI = ['👍', '❤️', '😂', '😮', '😢', '🌹'] as const;
const emojiSchema = z.string();
export type Emoji = z.infer<typeof emojiSchema>;

export const totalsSchema = z.record(emojiSchema, z.int());
export type Totals = z.infer<typeof totalsSchema>;

export const reactionSchema = z.object({
  conversationId: z.string(),
  messageId: z.string(),
  userId: z.string(),
  /** Null once taken back. */
  emoji: emojiSchema.nullable(),
  /** What the totals hold for this member. Only the server writes it. */
  counted: emojiSchema.nullable().default(null),
  updatedAt: storedInstant,
});
export type Reaction = z.infer<typeof reactionSchema>;

export function tallied(totals: Totals, reactions: Pick<Reaction, 'emoji' | 'counted'>[]): Totals {
  const next: Totals = {};
  const chosen = reactions.flatMap(({ emoji }) => emoji ?? []);
  for (const emoji of new Set([...EMOJI, ...Object.keys(totals), ...chosen])) {
    const gained = reactions.filter((reaction) => reaction.emoji === emoji).length;
    const lost = reactions.filter(({ counted }) => counted === emoji).length;
    const total = (totals[emoji] ?? 0) + gained - lost;
    if (total > 0) next[emoji] = total;
  }
  return next;
}
