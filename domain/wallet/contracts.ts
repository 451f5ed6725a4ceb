// Server actions for the wallet.
import { z } from 'zod';
import { sixDigitsSchema } from '../account/sixDigits';
import type { Contracts } from '../contract';
import { idSchema } from '../ids';
import { typedInput } from '../validation';
import { ledgerEntrySchema } from './ledger';
import { parseNote } from './note';
import { outcomeSchema } from './operation';

/** What every action that moves money carries. */
export const authorisationSchema = z.strictObject({
  idempotencyKey: idSchema,
  pin: sixDigitsSchema,
});

const transferSchema = z.strictObject({
  payeeId: idSchema,
  amountIqd: z.number(),
  note: typedInput(parseNote),
});
export type TransferDetails = z.infer<typeof transferSchema>;

export const walletContracts = {
  'wallet.transfer': {
    input: authorisationSchema.extend(transferSchema.shape),
    output: ledgerEntrySchema,
  },
  'wallet.settle': {
    input: authorisationSchema.pick({ idempotencyKey: true }),
    output: z.object({ outcome: outcomeSchema }),
  },
} satisfies Contracts;
