// Writes on a page: what was taken or paid in cash, and the answers to a line. Each is safe to repeat.
import {
  answerIdOf,
  answerTo,
  checkLineAmount,
  debtLineSchema,
  mayAnswer,
  newLine,
  type AnswerKind,
} from '@domain/debts/line';
import { isLinkedTo, MAX_OPEN_DISPUTES, type DebtPage } from '@domain/debts/page';
import { paths } from '@domain/paths';
import { DONE, refuse, succeed, type Result } from '@domain/result';
import { DAY_MS } from '@domain/time';
import { decode, readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import type { Server } from '../platform/server';
import { adding, changePage, type PageChange } from './pages';

// A keeper's phone says when a line was written, which is believed only so far.
const MAX_BACKDATING_MS = 30 * DAY_MS;

export const addLine: Handler<'debts.addLine'> = {
  rateLimit: perHour(3000),
  // Or cash that was handed over during a suspension would still be owed.
  allowsSuspended: true,
  async run(server, { userId: keeperId }, { pageId, lineId, chosenAt = Infinity, ...written }) {
    const amount = checkLineAmount(written.amountIqd);
    if (!amount.ok) return amount;
    return changePage(server, { keeperId, pageId }, async (page) => {
      const [earlier] = await readAll(server.db, paths.debtLine(keeperId, pageId, lineId));
      if (earlier.exists) return DONE;
      const now = server.now();
      const writtenAt = Math.floor(Math.max(now - MAX_BACKDATING_MS, Math.min(chosenAt, now)));
      const line = newLine({ ...written, id: lineId, writtenAt }, now);
      return succeed(adding(page, line, written.kind));
    });
  },
};

async function answer(
  { db, now }: Server,
  page: DebtPage,
  lineId: string,
  kind: AnswerKind,
): Promise<Result<PageChange | null>> {
  const pathOf = (id: string): string => paths.debtLine(page.keeperId, page.id, id);
  const [stored, earlier, correction] = await readAll(
    db,
    pathOf(lineId),
    pathOf(answerIdOf(kind, lineId)),
    pathOf(answerIdOf('correction', lineId)),
  );
  const line = decode(stored, debtLineSchema);
  if (!line || !mayAnswer(kind, line)) return refuse('not-allowed');
  if (earlier.exists) return DONE;
  if (correction.exists) return refuse('line-struck-out');
  if (kind === 'upheld' && !page.disputedIds.includes(lineId)) return refuse('not-allowed');
  if (kind === 'dispute' && page.disputedIds.length >= MAX_OPEN_DISPUTES)
    return refuse('too-many-disputes');
  return succeed(adding(page, answerTo(line, kind, now()), kind));
}

export const answerLine: Handler<'debts.answerLine'> = {
  rateLimit: perHour(3000),
  allowsSuspended: true,
  run: (server, { userId: keeperId }, { pageId, lineId, kind }) =>
    changePage(server, { keeperId, pageId }, (page) => answer(server, page, lineId, kind)),
};

export const disputeLine: Handler<'debts.dispute'> = {
  rateLimit: perHour(60),
  allowsSuspended: true,
  run: (server, { userId }, { lineId, ...pageRef }) =>
    changePage(server, pageRef, (page) =>
      isLinkedTo(page, userId)
        ? answer(server, page, lineId, 'dispute')
        : refuse('page-unavailable'),
    ),
};
