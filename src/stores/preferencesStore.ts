// Choices that belong to the device rather than to a member.
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { languageSchema } from '@domain/language';
import { mediaKindSchema, SMALL_KINDS } from '@domain/media/file';
import { BACKDROP_NAMES, THEME_CHOICES } from '@/config/palette';
import { DIGIT_STYLES } from '@/i18n/numbers';

export const preferencesSchema = z.object({
  /** Null follows the device. */
  language: languageSchema.nullable().catch(null),
  theme: z.enum(THEME_CHOICES).catch('system'),
  backdrop: z.enum(BACKDROP_NAMES).catch('sky'),
  showsPreviews: z.boolean().default(true),
  staysConnected: z.boolean().default(true),
  hasReadDeliveryNotice: z.boolean().default(false),
  savesData: z.boolean().default(false),
  /** What a chat downloads by itself on mobile data. */
  autoDownloads: z.array(mediaKindSchema).catch(SMALL_KINDS),
  recentEmoji: z.array(z.string()).catch([]),
  /** In Arabic and Sorani. */
  digits: z.enum(DIGIT_STYLES).catch('arabic'),
  hidesBalance: z.boolean().default(false),
  hidesMailAdvice: z.boolean().default(false),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export function createPreferencesStore(): StoreApi<Preferences> {
  return createStore<Preferences>(() => ({
    language: null,
    theme: 'system',
    backdrop: 'sky',
    showsPreviews: true,
    staysConnected: true,
    hasReadDeliveryNotice: false,
    savesData: false,
    autoDownloads: SMALL_KINDS,
    recentEmoji: [],
    digits: 'arabic',
    hidesBalance: false,
    hidesMailAdvice: false,
  }));
}
