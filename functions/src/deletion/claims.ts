// Claim references. After a purge, only the member's own copy leads to their wallet.
import { randomInt } from 'node:crypto';
import { CLAIM_REFERENCE_LENGTH } from '@domain/account/deletion';
import { paths } from '@domain/paths';
import { digest } from '../platform/digest';

/** It never starts with 0, as a mobile number can. */
export function drawClaimReference(): string {
  const digitAt = (_: unknown, place: number): number => randomInt(place === 0 ? 1 : 0, 10);
  return Array.from({ length: CLAIM_REFERENCE_LENGTH }, digitAt).join('');
}

export function claimPath(claimReference: string): string {
  return paths.claim(digest(claimReference));
}
