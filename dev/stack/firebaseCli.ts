// Runs the Firebase CLI with no account and no calls home.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { LOCAL_DIR } from './folders';

export function firebaseEnvironment(): NodeJS.ProcessEnv {
  const configHome = path.join(LOCAL_DIR, 'config');
  const store = path.join(configHome, 'configstore', 'firebase-tools.json');
  mkdirSync(path.dirname(store), { recursive: true });
  // The CLI fetches its message of the day unless it believes that it just has.
  writeFileSync(store, JSON.stringify({ motd: { fetched: Date.now() } }));
  return { ...process.env, XDG_CONFIG_HOME: configHome, NO_UPDATE_NOTIFIER: '1' };
}
