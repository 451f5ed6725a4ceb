// Shares a page with the member whose it is, and ends that. The debt stays in the book either way.
import type { Firestore, Query } from 'firebase-admin/firestore';
import { debtPageSchema, UNLINKED } from '@domain/debts/page';
import { collections } from '@domain/paths';
import { DONE, refuse, succeed } from '@domain/result';
import { checkPayer } from '../chatMoney/checkPayer';
import { writePage } from '../ledger/writePage';
import { isBlockedEitherWay } from '../people/blocks';
import { commitOptimistically } from '../platform/commit';
import { decode } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { consumeRateLimit, perDay, perHour } from '../platform/rateLimit';
import { drain } from '../platform/sweep';
import { changePage } from './pages';

const TO_ONE_MEMBER = perDay(3);

function pagesOfferedTo(db: Firestore, keeperId: string, customerId: string): Query {
  return db.collection(collections.debtPages(keeperId)).where('customerId', '==', customerId);
}

export const inviteCustomer: Handler<'debts.invite'> = {
  rateLimit: perHour(300),
  async run(server, { userId: keeperId }, { pageId, customerId }) {
    const reach = await checkPayer(server.db, keeperId, customerId);
    if (!reach.ok) return reach;
    return changePage(server, { keeperId, pageId }, async (page) => {
      if (page.customerId === customerId) return DONE;
      const others = await pagesOfferedTo(server.db, keeperId, customerId).limit(1).get();
      if (page.customerId || !others.empty) return refuse('already-linked');
      const subject = `debtLinks:${keeperId}:${customerId}`;
      const allowed = await consumeRateLimit(server, subject, TO_ONE_MEMBER);
      if (!allowed.ok) return allowed;
      return succeed({
        page: { ...page, customerId },
        notice: { event: 'invited', fromId: keeperId, toId: customerId, amountIqd: 0 },
      });
    });
  },
};

export const acceptLink: Handler<'debts.accept'> = {
  rateLimit: perHour(60),
  run: (server, { userId }, pageRef) =>
    changePage(server, pageRef, async (page) => {
      const isOffered =
        page.customerId === userId && !(await isBlockedEitherWay(server.db, userId, page.keeperId));
      if (!isOffered) return refuse('page-unavailable');
      if (page.isLinked) return DONE;
      return succeed({
        page: { ...page, isLinked: true },
        notice: { event: 'linked', fromId: userId, toId: page.keeperId, amountIqd: 0 },
      });
    }),
};

export const unlinkPage: Handler<'debts.unlink'> = {
  rateLimit: perHour(300),
  allowsSuspended: true,
  run: (server, { userId }, pageRef) =>
    changePage(server, pageRef, (page) => {
      const { keeperId, customerId, isLinked } = page;
      if (userId !== keeperId && userId !== customerId) return refuse('page-unavailable');
      const otherId = userId === keeperId ? customerId : keeperId;
      return succeed({
        page: { ...page, ...UNLINKED },
        notice: {
          event: 'unlinked',
          fromId: userId,
          toId: isLinked ? otherId : null,
          amountIqd: 0,
        },
      });
    }),
};

/** Nobody is told, since that would give a block away. */
export function unlinkAll(pages: Query): Promise<void> {
  return drain(pages, (found) =>
    commitOptimistically(pages.firestore, async (writes) => {
      const stored = await found.ref.get();
      const page = decode(stored, debtPageSchema);
      if (page && page.customerId === found.get('customerId'))
        writePage(writes, stored, { page: { ...page, ...UNLINKED } });
    }),
  );
}

export function unlinkBetween(db: Firestore, keeperId: string, customerId: string): Promise<void> {
  return unlinkAll(pagesOfferedTo(db, keeperId, customerId));
}
