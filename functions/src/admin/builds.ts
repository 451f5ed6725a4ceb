// Retires old builds of the app.
import type { MinimumBuild } from '@domain/builds';
import { paths } from '@domain/paths';
import { commitOptimistically } from '../platform/commit';
import { writeAudit, type AdminContext } from './audit';

export function setMinimumBuild(admin: AdminContext, minimum: MinimumBuild): Promise<void> {
  return commitOptimistically(admin.db, async (writes) => {
    writes.set(admin.db.doc(paths.minimumBuild()), minimum);
    writeAudit(admin, writes, 'set-minimum-build', minimum);
  });
}
