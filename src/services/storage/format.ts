// The layout of device storage, and its version.
import { z } from 'zod';
import type { KeyValueStorage } from '@/types/device';
import { openRows } from './rows';
import { toFormat2 } from './toFormat2';

export const DEVICE_PREFIX = 'device/';

export function memberPrefix(userId: string, part: '' | 'cache/' | 'vault/' = ''): string {
  return `members/${userId}/${part}`;
}

export type Migration = (storage: KeyValueStorage) => Promise<void>;

/** The first entry turns format 1 into format 2. Each must be safe to run twice. */
const MIGRATIONS: Migration[] = [toFormat2];
const VERSION_KEY = 'format';

export async function upgradeStorage(
  storage: KeyValueStorage,
  migrations = MIGRATIONS,
): Promise<void> {
  const rows = openRows(storage, DEVICE_PREFIX);
  const current = migrations.length + 1;
  const stored = await rows.read(VERSION_KEY, z.int());
  if (stored === null) {
    await rows.write(VERSION_KEY, current);
    return;
  }
  if (stored > current) throw new Error('Device storage was written by a newer Istikan');

  for (const [index, migrate] of migrations.slice(stored - 1).entries()) {
    await migrate(storage);
    await rows.write(VERSION_KEY, stored + index + 1);
  }
}
