// Server actions for chats. Messages, cursors and reactions are written under the rules.
import { z } from 'zod';
import type { Contracts } from '../contract';
import { idSchema } from '../ids';
import { chatIdSchema } from './conversation';
import { TIMERS_SECONDS } from './timer';

export const chatContracts = {
  'chats.startDirect': {
    input: z.strictObject({ userId: idSchema }),
    output: z.null(),
  },
  'chats.setReadReceipts': {
    input: z.strictObject({ hidesReadReceipts: z.boolean() }),
    output: z.null(),
  },
  'chats.setTimer': {
    input: z.strictObject({
      chatId: chatIdSchema,
      timerSeconds: z.int().pipe(z.literal(TIMERS_SECONDS)).nullable(),
    }),
    output: z.null(),
  },
  'chats.tellTime': { input: z.strictObject({}), output: z.null() },
} satisfies Contracts;
