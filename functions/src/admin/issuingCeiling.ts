// How much one operator may issue in a Baghdad day with nobody else's approval.
import { z } from 'zod';
import { paths } from '@domain/paths';
import { DONE, refuse, type Result } from '@domain/result';
import { baghdadDate, toInstant } from '@domain/time';
import { commitOptimistically, unchangedSince, type Writes } from '../platform/commit';
import { digest } from '../platform/digest';
import { decode, readAll } from '../platform/documents';
import type { SignOff } from './approvals';
import type { AdminContext } from './audit';

const DEFAULT_CEILING_IQD = 100_000_000;

const ceilingSchema = z.object({ amountIqd: z.int() });
const issuerSchema = z.object({ date: z.string(), issuedIqd: z.int() });

export async function countAgainstCeiling(
  { db, staffName }: AdminContext,
  writes: Writes,
  amountIqd: number,
): Promise<Result> {
  const [ceiling, stored] = await readAll(
    db,
    paths.issuingCeiling(),
    paths.issuer(digest(staffName)),
  );
  // The database's own time, since an operator can set the clock of their computer.
  const date = baghdadDate(toInstant(stored.readTime));
  const issuer = decode(stored, issuerSchema);
  const issuedIqd = issuer?.date === date ? issuer.issuedIqd : 0;
  const ceilingIqd = decode(ceiling, ceilingSchema)?.amountIqd ?? DEFAULT_CEILING_IQD;
  if (issuedIqd + amountIqd > ceilingIqd) return refuse('daily-limit');

  const counted = { date, issuedIqd: issuedIqd + amountIqd };
  if (issuer) writes.update(stored.ref, counted, unchangedSince(stored));
  else writes.create(stored.ref, counted);
  return DONE;
}

export function setIssuingCeiling(
  { db }: AdminContext,
  amountIqd: number,
  signOff: SignOff,
): Promise<Result> {
  return commitOptimistically(db, async (writes) => {
    const signed = await signOff(writes);
    if (signed.ok) writes.set(db.doc(paths.issuingCeiling()), { amountIqd });
    return signed;
  });
}
