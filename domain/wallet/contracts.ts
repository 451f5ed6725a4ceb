// Server actions for the wallet.
import { z } from 'zod';
import { personSchema } from '../account/profile';
import { sixDigitsSchema } from '../account/sixDigits';
import type { Contracts } from '../contract';
import { idSchema } from '../ids';
import { typedInput } from '../validation';
import { giftTargetSchema } from './gift';
import { holdSchema } from './hold';
import { ledgerEntrySchema } from './ledger';
import { memberCodeSchema } from './memberCode';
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
  'wallet.sendGift': {
    /** `priceIqd` is the price that the member was shown. */
    input: authorisationSchema.extend({
      giftId: idSchema,
      priceIqd: z.number(),
      target: giftTargetSchema,
    }),
    output: ledgerEntrySchema,
  },
  'wallet.withdraw': {
    input: authorisationSchema.extend({ amountIqd: z.number() }),
    output: holdSchema,
  },
  'wallet.cancelWithdrawal': {
    input: z.strictObject({ holdId: idSchema }),
    output: holdSchema,
  },
  'wallet.findMember': {
    input: z.strictObject({ memberCode: memberCodeSchema }),
    output: personSchema,
  },
  'wallet.settle': {
    input: authorisationSchema.pick({ idempotencyKey: true }),
    output: z.object({ outcome: outcomeSchema }),
  },
} satisfies Contracts;
