// What format 1's books lack: running balances, and a record of the vouchers that were used.
import { chunk, sortBy } from 'es-toolkit';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { collections } from '@domain/paths';
import { anyShard } from '@domain/shards';
import { storedInstant } from '@domain/time';
import { voucherPath } from '../ledger/vouchers';
import type { Writes } from '../platform/commit';
import type { Server } from '../platform/server';
import type { MigrationStep } from './step';

const WRITES_PER_BATCH = 500;

/** The writer counts from 1, so the earlier entries count up to 0 and no payment waits for this. */
async function numberEntries(
  { db }: Server,
  writes: Writes,
  { ref }: DocumentSnapshot,
): Promise<void> {
  const ledger = db.collection(collections.ledger(ref.path));
  const { docs } = await ledger.select('amountIqd', 'createdAt', 'sequence').get();
  const earlier = sortBy(
    docs.filter((entry) => !(entry.get('sequence') > 0)),
    // Within one millisecond money in comes first, so that no balance shows below zero.
    [(entry) => storedInstant.parse(entry.get('createdAt')), (entry) => -entry.get('amountIqd')],
  );
  let balanceAfterIqd = 0;
  let sequence = -earlier.length;
  for (const entries of chunk(earlier, WRITES_PER_BATCH)) {
    const batch = db.batch();
    for (const entry of entries) {
      balanceAfterIqd += entry.get('amountIqd');
      sequence += 1;
      batch.update(entry.ref, { balanceAfterIqd, sequence });
    }
    await batch.commit();
  }
  if (earlier.length > 0) writes.update(ref, { shard: anyShard() });
}

export const LEDGER_STEPS: MigrationStep[] = [
  {
    name: 'vouchers',
    toFormat: 2,
    documents: (db) => db.collection(collections.audit),
    migrate({ db }, writes, record) {
      const { voucher, refId } = record.get('details') ?? {};
      if (voucher && refId) writes.set(db.doc(voucherPath(voucher)), { refId });
    },
  },
  ...[collections.wallets, collections.floats].map((collection): MigrationStep => ({
    name: `running-balances-of-${collection}`,
    toFormat: 2,
    documents: (db) => db.collection(collection),
    migrate: numberEntries,
  })),
];
