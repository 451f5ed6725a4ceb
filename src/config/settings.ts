// The app's settings, checked by `npm run build` and again at start.
import { z } from 'zod';
import type { SupportLinks } from '@/types/device';

const required = z.string('is not set').trim().min(1, 'is not set');
const optionalUrl = (protocol: RegExp): z.ZodType<string | undefined> =>
  z.url({ protocol }).or(z.literal('')).optional();

/** Empty when it is not set. */
export const optionalSetting = (pattern: RegExp, help: string): z.ZodType<string> =>
  z
    .string()
    .trim()
    .refine((value) => value === '' || pattern.test(value), help)
    .default('');

const settingsSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: required,
  EXPO_PUBLIC_FIREBASE_APP_ID: required,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: required,
  // Phones look for the association files only at a site's root, on the standard port.
  EXPO_PUBLIC_LINKS_URL: optionalSetting(
    /^https:\/\/[a-z0-9-]+(\.[a-z0-9-]+)+\/?$/i,
    'must be an https address with no port or path',
  ),
  EXPO_PUBLIC_SENTRY_DSN: optionalUrl(/^https$/),
  EXPO_PUBLIC_SUPPORT_URL: optionalUrl(/^(https|mailto|tel)$/),
  EXPO_PUBLIC_TERMS_URL: optionalUrl(/^https$/),
  EXPO_PUBLIC_PRIVACY_URL: optionalUrl(/^https$/),
});

export type SettingValues = Record<string, string | undefined>;

export interface Settings {
  firebase: { apiKey: string; appId: string; projectId: string };
  linksUrl: string | null;
  sentryDsn: string | null;
  support: SupportLinks;
}

export function parseSettings<Parsed>(schema: z.ZodType<Parsed>, values: SettingValues): Parsed {
  const parsed = schema.safeParse(values);
  if (parsed.success) return parsed.data;
  throw new Error(
    `Check the settings in .env, which .env.example explains:\n${z.prettifyError(parsed.error)}`,
  );
}

export function readSettings(values: SettingValues): Settings {
  const data = parseSettings(settingsSchema, values);
  return {
    firebase: {
      apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
      appId: data.EXPO_PUBLIC_FIREBASE_APP_ID,
      projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    },
    linksUrl: data.EXPO_PUBLIC_LINKS_URL.toLowerCase().replace(/\/$/, '') || null,
    sentryDsn: data.EXPO_PUBLIC_SENTRY_DSN || null,
    support: {
      contact: data.EXPO_PUBLIC_SUPPORT_URL,
      terms: data.EXPO_PUBLIC_TERMS_URL,
      privacy: data.EXPO_PUBLIC_PRIVACY_URL,
    },
  };
}
