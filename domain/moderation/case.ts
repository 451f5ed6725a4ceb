// A case gathers the reports on one thing, with a copy of it, until a moderator closes it.
import { sortBy, uniqBy } from 'es-toolkit/array';
import { sum } from 'es-toolkit/math';
import { z } from 'zod';
import { DAY_MS, storedInstant } from '../time';
import { REPORT_REASONS, reportReasonSchema, type ReportReason } from './reason';
import { reportTargetSchema } from './report';
import { sentenceSchema, termSchema } from './suspension';

export const CASE_RETENTION_MS = 90 * DAY_MS;

/** The server's copy of what was reported. */
export const exhibitSchema = z.object({
  text: z.string(),
  mediaKeys: z.array(z.string()),
  /** What an edited message said before, oldest first. */
  earlierTexts: z.array(z.string()).optional(),
  /** Whatever else that kind of thing needs to be shown as it was. */
  detail: z.unknown().optional(),
});
export type Exhibit = z.infer<typeof exhibitSchema>;

export const keptExhibitSchema = exhibitSchema.extend({ createdAt: storedInstant });
export type KeptExhibit = z.infer<typeof keptExhibitSchema>;

/** A reporter's own account. It does not say whose. */
export const statementSchema = z.object({
  reason: reportReasonSchema,
  words: z.string(),
  createdAt: storedInstant,
});
export type Statement = z.infer<typeof statementSchema>;

/** With no removal and no sentence, the case is dismissed. */
export const verdictSchema = z.strictObject({
  removesContent: z.boolean(),
  sentence: sentenceSchema.nullable(),
  /** Why it is removed, when no sentence says. */
  reason: reportReasonSchema.optional(),
});
export type Verdict = z.infer<typeof verdictSchema>;

const appealSchema = z.object({ words: z.string(), state: z.enum(['open', 'granted', 'refused']) });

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
  involvesBlackmail: z.boolean().optional(),
  state: z.enum(['open', 'dismissed', 'actioned']),
  openedAt: storedInstant,
  decision: z.object({ ...verdictSchema.shape, moderatorId: z.string() }).optional(),
  appeal: appealSchema.optional(),
});
export type ModerationCase = z.infer<typeof caseSchema>;

/** What an author is told of a decision against them. It names no reporter and no moderator. */
export const sanctionSchema = z.object({
  caseId: z.string(),
  decidedAt: z.number(),
  reason: reportReasonSchema,
  removed: z.object({ target: reportTargetSchema, excerpt: z.string() }).nullable(),
  term: termSchema.nullable(),
  appealState: appealSchema.shape.state.nullable(),
});
export type Sanction = z.infer<typeof sanctionSchema>;

/** Those that involve a minor or blackmail, then the rest. In each, the oldest first. */
export function inQueueOrder(cases: ModerationCase[]): ModerationCase[] {
  return sortBy(
    uniqBy(cases, ({ id }) => id),
    [
      ({ involvesMinor, involvesBlackmail }) => (involvesMinor || involvesBlackmail ? 0 : 1),
      'openedAt',
    ],
  );
}

export function reportCountOf({ reasons }: ModerationCase): number {
  return sum(Object.values(reasons));
}

/** The commonest first. */
export function reasonsByCount({ reasons }: ModerationCase): ReportReason[] {
  const countOf = (reason: ReportReason): number => reasons[reason] ?? 0;
  return REPORT_REASONS.filter(countOf).sort((one, other) => countOf(other) - countOf(one));
}

/** The one that its author is told. */
export function reasonGivenIn(decided: ModerationCase): ReportReason {
  const { sentence, reason } = decided.decision ?? {};
  return sentence?.reason ?? reason ?? reasonsByCount(decided)[0] ?? 'other';
}
