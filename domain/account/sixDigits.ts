// PINs and one-time codes, folded so that every keyboard gives the same secret.
import { refuse, succeed, type Result } from '../result';
import { foldTyped } from '../text';
import { typedInput } from '../validation';

export const SECRET_LENGTH = 6;
const MAX_TYPED_LENGTH = 64;

export function parseSixDigits(typed: string): Result<string> {
  if (typed.length > MAX_TYPED_LENGTH) return refuse('not-six-digits');
  const digits = foldTyped(typed).replace(/[\s-]/g, '');
  return /^\d{6}$/.test(digits) ? succeed(digits) : refuse('not-six-digits');
}

/** What a code field keeps of a keystroke or of a whole pasted SMS. */
export function digitsTypedSoFar(typed: string): string {
  return foldTyped(typed).replace(/\D/g, '').slice(0, SECRET_LENGTH);
}

export const sixDigitsSchema = typedInput(parseSixDigits);
