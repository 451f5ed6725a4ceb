// Files a report, with a copy of the content that outlives its deletion or expiry.
import { paths } from '@domain/paths';
import { DONE, refuse } from '@domain/result';
import { baghdadDate } from '@domain/time';
import { copyMedia } from '../media/copy';
import { writeEdge } from '../people/edges';
import { commitOptimistically } from '../platform/commit';
import { digest } from '../platform/digest';
import { readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { gatherEvidence } from './evidence';

export const report: Handler<'moderation.report'> = {
  allowance: perHour(30),
  allowsSuspended: true,
  async run(server, { userId: reporterId }, { target, reason, alsoBlock }) {
    const { db, now } = server;
    const evidence = await gatherEvidence(db, reporterId, target);
    if (!evidence.ok) return evidence;
    const { authorId, content } = evidence.value;
    if (authorId === reporterId) return refuse('yourself');

    // Repeats on one day are one report.
    const path = paths.report(digest(JSON.stringify([reporterId, target, baghdadDate(now())])));
    // A file that has already gone does not stop the report.
    const file =
      content.mediaKey === undefined
        ? null
        : await copyMedia(server, content.mediaKey, { ownerId: 'reports', shownIn: path });
    return commitOptimistically(db, async (writes) => {
      const [earlier] = await readAll(db, path);
      if (!earlier.exists) {
        const createdAt = new Date(now());
        writes.create(earlier.ref, {
          reporterId,
          target,
          reason,
          authorId,
          content: { ...content, ...(file?.ok && { mediaKey: file.value }) },
          state: 'open',
          createdAt,
        });
      }
      if (alsoBlock && authorId) {
        writeEdge(db, writes, {
          ownerId: reporterId,
          otherId: authorId,
          isBlocked: true,
          isContact: false,
        });
      }
      return DONE;
    });
  },
};
