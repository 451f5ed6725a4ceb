// Server actions for agents.
import { z } from 'zod';
import { sixDigitsSchema } from '../account/sixDigits';
import type { Contracts } from '../contract';
import { idSchema } from '../ids';
import { authorisationSchema } from '../wallet/contracts';
import { ledgerEntrySchema } from '../wallet/ledger';
import { memberCodeSchema } from '../wallet/memberCode';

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
} satisfies Contracts;
