// A month's bill: each subscriber's quantity at one unit price, as a line on their page.
import { sumBy } from 'es-toolkit/math';
import { z } from 'zod';
import { refuse, succeed, type Result } from '../result';
import { foldTyped } from '../text';
import { baghdadMonth, type Instant } from '../time';
import { withUnpaid } from './charges';
import { newLine, type DebtLine } from './line';
import type { DebtPage } from './page';

export const quantitySchema = z.number().min(0).max(9999.9).multipleOf(0.1);
export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);

/** Nothing typed is zero. One decimal only, so that "1,000" is never read as one. */
export function parseQuantity(typed: string): Result<number> {
  const text = foldTyped(typed)
    .replace(/\s*(a|amps?|amperes?|[اأ]مبير(ات)?|ئەمپێر)$/i, '')
    .replace(/[,\u060c\u066b]/, '.');
  const isNumber = /^\d{1,4}(\.\d)?$/.test(text) || foldTyped(typed) === '';
  return isNumber ? succeed(Number(text)) : refuse('quantity-invalid');
}

/** Some bill in arrears, and some in advance. */
export function billableMonths(now: Instant): string[] {
  return [-1, 0, 1].map((months) => baghdadMonth(now, months));
}

export function billAmountIqd(quantity: number, unitPriceIqd: number): number {
  return Math.round(quantity * unitPriceIqd);
}

export function billLineIdOf(month: string): string {
  return `bill_${month}`;
}

export function billLine(
  month: string,
  rate: NonNullable<DebtLine['rate']>,
  now: Instant,
): DebtLine {
  const amountIqd = billAmountIqd(rate.quantity, rate.unitPriceIqd);
  return newLine({ id: billLineIdOf(month), kind: 'bill', amountIqd, month, rate }, now);
}

export function unbilledAmong(pages: DebtPage[], month: string): DebtPage[] {
  return pages.filter(
    ({ quantity, charges }) => quantity > 0 && !charges.some((one) => one.month === month),
  );
}

/** What the keeper checks before billing. The server bills only if it finds the same. */
export const previewSchema = z.strictObject({ count: z.int(), totalIqd: z.int() });

export function previewOf(
  pages: Pick<DebtPage, 'quantity'>[],
  unitPriceIqd: number,
): z.infer<typeof previewSchema> {
  return {
    count: pages.length,
    totalIqd: sumBy(pages, ({ quantity }) => billAmountIqd(quantity, unitPriceIqd)),
  };
}

/** Its amount is zero if it was struck out. */
export function billOfMonth(
  page: DebtPage,
  month: string,
): { amountIqd: number; unpaidIqd: number } | undefined {
  return withUnpaid(page).find((charge) => charge.month === month);
}
