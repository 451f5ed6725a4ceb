// Bills every subscriber for a month. The run is written down before it starts, so a job can finish
// one that was cut off. A bill's line has a fixed id, so nobody gets two.
import { chunk } from 'es-toolkit';
import { z } from 'zod';
import {
  billLine,
  billLineIdOf,
  billableMonths,
  previewOf,
  unbilledAmong,
} from '@domain/debts/monthlyBills';
import { debtPageSchema } from '@domain/debts/page';
import { collections, paths } from '@domain/paths';
import { DONE, refuse, succeed, type Result } from '@domain/result';
import type { ParsedInput } from '@domain/api';
import { checkAmount } from '@domain/wallet/limits';
import { writePage } from '../ledger/writePage';
import { commitOptimistically, unchangedSince } from '../platform/commit';
import { decode, decodeItem, readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import type { Server } from '../platform/server';
import { forEachDocument } from '../platform/sweep';
import { adding, writeNotice } from './pages';

const BILLS_IN_A_COMMIT = 100;

const runSchema = z.object({
  keeperId: z.string(),
  month: z.string(),
  unitPriceIqd: z.int(),
  /** As they were in the preview. */
  subscribers: z.array(z.object({ pageId: z.string(), quantity: z.number() })),
});
type Run = z.infer<typeof runSchema>;

function billSome(server: Server, run: Run, subscribers: Run['subscribers']): Promise<void> {
  const { db, now } = server;
  const { keeperId, month, unitPriceIqd } = run;
  const pagesAndLines = subscribers.flatMap(({ pageId }) => [
    paths.debtPage(keeperId, pageId),
    paths.debtLine(keeperId, pageId, billLineIdOf(month)),
  ]);
  return commitOptimistically(db, async (writes) => {
    const pairs = chunk(await readAll(db, ...pagesAndLines), 2);
    for (const [position, { quantity }] of subscribers.entries()) {
      const [stored, earlier] = pairs[position] ?? [];
      const page = stored && decodeItem(stored, debtPageSchema);
      if (!page || earlier?.exists) continue;
      const change = adding(page, billLine(month, { quantity, unitPriceIqd }, now()), 'bill');
      writePage(writes, stored, change);
      writeNotice(server, writes, change);
    }
  });
}

async function finishRun(server: Server, path: string): Promise<void> {
  const [stored] = await readAll(server.db, path);
  const run = decode(stored, runSchema);
  if (!run) return;
  for (const some of chunk(run.subscribers, BILLS_IN_A_COMMIT)) await billSome(server, run, some);
  await commitOptimistically(server.db, async (writes) => {
    // Another worker may have finished it, and a later run taken its place.
    const latest = await stored.ref.get();
    if (stored.createTime && latest.createTime?.isEqual(stored.createTime))
      writes.delete(latest.ref, unchangedSince(latest));
  });
}

/** Resolves to the run that is under way, which may be an earlier one. */
function startRun(
  { db }: Server,
  keeperId: string,
  { month, unitPriceIqd, preview }: ParsedInput<'debts.billMonth'>,
): Promise<Result<Run>> {
  return commitOptimistically(db, async (writes) => {
    const [stored] = await readAll(db, paths.billingRun(keeperId, month));
    const earlier = decode(stored, runSchema);
    if (earlier) return succeed(earlier);

    const book = db.collection(collections.debtPages(keeperId));
    const { docs } = await book.where('quantity', '>', 0).get();
    const pages = docs.flatMap((page) => decodeItem(page, debtPageSchema) ?? []);
    const due = unbilledAmong(pages, month);
    const { count, totalIqd } = previewOf(due, unitPriceIqd);
    if (count === 0) return refuse('month-billed');
    if (count !== preview.count || totalIqd !== preview.totalIqd) return refuse('preview-changed');

    const subscribers = due.map(({ id, quantity }) => ({ pageId: id, quantity }));
    const run = { keeperId, month, unitPriceIqd, subscribers };
    writes.create(stored.ref, run);
    return succeed(run);
  });
}

export const billMonth: Handler<'debts.billMonth'> = {
  rateLimit: perHour(30),
  async run(server, { userId }, input) {
    const price = checkAmount(input.unitPriceIqd);
    if (!price.ok) return price;
    if (!billableMonths(server.now()).includes(input.month)) return refuse('month-out-of-range');
    const run = await startRun(server, userId, input);
    if (!run.ok) return run;
    await finishRun(server, paths.billingRun(userId, input.month));
    return run.value.unitPriceIqd === input.unitPriceIqd ? DONE : refuse('month-billed');
  },
};

export function finishBillingRuns(server: Server): Promise<void> {
  const runs = server.db.collection(collections.billingRuns).select();
  return forEachDocument(runs, ({ ref }) => finishRun(server, ref.path));
}
