// One page of the member's own statement, with the balance before its first day.
import { uniq } from 'es-toolkit';
import { AggregateField } from 'firebase-admin/firestore';
import { profileSchema } from '@domain/account/profile';
import { collections, paths } from '@domain/paths';
import { succeed } from '@domain/result';
import { DAY_MS, startOfBaghdadDay } from '@domain/time';
import { ledgerAccountPath, ledgerEntrySchema } from '@domain/wallet/ledger';
import { decodeItem, readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { newestPage } from '../platform/paging';
import { perHour } from '../platform/rateLimit';

const PAGE_SIZE = 1000;

export const readStatement: Handler<'wallet.readStatement'> = {
  rateLimit: perHour(200),
  allowsSuspended: true,
  async run({ db }, { userId }, { kind, dates, after }) {
    const path = ledgerAccountPath({ kind, ownerId: userId });
    const ledger = db.collection(collections.ledger(path));
    const start = new Date(startOfBaghdadDay(Date.parse(dates.from)));
    const end = new Date(startOfBaghdadDay(Date.parse(dates.to)) + DAY_MS);
    const between = ledger.where('createdAt', '>=', start).where('createdAt', '<', end);
    const [earlier, { items, next }] = await Promise.all([
      ledger
        .where('createdAt', '<', start)
        .aggregate({ openingIqd: AggregateField.sum('amountIqd') })
        .get(),
      newestPage([between], {
        after,
        size: PAGE_SIZE,
        pathOf: (id) => paths.ledgerEntry(path, id),
      }),
    ]);

    // Not `decodeItem`: totals that left an entry out would be wrong.
    const entries = items.map((stored) => ledgerEntrySchema.parse(stored.data()));
    const otherIds = uniq(entries.flatMap(({ counterpartyId }) => counterpartyId ?? []));
    const stored = await readAll(db, ...otherIds.map(paths.profile));
    const profiles = new Map(stored.map((one) => [one.id, decodeItem(one, profileSchema)]));
    const rows = entries.map((entry) => {
      const profile = profiles.get(entry.counterpartyId ?? '');
      const username = entry.isNameOnly ? '' : (profile?.username ?? '');
      return {
        entry,
        counterparty: profile ? { displayName: profile.displayName, username } : null,
      };
    });
    return succeed({ openingIqd: earlier.data().openingIqd, rows, next });
  },
};
