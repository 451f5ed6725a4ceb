// Reads, without locks, all that one movement is verified and planned from.
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { accountSchema } from '@domain/account/account';
import { debtPageSchema } from '@domain/debts/page';
import { collections, paths } from '@domain/paths';
import { billSchema } from '@domain/wallet/bill';
import { holdSchema } from '@domain/wallet/hold';
import { floatSchema, ledgerEntrySchema } from '@domain/wallet/ledger';
import {
  counterpartyIdOf,
  type ActorFunds,
  type Funds,
  type Movement,
} from '@domain/wallet/movement';
import { operationSchema, type Operation } from '@domain/wallet/operation';
import { moneyPauseSchema } from '@domain/wallet/pause';
import { tierOf } from '@domain/wallet/tiers';
import { EMPTY_WALLET, walletSchema } from '@domain/wallet/wallet';
import { decode, readAll } from '../platform/documents';
import type { Server } from '../platform/server';

interface LedgerState {
  pinRecord: DocumentSnapshot;
  /** What the key came to, if it has been used. */
  earlier: Operation | null;
  funds: ActorFunds;
  /** The ledger accounts, holds, bill, page or entry that a plan may rely on. */
  seen: DocumentSnapshot[];
}

function namedPaths(movement: Movement): string[] {
  const ownerId = 'memberId' in movement ? movement.memberId : movement.actorId;
  if ('holdId' in movement) return [paths.hold(ownerId, movement.holdId)];
  if ('billId' in movement) return [paths.bill(movement.billId)];
  if ('pageId' in movement) return [paths.debtPage(movement.payeeId, movement.pageId)];
  const side = 'side' in movement ? movement.side : 'wallet';
  return 'refId' in movement ? [paths.ledgerEntry(paths[side](ownerId), movement.refId)] : [];
}

function fundsPaths(ownerId: string | null): string[] {
  return ownerId ? [paths.wallet(ownerId), paths.float(ownerId), paths.account(ownerId)] : [];
}

function fundsOf({ now, tiers }: Server, ownerId: string, seen: DocumentSnapshot[]): Funds {
  function find<Value>(path: string, schema: z.ZodType<Value>): Value | null {
    const snapshot = seen.find(({ ref }) => ref.path === path);
    return snapshot ? decode(snapshot, schema) : null;
  }
  const account = find(paths.account(ownerId), accountSchema);
  return {
    // `checkParties` refuses someone who does not exist.
    wallet: find(paths.wallet(ownerId), walletSchema) ?? EMPTY_WALLET,
    floatIqd: find(paths.float(ownerId), floatSchema)?.floatIqd ?? 0,
    limits: account ? tiers[tierOf(account, now())] : undefined,
  };
}

export async function readLedgerState(
  server: Server,
  movement: Movement,
  idempotencyKey: string,
): Promise<LedgerState> {
  const { db } = server;
  const { actorId } = movement;
  const counterpartyId = counterpartyIdOf(movement);
  const partyPaths = [...fundsPaths(actorId), ...fundsPaths(counterpartyId)];
  const [pinRecord, operation, pause, ...seen] = await readAll(
    db,
    paths.pinRecord(actorId),
    paths.operation(actorId, idempotencyKey),
    paths.moneyPause(),
    ...partyPaths,
    ...namedPaths(movement),
  );
  const named = seen[partyPaths.length];
  const own = fundsOf(server, actorId, seen);
  const pending = db.collection(collections.holds(actorId)).where('state', '==', 'pending');
  const open = own.wallet.heldIqd > 0 ? (await pending.get()).docs : [];

  return {
    pinRecord,
    earlier: decode(operation, operationSchema),
    seen: [...seen, ...open],
    funds: {
      ...own,
      isPaused: decode(pause, moneyPauseSchema)?.isPaused,
      counterparty: counterpartyId ? fundsOf(server, counterpartyId, seen) : undefined,
      openHolds: open.map((snapshot) => holdSchema.parse(snapshot.data())),
      namedHold: named && 'holdId' in movement ? decode(named, holdSchema) : null,
      namedBill: named && 'billId' in movement ? decode(named, billSchema) : null,
      namedPage: named && 'pageId' in movement ? decode(named, debtPageSchema) : null,
      namedEntry: named && 'refId' in movement ? decode(named, ledgerEntrySchema) : null,
    },
  };
}
