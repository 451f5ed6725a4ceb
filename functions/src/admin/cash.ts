// Money that enters or leaves Istikan against cash at the operator's office.
import { kebabCase } from 'es-toolkit';
import { accountSchema } from '@domain/account/account';
import { agentSchema } from '@domain/agents/agent';
import { paths } from '@domain/paths';
import { DONE, refuse, type Result } from '@domain/result';
import { foldTyped } from '@domain/text';
import { floatSchema, type LedgerEntry } from '@domain/wallet/ledger';
import type { MovementOf } from '@domain/wallet/movement';
import { ownerSchema } from '../account/addresses';
import { claimPath } from '../deletion/claims';
import { moveMoney } from '../ledger/moveMoney';
import { voucherPath } from '../ledger/vouchers';
import type { Writes } from '../platform/commit';
import { digest } from '../platform/digest';
import { readAll, readOne } from '../platform/documents';
import type { SignOff } from './approvals';
import { writeAudit, type AdminContext } from './audit';
import { countAgainstCeiling } from './issuingCeiling';

export interface FloatChange {
  agentId: string;
  amountIqd: number;
  /** The number of the cash voucher or bank slip. It moves money once. */
  voucher: string;
}

function book(
  admin: AdminContext,
  movement: MovementOf<'floatFunding' | 'floatRedemption' | 'balancePayout'>,
  voucher: string,
  authorize: (writes: Writes) => Promise<Result>,
): Promise<Result<LedgerEntry>> {
  const used = admin.db.doc(voucherPath(voucher));
  return moveMoney(admin, {
    movement,
    idempotencyKey: `voucher_${digest(foldTyped(voucher).toUpperCase())}`,
    pin: null,
    authorize: async (writes) =>
      (await used.get()).exists ? refuse('key-reused') : authorize(writes),
    alsoWrite(writes, { walletUserId: userId, amountIqd, refId }) {
      writes.create(used, { refId });
      writeAudit(admin, writes, kebabCase(movement.kind), { userId, amountIqd, refId, voucher });
    },
  });
}

/** After a purge, only the claim reference shows that the money is the claimant's. */
async function checkClaim(
  { db }: AdminContext,
  userId: string,
  claimReference: string | null,
): Promise<Result> {
  const [account] = await readAll(db, paths.account(userId));
  if (account.exists) return DONE;
  const claim = claimReference && (await readOne(db, claimPath(claimReference), ownerSchema));
  return claim && claim.userId === userId ? DONE : refuse('account-deleted');
}

/** With no second operator's sign-off, it is refused above the day's ceiling. */
export async function fundFloat(
  admin: AdminContext,
  { agentId, amountIqd, voucher }: FloatChange,
  signOff?: SignOff,
): Promise<Result<LedgerEntry>> {
  const agent = await readOne(admin.db, paths.agent(agentId), agentSchema);
  if (!agent?.active) return refuse('not-allowed');
  return book(
    admin,
    { kind: 'floatFunding', actorId: agentId, amountIqd },
    voucher,
    signOff ?? ((writes) => countAgainstCeiling(admin, writes, amountIqd)),
  );
}

/** Also for an agent who has been retired or deleted. */
export async function redeemFloat(
  admin: AdminContext,
  { agentId, amountIqd, voucher }: FloatChange,
  claimReference: string | null = null,
): Promise<Result<LedgerEntry>> {
  if (!(await readOne(admin.db, paths.float(agentId), floatSchema))) return refuse('not-allowed');
  return book(admin, { kind: 'floatRedemption', actorId: agentId, amountIqd }, voucher, () =>
    checkClaim(admin, agentId, claimReference),
  );
}

/** Only for someone who is banned for good, is being deleted, or has left nothing but a wallet. */
export async function payOutBalance(
  admin: AdminContext,
  userId: string,
  voucher: string,
  claimReference: string | null = null,
): Promise<Result<LedgerEntry>> {
  const account = await readOne(admin.db, paths.account(userId), accountSchema);
  const isGone =
    !account || account.deletionRequestedAt !== null || account.suspension?.until === null;
  if (!isGone) return refuse('not-allowed');
  return book(admin, { kind: 'balancePayout', actorId: userId }, voucher, () =>
    checkClaim(admin, userId, claimReference),
  );
}
