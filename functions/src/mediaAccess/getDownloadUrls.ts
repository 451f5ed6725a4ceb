// Hands out short-lived URLs for the files that the caller may see.
import { CHUNK_TYPE, originalKeyOf } from '@domain/media/file';
import { extensionOf } from '@domain/media/fileName';
import { refuse, succeed } from '@domain/result';
import { MINUTE_MS } from '@domain/time';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { maySee } from './accessPolicies';
import { readUpload } from '../media/uploads';

const URL_LIFE_MS = 10 * MINUTE_MS;
// Only what the server itself has encoded gets a type. A document is bare bytes, never a page.
const TYPES: Record<string, string> = {
  '.jpg': 'image/jpeg',
  '.m4a': 'audio/mp4',
  '.mp4': 'video/mp4',
};

export const getDownloadUrls: Handler<'media.getDownloadUrls'> = {
  rateLimit: perHour(3000),
  allowsSuspended: true,
  async run(server, caller, { keys }) {
    const { bucket, db, now } = server;
    if (!bucket) return refuse('media-unavailable');
    const urls: Record<string, string> = {};
    await Promise.all(
      keys.map(async (key) => {
        const upload = await readUpload(db, originalKeyOf(key));
        if (!upload || !(await maySee(server, caller, upload))) return;
        const query = {
          'response-content-disposition': 'attachment',
          'response-content-type': TYPES[extensionOf(key)] ?? CHUNK_TYPE,
        };
        urls[key] = await bucket.sign(key, {
          method: 'GET',
          query,
          from: now(),
          forMs: URL_LIFE_MS,
        });
      }),
    );
    return succeed(urls);
  },
};
