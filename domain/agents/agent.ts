// A verified cash point, as members see it. Its float is kept apart, where they cannot.
import { z } from 'zod';
import { governorateSchema } from './governorates';
import { hoursSchema } from './hours';

export const cashPointSchema = z.object({
  name: z.string().min(1).max(60),
  address: z.string().min(1).max(160),
  governorate: governorateSchema,
  // Iraq's bounds, which also catch a latitude and longitude given the wrong way round.
  lat: z.number().min(29).max(37.5),
  lng: z.number().min(38.7).max(48.7),
  hours: hoursSchema,
});
export type CashPoint = z.infer<typeof cashPointSchema>;

export const agentSchema = cashPointSchema.extend({ userId: z.string(), active: z.boolean() });
export type Agent = z.infer<typeof agentSchema>;
