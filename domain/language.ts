// The languages that Istikan speaks.
import { z } from 'zod';
import type { Direction } from './text';

export const LANGUAGES = ['ar', 'ckb', 'en'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export function directionOfLanguage(language: Language): Direction {
  return language === 'en' ? 'ltr' : 'rtl';
}

/** The first of the device's languages that we speak, else Arabic. */
export function pickLanguage(deviceTags: readonly string[]): Language {
  for (const tag of deviceTags) {
    const code = tag.toLowerCase().split(/[-_]/)[0];
    const language = languageSchema.safeParse(code === 'ku' ? 'ckb' : code).data;
    if (language) return language;
  }
  return 'ar';
}
