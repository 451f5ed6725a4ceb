// Money that enters or leaves Istikan against cash at the operator's office.
import { kebabCase } from 'es-toolkit';
import { accountSchema } from '@domain/account/account';
import { agentSchema } from '@domain/agents/agent';
import { paths } from '@domain/paths';
import { refuse, type Result } from '@domain/result';
import { foldTyped } from '@domain/text';
import { floatSchema, type LedgerEntry } from '@domain/wallet/ledger';
import type { MovementOf } from '@domain/wallet/movement';
import { moveMoney } from '../ledger/moveMoney';
import { digest } from '../platform/digest';
import { readOne } from '../platform/documents';
import { writeAudit, type AdminContext } from './audit';

export interface FloatChange {
  agentId: string;
  amountIqd: number;
  /** The number of the cash voucher or bank slip. For one member, it moves money once. */
  voucher: string;
}

function book(
  admin: AdminContext,
  movement: MovementOf<'floatFunding' | 'floatRedemption' | 'balancePayout'>,
  voucher: string,
): Promise<Result<LedgerEntry>> {
  return moveMoney(admin, {
    movement,
    idempotencyKey: `voucher_${digest(foldTyped(voucher).toUpperCase())}`,
    pin: null,
    alsoWrite: (writes, { walletUserId: userId, amountIqd, refId }) =>
      writeAudit(admin, writes, kebabCase(movement.kind), { userId, amountIqd, refId, voucher }),
  });
}

export async function fundFloat(
  admin: AdminContext,
  { agentId, amountIqd, voucher }: FloatChange,
): Promise<Result<LedgerEntry>> {
  const agent = await readOne(admin.db, paths.agent(agentId), agentSchema);
  if (!agent?.active) return refuse('not-allowed');
  return book(admin, { kind: 'floatFunding', actorId: agentId, amountIqd }, voucher);
}

/** Also for an agent who has been retired or deleted. */
export async function redeemFloat(
  admin: AdminContext,
  { agentId, amountIqd, voucher }: FloatChange,
): Promise<Result<LedgerEntry>> {
  if (!(await readOne(admin.db, paths.float(agentId), floatSchema))) return refuse('not-allowed');
  return book(admin, { kind: 'floatRedemption', actorId: agentId, amountIqd }, voucher);
}

/** Only for someone who is banned for good, is being deleted, or has left nothing but a wallet. */
export async function payOutBalance(
  admin: AdminContext,
  userId: string,
  voucher: string,
): Promise<Result<LedgerEntry>> {
  const account = await readOne(admin.db, paths.account(userId), accountSchema);
  const isGone =
    !account || account.deletionRequestedAt !== null || account.suspension?.until === null;
  if (!isGone) return refuse('not-allowed');
  return book(admin, { kind: 'balancePayout', actorId: userId }, voucher);
}
