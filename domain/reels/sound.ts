// A sound of the library, which the operator keeps.
import { z } from 'zod';
import { idSchema } from '../ids';

export const soundCreditSchema = z.object({
  id: idSchema,
  title: z.string().min(1).max(60),
  artist: z.string().min(1).max(60),
});
export type SoundCredit = z.infer<typeof soundCreditSchema>;

export const librarySoundSchema = soundCreditSchema.extend({
  audioKey: z.string(),
  durationS: z.int(),
  /** False once it is withdrawn. Reels that already have it keep it. */
  isOffered: z.boolean(),
});
export type LibrarySound = z.infer<typeof librarySoundSchema>;
