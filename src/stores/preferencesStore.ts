// Choices that belong to the device rather than to a member.
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { languageSchema } from '@domain/language';
import { BACKDROP_NAMES, THEME_CHOICES } from '@/config/palette';

export const preferencesSchema = z.object({
  /** Null follows the device. */
  language: languageSchema.nullable().catch(null),
  theme: z.enum(THEME_CHOICES).catch('system'),
  backdrop: z.enum(BACKDROP_NAMES).catch('sky'),
  showsPreviews: z.boolean().default(true),
  staysConnected: z.boolean().default(true),
  hasReadDeliveryNotice: z.boolean().default(false),
  savesData: z.boolean().default(false),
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
  }));
}
