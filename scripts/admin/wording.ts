// Reads the operator's arguments, and words amounts and refusals for the terminal.
import { InvalidArgumentError } from 'commander';
import { z } from 'zod';
import type { RefusalCode } from '@domain/refusals';
import type { Result } from '@domain/result';
import { readDinars } from '@domain/wallet/amount';
import { createLocale } from '@/i18n/locale';

const { explain, format } = createLocale('en');
export const { dinars } = format;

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

export function dinarsArgument(typed: string): number {
  const amount = readDinars(typed);
  if (!amount.ok) throw new InvalidArgumentError(explain(amount));
  if (amount.value === 0 || !Number.isSafeInteger(amount.value))
    throw new InvalidArgumentError('That amount is out of range.');
  return amount.value;
}
