// Old and new builds of the app use one server at the same time.
import { z } from 'zod';

/** Raise it with every release of the app. */
export const BUILD = 2;

/** The operator's setting. Older builds are refused. */
export const minimumBuildSchema = z.object({
  build: z.int(),
  /** Where members get a newer one. */
  updateUrl: z.string().nullable(),
});
export type MinimumBuild = z.infer<typeof minimumBuildSchema>;

/** For stored words to which a newer build may add. One that this build lacks reads as `fallback`. */
export function openEnum<Word extends string>(
  known: z.ZodType<Word, Word>,
  fallback: NoInfer<Word>,
): z.ZodType<Word, string> {
  return z.codec(z.string(), known, {
    decode: (word) => known.safeParse(word).data ?? fallback,
    encode: (word) => word,
  });
}
