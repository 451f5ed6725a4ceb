// A wallet's or a float's entries between two dates in Baghdad, and what they come to.
import { sumBy } from 'es-toolkit/math';
import { z } from 'zod';
import { parseBirthDate } from '../account/birthDate';
import { refuse, succeed, type Result } from '../result';
import { baghdadDate, baghdadMonth, DAY_MS, type Instant } from '../time';
import { ledgerEntrySchema, type LedgerEntry } from './ledger';

/** A phone lays a PDF out in memory. */
export const MAX_PDF_ROWS = 2000;
export const USUAL_DATES = ['today', 'thisMonth', 'lastMonth'] as const;

const dateSchema = z.iso.date().startsWith('2');

/** Both days are included. */
export const datesSchema = z
  .strictObject({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to, { error: 'dates-reversed', path: ['to'] });
export type Dates = z.infer<typeof datesSchema>;

export const statementRowSchema = z.object({
  entry: ledgerEntrySchema,
  /** Null for the operator, and for a deleted account. */
  counterparty: z.object({ displayName: z.string(), username: z.string() }).nullable(),
});
export type StatementRow = z.infer<typeof statementRowSchema>;

export interface Totals {
  openingIqd: number;
  inIqd: number;
  outIqd: number;
  closingIqd: number;
}

export interface Statement extends Totals {
  dates: Dates;
  /** Newest first. */
  rows: StatementRow[];
}

export function totalsOf(openingIqd: number, entries: LedgerEntry[]): Totals {
  const inIqd = sumBy(entries, ({ amountIqd }) => Math.max(amountIqd, 0));
  const outIqd = sumBy(entries, ({ amountIqd }) => Math.max(-amountIqd, 0));
  return { openingIqd, inIqd, outIqd, closingIqd: openingIqd + inIqd - outIqd };
}

export function usualDates(choice: (typeof USUAL_DATES)[number], now: Instant): Dates {
  const [today, firstOfMonth] = [baghdadDate(now), `${baghdadMonth(now)}-01`];
  if (choice !== 'lastMonth') return { from: choice === 'today' ? today : firstOfMonth, to: today };
  return {
    from: `${baghdadMonth(now, -1)}-01`,
    to: baghdadDate(Date.parse(firstOfMonth) - DAY_MS),
  };
}

export function parseDate(typed: string): Result<string> {
  const date = parseBirthDate(typed);
  return date.ok && dateSchema.safeParse(date.value).success
    ? succeed(date.value)
    : refuse('date-invalid');
}
