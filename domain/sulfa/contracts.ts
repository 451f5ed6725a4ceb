// Server actions for a sulfa. Its rounds are bills, which are paid and marked as any other.
import { z } from 'zod';
import { chatIdSchema } from '../chats/conversation';
import type { Contracts } from '../contract';
import { idSchema } from '../ids';
import { MAX_SULFA_MEMBERS, PERIODS, sulfaChangeSchema, sulfaSchema } from './sulfa';

export const sulfaContracts = {
  'sulfa.propose': {
    input: z.strictObject({
      idempotencyKey: idSchema,
      chatId: chatIdSchema,
      amountIqd: z.number(),
      period: z.enum(PERIODS),
      isDrawn: z.boolean(),
      memberIds: z.array(idSchema).max(MAX_SULFA_MEMBERS, 'sulfa-size'),
    }),
    output: sulfaSchema,
  },
  'sulfa.change': {
    input: z.strictObject({ sulfaId: idSchema, change: sulfaChangeSchema }),
    output: z.null(),
  },
  /** Reminds those who have not paid the member's own round. */
  'sulfa.remind': { input: z.strictObject({ sulfaId: idSchema }), output: z.null() },
} satisfies Contracts;
