// A second moderator upholds a decision or overturns it.
import { takeWhile } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { CASE_RETENTION_MS, caseSchema } from '@domain/moderation/case';
import { sentenced, suspensionSchema, type Suspension } from '@domain/moderation/suspension';
import { paths } from '@domain/paths';
import { DONE, refuse } from '@domain/result';
import { storedInstant } from '@domain/time';
import { commitOptimistically, unchangedSince, type Writes } from '../platform/commit';
import { decode, readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { auditModerator, decisionsAbout } from './auditModerator';
import { tellMember } from './tellMember';

/** Leaves the member with the suspension that their other cases alone would have given. */
async function undoSentence(
  db: Firestore,
  writes: Writes,
  userId: string,
  caseId: string,
): Promise<void> {
  const [account] = await readAll(db, paths.account(userId));
  if (!account.get('suspension')) return;
  const { docs } = await decisionsAbout(db, userId).get();
  const entries = takeWhile(
    docs.map((entry) => entry.data()),
    ({ action }) => action !== 'lift',
  );
  const overturned = entries.filter(({ action }) => action === 'overturn');
  const undoneIds = [caseId, ...overturned.map(({ details }) => details.caseId)];
  const left = entries
    .filter(({ action, details }) => action === 'suspend' && !undoneIds.includes(details.caseId))
    .reduceRight<Suspension | null>(
      (current, { details, createdAt }) =>
        sentenced(current, details, storedInstant.parse(createdAt)),
      null,
    );
  const suspension = left && suspensionSchema.encode(left);
  writes.update(account.ref, { suspension }, unchangedSince(account));
}

export const decideAppeal: Handler<'moderation.decideAppeal'> = {
  rateLimit: perHour(600),
  role: 'moderator',
  run: (server, { userId: moderatorId }, { caseId, isGranted }) =>
    commitOptimistically(server.db, async (writes) => {
      const { db, now } = server;
      const [stored] = await readAll(db, paths.case(caseId));
      const found = decode(stored, caseSchema);
      const state = isGranted ? 'granted' : 'refused';
      // A repeat after a lost reply.
      if (stored.get('appeal.moderatorId') === moderatorId && found?.appeal?.state === state)
        return DONE;
      if (found?.appeal?.state !== 'open') return refuse('case-closed');
      const { authorId: userId, decision, target } = found;
      if (userId === moderatorId) return refuse('own-case');
      if (decision?.moderatorId === moderatorId) return refuse('own-decision');

      if (isGranted && decision?.sentence) await undoSentence(db, writes, userId, caseId);
      const details = { moderatorId, userId, caseId, target };
      auditModerator(server, writes, isGranted ? 'overturn' : 'uphold', details);
      await tellMember(server, writes, {
        kind: isGranted ? 'appealGranted' : 'appealRefused',
        id: `appeal_${caseId}`,
        actorId: userId,
        createdAt: now(),
      });
      const closed = {
        appeal: { ...found.appeal, state, moderatorId },
        expiresAt: new Date(now() + CASE_RETENTION_MS),
      };
      writes.update(stored.ref, closed, unchangedSince(stored));
      return DONE;
    }),
};
