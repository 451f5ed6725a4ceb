// What follows a verdict: it is carried out, and 90 days later the case and its copies go.
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { caseSchema } from '@domain/moderation/case';
import { collections } from '@domain/paths';
import { releaseMedia } from '../media/release';
import type { Server } from '../platform/server';
import { drain } from '../platform/sweep';
import { reportableOf } from './reportableOf';

export async function carryOut(server: Server, closed: DocumentSnapshot): Promise<void> {
  if (closed.get('isCarriedOut')) return;
  const { id, target, state } = caseSchema.parse(closed.data());
  if (closed.get('decision.removesContent')) await reportableOf(target.type).remove(server, target);
  await drain(server.db.collection(collections.reports(id)), ({ ref }) => ref.update({ state }));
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
