// Closes a case. The verdict commits on condition that the case is unchanged, so only one stands.
import { isEqual } from 'es-toolkit';
import { accountSchema } from '@domain/account/account';
import { CASE_RETENTION_MS, caseSchema, type Verdict } from '@domain/moderation/case';
import { sentenced, suspensionSchema, type Sentence } from '@domain/moderation/suspension';
import { paths } from '@domain/paths';
import { DONE, refuse, type Result } from '@domain/result';
import { termsOf } from '@domain/searchTerms';
import { commitOptimistically, unchangedSince, type Writes } from '../platform/commit';
import { decode, readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import type { Server } from '../platform/server';
import { auditModerator } from './auditModerator';
import { carryOut } from './sweepCases';

async function suspend(
  { db, now }: Server,
  writes: Writes,
  userId: string,
  sentence: Sentence,
): Promise<Result> {
  const [stored] = await readAll(db, paths.account(userId));
  const account = decode(stored, accountSchema);
  if (!account) return refuse('person-not-found');
  const suspension = suspensionSchema.encode(sentenced(account.suspension, sentence, now()));
  writes.update(stored.ref, { suspension }, unchangedSince(stored));
  return DONE;
}

function close(
  server: Server,
  moderatorId: string,
  caseId: string,
  verdict: Verdict,
): Promise<Result> {
  const { db, now } = server;
  const { removesContent, sentence } = verdict;
  return commitOptimistically(db, async (writes) => {
    const [stored] = await readAll(db, paths.case(caseId));
    const found = decode(stored, caseSchema);
    const decision = { ...verdict, moderatorId };
    // A repeat after a lost reply is not a second verdict.
    if (isEqual(stored.get('decision'), decision)) return DONE;
    if (found?.state !== 'open') return refuse('case-closed');
    if (found.authorId === moderatorId) return refuse('own-case');

    const details = { moderatorId, userId: found.authorId, caseId, target: found.target };
    if (sentence) {
      const suspended = await suspend(server, writes, found.authorId, sentence);
      if (!suspended.ok) return suspended;
      auditModerator(server, writes, 'suspend', { ...details, ...sentence });
    }
    if (removesContent) auditModerator(server, writes, 'remove', details);
    const isDismissed = !removesContent && !sentence;
    if (isDismissed) auditModerator(server, writes, 'dismiss', details);

    const closed = {
      state: isDismissed ? 'dismissed' : 'actioned',
      decision,
      decidedAt: new Date(now()),
      searchTerms: termsOf(found.excerpt),
      isCarriedOut: false,
      expiresAt: new Date(now() + CASE_RETENTION_MS),
    };
    writes.update(stored.ref, closed, unchangedSince(stored));
    return DONE;
  });
}

export const decideCase: Handler<'moderation.decide'> = {
  rateLimit: perHour(600),
  role: 'moderator',
  async run(server, { userId }, { caseId, ...verdict }) {
    const closed = await close(server, userId, caseId, verdict);
    if (closed.ok) await carryOut(server, await server.db.doc(paths.case(caseId)).get());
    return closed;
  },
};
