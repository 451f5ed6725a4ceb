// Delivered and read are two forward-only marks per member, not a field on every message.
import { z } from 'zod';
import { storedInstant, type Instant } from '../time';
import type { MessageState } from './message';

export const marksSchema = z.object({ deliveredUpTo: storedInstant, readUpTo: storedInstant });
export type Marks = z.infer<typeof marksSchema>;

export const cursorSchema = marksSchema.extend({ conversationId: z.string(), userId: z.string() });
export type Cursor = z.infer<typeof cursorSchema>;

export const NO_MARKS: Marks = { deliveredUpTo: 0, readUpTo: 0 };

export function furthestMarks(one: Marks, other: Marks): Marks {
  return {
    deliveredUpTo: Math.max(one.deliveredUpTo, other.deliveredUpTo),
    readUpTo: Math.max(one.readUpTo, other.readUpTo),
  };
}

export function isAhead(marks: Marks, of: Marks): boolean {
  return marks.deliveredUpTo > of.deliveredUpTo || marks.readUpTo > of.readUpTo;
}

export function stateOfSent(createdAt: Instant, readersMarks: Marks): MessageState {
  if (createdAt <= readersMarks.readUpTo) return 'read';
  return createdAt <= readersMarks.deliveredUpTo ? 'delivered' : 'sent';
}
