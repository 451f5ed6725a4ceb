// A suspension also stops the bills and Eidiyas that its member has already sent.
import { accountSchema, isSuspended } from '@domain/account/account';
import { paths } from '@domain/paths';
import { readOne } from '../platform/documents';
import type { Server } from '../platform/server';

export async function isUnavailable({ db, now }: Server, userId: string): Promise<boolean> {
  const account = await readOne(db, paths.account(userId), accountSchema);
  return !account || isSuspended(account, now());
}
