// What a keeper writes in their book. It moves no money, so it waits in the mutation queue.
import { uniqBy } from 'es-toolkit/array';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { debtLineSchema, type DebtLine } from '@domain/debts/line';
import {
  blankPage,
  customerSchema,
  withCustomer,
  withLine,
  type DebtPage,
} from '@domain/debts/page';
import { refuse, type Result } from '@domain/result';
import type { Instant } from '@domain/time';
import type { DebtsState } from '@/stores/debtsStore';
import type { MemberContext } from '../core/memberContext';
import type { Mutations } from '../core/mutationQueue';

const changeSchema = z.union([
  z.object({ pageId: z.string(), line: z.output(debtLineSchema) }),
  // With an id of its own, since a page must be made before its lines, whatever follows them.
  z.object({ pageId: z.string(), id: z.string(), at: z.number(), customer: customerSchema }),
]);
export type BookChange = z.infer<typeof changeSchema>;

/** The book as it will be once the server has everything. */
export function withChanges(
  keeperId: string,
  pages: Record<string, DebtPage>,
  changes: BookChange[],
): Record<string, DebtPage> {
  const changed = changes.length > 0 ? { ...pages } : pages;
  for (const change of changes) {
    const { pageId } = change;
    const page = changed[pageId];
    if ('customer' in change) {
      const saved = withCustomer(
        page ?? blankPage({ keeperId, pageId }, change.at),
        change.customer,
      );
      if (saved.ok) changed[pageId] = saved.value;
    } else if (page && pages[pageId]?.lastLineId !== change.line.id) {
      changed[pageId] = withLine(page, change.line);
    }
  }
  return changed;
}

export function defineBookChanges(
  { mutations, request }: MemberContext,
  store: StoreApi<DebtsState>,
): Mutations<BookChange> {
  function send(change: BookChange, chosenAt: Instant): Promise<Result<unknown>> {
    const { pageId } = change;
    if ('customer' in change)
      return request('debts.savePage', { pageId, ...change.customer, chosenAt });
    const { id: lineId, kind, amountIqd, note, about } = change.line;
    if (about) {
      const answer = kind === 'correction' ? kind : 'upheld';
      return request('debts.answerLine', { pageId, lineId: about.id, kind: answer });
    }
    const written = { pageId, lineId, amountIqd: Math.abs(amountIqd), note, chosenAt };
    return request('debts.addLine', { ...written, kind: kind === 'cash' ? kind : 'took' });
  }

  function changeWritten(pageId: string, change: (lines: DebtLine[]) => DebtLine[]): void {
    const { writtenLines } = store.getState();
    store.setState({
      writtenLines: { ...writtenLines, [pageId]: change(writtenLines[pageId] ?? []) },
    });
  }

  return mutations.define<BookChange>({
    name: 'debtBook',
    schema: changeSchema,
    keyOf: (change) => `${change.pageId}_${'line' in change ? change.line.id : change.id}`,
    laneOf: ({ pageId }) => pageId,
    async send(change, chosenAt) {
      const answer = await send(change, chosenAt);
      // A long day offline waits for the next hour's requests, and loses nothing.
      return !answer.ok && answer.reason === 'too-many-requests' ? refuse('server-fault') : answer;
    },
    onQueued: (change) =>
      'line' in change &&
      changeWritten(change.pageId, (lines) => uniqBy([change.line, ...lines], ({ id }) => id)),
    onRefused: (change) =>
      'line' in change &&
      changeWritten(change.pageId, (lines) => lines.filter(({ id }) => id !== change.line.id)),
  });
}
