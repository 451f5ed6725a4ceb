// A suspension outlives a purge, or deleting the account would free its SIM for a clean one.
import { z } from 'zod';
import { addressesOf, isSuspended, type Account } from '@domain/account/account';
import type { Address } from '@domain/account/address';
import { suspensionSchema, type Suspension } from '@domain/moderation/suspension';
import { paths } from '@domain/paths';
import { DAY_MS, hasPassed, storedInstant } from '@domain/time';
import type { Writes } from '../platform/commit';
import { pepperedDigest } from '../platform/digest';
import { readOne } from '../platform/documents';
import type { Server } from '../platform/server';

// Not for ever, since carriers give an unused number to someone else.
const KEPT_FOR_MS = 730 * DAY_MS;

const banSchema = z.object({ suspension: suspensionSchema, expiresAt: storedInstant });

/** Keyed, so that what is left names nobody. */
function banPath(pepper: string, { kind, value }: Address): string {
  return paths.bannedAddress(pepperedDigest(pepper, `ban:${kind}:${value}`));
}

export function keepBan({ db, now, pepper }: Server, writes: Writes, account: Account): void {
  const suspension: Suspension | null = account.isDisabled
    ? { reason: 'other', since: now(), until: null }
    : account.suspension;
  if (!suspension || !isSuspended({ ...account, suspension }, now())) return;
  const ban = banSchema.encode({ suspension, expiresAt: suspension.until ?? now() + KEPT_FOR_MS });
  for (const address of addressesOf(account)) writes.set(db.doc(banPath(pepper, address)), ban);
}

export async function readBan(
  { db, now, pepper }: Server,
  address: Address,
): Promise<Suspension | null> {
  const ban = await readOne(db, banPath(pepper, address), banSchema);
  return ban && !hasPassed(ban.expiresAt, now()) ? ban.suspension : null;
}
