// The panel's side of the dev server.
import { reloadAppAsync } from 'expo';
import { signInWithCustomToken } from 'firebase/auth';
import type { AppServices } from '@/services/appServices';
import type { Backend } from '@/services/core/backend';
import type { DevServerState } from '../devServerState';

const DAYS_KEY = 'dev/daysPassed';

export interface DevServerClient {
  readState(): Promise<DevServerState>;
  signInAs(phone: string): Promise<void>;
  passADay(): Promise<void>;
}

export function createDevServerClient(
  devServerUrl: string,
  { device, session }: AppServices,
  getBackend: () => Backend,
): DevServerClient {
  const { storage } = device;
  let daysSeen: string | null | undefined;

  async function ask<Answer>(method: 'GET' | 'POST', path: string): Promise<Answer> {
    const reply = await fetch(devServerUrl + path, { method });
    if (!reply.ok) throw new Error(`The dev server answered ${reply.status} to ${path}`);
    return reply.json() as Promise<Answer>;
  }

  // Passing a day moves the server's timestamps, which leaves every cached copy of them wrong.
  async function dropCacheIfTimeMoved(daysPassed: string): Promise<void> {
    daysSeen ??= (await storage.multiGet([DAYS_KEY]))[0]?.[1] ?? daysPassed;
    await storage.multiSet([[DAYS_KEY, daysPassed]]);
    if (daysSeen === daysPassed) return;
    session.store.getState().member?.close();
    await storage.multiRemove(
      (await storage.getAllKeys()).filter((key) => key.includes('/cache/')),
    );
    await reloadAppAsync();
  }

  return {
    async readState() {
      const state = await ask<DevServerState>('GET', '/state');
      await dropCacheIfTimeMoved(String(state.daysPassed));
      return state;
    },
    async signInAs(phone) {
      const { token } = await ask<{ token: string }>(
        'POST',
        `/sign-in/${encodeURIComponent(phone)}`,
      );
      await signInWithCustomToken(getBackend().auth, token);
    },
    passADay: () => ask('POST', '/pass-a-day'),
  };
}
