// The index from a phone number or an e-mail address to its account.
import { z } from 'zod';
import type { Address } from '@domain/account/address';
import { paths } from '@domain/paths';
import { digest } from '../platform/digest';

/** The document of an address or a username. */
export const ownerSchema = z.object({ userId: z.string() });

export function addressKey({ kind, value }: Address): string {
  return digest(`${kind}:${value}`);
}

export function addressPath(address: Address): string {
  return paths.address(addressKey(address));
}
