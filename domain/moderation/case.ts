// A case gathers the reports on one thing, with a copy of it, until a moderator closes it.
import { sum } from 'es-toolkit/math';
import { z } from 'zod';
import { DAY_MS, storedInstant } from '../time';
import { REPORT_REASONS, reportReasonSchema, type ReportReason } from './reason';
import { reportTargetSchema } from './report';
import { sentenceSchema } from './suspension';

export const CASE_RETENTION_MS = 90 * DAY_MS;

/** The server's copy of what was reported. */
export const exhibitSchema = z.object({
  text: z.string(),
  mediaKeys: z.array(z.string()),
  /** Whatever else that kind of thing needs to be shown as it was. */
  detail: z.unknown().optional(),
});
export type Exhibit = z.infer<typeof exhibitSchema>;

export const keptExhibitSchema = exhibitSchema.extend({ createdAt: storedInstant });
export type KeptExhibit = z.infer<typeof keptExhibitSchema>;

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

/** With neither, the case is dismissed. */
export const verdictSchema = z.strictObject({
  removesContent: z.boolean(),
  sentence: sentenceSchema.nullable(),
});
export type Verdict = z.infer<typeof verdictSchema>;

export function reportCountOf({ reasons }: ModerationCase): number {
  return sum(Object.values(reasons));
}

/** The commonest first. */
export function reasonsByCount({ reasons }: ModerationCase): ReportReason[] {
  const countOf = (reason: ReportReason): number => reasons[reason] ?? 0;
  return REPORT_REASONS.filter(countOf).sort((one, other) => countOf(other) - countOf(one));
}
