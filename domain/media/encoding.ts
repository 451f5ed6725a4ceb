// Slow work on a file. A request writes the document, a trigger does the work and deletes it, and
// its owner's phone listens for that.
import { z } from 'zod';
import { refusalCodeSchema } from '../refusals';
import { storedInstant } from '../time';

const taskSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['upload', 'reel', 'export']), id: z.string() }),
  z.object({ kind: z.literal('status'), id: z.string(), overlayKey: z.string() }),
]);
export type EncodingTask = z.infer<typeof taskSchema>;

export const encodingSchema = z.object({
  task: taskSchema,
  /** Why it failed. Null while it waits or runs. */
  refusal: z
    .object({ ok: z.literal(false), reason: refusalCodeSchema, retryAt: z.number().optional() })
    .nullable(),
  askedAt: storedInstant,
});
