// Has an upload cleaned: at once if that is quick, and otherwise by an encoding.
import { MEGABYTE } from '@domain/media/file';
import { refuse, succeed } from '@domain/result';
import { commitOptimistically } from '../platform/commit';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { cleanUpload } from './cleanUpload';
import { startEncoding } from './encodings';
import { readOwnUpload } from './uploads';

// A photo or a voice message takes less time to clean than a trigger takes to start.
const MAX_QUICK_BYTES = 8 * MEGABYTE;

export const finishUpload: Handler<'finishUpload'> = {
  rateLimit: perHour(3000),
  allowsNoProfile: true,

  async run(server, { userId }, { key }) {
    if (!server.bucket) return refuse('media-unavailable');
    const upload = await readOwnUpload(server.db, key, userId);
    if (!upload.ok) return upload;
    const { file, kind, declaredBytes } = upload.value;
    if (file) return succeed(file);
    if (kind !== 'video' && declaredBytes <= MAX_QUICK_BYTES) return cleanUpload(server, key);

    await commitOptimistically(server.db, async (writes) =>
      startEncoding(server, writes, userId, { kind: 'upload', id: key }),
    );
    return succeed(null);
  },
};
