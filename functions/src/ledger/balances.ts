// The wallets and floats that one movement changes. Each is written once, on condition that it is
// as the plan saw it, so running balances and limits hold when payments race.
import { invariant } from 'es-toolkit';
import { FieldValue, type DocumentData, type DocumentSnapshot } from 'firebase-admin/firestore';
import { anyShard } from '@domain/shards';
import { BALANCE_FIELD, ledgerAccountPath, type LedgerAccount } from '@domain/wallet/ledger';
import { unchangedSince, type Writes } from '../platform/commit';

interface Balance {
  balanceIqd: number;
  heldIqd: number;
  /** That of the newest entry. */
  sequence: number;
  otherFields: DocumentData;
}

interface Balances {
  /** To be changed in place. */
  of(ledgerAccount: LedgerAccount): Balance;
  write(writes: Writes): void;
}

export function openBalances(find: (path: string) => DocumentSnapshot): Balances {
  const changed = new Map<string, Balance & Pick<LedgerAccount, 'kind'>>();
  return {
    of(ledgerAccount) {
      const { kind } = ledgerAccount;
      const path = ledgerAccountPath(ledgerAccount);
      const before = find(path);
      const balance = changed.get(path) ?? {
        kind,
        balanceIqd: before.get(BALANCE_FIELD[kind]),
        heldIqd: before.get('heldIqd') ?? 0,
        sequence: before.get('sequence') ?? 0,
        otherFields: {},
      };
      changed.set(path, balance);
      return balance;
    },
    write(writes) {
      for (const [path, { kind, balanceIqd, heldIqd, sequence, otherFields }] of changed) {
        invariant(heldIqd >= 0 && balanceIqd >= heldIqd, `A plan would overdraw ${path}`);
        const before = find(path);
        const fields = {
          ...otherFields,
          ...(kind === 'wallet' && { heldIqd }),
          [BALANCE_FIELD[kind]]: balanceIqd,
          sequence,
          shard: anyShard(),
          updatedAt: FieldValue.serverTimestamp(),
        };
        writes.update(before.ref, fields, unchangedSince(before));
      }
    },
  };
}
