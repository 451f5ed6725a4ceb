// The app's link to its Firebase project.
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { initializeFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import { REGION } from '@domain/api';

export interface Backend {
  auth: Auth;
  functions: Functions;
  /** A new instance for each member, so that no cached document or pending write outlives them. */
  openFirestore(): Firestore;
}

export function createBackend(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): Backend {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    functions: getFunctions(app, REGION),
    openFirestore: () => initializeFirestore(app, {}),
  };
}
