// Server actions for chats. Messages, cursors, reactions and votes are written under the rules.
import { z } from 'zod';
import { chosenAtSchema } from '../choice';
import type { Contracts } from '../contract';
import { idSchema } from '../ids';
import { typedInput } from '../validation';
import { chatIdSchema } from './conversation';
import { parseMessageCaption } from './message';
import { TIMERS_SECONDS } from './timer';

export const chatContracts = {
  'chats.startDirect': {
    input: z.strictObject({ userId: idSchema }),
    output: z.null(),
  },
  'chats.editMessage': {
    input: z.strictObject({
      chatId: chatIdSchema,
      messageId: idSchema,
      text: typedInput(parseMessageCaption),
      chosenAt: chosenAtSchema,
    }),
    output: z.null(),
  },
  'chats.pinMessage': {
    /** Null unpins. */
    input: z.strictObject({ chatId: chatIdSchema, messageId: idSchema.nullable() }),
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
