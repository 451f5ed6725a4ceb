// Whether an agent may serve a member.
import { accountSchema, hasProfile, isSuspended, type Account } from '@domain/account/account';
import { isCodeExposed } from '@domain/account/newDevice';
import type { CashOutDetails } from '@domain/agents/contracts';
import { paths } from '@domain/paths';
import { DONE, refuse, succeed, type Result } from '@domain/result';
import { holdSchema } from '@domain/wallet/hold';
import { isBlockedEitherWay } from '../people/blocks';
import { readOne } from '../platform/documents';
import type { Server } from '../platform/server';

async function readCustomer({ db, now }: Server, memberId: string): Promise<Result<Account>> {
  const account = await readOne(db, paths.account(memberId), accountSchema);
  if (!account || !hasProfile(account)) return refuse('person-not-found');
  return isSuspended(account, now()) ? refuse('member-unavailable') : succeed(account);
}

/** An account that is being deleted can be emptied, but takes no new money. */
export async function checkTopUp(
  server: Server,
  agentId: string,
  memberId: string,
): Promise<Result> {
  // It needs nothing from the member, so it would be a way round a block.
  if (await isBlockedEitherWay(server.db, agentId, memberId)) return refuse('member-unavailable');
  const customer = await readCustomer(server, memberId);
  if (!customer.ok) return customer;
  return customer.value.deletionRequestedAt === null ? DONE : refuse('member-unavailable');
}

export async function checkCashOut(
  server: Server,
  { memberId, holdId }: CashOutDetails,
): Promise<Result> {
  const [customer, hold] = await Promise.all([
    readCustomer(server, memberId),
    readOne(server.db, paths.hold(memberId, holdId), holdSchema),
  ]);
  if (!customer.ok) return customer;
  // The planner says what is wrong with any other.
  if (hold?.state !== 'pending') return DONE;
  return isCodeExposed(customer.value, hold) ? refuse('withdrawal-exposed') : DONE;
}
