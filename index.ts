// Release entry of the app: real adapters, from the operator's settings.
import { registerRootComponent } from 'expo';
import { getReactNativePersistence } from 'firebase/auth';
import { createElement } from 'react';
import { readSettings } from '@/config/settings';
import { startCrashReports } from '@/native/crashReports';
import { createPhoneDevice } from '@/native/phoneDevice';
import { createAppServices } from '@/services/appServices';
import { createBackend } from '@/services/core/backend';
import { App } from './App';

// Expo puts in each value only where its name is written out in full.
const settings = readSettings({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_LINKS_URL: process.env.EXPO_PUBLIC_LINKS_URL,
  EXPO_PUBLIC_SENTRY_DSN: process.env.EXPO_PUBLIC_SENTRY_DSN,
  EXPO_PUBLIC_SUPPORT_URL: process.env.EXPO_PUBLIC_SUPPORT_URL,
  EXPO_PUBLIC_TERMS_URL: process.env.EXPO_PUBLIC_TERMS_URL,
  EXPO_PUBLIC_PRIVACY_URL: process.env.EXPO_PUBLIC_PRIVACY_URL,
});
const device = createPhoneDevice(startCrashReports(settings.sentryDsn), settings.linksUrl);
const services = createAppServices({ ...device, support: settings.support }, () =>
  createBackend(settings.firebase, getReactNativePersistence(device.secureStore)),
);

registerRootComponent(() => createElement(App, { services }));
