// A message that passes on a person. A member is only pointed at, so their deletion empties it.
import { z } from 'zod';
import { idSchema } from '../ids';

export const contactCardSchema = z.object({
  kind: z.literal('contact'),
  contact: z.union([
    z.object({ userId: idSchema }),
    z.object({ name: z.string(), number: z.string() }),
  ]),
});
