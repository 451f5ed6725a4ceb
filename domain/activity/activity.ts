// Something that another person did and a member should hear of. Each area adds its own kinds.
import { z } from 'zod';
import { storedInstant } from '../time';
import { ledgerEntrySchema } from '../wallet/ledger';

const happeningSchema = z.object({ id: z.string(), actorId: z.string(), createdAt: storedInstant });

export const activitySchema = z.discriminatedUnion('kind', [
  happeningSchema.extend({ kind: z.literal('money'), entry: ledgerEntrySchema }),
]);
export type Activity = z.infer<typeof activitySchema>;
