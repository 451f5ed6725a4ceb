// What one operator has asked for, and a second must agree to.
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';
import { collections, paths } from '@domain/paths';
import { DONE, refuse, succeed, type Result } from '@domain/result';
import { DAY_MS, hasPassed, storedInstant } from '@domain/time';
import { commitOptimistically, unchangedSince, type Writes } from '../platform/commit';
import { digest } from '../platform/digest';
import { decode, readAll } from '../platform/documents';
import { writeAudit, type AdminContext } from './audit';

const WAITS_FOR_MS = 3 * DAY_MS;
export const APPROVAL_ID_LENGTH = 16;

const proposalSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('floatFunding'),
    agentId: z.string(),
    amountIqd: z.int(),
    voucher: z.string(),
  }),
  z.object({ kind: z.literal('reversal'), refId: z.string(), amountIqd: z.int() }),
  z.object({ kind: z.literal('issuingCeiling'), amountIqd: z.int() }),
]);
export type Proposal = z.infer<typeof proposalSchema>;

/** It exists only while it waits. The audit keeps what became of it. */
const approvalSchema = z.object({
  id: z.string(),
  proposal: proposalSchema,
  askedBy: z.string(),
  expiresAt: storedInstant,
});
export type Approval = z.infer<typeof approvalSchema>;

/** The second operator's agreement, which commits with the change or not at all. */
export type SignOff = (writes: Writes) => Promise<Result>;

/** One person can hold a service account's key as well as their own login. */
function requirePerson({ staffName }: AdminContext): void {
  if (staffName.endsWith('.gserviceaccount.com')) {
    throw new Error('This takes a person’s own credential, not a service account’s.');
  }
}

function waitingIn(stored: DocumentSnapshot, { now }: AdminContext): Approval | null {
  const approval = decode(stored, approvalSchema);
  return approval && !hasPassed(approval.expiresAt, now()) ? approval : null;
}

/** Its id is a hash of what it proposes, so asking twice is one request and an id means one thing. */
export async function askForApproval(
  admin: AdminContext,
  proposal: Proposal,
): Promise<Result<Approval>> {
  requirePerson(admin);
  const id = digest(JSON.stringify(proposalSchema.parse(proposal))).slice(0, APPROVAL_ID_LENGTH);
  return commitOptimistically(admin.db, async (writes) => {
    const [stored] = await readAll(admin.db, paths.approval(id));
    const waiting = waitingIn(stored, admin);
    if (waiting) return succeed(waiting);
    const asked = { id, proposal, askedBy: admin.staffName, expiresAt: admin.now() + WAITS_FOR_MS };
    writes.set(stored.ref, approvalSchema.encode(asked));
    writeAudit(admin, writes, 'ask-for-approval', { id, proposal });
    return succeed(asked);
  });
}

export async function listApprovals({ db, now }: AdminContext): Promise<Approval[]> {
  const waiting = db.collection(collections.approvals).where('expiresAt', '>', new Date(now()));
  return (await waiting.get()).docs.map((stored) => approvalSchema.parse(stored.data()));
}

export async function readApproval(admin: AdminContext, id: string): Promise<Approval | null> {
  return waitingIn(await admin.db.doc(paths.approval(id)).get(), admin);
}

/** Anyone may reject a request, even their own. */
export async function decideApproval(
  admin: AdminContext,
  writes: Writes,
  id: string,
  decision: 'approve' | 'reject',
): Promise<Result> {
  const [stored] = await readAll(admin.db, paths.approval(id));
  const waiting = waitingIn(stored, admin);
  if (!waiting) return refuse('superseded');
  const { askedBy, proposal } = waiting;
  requirePerson(admin);
  if (decision === 'approve' && askedBy === admin.staffName) return refuse('yourself');
  writes.delete(stored.ref, unchangedSince(stored));
  writeAudit(admin, writes, decision, { id, proposal, askedBy });
  return DONE;
}
