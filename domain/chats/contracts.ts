// Server actions for chats. Messages and cursors are written directly, under the rules.
import { z } from 'zod';
import type { Contracts } from '../contract';
import { idSchema } from '../ids';

export const chatContracts = {
  'chats.startDirect': {
    input: z.strictObject({ userId: idSchema }),
    output: z.null(),
  },
} satisfies Contracts;
