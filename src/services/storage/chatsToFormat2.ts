// Format 1 had no gaps in a history, and a sync cursor for each group.
import { mapValues } from 'es-toolkit/object';
import { z } from 'zod';
import { typeOfChat } from '@domain/chats/conversation';
import { MINUTE_MS } from '@domain/time';
import type { Rows } from './rows';

const HISTORY = /^members\/[^/]+\/cache\/history\//;
const SUMMARIES = /^(members\/[^/]+\/cache\/)summaries\/\d+$/;
const SYNC_CURSOR = /^members\/[^/]+\/cache\/bookmarks\/messages/;
// Its sync cursors did not trail late commits. It read this far behind them instead.
const OVERLAP_MS = 2 * MINUTE_MS;

const historySchema = z.object({
  messages: z.array(z.looseObject({ id: z.string(), createdAt: z.number() })),
  reachedStart: z.boolean(),
});
const summariesSchema = z.record(z.string(), z.looseObject({ activeAt: z.number().default(0) }));

type Row = [key: string, json: string];

function withGaps({ messages, reachedStart }: z.infer<typeof historySchema>): object {
  const gaps = messages.slice(0, reachedStart ? 0 : 1).map(({ id, createdAt }) => ({
    after: { createdAt: 0, id: '~' },
    before: { createdAt, id },
  }));
  return { messages, gaps };
}

export async function chatRowsInFormat2(rows: Rows): Promise<Row[]> {
  const keys = await rows.listKeys();
  const read = <Value>(pattern: RegExp, schema: z.ZodType<Value>): Promise<Map<string, Value>> =>
    rows.readMany(
      keys.filter((key) => pattern.test(key)),
      schema,
    );
  const [histories, shards, cursors] = await Promise.all([
    read(HISTORY, historySchema),
    read(SUMMARIES, summariesSchema),
    read(SYNC_CURSOR, z.number()),
  ]);

  // With no message to end a gap at, a history says no more than having none does.
  const emptyKeys = [...histories]
    .filter(([, { messages, reachedStart }]) => messages.length === 0 && !reachedStart)
    .map(([key]) => key);
  await rows.remove(emptyKeys);

  const summaryRows = [...shards].map(([key, shard]): Row => {
    const summaries = mapValues(shard, (summary, id) => {
      const name = typeOfChat(id) === 'direct' ? 'messages' : `messages/${id}`;
      const cursor = cursors.get(key.replace(SUMMARIES, `$1bookmarks/${name}`)) ?? 0;
      // A row that was never filled has missed everything.
      const from = summary.activeAt === 0 ? 0 : Math.max(0, cursor - OVERLAP_MS);
      return { ...summary, missed: { from, to: null, heldUpTo: summary.activeAt, revision: 0 } };
    });
    return [key, JSON.stringify(summaries)];
  });
  const historyRows = [...histories]
    .filter(([key]) => !emptyKeys.includes(key))
    .map(([key, history]): Row => [key, JSON.stringify(withGaps(history))]);
  return [...summaryRows, ...historyRows];
}
