// Server actions for the wallet.
import { z } from 'zod';
import { personSchema } from '../account/profile';
import { sixDigitsSchema } from '../account/sixDigits';
import { chatIdSchema } from '../chats/conversation';
import type { Contracts } from '../contract';
import { idSchema } from '../ids';
import { pageCursorSchema } from '../page';
import { typedInput } from '../validation';
import { billChangeSchema, billSchema, billTermsSchema } from './bill';
import { giftTargetSchema } from './gift';
import { eidiyaHoldSchema, withdrawalSchema } from './hold';
import { ledgerEntrySchema } from './ledger';
import { memberCodeSchema } from './memberCode';
import { parseNote } from './note';
import { outcomeSchema } from './operation';
import { datesSchema, statementRowSchema } from './statement';
import { tiersSchema } from './tiers';

/** What every action that moves money carries. */
export const authorisationSchema = z.strictObject({
  idempotencyKey: idSchema,
  pin: sixDigitsSchema,
});

const transferSchema = z.strictObject({
  payeeId: idSchema,
  amountIqd: z.number(),
  note: typedInput(parseNote),
  opensChat: z.boolean().optional(),
  /** The payer found the payee by their code. */
  isScanned: z.boolean().optional(),
});
export type TransferDetails = z.infer<typeof transferSchema>;

export const walletContracts = {
  'wallet.transfer': {
    /** With `opensChat`, two people who have no chat yet get one for the receipt's card. */
    input: authorisationSchema.extend(transferSchema.shape),
    output: ledgerEntrySchema,
  },
  'wallet.returnPayment': {
    input: authorisationSchema.extend({ refId: idSchema, payeeId: idSchema }),
    output: ledgerEntrySchema,
  },
  'wallet.askForReturn': { input: z.strictObject({ refId: idSchema }), output: z.null() },
  'wallet.declineReturn': { input: z.strictObject({ refId: idSchema }), output: z.null() },
  'wallet.approveReversal': {
    input: authorisationSchema.extend({ refId: idSchema, payeeId: idSchema }),
    output: ledgerEntrySchema,
  },
  'wallet.declineReversal': { input: z.strictObject({ refId: idSchema }), output: z.null() },
  'wallet.getTiers': { input: z.strictObject({}), output: tiersSchema },
  'wallet.checkPayee': {
    input: z.strictObject({ payeeId: idSchema }),
    output: z.object({ isFirstPayment: z.boolean(), isNewMember: z.boolean() }),
  },
  'wallet.freeze': { input: z.strictObject({}), output: z.null() },
  'wallet.unfreeze': { input: authorisationSchema.pick({ pin: true }), output: z.null() },
  'wallet.sendBill': {
    input: z.strictObject({
      idempotencyKey: idSchema,
      chatId: chatIdSchema,
      terms: billTermsSchema,
      note: typedInput(parseNote),
    }),
    output: billSchema,
  },
  'wallet.payBill': {
    input: authorisationSchema.extend({
      billId: idSchema,
      payeeId: idSchema,
      amountIqd: z.number(),
    }),
    output: ledgerEntrySchema,
  },
  'wallet.payDebt': {
    input: authorisationSchema.extend({
      pageId: idSchema,
      payeeId: idSchema,
      amountIqd: z.number(),
    }),
    output: ledgerEntrySchema,
  },
  'wallet.readStatement': {
    input: z.strictObject({
      kind: z.enum(['wallet', 'float']),
      dates: datesSchema,
      after: pageCursorSchema.nullable(),
    }),
    output: z.object({
      openingIqd: z.int(),
      rows: z.array(statementRowSchema),
      next: pageCursorSchema.nullable(),
    }),
  },
  'wallet.changeBill': {
    input: z.strictObject({ billId: idSchema, change: billChangeSchema }),
    output: z.null(),
  },
  'wallet.sendEidiya': {
    input: authorisationSchema.extend({
      chatId: chatIdSchema,
      shareIqd: z.number(),
      shareCount: z.number(),
      greeting: typedInput(parseNote),
    }),
    output: eidiyaHoldSchema,
  },
  'wallet.openEidiya': {
    input: z.strictObject({ holdId: idSchema }),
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
    output: withdrawalSchema,
  },
  'wallet.cancelWithdrawal': {
    input: z.strictObject({ holdId: idSchema }),
    output: withdrawalSchema,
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
