// Says which chunks of an upload are still missing, with fresh URLs for them.
import { refuse, succeed } from '@domain/result';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { planUpload } from './uploadPlan';
import { ABANDONED_AFTER_MS, chunkPrefixOf, readOwnUpload } from './uploads';

export const resumeUpload: Handler<'media.resumeUpload'> = {
  rateLimit: perHour(3600),
  allowsNoProfile: true,
  async run({ bucket, db, now }, { userId }, { key, chunkBytes }) {
    if (!bucket) return refuse('media-unavailable');
    const upload = await readOwnUpload(db, key, userId);
    if (!upload.ok) return upload;
    if (upload.value.file) return succeed({ key, missing: [], missingBytes: 0 });

    const [arrivedNames] = await Promise.all([
      bucket.list(chunkPrefixOf(key)),
      upload.value.snapshot.ref.update({ checkAt: new Date(now() + ABANDONED_AFTER_MS) }),
    ]);
    return succeed(await planUpload(bucket, { ...upload.value, chunkBytes }, arrivedNames, now()));
  },
};
