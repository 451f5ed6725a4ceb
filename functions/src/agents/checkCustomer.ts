// Whether an agent may serve a member.
import { accountSchema, hasProfile, isSuspended } from '@domain/account/account';
import { paths } from '@domain/paths';
import { DONE, refuse, type Result } from '@domain/result';
import { readOne } from '../platform/documents';
import type { Server } from '../platform/server';

export async function checkCustomer(
  { db, now }: Server,
  memberId: string,
  service: 'topUp' | 'cashOut',
): Promise<Result> {
  const account = await readOne(db, paths.account(memberId), accountSchema);
  if (!account || !hasProfile(account)) return refuse('person-not-found');
  // An account that is being deleted can be emptied, but takes no new money.
  const isLeaving = service === 'topUp' && account.deletionRequestedAt !== null;
  return isLeaving || isSuspended(account, now()) ? refuse('member-unavailable') : DONE;
}
