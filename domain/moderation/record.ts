// What a moderator is told about a member: never their number, e-mail address or birth date.
import { z } from 'zod';
import { reportReasonSchema } from './reason';
import { reportTargetSchema } from './report';
import { suspensionSchema, termSchema } from './suspension';

export const MODERATOR_ACTIONS = ['dismiss', 'remove', 'suspend', 'lift'] as const;
export type ModeratorAction = (typeof MODERATOR_ACTIONS)[number];

export const recordEntrySchema = z.object({
  id: z.string(),
  action: z.enum(MODERATOR_ACTIONS),
  at: z.number(),
  moderatorId: z.string(),
  target: reportTargetSchema.optional(),
  term: termSchema.optional(),
  reason: reportReasonSchema.optional(),
});
export type RecordEntry = z.infer<typeof recordEntrySchema>;

export const memberRecordSchema = z.object({
  joinedAt: z.number(),
  isMinor: z.boolean(),
  /** Null unless one is in force. */
  suspension: suspensionSchema.nullable(),
  openCaseCount: z.int(),
  /** The newest first. */
  entries: z.array(recordEntrySchema),
});
