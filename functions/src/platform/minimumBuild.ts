// Refuses requests from builds that the operator has retired.
import { minimumBuildSchema, type MinimumBuild } from '@domain/builds';
import { paths } from '@domain/paths';
import { DONE, refuse, type Result } from '@domain/result';
import { hasPassed, MINUTE_MS } from '@domain/time';
import { readOne } from './documents';
import type { Server } from './server';

// So that it does not cost every request a read.
const CACHED_FOR_MS = MINUTE_MS;

export function createBuildCheck(server: Server): (build: number) => Promise<Result> {
  let minimum: MinimumBuild | null = null;
  let cachedUntil = 0;

  return async (build) => {
    const { db, now } = server;
    // Nobody is refused on an old reading.
    if (hasPassed(cachedUntil, now()) || build < (minimum?.build ?? 0)) {
      minimum = await readOne(db, paths.minimumBuild(), minimumBuildSchema);
      cachedUntil = now() + CACHED_FOR_MS;
    }
    if (!minimum || build >= minimum.build) return DONE;
    return refuse('update-required', { updateUrl: minimum.updateUrl });
  };
}
