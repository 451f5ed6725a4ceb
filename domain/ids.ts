// Ids become path segments, so their alphabet is closed.
import { z } from 'zod';

/** No underscore: it joins two user ids into the id of their chat. */
export const idSchema = z
  .string()
  .regex(/^[A-Za-z0-9-]{1,64}$/)
  // Ids are also keys of maps, where "constructor" seems always to be there already.
  .refine((id) => !(id in Object.prototype));
