// A payment, as its payer reports it. The ledger is never changed, so there is nothing to remove.
import { omit } from 'es-toolkit';
import { paths } from '@domain/paths';
import { refuse, succeed } from '@domain/result';
import { isPaidToMember, ledgerEntrySchema } from '@domain/wallet/ledger';
import { readOne } from '../../platform/documents';
import type { Reportable } from '../reportable';

export const reportablePayment: Reportable<'payment'> = {
  async examine({ db }, { userId }, { id }, words = '') {
    const entry = await readOne(db, paths.ledgerEntry(paths.wallet(userId), id), ledgerEntrySchema);
    if (!entry?.counterpartyId || !isPaidToMember(entry)) return refuse('not-allowed');
    // Moderators may see the payment, but not the reporter's balance.
    const detail = omit(entry, ['balanceAfterIqd', 'sequence']);
    const exhibit = { text: words, mediaKeys: [], detail };
    return succeed({ authorId: entry.counterpartyId, exhibit });
  },
  remove: async () => undefined,
};
