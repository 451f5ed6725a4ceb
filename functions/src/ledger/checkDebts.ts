// Compares debt books and sulfas with their own lines, and with the ledger.
import { sumBy } from 'es-toolkit';
import type { QueryDocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { collections, paths } from '@domain/paths';
import { billSchema, sumOfShares } from '@domain/wallet/bill';
import { compare, sumOf, type Difference } from './differences';

export async function checkDebtPage(
  moment: Transaction,
  page: QueryDocumentSnapshot,
): Promise<Difference[]> {
  const { path, firestore: db, parent } = page.ref;
  const keeperId = parent.parent?.id ?? '';
  const lines = db.collection(collections.debtLines(keeperId, page.id));
  const ledger = db.collection(collections.ledger(paths.wallet(keeperId)));
  const [linesIqd, throughWalletIqd, receivedIqd] = await Promise.all([
    sumOf(moment, lines, 'amountIqd'),
    sumOf(moment, lines.where('kind', 'in', ['wallet', 'returned']), 'amountIqd'),
    sumOf(moment, ledger.where('debtPagePath', '==', path), 'amountIqd'),
  ]);
  return [
    ...compare('debt', path, Number(page.get('owedIqd')), linesIqd),
    ...compare('paid', path, 0 - throughWalletIqd, receivedIqd),
  ];
}

/** Those of which this wallet's owner is the receiver. */
export async function checkRounds(
  moment: Transaction,
  wallet: QueryDocumentSnapshot,
): Promise<Difference[]> {
  const { path, firestore: db } = wallet.ref;
  const bills = db.collection(collections.bills).where('organiserId', '==', wallet.id);
  const ledger = db.collection(collections.ledger(path));
  const found = (await moment.get(bills.orderBy('sulfaId'))).docs.map(async (round) => {
    const shares = billSchema.safeParse(round.data()).data?.shares ?? [];
    const { docs } = await moment.get(ledger.where('billId', '==', round.id));
    // A share stays paid when only part of it is reversed.
    const kept = docs.filter(
      (entry) => !entry.get('isReturned') || entry.get('reversedIqd') < entry.get('amountIqd'),
    );
    const paidIqd = sumOfShares(shares.filter(({ state }) => state === 'paid'));
    const receivedIqd = sumBy(kept, (entry) => Number(entry.get('amountIqd')));
    return compare('paid', round.ref.path, paidIqd, receivedIqd);
  });
  return (await Promise.all(found)).flat();
}
