// Adds a customer to the keeper's book, changes their name and quantity, or removes them.
import { blankPage, debtPageSchema, MAX_PAGES, withCustomer } from '@domain/debts/page';
import { collections, paths } from '@domain/paths';
import { refuse, succeed } from '@domain/result';
import { writePage } from '../ledger/writePage';
import { recordChoice } from '../platform/choices';
import { commitOptimistically } from '../platform/commit';
import { decode, readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { countOf } from '../platform/paging';
import { perHour } from '../platform/rateLimit';

export const savePage: Handler<'debts.savePage'> = {
  rateLimit: perHour(1000),
  allowsSuspended: true,
  run: (server, { userId }, { pageId, chosenAt, ...customer }) =>
    commitOptimistically(server.db, async (writes) => {
      const { db, now } = server;
      const [stored] = await readAll(db, paths.debtPage(userId, pageId));
      const before = decode(stored, debtPageSchema);
      const book = db.collection(collections.debtPages(userId)).where('isRemoved', '==', false);
      const isNew = !before || (before.isRemoved && !customer.isRemoved);
      if (isNew && (await countOf(book)) >= MAX_PAGES) return refuse('book-full');
      const page = withCustomer(before ?? blankPage({ keeperId: userId, pageId }, now()), customer);
      if (!page.ok) return page;
      const subject = `debtPage_${pageId}`;
      const isLatest = await recordChoice(server, writes, { userId, subject, chosenAt });
      return isLatest.ok ? succeed(writePage(writes, stored, { page: page.value })) : isLatest;
    }),
};
