// Server actions for agents.
import { z } from 'zod';
import { sixDigitsSchema } from '../account/sixDigits';
import type { Contracts } from '../contract';
import { idSchema } from '../ids';
import { typedInput } from '../validation';
import { authorisationSchema } from '../wallet/contracts';
import { ledgerEntrySchema } from '../wallet/ledger';
import { memberCodeSchema } from '../wallet/memberCode';
import { parseCardNumber } from './identityCard';

const topUpSchema = z.strictObject({ memberId: idSchema, amountIqd: z.number() });
export type TopUpDetails = z.infer<typeof topUpSchema>;

const cashOutSchema = topUpSchema.extend({ holdId: idSchema });
export type CashOutDetails = z.infer<typeof cashOutSchema>;

export const agentContracts = {
  'agents.topUp': {
    input: authorisationSchema.extend(topUpSchema.shape),
    output: ledgerEntrySchema,
  },
  'agents.findWithdrawal': {
    input: z.strictObject({ memberCode: memberCodeSchema, code: sixDigitsSchema }),
    output: cashOutSchema,
  },
  'agents.cashOut': {
    input: authorisationSchema.extend(cashOutSchema.shape),
    output: ledgerEntrySchema,
  },
  'agents.askToReverse': { input: z.strictObject({ refId: idSchema }), output: z.null() },
  'agents.checkIdentity': {
    input: z.strictObject({
      memberId: idSchema,
      cardNumber: typedInput(parseCardNumber),
      pin: sixDigitsSchema,
    }),
    output: z.null(),
  },
} satisfies Contracts;
