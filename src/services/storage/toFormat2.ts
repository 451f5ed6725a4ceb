// Turns what format 1 stored on the device into format 2.
import { z } from 'zod';
import type { KeyValueStorage } from '@/types/device';
import { chatRowsInFormat2 } from './chatsToFormat2';
import { openRows, type Rows } from './rows';

const CACHED_TABLE = /^(members\/[^/]+\/)cache\/(?:myReactions|settings)\/\d+$/;

const unsentReactionSchema = z.object({
  conversationId: z.string(),
  messageId: z.string(),
  emoji: z.string().nullable(),
  isUnsent: z.literal(true),
});
const settingsSchema = z.looseObject({
  hiddenIds: z.array(z.string()),
  unsent: z.array(z.string()),
});

function mutationsIn(id: string, cached: unknown): [key: string, row: object][] {
  const reaction = unsentReactionSchema.safeParse(cached).data;
  if (reaction) return [[`reactions/${id}`, reaction]];

  const settings = settingsSchema.safeParse(cached).data;
  return (settings?.unsent ?? []).flatMap((field): [string, object][] =>
    field === 'hiddenIds'
      ? (settings?.hiddenIds ?? []).map((messageId) => [
          `hiddenMessages/${id}/${messageId}`,
          { chatId: id, messageId },
        ])
      : [[`chatSettings/${id}/${field}`, { chatId: id, field, value: settings?.[field] }]],
  );
}

/** Format 1 kept unsent reactions and chat settings in the cache. They move to the mutation queue. */
async function mutationRows(rows: Rows): Promise<[string, string][]> {
  const keys = (await rows.listKeys()).filter((key) => CACHED_TABLE.test(key));
  const shards = await rows.readMany(keys, z.record(z.string(), z.unknown()));
  return [...shards].flatMap(([shardKey, shard]) =>
    Object.entries(shard)
      .flatMap(([id, cached]) => mutationsIn(id, cached))
      .map(([key, row]): [string, string] => [
        `${shardKey.replace(CACHED_TABLE, '$1')}vault/${key}`,
        JSON.stringify(row),
      ]),
  );
}

export async function toFormat2(storage: KeyValueStorage): Promise<void> {
  const rows = openRows(storage, '');
  const changed = [...(await mutationRows(rows)), ...(await chatRowsInFormat2(rows))];
  if (changed.length > 0 && !(await rows.writeJson(changed)))
    throw new Error('Device storage is full');
}
