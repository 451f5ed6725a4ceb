// Hashes that make safe document ids, and keyed ones that keep short secrets unguessable.
import { createHash, createHmac, timingSafeEqual } from 'node:crypto';

export function digest(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

export function pepperedDigest(pepper: string, text: string): string {
  if (!pepper) throw new Error('This function is not given the pepper');
  return createHmac('sha256', pepper).update(text).digest('hex');
}

export function isSameDigest(one: string, other: string): boolean {
  return one.length === other.length && timingSafeEqual(Buffer.from(one), Buffer.from(other));
}
