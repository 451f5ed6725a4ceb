// Finds the member whom the operator names.
import { parseClaimReference } from '@domain/account/deletion';
import { idSchema } from '@domain/ids';
import { paths } from '@domain/paths';
import { parseLookup } from '@domain/people/lookup';
import { refuse, succeed, type Result } from '@domain/result';
import { parseMemberCode } from '@domain/wallet/memberCode';
import { addressPath, ownerSchema } from '../account/addresses';
import { claimPath } from '../deletion/claims';
import { readAll, readOne } from '../platform/documents';
import type { Server } from '../platform/server';

// A username comes last, so that nobody stands in for another by taking their number or code as one.
function indexPathOf(typed: string): string | null {
  const lookup = parseLookup(typed);
  const memberCode = parseMemberCode(typed);
  if (lookup.ok && lookup.value.by === 'phone')
    return addressPath({ kind: 'phone', value: lookup.value.value });
  if (memberCode.ok) return paths.memberCode(memberCode.value);
  const claimReference = parseClaimReference(typed);
  if (claimReference) return claimPath(claimReference);
  return lookup.ok ? paths.username(lookup.value.value) : null;
}

/** By mobile number, member code or username; or by claim reference or id, which outlive a purge. */
export async function findWalletOwner({ db }: Server, typed: string): Promise<Result<string>> {
  const indexPath = indexPathOf(typed);
  const userId = indexPath
    ? (await readOne(db, indexPath, ownerSchema))?.userId
    : idSchema.safeParse(typed).data;
  if (!userId) return refuse('person-not-found');
  const [wallet] = await readAll(db, paths.wallet(userId));
  return wallet.exists ? succeed(userId) : refuse('person-not-found');
}
