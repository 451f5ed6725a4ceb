// A call as it is kept, and the line that it leaves in the chat.
import { z } from 'zod';
import { openEnum } from '../builds';
import { SECOND_MS, storedInstant } from '../time';

/** firestore.rules holds the same limit. */
export const RING_MS = 45 * SECOND_MS;

export const callKindSchema = z.enum(['audio', 'video']);
export type CallKind = z.infer<typeof callKindSchema>;

export const endingSchema = z.enum([
  'busy',
  'cancelled',
  'declined',
  'dropped',
  'failed',
  'hung-up',
  // Both called at once, and this call gave way to the other.
  'merged',
  'unanswered',
]);
export type Ending = z.infer<typeof endingSchema>;

export const LIVE_STATES = ['ringing', 'active'] as const;
const finalStateSchema = z.enum(['ended', 'missed', 'declined']);
export type FinalState = z.infer<typeof finalStateSchema>;

export const callRecordSchema = z.object({
  id: z.string(),
  callerId: z.string(),
  calleeId: z.string(),
  media: callKindSchema,
  state: z.enum([...LIVE_STATES, ...finalStateSchema.options]),
  ending: openEnum(endingSchema, 'hung-up').nullable(),
  createdAt: storedInstant,
  /** Null unless the two were connected. */
  startedAt: storedInstant.nullable(),
  endedAt: storedInstant.nullable(),
});
export type CallRecord = z.infer<typeof callRecordSchema>;

/** Its sender is the caller. */
export const callContentSchema = z.object({
  kind: z.literal('call'),
  media: callKindSchema,
  state: finalStateSchema,
  ending: callRecordSchema.shape.ending.optional(),
  durationMs: z.number().nullable(),
});

export function durationOf({
  startedAt,
  endedAt,
}: Pick<CallRecord, 'startedAt' | 'endedAt'>): number | null {
  return startedAt === null || endedAt === null ? null : Math.round(endedAt - startedAt);
}
