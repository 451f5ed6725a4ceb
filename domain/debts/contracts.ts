// Server actions for the debt book. None moves money: `wallet.payDebt` does.
import { z } from 'zod';
import { chosenAtSchema } from '../choice';
import type { Contracts } from '../contract';
import { idSchema } from '../ids';
import { typedInput } from '../validation';
import { parseNote } from '../wallet/note';
import { lineIdSchema } from './line';
import { monthSchema, previewSchema, quantitySchema } from './monthlyBills';
import { debtPageSchema, parseCustomerName } from './page';

const ownPageSchema = z.strictObject({ pageId: idSchema });
const pageRefSchema = ownPageSchema.extend({ keeperId: idSchema });

export const debtContracts = {
  'debts.savePage': {
    input: ownPageSchema.extend({
      name: typedInput(parseCustomerName),
      quantity: quantitySchema,
      isRemoved: z.boolean().default(false),
      chosenAt: chosenAtSchema,
    }),
    output: debtPageSchema,
  },
  'debts.addLine': {
    input: ownPageSchema.extend({
      lineId: idSchema,
      kind: z.enum(['took', 'cash']),
      amountIqd: z.number(),
      note: typedInput(parseNote),
      chosenAt: chosenAtSchema,
    }),
    output: debtPageSchema,
  },
  'debts.answerLine': {
    input: ownPageSchema.extend({ lineId: lineIdSchema, kind: z.enum(['correction', 'upheld']) }),
    output: debtPageSchema,
  },
  'debts.dispute': {
    input: pageRefSchema.extend({ lineId: lineIdSchema }),
    output: debtPageSchema,
  },
  'debts.invite': { input: ownPageSchema.extend({ customerId: idSchema }), output: debtPageSchema },
  'debts.accept': { input: pageRefSchema, output: debtPageSchema },
  /** By either side. It also declines or withdraws an offer. */
  'debts.unlink': { input: pageRefSchema, output: debtPageSchema },
  'debts.remind': { input: ownPageSchema, output: debtPageSchema },
  'debts.billMonth': {
    input: z.strictObject({ month: monthSchema, unitPriceIqd: z.number(), preview: previewSchema }),
    output: z.null(),
  },
} satisfies Contracts;
