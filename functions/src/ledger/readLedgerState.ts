// Reads, without locks, all that one movement is verified and planned from.
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { collections, paths } from '@domain/paths';
import { billSchema } from '@domain/wallet/bill';
import { holdSchema } from '@domain/wallet/hold';
import { floatSchema, ledgerEntrySchema } from '@domain/wallet/ledger';
import type { ActorFunds, Movement } from '@domain/wallet/movement';
import { operationSchema, type Operation } from '@domain/wallet/operation';
import { walletSchema } from '@domain/wallet/wallet';
import { decode, readAll } from '../platform/documents';

interface LedgerState {
  pinRecord: DocumentSnapshot;
  /** What the key came to, if it has been used. */
  earlier: Operation | null;
  funds: ActorFunds;
  /** The holds, bill or entry that a plan may rely on. */
  seen: DocumentSnapshot[];
}

function namedPaths(movement: Movement): string[] {
  const ownerId = 'memberId' in movement ? movement.memberId : movement.actorId;
  if ('holdId' in movement) return [paths.hold(ownerId, movement.holdId)];
  if ('billId' in movement) return [paths.bill(movement.billId)];
  return 'refId' in movement ? [paths.ledgerEntry(paths.wallet(ownerId), movement.refId)] : [];
}

export async function readLedgerState(
  db: Firestore,
  movement: Movement,
  idempotencyKey: string,
): Promise<LedgerState> {
  const { actorId } = movement;
  const [pinRecord, operation, walletSnapshot, float, named] = await readAll(
    db,
    paths.pinRecord(actorId),
    paths.operation(actorId, idempotencyKey),
    paths.wallet(actorId),
    paths.float(actorId),
    ...namedPaths(movement),
  );
  const wallet = walletSchema.parse(walletSnapshot.data());
  const pending = db.collection(collections.holds(actorId)).where('state', '==', 'pending');
  const open = wallet.heldIqd > 0 ? (await pending.get()).docs : [];

  return {
    pinRecord,
    earlier: decode(operation, operationSchema),
    seen: named ? [named, ...open] : open,
    funds: {
      wallet,
      floatIqd: decode(float, floatSchema)?.floatIqd ?? 0,
      openHolds: open.map((snapshot) => holdSchema.parse(snapshot.data())),
      namedHold: named && 'holdId' in movement ? decode(named, holdSchema) : null,
      namedBill: named && 'billId' in movement ? decode(named, billSchema) : null,
      namedEntry: named && 'refId' in movement ? decode(named, ledgerEntrySchema) : null,
    },
  };
}
