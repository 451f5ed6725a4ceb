// A verified cash point, as members see it. Its float is kept apart, where they cannot.
import { z } from 'zod';

export const agentSchema = z.object({
  name: z.string(),
  governorate: z.string(),
  lat: z.number(),
  lng: z.number(),
  active: z.boolean(),
});
export type Agent = z.infer<typeof agentSchema>;
