// JSON rows in device storage, under one key prefix.
import type { z } from 'zod';
import type { KeyValueStorage } from '@/types/device';

export interface Rows {
  read<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null>;
  /** Leaves out rows that are missing or unreadable. */
  readMany<Value>(keys: string[], schema: z.ZodType<Value>): Promise<Map<string, Value>>;
  listKeys(): Promise<string[]>;
  /** False when the device refused, as it does when storage is full. */
  write(key: string, value: unknown): Promise<boolean>;
  writeJson(rows: [key: string, json: string][]): Promise<boolean>;
  remove(keys: string[]): Promise<void>;
  clear(): Promise<void>;
}

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

export function openRows(storage: KeyValueStorage, prefix: string, onDamage?: () => void): Rows {
  const fullKey = (key: string): string => prefix + key;

  const rows: Rows = {
    read: async (key, schema) => (await rows.readMany([key], schema)).get(key) ?? null,
    async readMany<Value>(keys: string[], schema: z.ZodType<Value>) {
      const values = new Map<string, Value>();
      for (const [key, json] of keys.length > 0 ? await storage.multiGet(keys.map(fullKey)) : []) {
        if (json === null) continue;
        const parsed = schema.safeParse(parseJson(json));
        if (parsed.success) values.set(key.slice(prefix.length), parsed.data);
        else onDamage?.();
      }
      return values;
    },
    async listKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
    write: (key, value) => rows.writeJson([[key, JSON.stringify(value)]]),
    writeJson: (entries) =>
      storage.multiSet(entries.map(([key, json]) => [fullKey(key), json])).then(
        () => true,
        () => false,
      ),
    async remove(keys) {
      if (keys.length > 0) await storage.multiRemove(keys.map(fullKey));
    },
    clear: async () => rows.remove(await rows.listKeys()),
  };
  return rows;
}
