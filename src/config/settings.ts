// The app's settings, checked by `npm run build` and again at start.
import { z } from 'zod';
import type { SupportLinks } from '@/types/device';

const required = z.string('is not set').trim().min(1, 'is not set');
const optionalUrl = (protocol: RegExp): z.ZodType<string | undefined> =>
  z.url({ protocol }).or(z.literal('')).optional();

const settingsSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: required,
  EXPO_PUBLIC_FIREBASE_APP_ID: required,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: required,
  EXPO_PUBLIC_SENTRY_DSN: optionalUrl(/^https$/),
  EXPO_PUBLIC_SUPPORT_URL: optionalUrl(/^(https|mailto|tel)$/),
  EXPO_PUBLIC_TERMS_URL: optionalUrl(/^https$/),
  EXPO_PUBLIC_PRIVACY_URL: optionalUrl(/^https$/),
});

export interface Settings {
  firebase: { apiKey: string; appId: string; projectId: string };
  sentryDsn: string | null;
  support: SupportLinks;
}

export function readSettings(values: Record<string, string | undefined>): Settings {
  const { data, error } = settingsSchema.safeParse(values);
  if (error)
    throw new Error(
      `Check the settings in .env, which .env.example explains:\n${z.prettifyError(error)}`,
    );
  return {
    firebase: {
      apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
      appId: data.EXPO_PUBLIC_FIREBASE_APP_ID,
      projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    },
    sentryDsn: data.EXPO_PUBLIC_SENTRY_DSN || null,
    support: {
      contact: data.EXPO_PUBLIC_SUPPORT_URL,
      terms: data.EXPO_PUBLIC_TERMS_URL,
      privacy: data.EXPO_PUBLIC_PRIVACY_URL,
    },
  };
}
