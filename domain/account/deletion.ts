// Deleting an account: the wait, and the reference under which its money can still be claimed.
import { foldTyped } from '../text';
import { DAY_MS } from '../time';

export const DELETION_WAIT_MS = 30 * DAY_MS;
export const CLAIM_REFERENCE_LENGTH = 16;

/** Null for anything that is not shaped like one. */
export function parseClaimReference(typed: string): string | null {
  const digits = foldTyped(typed).replace(/[\s-]/g, '');
  return digits.length === CLAIM_REFERENCE_LENGTH && /^[1-9]\d*$/.test(digits) ? digits : null;
}
