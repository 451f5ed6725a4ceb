// Reads, without locks, all that one movement is judged and planned from.
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { collections, paths } from '@domain/paths';
import { holdSchema } from '@domain/wallet/hold';
import { floatSchema } from '@domain/wallet/ledger';
import type { ActorFunds, Movement } from '@domain/wallet/movement';
import { operationSchema, type Operation } from '@domain/wallet/operation';
import { walletSchema } from '@domain/wallet/wallet';
import { decode, readAll } from '../platform/documents';

interface Books {
  guard: DocumentSnapshot;
  /** What the key came to, if it has been used. */
  earlier: Operation | null;
  funds: ActorFunds;
  holdSnapshots: DocumentSnapshot[];
}

function namedHoldPaths(movement: Movement): string[] {
  if (!('holdId' in movement)) return [];
  return [
    paths.hold('memberId' in movement ? movement.memberId : movement.actorId, movement.holdId),
  ];
}

export async function readBooks(
  db: Firestore,
  movement: Movement,
  idempotencyKey: string,
): Promise<Books> {
  const { actorId } = movement;
  const [guard, operation, walletSnapshot, float, ...named] = await readAll(
    db,
    paths.guard(actorId),
    paths.operation(actorId, idempotencyKey),
    paths.wallet(actorId),
    paths.float(actorId),
    ...namedHoldPaths(movement),
  );
  const wallet = walletSchema.parse(walletSnapshot.data());
  const pending = db.collection(collections.holds(actorId)).where('state', '==', 'pending');
  const open = wallet.heldIqd > 0 ? (await pending.get()).docs : [];

  return {
    guard,
    earlier: decode(operation, operationSchema),
    holdSnapshots: [...named, ...open],
    funds: {
      wallet,
      floatIqd: decode(float, floatSchema)?.floatIqd ?? 0,
      openHolds: open.map((snapshot) => holdSchema.parse(snapshot.data())),
      namedHold: named[0] ? decode(named[0], holdSchema) : null,
    },
  };
}
