// The second operator's answer to a request.
import { refuse, type Result } from '@domain/result';
import type { LedgerEntry } from '@domain/wallet/ledger';
import { commitOptimistically } from '../platform/commit';
import { decideApproval, readApproval, type SignOff } from './approvals';
import type { AdminContext } from './audit';
import { fundFloat } from './cash';
import { setIssuingCeiling } from './issuingCeiling';
import { reverse } from './reversals';

/** Resolves to the entry, if money moved. A request that cannot be carried out goes on waiting. */
export async function approve(
  admin: AdminContext,
  id: string,
): Promise<Result<LedgerEntry | null>> {
  const proposal = (await readApproval(admin, id))?.proposal;
  if (!proposal) return refuse('superseded');
  const signOff: SignOff = (writes) => decideApproval(admin, writes, id, 'approve');
  switch (proposal.kind) {
    case 'floatFunding':
      return fundFloat(admin, proposal, signOff);
    case 'reversal':
      return reverse(admin, proposal, signOff);
    case 'issuingCeiling':
      return setIssuingCeiling(admin, proposal.amountIqd, signOff);
  }
}

export function reject(admin: AdminContext, id: string): Promise<Result> {
  return commitOptimistically(admin.db, (writes) => decideApproval(admin, writes, id, 'reject'));
}
