// The one way to change a page: with its line and the other side's notice, in one commit.
import { randomUUID } from 'node:crypto';
import type { DebtEvent } from '@domain/activity/activity';
import type { DebtLine } from '@domain/debts/line';
import { debtPageSchema, withLine, type DebtPage, type PageRef } from '@domain/debts/page';
import { paths } from '@domain/paths';
import { refuse, succeed, type Result } from '@domain/result';
import { writeActivity } from '../activity/writeActivity';
import { writePage } from '../ledger/writePage';
import { commitOptimistically, type Writes } from '../platform/commit';
import { decode, readAll } from '../platform/documents';
import type { Server } from '../platform/server';

interface DebtNotice {
  event: DebtEvent;
  /** Either is null when the page has no member, and then nobody is told. */
  fromId: string | null;
  toId: string | null;
  amountIqd: number;
}

export interface PageChange {
  page: DebtPage;
  line?: DebtLine;
  notice?: DebtNotice;
}

/** Only a dispute is the customer's line. */
export function adding(page: DebtPage, line: DebtLine, event: DebtEvent): PageChange {
  const sides = [page.keeperId, page.isLinked ? page.customerId : null];
  const [fromId = null, toId = null] = event === 'dispute' ? sides.reverse() : sides;
  const amountIqd = Math.abs((line.about ?? line).amountIqd);
  return { page: withLine(page, line), line, notice: { event, fromId, toId, amountIqd } };
}

export function writeNotice({ db, now }: Server, writes: Writes, change: PageChange): void {
  const { page, notice } = change;
  if (!notice?.fromId || !notice.toId) return;
  writeActivity(db, writes, notice.toId, {
    kind: 'debt',
    id: randomUUID(),
    actorId: notice.fromId,
    event: notice.event,
    keeperId: page.keeperId,
    pageId: page.id,
    amountIqd: notice.amountIqd,
    createdAt: now(),
  });
}

/** `decide` succeeds with null when there is nothing left to do. */
export function changePage(
  server: Server,
  { keeperId, pageId }: PageRef,
  decide: (page: DebtPage) => Result<PageChange | null> | Promise<Result<PageChange | null>>,
): Promise<Result<DebtPage>> {
  return commitOptimistically(server.db, async (writes) => {
    const [stored] = await readAll(server.db, paths.debtPage(keeperId, pageId));
    const before = decode(stored, debtPageSchema);
    if (!before) return refuse('page-unavailable');
    const change = await decide(before);
    if (!change.ok) return change;
    if (!change.value) return succeed(before);
    writeNotice(server, writes, change.value);
    return succeed(writePage(writes, stored, change.value));
  });
}
