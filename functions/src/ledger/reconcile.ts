// Checks the totals, and each wallet, float and debt that has moved since the last run. It saves its
// place after each page, so a run that is cut off goes on from there.
import { uniqBy } from 'es-toolkit';
import { FieldPath, type Firestore, type Query } from 'firebase-admin/firestore';
import { z } from 'zod';
import { collections, paths } from '@domain/paths';
import { HOUR_MS, storedInstant } from '@domain/time';
import { readOne } from '../platform/documents';
import { withLease } from '../platform/lease';
import type { Server } from '../platform/server';
import { forEachPage } from '../platform/sweep';
import { checkDocuments, readTotals, type Totals } from './checkBooks';
import { compare, differenceSchema, type Difference } from './differences';
import { allOf, changedSince } from './ledgerAccounts';

/** A day, and time for the daily run to finish. */
export const RECONCILE_WITHIN_MS = 25 * HOUR_MS;
export const MAX_STORED_DIFFERENCES = 300;
const KINDS = ['wallet', 'float', 'debtPage'] as const;

const runSchema = z.object({
  startedAt: storedInstant,
  /** Null when it checks everything. */
  since: storedInstant.nullable(),
  kind: z.enum(KINDS),
  /** The last one of that kind that it has checked. */
  last: z.object({ path: z.string(), updatedAt: storedInstant }).nullable(),
  differences: z.array(differenceSchema),
});
type Run = z.infer<typeof runSchema>;

export const progressSchema = z.object({
  /** Null until a run has found nothing wrong, so that a difference is reported until it is mended. */
  checkedUpTo: storedInstant.nullable(),
  /** When a run must next have finished. */
  dueAt: storedInstant,
  unfinished: runSchema.nullable(),
});

export interface Reconciliation extends Totals {
  /** How many wallets and floats this call checked. */
  checkedCount: number;
  differences: Difference[];
}

interface ReconcileOptions {
  isFull?: boolean;
  /** What the bank says is in the account that backs the dinars. */
  bankBalanceIqd?: number;
}

function stillToCheck(db: Firestore, { kind, since, last }: Run): Query {
  if (since !== null) return changedSince(db, kind, last?.updatedAt ?? since);
  const all = allOf(db, kind).orderBy(FieldPath.documentId());
  return last ? all.startAfter(db.doc(last.path)) : all;
}

async function checkAndRecord({ db, now }: Server, isFull: boolean): Promise<Reconciliation> {
  const record = db.doc(paths.reconcileProgress());
  const progress = (await readOne(db, record.path, progressSchema)) ?? {
    checkedUpTo: null,
    dueAt: now() + RECONCILE_WITHIN_MS,
    unfinished: null,
  };
  const { at: startedAt, ...totals } = await readTotals(db);
  const { walletsIqd, floatsIqd, issuedIqd } = totals;
  const inTotals = compare('issued', collections.issuance, walletsIqd + floatsIqd, issuedIqd);
  // Whatever upset the totals went round the writer, and may not show as a change.
  const since = isFull || inTotals.length > 0 ? null : progress.checkedUpTo;
  const { unfinished } = progress;
  let run: Run =
    unfinished && (since !== null || unfinished.since === null)
      ? unfinished
      : { startedAt, since, kind: 'wallet', last: null, differences: [] };

  let checkedCount = 0;
  for (const kind of KINDS.slice(KINDS.indexOf(run.kind))) {
    if (kind !== run.kind) run = { ...run, kind, last: null };
    await forEachPage(
      stillToCheck(db, run),
      async (page) => {
        run.differences.push(...(await checkDocuments(db, kind, page)));
        if (kind !== 'debtPage') checkedCount += page.length;
        const [last = null] = page.slice(-1).map((stored) => ({
          path: stored.ref.path,
          updatedAt: storedInstant.safeParse(stored.get('updatedAt')).data ?? 0,
        }));
        const differences = run.differences.slice(0, MAX_STORED_DIFFERENCES);
        const saved = { ...progress, unfinished: { ...run, last, differences } };
        await record.set(progressSchema.encode(saved));
      },
      Infinity,
    );
  }

  // One that moves during the run is met twice.
  const differences = uniqBy([...run.differences, ...inTotals], ({ check, path }) => check + path);
  await record.set(
    progressSchema.encode({
      checkedUpTo: differences.length > 0 ? null : run.startedAt,
      dueAt: now() + RECONCILE_WITHIN_MS,
      unfinished: null,
    }),
  );
  return { ...totals, checkedCount, differences };
}

export async function reconcile(
  server: Server,
  { isFull = false, bankBalanceIqd }: ReconcileOptions = {},
): Promise<Reconciliation> {
  let found: Reconciliation | undefined;
  await withLease(server, 'reconcile', async () => {
    found = await checkAndRecord(server, isFull);
  });
  if (!found) throw new Error('Another reconcile is running, or stopped within the last minute.');
  const { issuedIqd, differences } = found;
  const atBank = compare('bank', collections.issuance, bankBalanceIqd ?? issuedIqd, issuedIqd);
  return { ...found, differences: [...differences, ...atBank] };
}
