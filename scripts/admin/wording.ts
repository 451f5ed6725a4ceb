// Reads the operator's arguments, and words amounts and refusals for the terminal.
import { InvalidArgumentError } from 'commander';
import { z } from 'zod';
import type { RefusalCode } from '@domain/refusals';
import type { Result } from '@domain/result';
import { foldTyped } from '@domain/text';
import { DAY_MS, startOfBaghdadDay, type Instant } from '@domain/time';
import { readDinars } from '@domain/wallet/amount';
import { createLocale } from '@/i18n/locale';

const { explain, format } = createLocale('en');
export const { dinars } = format;

const OUT_OF_RANGE = 'That amount is out of range.';

/** `meanings` rewords the refusals that the app's own words do not fit. */
export function orFail<Value>(
  result: Result<Value>,
  meanings: Partial<Record<RefusalCode, string>> = {},
): Value {
  if (!result.ok) throw new Error(meanings[result.reason] ?? explain(result));
  return result.value;
}

export function checked<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw new Error(z.prettifyError(parsed.error));
  return parsed.data;
}

export function balanceArgument(typed: string): number {
  const amount = readDinars(typed);
  if (!amount.ok) throw new InvalidArgumentError(explain(amount));
  if (!Number.isSafeInteger(amount.value)) throw new InvalidArgumentError(OUT_OF_RANGE);
  return amount.value;
}

export function dinarsArgument(typed: string): number {
  const amountIqd = balanceArgument(typed);
  if (amountIqd === 0) throw new InvalidArgumentError(OUT_OF_RANGE);
  return amountIqd;
}

/** The start of that day in Baghdad. */
export function dayArgument(typed: string): Instant {
  const daysAgo = ['today', 'yesterday'].indexOf(typed);
  if (daysAgo >= 0) return startOfBaghdadDay(Date.now()) - daysAgo * DAY_MS;
  const date = foldTyped(typed).replace(
    /[-/](\d+)/g,
    (_, part: string) => `-${part.padStart(2, '0')}`,
  );
  if (!z.regexes.date.test(date))
    throw new InvalidArgumentError('Give a day like 2027-03-21, today or yesterday.');
  return startOfBaghdadDay(Date.parse(date));
}
