// What a statement says, on the screen and in its files.
import { isSameDay } from 'date-fns/isSameDay';
import type { Instant } from '@domain/time';
import { shortReference, type LedgerEntry } from '@domain/wallet/ledger';
import type { Dates, StatementRow } from '@domain/wallet/statement';
import type { Locale } from './locale';

export const TOTALS = ['opening', 'in', 'out', 'closing'] as const;

export function describeDates({ from, to }: Dates, { t, format }: Locale): string {
  // With no zone, this is that day on the phone's own calendar.
  const dayOf = (date: string): string => format.date(Date.parse(`${date}T12:00`));
  return from === to ? dayOf(from) : t('statement.between', { from: dayOf(from), to: dayOf(to) });
}

/** Only the first entry of each day has one. */
export function dayLabelOf(
  { createdAt }: LedgerEntry,
  above: LedgerEntry | undefined,
  today: Instant,
  { format }: Locale,
): string | undefined {
  return above && isSameDay(above.createdAt, createdAt) ? undefined : format.day(createdAt, today);
}

export function nameInStatement({ entry, counterparty }: StatementRow, { t }: Locale): string {
  if (!entry.counterpartyId) return t('common.appName');
  return counterparty?.displayName ?? t('deletion.deletedAccount');
}

/** Everything by which a row can be searched for. */
export function wordsOfRow(row: StatementRow, locale: Locale): string {
  const { type, note, refId, amountIqd } = row.entry;
  const amount = String(Math.abs(amountIqd));
  return [
    nameInStatement(row, locale),
    row.counterparty?.username,
    locale.t(`wallet.entries.${type}`),
    note,
    shortReference(refId),
    ...['', ',', '.', '٬', '،'].map((mark) => amount.replace(/\B(?=(\d{3})+$)/g, mark)),
  ].join('|');
}
