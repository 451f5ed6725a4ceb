// Opens an upload of a stated kind and size, within the member's daily limit.
import { randomUUID } from 'node:crypto';
import { checkFileSize, mediaKeyOf } from '@domain/media/file';
import { paths } from '@domain/paths';
import { refuse, succeed } from '@domain/result';
import { anyShard } from '@domain/shards';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { planUpload } from './uploadPlan';
import { ABANDONED_AFTER_MS, spendBytes, uploadSchema } from './uploads';

export const startUpload: Handler<'media.startUpload'> = {
  rateLimit: perHour(600),
  // A profile's photo is uploaded before the profile is made.
  allowsNoProfile: true,
  async run(server, { userId }, { kind, sizeBytes: declaredBytes, chunkBytes }) {
    const { bucket, db, now } = server;
    if (!bucket) return refuse('media-unavailable');
    const size = checkFileSize(declaredBytes);
    if (!size.ok) return size;
    const spent = await spendBytes(server, userId, declaredBytes);
    if (!spent.ok) return spent;

    const key = mediaKeyOf(userId, randomUUID(), kind);
    await db.doc(paths.upload(key)).create(
      uploadSchema.encode({
        ownerId: userId,
        kind,
        declaredBytes,
        state: 'open',
        file: null,
        shownIn: null,
        shard: anyShard(),
        checkAt: now() + ABANDONED_AFTER_MS,
      }),
    );
    return succeed(await planUpload(bucket, { key, declaredBytes, chunkBytes }, [], now()));
  },
};
