// Deletes the caller's own status.
import { paths } from '@domain/paths';
import { DONE, refuse } from '@domain/result';
import { readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { removeStatus } from './removeStatus';

export const deleteStatus: Handler<'statuses.delete'> = {
  rateLimit: perHour(120),
  allowsSuspended: true,
  async run(server, { userId }, { statusId }) {
    const [status] = await readAll(server.db, paths.status(statusId));
    if (status.exists && status.get('authorId') !== userId) return refuse('not-allowed');
    await removeStatus(server, status);
    return DONE;
  },
};
