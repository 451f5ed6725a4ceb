// A statement as a spreadsheet, and as a page to make a PDF of. Both run from the oldest entry.
import { escape } from 'es-toolkit/string';
import type { Profile } from '@domain/account/profile';
import { toCsv } from '@domain/csv';
import { shortReference, type LedgerAccount } from '@domain/wallet/ledger';
import type { Statement, StatementRow } from '@domain/wallet/statement';
import { INK } from '@/config/palette';
import { handleOf } from './bidi';
import { nameAndHandle } from './describePerson';
import { describeDates, nameInStatement, TOTALS } from './describeStatement';
import { forDrawing } from './forDrawing';
import type { Locale } from './locale';

const STYLE = `
  @page { size: A4; margin: 12mm }
  body { margin: 0; font: 10pt/1.5 sans-serif }
  h1 { margin: 0; color: ${INK.blue[1]} }
  p { margin: 0 }
  table { width: 100%; margin-top: 12pt; border-collapse: collapse }
  tr { break-inside: avoid }
  th, td { padding: 4pt; border-bottom: 1px solid ${INK.fieldLine}; text-align: start; vertical-align: top }
  td { white-space: nowrap }
  td.written { white-space: normal; overflow-wrap: anywhere }
  bdi { display: block; width: fit-content }
  bdi + bdi { font-size: 8pt }
  .totals td { font-size: 13pt; font-weight: bold }`;

function withBalances({ openingIqd, rows }: Statement): (StatementRow & { balanceIqd: number })[] {
  let balanceIqd = openingIqd;
  return [...rows]
    .reverse()
    .map((row) => ({ ...row, balanceIqd: (balanceIqd += row.entry.amountIqd) }));
}

export function statementCsv(statement: Statement, locale: Locale): string {
  const { t } = locale;
  const total = (name: (typeof TOTALS)[number]): (string | number | null)[] => {
    const amountIqd = (name === 'out' ? -1 : 1) * statement[`${name}Iqd`];
    const isBalance = name === 'opening' || name === 'closing';
    const figures = isBalance ? [null, amountIqd] : [amountIqd, null];
    return [null, t(`agents.totals.${name}`), null, null, null, null, ...figures];
  };
  return toCsv([
    [
      t('statement.baghdadTime'),
      t('statement.kind'),
      t('statement.name'),
      t('statement.username'),
      t('wallet.note'),
      t('wallet.reference'),
      t('wallet.amount'),
      t('wallet.balance'),
    ],
    ...withBalances(statement).map(({ entry, counterparty, balanceIqd }) => [
      new Date(entry.createdAt),
      t(`wallet.entries.${entry.type}`),
      nameInStatement({ entry, counterparty }, locale),
      counterparty?.username ?? null,
      entry.note,
      shortReference(entry.refId),
      entry.amountIqd,
      balanceIqd,
    ]),
    [],
    ...TOTALS.map(total),
  ]);
}

export function statementHtml(
  statement: Statement,
  { kind, profile }: { kind: LedgerAccount['kind']; profile: Profile | null },
  locale: Locale,
): string {
  const { t, format, direction, language } = locale;
  const text = (...lines: string[]): string =>
    lines.map((line) => `<bdi>${escape(forDrawing(line, direction))}</bdi>`).join('');
  const head = (labels: string[]): string =>
    `<thead><tr>${labels.map((label) => `<th>${escape(label)}`).join('')}</thead>`;
  const title = escape(`${t('common.appName')}: ${t(`statement.titles.${kind}`)}`);

  const rows = withBalances(statement).map(
    ({ entry, counterparty, balanceIqd }) => `<tr>
      <td>${text(format.date(entry.createdAt), format.time(entry.createdAt))}
      <td>${text(t(`wallet.entries.${entry.type}`), shortReference(entry.refId))}
      <td class="written">${text(nameInStatement({ entry, counterparty }, locale), handleOf(counterparty?.username ?? ''))}
      <td class="written">${text(entry.note)}
      <td>${escape(format.signedDinars(entry.amountIqd))}
      <td>${escape(format.dinars(balanceIqd))}`,
  );
  const columns = [
    'wallet.time',
    'statement.kind',
    'statement.name',
    'wallet.note',
    'wallet.amount',
    'wallet.balance',
  ] as const;
  return `<!doctype html><html lang="${language}" dir="${direction}">
    <meta charset="utf-8"><title>${title}</title><style>${STYLE}</style>
    <h1>${title}</h1>
    <p>${escape(nameAndHandle(profile ?? undefined))}
    <p>${escape(describeDates(statement.dates, locale))}
    <table class="totals">${head(TOTALS.map((name) => t(`agents.totals.${name}`)))}
      <tr>${TOTALS.map((name) => `<td>${escape(format.dinars(statement[`${name}Iqd`]))}`).join('')}
    </table>
    <table>${head(columns.map((key) => t(key)))}${rows.join('')}</table>`;
}
