// What an idempotency key came to. One key has one outcome for ever.
import { z } from 'zod';
import { refusalCodeSchema } from '../refusals';
import { holdSchema } from './hold';
import { ledgerEntrySchema } from './ledger';

/** The entry on the side of whoever made the movement, or the hold if no money moved yet. */
const receiptSchema = z.union([ledgerEntrySchema, holdSchema]);
export type Receipt = z.infer<typeof receiptSchema>;

export const outcomeSchema = z.discriminatedUnion('ok', [
  z.object({ ok: z.literal(true), value: receiptSchema }),
  z.object({ ok: z.literal(false), reason: refusalCodeSchema, amountIqd: z.int().optional() }),
]);
export type Outcome = z.infer<typeof outcomeSchema>;

export const operationSchema = z.object({
  /** Null when the key was abandoned before its request arrived. */
  fingerprint: z.string().nullable(),
  outcome: outcomeSchema,
});
export type Operation = z.infer<typeof operationSchema>;
