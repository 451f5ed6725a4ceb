// What exists only on this device: unsent messages, drafts, a payment in doubt.
// It is written at once and never evicted.
import type { z } from 'zod';
import { DONE, refuse, type Result } from '@domain/result';
import { takeTurns } from '@/utils/takeTurns';
import type { Scope } from '../core/scope';
import type { Cache } from './cache';
import type { Rows } from './rows';

export interface DurableTable<Value> {
  readAll(): Promise<Map<string, Value>>;
  put(id: string, value: Value): Promise<Result>;
  remove(id: string): Promise<void>;
}

export interface DurableStore {
  table<Value>(name: string, schema: z.ZodType<Value>): DurableTable<Value>;
}

export function createDurableStore(rows: Rows, cache: Cache, scope: Scope): DurableStore {
  const inTurn = takeTurns();
  // Many tables are read together at the start, and share one listing.
  let listing: Promise<string[]> | null = null;
  const listKeys = (): Promise<string[]> =>
    (listing ??= rows.listKeys().finally(() => (listing = null)));

  async function write(key: string, value: unknown): Promise<Result> {
    do {
      if (scope.isClosed()) return refuse('signed-out');
      if (await rows.write(key, value)) return DONE;
    } while (await cache.makeRoom());
    return refuse('storage-full');
  }

  return {
    table(name, schema) {
      const prefix = `${name}/`;
      return {
        async readAll() {
          const keys = (await listKeys()).filter((key) => key.startsWith(prefix));
          const values = await rows.readMany(keys, schema);
          return new Map([...values].map(([key, value]) => [key.slice(prefix.length), value]));
        },
        put: (id, value) => inTurn(prefix + id, () => write(prefix + id, value)),
        remove: (id) => inTurn(prefix + id, () => rows.remove([prefix + id])),
      };
    },
  };
}
