// Compares what the books say in two places. Each check reads one moment, so payments can go on.
import { sumBy } from 'es-toolkit';
import type { Firestore, QueryDocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { collections } from '@domain/paths';
import { toInstant, type Instant } from '@domain/time';
import { eidiyaSchema, unopenedIqd } from '@domain/wallet/eidiya';
import { BALANCE_FIELD, type LedgerAccount } from '@domain/wallet/ledger';
import { checkDebtPage, checkRounds } from './checkDebts';
import { compare, sumOf, type Difference } from './differences';

export interface Totals {
  walletsIqd: number;
  floatsIqd: number;
  issuedIqd: number;
}

/** Firestore adds these up from its indexes, at one read for a thousand documents. */
export async function readTotals(db: Firestore): Promise<Totals & { at: Instant }> {
  // The database's own time, as this machine's may be ahead.
  const { readTime } = await db.collection(collections.issuance).limit(1).get();
  const [walletsIqd, floatsIqd, issuedIqd] = await db.runTransaction(
    (moment) =>
      Promise.all([
        sumOf(moment, db.collection(collections.wallets), BALANCE_FIELD.wallet),
        sumOf(moment, db.collection(collections.floats), BALANCE_FIELD.float),
        sumOf(moment, db.collection(collections.issuance), 'amountIqd'),
      ]),
    { readOnly: true, readTime },
  );
  return { walletsIqd, floatsIqd, issuedIqd, at: toInstant(readTime) };
}

async function checkEntries(
  moment: Transaction,
  stored: QueryDocumentSnapshot,
  kind: LedgerAccount['kind'],
): Promise<Difference[]> {
  const { path, firestore } = stored.ref;
  const ledger = firestore.collection(collections.ledger(path));
  const [entriesIqd, newest] = await Promise.all([
    sumOf(moment, ledger, 'amountIqd'),
    stored.get('sequence') ? moment.get(ledger.orderBy('sequence', 'desc').limit(1)) : null,
  ]);
  return [
    ...compare('balance', path, Number(stored.get(BALANCE_FIELD[kind])), entriesIqd),
    ...(newest?.docs ?? []).flatMap((entry) =>
      compare('running', entry.ref.path, Number(entry.get('balanceAfterIqd')), entriesIqd),
    ),
  ];
}

async function checkHolds(
  moment: Transaction,
  wallet: QueryDocumentSnapshot,
): Promise<Difference[]> {
  const holds = wallet.ref.firestore.collection(collections.holds(wallet.id));
  const { docs } = await moment.get(holds.where('state', '==', 'pending'));
  const amountOf = (hold: QueryDocumentSnapshot): number => Number(hold.get('amountIqd'));
  return [
    ...compare('held', wallet.ref.path, Number(wallet.get('heldIqd')), sumBy(docs, amountOf)),
    ...docs.flatMap((hold) => {
      const { data: eidiya } = eidiyaSchema.safeParse(hold.data());
      return eidiya ? compare('shares', hold.ref.path, amountOf(hold), unopenedIqd(eidiya)) : [];
    }),
  ];
}

type Check = (moment: Transaction, stored: QueryDocumentSnapshot) => Promise<Difference[]>;

const CHECKS: Record<LedgerAccount['kind'] | 'debtPage', Check[]> = {
  wallet: [(moment, stored) => checkEntries(moment, stored, 'wallet'), checkHolds, checkRounds],
  float: [(moment, stored) => checkEntries(moment, stored, 'float')],
  debtPage: [checkDebtPage],
};

/** As they were when the page was read. */
export async function checkDocuments(
  db: Firestore,
  kind: keyof typeof CHECKS,
  page: QueryDocumentSnapshot[],
): Promise<Difference[]> {
  const found = await db.runTransaction(
    (moment) => Promise.all(CHECKS[kind].flatMap((check) => page.map((one) => check(moment, one)))),
    { readOnly: true, readTime: page[0]?.readTime },
  );
  return found.flat();
}
