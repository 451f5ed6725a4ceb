// What follows a verdict: it is carried out and told, and 90 days later the case and its copies go.
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { caseSchema, reasonGivenIn, type ModerationCase } from '@domain/moderation/case';
import { collections } from '@domain/paths';
import { endCallsOf } from '../calls/recordCall';
import { releaseMedia } from '../media/release';
import { commitOptimistically } from '../platform/commit';
import type { Server } from '../platform/server';
import { drain } from '../platform/sweep';
import { reportableOf } from './reportableOf';
import { tellMember } from './tellMember';

function tellReporters(server: Server, { id, state }: ModerationCase): Promise<void> {
  return drain(server.db.collection(collections.reports(id)), (report) =>
    commitOptimistically(server.db, async (writes) => {
      writes.update(report.ref, { state });
      await tellMember(server, writes, {
        kind: state === 'actioned' ? 'reportActioned' : 'reportDismissed',
        id: `report_${id}`,
        actorId: report.id,
        reason: report.get('reason'),
        createdAt: server.now(),
      });
    }),
  );
}

function tellAuthor(server: Server, decided: ModerationCase): Promise<void> {
  return commitOptimistically(server.db, (writes) =>
    tellMember(server, writes, {
      kind: decided.decision?.sentence ? 'suspended' : 'contentRemoved',
      id: `sanction_${decided.id}`,
      actorId: decided.authorId,
      reason: reasonGivenIn(decided),
      createdAt: server.now(),
    }),
  );
}

export async function carryOut(server: Server, closed: DocumentSnapshot): Promise<void> {
  if (closed.get('isCarriedOut')) return;
  const decided = caseSchema.parse(closed.data());
  const { authorId, decision, target, state } = decided;
  if (decision?.sentence) await endCallsOf(server, authorId);
  if (decision?.removesContent) await reportableOf(target.type).remove(server, target);
  if (state === 'actioned') await tellAuthor(server, decided);
  await tellReporters(server, decided);
  await closed.ref.update({ isCarriedOut: true });
}

async function discard(server: Server, { id, ref }: DocumentSnapshot): Promise<void> {
  await drain(server.db.collection(collections.exhibits(id)), async (exhibit) => {
    await exhibit.ref.update({ mediaKeys: [] });
    await releaseMedia(server, exhibit.ref.path);
  });
  await server.db.recursiveDelete(ref);
}

export async function sweepCases(server: Server): Promise<void> {
  const cases = server.db.collection(collections.cases);
  await drain(cases.where('isCarriedOut', '==', false), (closed) => carryOut(server, closed));
  await drain(cases.where('expiresAt', '<=', new Date(server.now())), (old) =>
    discard(server, old),
  );
}
