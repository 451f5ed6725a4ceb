// A purse's entries, as the source of a live list.
import { query, where } from 'firebase/firestore';
import { collections } from '@domain/paths';
import {
  ledgerEntrySchema,
  pursePath,
  type EntryType,
  type LedgerEntry,
  type Purse,
} from '@domain/wallet/ledger';
import type { Source } from '../core/liveList';
import type { MemberContext } from '../core/memberContext';

export function ledgerSource(
  { userId, database }: MemberContext,
  kind: Purse['kind'],
  types?: EntryType[],
): Source<LedgerEntry> {
  return {
    query() {
      const ledger = database.collection(collections.ledger(pursePath({ kind, ownerId: userId })));
      return types ? query(ledger, where('type', 'in', types)) : ledger;
    },
    schema: ledgerEntrySchema,
    idOf: ({ refId }) => refId,
  };
}
