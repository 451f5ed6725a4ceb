// A debt and its lines in words, which read the same to the keeper and the customer.
import type { DebtLine } from '@domain/debts/line';
import type { DebtPage } from '@domain/debts/page';
import type { Locale } from './locale';

export function describeDebt({ owedIqd }: DebtPage, { t, format }: Locale): string {
  const amount = format.dinars(Math.abs(owedIqd));
  if (owedIqd > 0) return amount;
  return owedIqd < 0 ? t('debts.aheadBy', { amount }) : t('debts.settled');
}

export function nameOfLine(
  { kind, month }: Pick<DebtLine, 'kind' | 'month'>,
  { t, format }: Locale,
): string {
  return t(`debts.lines.${kind}`, { month: month && format.month(month) });
}

export function describeRate(
  { quantity, unitPriceIqd }: NonNullable<DebtLine['rate']>,
  { format }: Locale,
): string {
  return `${format.decimal(quantity)} × ${format.dinars(unitPriceIqd)}`;
}

export function summaryOfLine(line: NonNullable<DebtLine['about']>, locale: Locale): string {
  const { t, format } = locale;
  return t('debts.lineSummary', {
    name: nameOfLine(line, locale),
    amount: format.dinars(Math.abs(line.amountIqd)),
    date: format.date(line.writtenAt),
  });
}
