// Server actions for calls. Ringing, answering and signalling are written under the rules.
import { z } from 'zod';
import type { Contracts } from '../contract';
import { idSchema } from '../ids';

const iceServerSchema = z.object({
  urls: z.array(z.string()),
  username: z.string().optional(),
  credential: z.string().optional(),
});
export type IceServer = z.infer<typeof iceServerSchema>;

export const callContracts = {
  'calls.getIceServers': { input: z.strictObject({}), output: z.array(iceServerSchema) },
  'calls.record': { input: z.strictObject({ callId: idSchema }), output: z.null() },
} satisfies Contracts;
