// A suspension. It ends by itself, because every check compares its end with the time.
import { z } from 'zod';
import { DAY_MS, storedInstant, type Instant } from '../time';
import { reportReasonSchema } from './reason';

export const termSchema = z.enum(['day', 'week', 'permanent']);
export type Term = z.infer<typeof termSchema>;

const TERMS_MS: Record<Term, number> = { day: DAY_MS, week: 7 * DAY_MS, permanent: Infinity };

export const suspensionSchema = z.object({
  reason: reportReasonSchema.default('other'),
  since: storedInstant.default(0),
  /** Null when it is permanent. */
  until: storedInstant.nullable(),
});
export type Suspension = z.infer<typeof suspensionSchema>;

export const sentenceSchema = z.strictObject({ term: termSchema, reason: reportReasonSchema });
export type Sentence = z.infer<typeof sentenceSchema>;

/** A light sentence in a second case never shortens a heavier one. */
export function sentenced(
  current: Suspension | null,
  { term, reason }: Sentence,
  now: Instant,
): Suspension {
  const endsAt = now + TERMS_MS[term];
  if (current && (current.until ?? Infinity) > endsAt) return current;
  return { reason, since: now, until: Number.isFinite(endsAt) ? endsAt : null };
}
