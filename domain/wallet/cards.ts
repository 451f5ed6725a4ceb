// The messages that show money in a chat. Only the server writes them. Each is a copy of a ledger
// entry, a bill, a sulfa or a hold, which has the card's id and outlives it.
import { z } from 'zod';
import { sulfaSchema } from '../sulfa/sulfa';
import { billSchema } from './bill';
import { eidiyaSchema } from './eidiya';
import { returnRequestSchema } from './ledger';

export const moneyCardSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('payment'),
    amountIqd: z.int(),
    text: z.string(),
    /** A `returned` payment went back, in a later one that is its `return`. */
    state: z.enum(['paid', 'returned', 'return']),
    returnRequest: returnRequestSchema.optional(),
  }),
  z.object({ kind: z.literal('bill'), bill: billSchema }),
  z.object({ kind: z.literal('sulfa'), sulfa: sulfaSchema }),
  eidiyaSchema.extend({ text: z.string() }),
]);
export type MoneyCard = z.infer<typeof moneyCardSchema>;
