// What a receipt says, on the screen and when it is shared.
import type { Profile } from '@domain/account/profile';
import { shortReference, type LedgerEntry } from '@domain/wallet/ledger';
import { handleOf, isolate, leftToRight } from './bidi';
import type { Locale } from './locale';

export interface ReceiptDetail {
  label: string;
  lines: string[];
  /** Whom it names, if that is the other party. */
  userId?: string | null;
}

interface Parties {
  counterparty: Profile | undefined;
  /** Named only on a receipt that others will read. */
  owner?: Profile | null;
}

export function noteAndReference(entry: LedgerEntry, { t }: Locale): ReceiptDetail[] {
  const { note, refId, reversesRefId } = entry;
  const linesOf = (reference: string): string[] => [leftToRight(shortReference(reference))];
  return [
    ...(note ? [{ label: t('wallet.note'), lines: [note] }] : []),
    { label: t('wallet.reference'), lines: linesOf(refId) },
    ...(reversesRefId ? [{ label: t('remedies.reverses'), lines: linesOf(reversesRefId) }] : []),
  ];
}

export function receiptDetails(
  entry: LedgerEntry,
  { counterparty, owner }: Parties,
  locale: Locale,
): ReceiptDetail[] {
  const { t, format } = locale;
  const isPaidOut = entry.amountIqd < 0;
  const other = { userId: entry.isNameOnly ? null : entry.counterpartyId };
  const [payer, payee] = isPaidOut ? [owner, counterparty] : [counterparty, owner];
  const linesOf = (party?: Profile | null): string[] =>
    party ? [party.displayName, handleOf(party.username)].filter(Boolean) : [];
  return [
    { label: t('wallet.from'), lines: linesOf(payer), ...(!isPaidOut && other) },
    { label: t('wallet.to'), lines: linesOf(payee), ...(isPaidOut && other) },
    { label: t('wallet.time'), lines: [format.dateAndTime(entry.createdAt)] },
    ...noteAndReference(entry, locale),
  ].filter(({ lines }) => lines.length > 0);
}

/** For an entry that has gone back. */
export function describeReturned({ reversedIqd }: LedgerEntry, { t, format }: Locale): string {
  return reversedIqd
    ? t('remedies.wasReversed', { amount: format.dinars(reversedIqd) })
    : t('wallet.wasReturned');
}

export function receiptText(entry: LedgerEntry, parties: Parties, locale: Locale): string {
  return [
    locale.t('wallet.sharedReceipt', { amount: locale.format.dinars(Math.abs(entry.amountIqd)) }),
    ...receiptDetails(entry, parties, locale).map(
      ({ label, lines }) => `${label}: ${lines.map(isolate).join(' ')}`,
    ),
    ...(entry.isReturned ? [describeReturned(entry, locale)] : []),
  ].join('\n');
}
