// Brings the server's data up to the current format. It saves its place after each page, so a run
// that is cut off goes on from there.
import { FieldPath } from 'firebase-admin/firestore';
import { z } from 'zod';
import { paths } from '@domain/paths';
import { commitOptimistically } from '../platform/commit';
import { readOne } from '../platform/documents';
import { withLease } from '../platform/lease';
import { runEach } from '../platform/runEach';
import type { Server } from '../platform/server';
import { forEachPage } from '../platform/sweep';
import type { MigrationStep } from './step';
import { MIGRATION_STEPS } from './steps';

const progressSchema = z.object({
  format: z.int(),
  doneSteps: z.array(z.string()),
  /** The last document of the step that is under way. */
  lastPath: z.string().nullable(),
});
type Progress = z.infer<typeof progressSchema>;

// Format 1 kept no record of itself.
const FORMAT_1: Progress = { format: 1, doneSteps: [], lastPath: null };

export interface MigrationReport {
  format: number;
  /** How many documents each step that ran has visited. */
  visited: Record<string, number>;
}

async function readProgress({ db }: Server): Promise<Progress> {
  return (await readOne(db, paths.serverFormat(), progressSchema)) ?? FORMAT_1;
}

async function runStep(server: Server, step: MigrationStep, progress: Progress): Promise<number> {
  const { db } = server;
  const record = db.doc(paths.serverFormat());
  const all = step.documents(db).orderBy(FieldPath.documentId());
  let count = 0;
  await forEachPage(
    progress.lastPath ? all.startAfter(db.doc(progress.lastPath)) : all,
    async (page) => {
      await runEach(page, ({ ref }) =>
        commitOptimistically(db, async (writes) => {
          const document = await ref.get();
          if (document.exists) await step.migrate(server, writes, document);
        }),
      );
      count += page.length;
      await record.set({ ...progress, lastPath: page.at(-1)?.ref.path });
    },
    Infinity,
  );
  await record.set({ ...progress, doneSteps: [...progress.doneSteps, step.name], lastPath: null });
  return count;
}

export async function migrate(server: Server, steps = MIGRATION_STEPS): Promise<MigrationReport> {
  const format = Math.max(...steps.map(({ toFormat }) => toFormat));
  const visited: Record<string, number> = {};

  const hasRun = await withLease(server, 'migrate', async () => {
    const stored = await readProgress(server);
    if (stored.format > format)
      throw new Error(`The data is at format ${stored.format}, which is newer than this release.`);
    for (const step of steps.filter(({ name }) => !stored.doneSteps.includes(name)))
      visited[step.name] = await runStep(server, step, await readProgress(server));
    await server.db.doc(paths.serverFormat()).update({ format });
  });
  if (!hasRun) throw new Error('Another migration is running, or stopped within the last minute.');
  return { format, visited };
}
