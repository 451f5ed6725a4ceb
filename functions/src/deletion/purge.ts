// Purges the accounts whose 30 days are over. Each finished step is recorded, so a run that fails
// or is cut off goes on from there five minutes later.
import { FieldValue, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';
import { DELETION_WAIT_MS } from '@domain/account/deletion';
import { collections } from '@domain/paths';
import { runEach } from '../platform/runEach';
import type { Server } from '../platform/server';
import { drain } from '../platform/sweep';
import { closeAccount } from './closeAccount';
import { purgeActivity, purgeEdges, purgeOwnTrees, purgeSignIn, purgeUploads } from './commonSteps';
import { PURGE_STEPS, type PurgeStep } from './steps';

const PURGES_AT_ONCE = 20;

const STEPS: Record<string, PurgeStep> = {
  signIn: purgeSignIn,
  ...PURGE_STEPS,
  activity: purgeActivity,
  edges: purgeEdges,
  ownTrees: purgeOwnTrees,
  uploads: purgeUploads,
};

const progressSchema = z.object({ doneSteps: z.array(z.string()) });

async function resume(server: Server, progress: QueryDocumentSnapshot): Promise<void> {
  const { doneSteps } = progressSchema.parse(progress.data());
  for (const [name, step] of Object.entries(STEPS)) {
    if (doneSteps.includes(name)) continue;
    await step(server, progress.id);
    await progress.ref.set({ doneSteps: FieldValue.arrayUnion(name) }, { merge: true });
  }
  await progress.ref.delete();
}

export async function purgeAccounts(server: Server): Promise<void> {
  const { db, now } = server;
  const due = db
    .collection(collections.accounts)
    .where('deletionRequestedAt', '<=', new Date(now() - DELETION_WAIT_MS));
  await drain(due, ({ id }) => closeAccount(server, id));
  const { docs } = await db.collection(collections.purges).limit(PURGES_AT_ONCE).get();
  await runEach(docs, (progress) => resume(server, progress));
}
