// The number on an Iraqi national card.
import { refuse, succeed, type Result } from '../result';
import { foldTyped } from '../text';

export function parseCardNumber(typed: string): Result<string> {
  const digits = foldTyped(typed).replace(/[\s-]/g, '');
  return /^\d{12}$/.test(digits) ? succeed(digits) : refuse('identity-card-invalid');
}
