// A case gathers the reports on one thing, with a copy of it, until a moderator closes it.
import { z } from 'zod';
import { DAY_MS, storedInstant } from '../time';
import { reportReasonSchema, reportTargetSchema } from './report';

export const CASE_RETENTION_MS = 90 * DAY_MS;

/** The server's copy of what was reported. */
export const exhibitSchema = z.object({
  text: z.string(),
  mediaKeys: z.array(z.string()),
  /** Whatever else that kind of thing needs to be shown as it was. */
  detail: z.unknown().optional(),
});
export type Exhibit = z.infer<typeof exhibitSchema>;

export const caseSchema = z.object({
  id: z.string(),
  target: reportTargetSchema,
  /** Who answers for it. */
  authorId: z.string(),
  excerpt: z.string(),
  /** How many reports gave each reason. */
  reasons: z.partialRecord(reportReasonSchema, z.int()),
  /** Its author or one of its reporters is under 18. */
  involvesMinor: z.boolean(),
  state: z.enum(['open', 'dismissed', 'actioned']),
  openedAt: storedInstant,
});
export type ModerationCase = z.infer<typeof caseSchema>;
