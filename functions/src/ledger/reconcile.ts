// Checks that the books balance. Every read is of one moment, so payments can go on meanwhile.
import { logger } from 'firebase-functions/logger';
import {
  AggregateField,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import { collectionGroups, collections, paths } from '@domain/paths';
import { baghdadDate } from '@domain/time';
import { eidiyaSchema, unopenedIqd } from '@domain/wallet/eidiya';
import { BALANCE_FIELD, type LedgerAccount } from '@domain/wallet/ledger';
import type { Server } from '../platform/server';

const PAGE_SIZE = 300;

export interface Difference {
  check: 'balance' | 'held' | 'shares' | 'issued';
  /** The wallet, float or hold that is wrong, or the collection of what was issued. */
  path: string;
  foundIqd: number;
  expectedIqd: number;
}

export interface Reconciliation {
  walletsIqd: number;
  floatsIqd: number;
  issuedIqd: number;
  differences: Difference[];
}

// Unlike a sweep, it may leave nothing for a next run.
async function* pagesOf(
  moment: Transaction,
  query: Query,
): AsyncGenerator<QueryDocumentSnapshot[]> {
  for (let remaining = query; ;) {
    const { docs } = await moment.get(remaining.limit(PAGE_SIZE));
    yield docs;
    if (docs.length < PAGE_SIZE) return;
    remaining = query.startAfter(docs.at(-1));
  }
}

async function checkLedger(db: Firestore, moment: Transaction): Promise<Reconciliation> {
  const differences: Difference[] = [];
  const heldByPath = new Map<string, number>();

  function compare(
    check: Difference['check'],
    path: string,
    foundIqd: number,
    expectedIqd: number,
  ): void {
    if (foundIqd !== expectedIqd) differences.push({ check, path, foundIqd, expectedIqd });
  }

  async function sumOf(collection: string): Promise<number> {
    const sum = db.collection(collection).aggregate({ totalIqd: AggregateField.sum('amountIqd') });
    return (await moment.get(sum)).data().totalIqd;
  }

  async function checkLedgerAccounts(kind: LedgerAccount['kind']): Promise<number> {
    let totalIqd = 0;
    for await (const page of pagesOf(moment, db.collection(collections[`${kind}s`]))) {
      await Promise.all(
        page.map(async (ledgerAccount) => {
          const { path } = ledgerAccount.ref;
          const balanceIqd = Number(ledgerAccount.get(BALANCE_FIELD[kind]));
          totalIqd += balanceIqd;
          compare(
            'held',
            path,
            Number(ledgerAccount.get('heldIqd') ?? 0),
            heldByPath.get(path) ?? 0,
          );
          compare('balance', path, balanceIqd, await sumOf(collections.ledger(path)));
        }),
      );
    }
    return totalIqd;
  }

  const openHolds = db
    .collectionGroup(collectionGroups.holds)
    .where('state', '==', 'pending')
    .orderBy('expiresAt');
  for await (const page of pagesOf(moment, openHolds)) {
    for (const hold of page) {
      const path = paths.wallet(String(hold.get('userId')));
      const heldIqd = Number(hold.get('amountIqd'));
      heldByPath.set(path, (heldByPath.get(path) ?? 0) + heldIqd);
      const { data: eidiya } = eidiyaSchema.safeParse(hold.data());
      if (eidiya) compare('shares', hold.ref.path, heldIqd, unopenedIqd(eidiya));
    }
  }
  const [walletsIqd, floatsIqd, issuedIqd] = await Promise.all([
    checkLedgerAccounts('wallet'),
    checkLedgerAccounts('float'),
    sumOf(collections.issuance),
  ]);
  compare('issued', collections.issuance, walletsIqd + floatsIqd, issuedIqd);
  return { walletsIqd, floatsIqd, issuedIqd, differences };
}

export async function reconcile({ db }: Server): Promise<Reconciliation> {
  // The database's own time, as this machine's may be ahead. A moment stays readable for an hour.
  const { readTime } = await db.collection(collections.issuance).limit(1).get();
  return db.runTransaction((moment) => checkLedger(db, moment), { readOnly: true, readTime });
}

/** Keeps the day's result, and logs an error for the operator's alerts if anything differs. */
export async function reconcileDaily(server: Server): Promise<void> {
  const { differences: all, ...totals } = await reconcile(server);
  const report = { ...totals, differenceCount: all.length, differences: all.slice(0, PAGE_SIZE) };
  if (all.length > 0) logger.error('The books do not balance', report);
  await server.db.doc(paths.reconciliation(baghdadDate(server.now()))).set(report);
}
