// A message that points at something published. It holds no copy, so a block or a deletion
// empties it.
import { z } from 'zod';
import { PIECE_KINDS } from '../engagement/piece';
import { idSchema } from '../ids';

export const CARD_KINDS = [...PIECE_KINDS, 'status'] as const;
export type CardKind = (typeof CARD_KINDS)[number];

export const cardSubjectSchema = z.object({ kind: z.enum(CARD_KINDS), id: idSchema });
export type CardSubject = z.infer<typeof cardSubjectSchema>;

export const cardContentSchema = z.object({
  kind: z.literal('card'),
  subject: cardSubjectSchema,
  /** What the sender says about it, if anything. */
  text: z.string(),
});
