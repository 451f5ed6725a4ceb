// What an idempotency key came to. One key has one outcome for ever.
import { z } from 'zod';
import { refusalCodeSchema } from '../refusals';
import { ledgerEntrySchema } from './ledger';

/** A receipt is the entry on the side of whoever made the movement. */
export const outcomeSchema = z.discriminatedUnion('ok', [
  z.object({ ok: z.literal(true), value: ledgerEntrySchema }),
  z.object({ ok: z.literal(false), reason: refusalCodeSchema, amountIqd: z.int().optional() }),
]);
export type Outcome = z.infer<typeof outcomeSchema>;

export const operationSchema = z.object({
  /** Null when the key was abandoned before its request arrived. */
  fingerprint: z.string().nullable(),
  outcome: outcomeSchema,
});
export type Operation = z.infer<typeof operationSchema>;
