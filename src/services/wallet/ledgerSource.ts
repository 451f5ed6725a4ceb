// A ledger account's entries, as the source of a live list.
import { query, where } from 'firebase/firestore';
import { collections } from '@domain/paths';
import {
  ledgerEntrySchema,
  ledgerAccountPath,
  type EntryType,
  type LedgerEntry,
  type LedgerAccount,
} from '@domain/wallet/ledger';
import type { Source } from '../core/liveList';
import type { MemberContext } from '../core/memberContext';

export function ledgerSource(
  { userId, database }: MemberContext,
  kind: LedgerAccount['kind'],
  types?: EntryType[],
): Source<LedgerEntry> {
  return {
    query() {
      const ledger = database.collection(
        collections.ledger(ledgerAccountPath({ kind, ownerId: userId })),
      );
      return types ? query(ledger, where('type', 'in', types)) : ledger;
    },
    schema: ledgerEntrySchema,
    idOf: ({ refId }) => refId,
  };
}
