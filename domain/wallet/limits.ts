// The limits on moving money.
import { refuse, succeed, type Result } from '../result';

export const MIN_AMOUNT_IQD = 250;
export const MAX_AMOUNT_IQD = 1_000_000;
export const DAILY_LIMIT_IQD = 3_000_000;

export function checkAmount(amountIqd: number): Result<number> {
  if (amountIqd < 0) return refuse('amount-negative');
  if (amountIqd > MAX_AMOUNT_IQD) return refuse('amount-above-maximum');
  if (!Number.isInteger(amountIqd)) return refuse('amount-fraction');
  return amountIqd < MIN_AMOUNT_IQD ? refuse('amount-below-minimum') : succeed(amountIqd);
}
