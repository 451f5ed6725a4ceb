// A reel's video for another app, with a watermark, if its author allows that.
import { profileSchema } from '@domain/account/profile';
import { paths } from '@domain/paths';
import { reelSchema, type Reel } from '@domain/reels/reel';
import { renditionKeyOf } from '@domain/reels/renditions';
import { DONE, refuse, succeed, type Result } from '@domain/result';
import { readPiece } from '../engagement/pieces';
import { startEncoding } from '../media/encodings';
import { fetchInto, inWorkFolder } from '../media/workFolder';
import { commitOptimistically } from '../platform/commit';
import { digest } from '../platform/digest';
import { readOne } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perDay } from '../platform/rateLimit';
import type { Server } from '../platform/server';
import { withWatermark } from './watermark';

// Named after the video, so that it is served and deleted with it. A new username makes a new one.
async function exportOf(
  { db }: Server,
  { authorId, videoKey }: Reel,
): Promise<{ key: string; username: string }> {
  const { username = '' } = (await readOne(db, paths.profile(authorId), profileSchema)) ?? {};
  return { key: `${videoKey}-by-${digest(username).slice(0, 8)}.mp4`, username };
}

export async function encodeExport(server: Server, reelId: string): Promise<Result> {
  const { bucket, db } = server;
  if (!bucket) return refuse('media-unavailable');
  const readReel = (): Promise<Reel | null> => readOne(db, paths.reel(reelId), reelSchema);
  const reel = await readReel();
  if (!reel) return refuse('piece-gone');
  const { key, username } = await exportOf(server, reel);
  return inWorkFolder(async (folder) => {
    const videoPath = await fetchInto(folder, bucket, renditionKeyOf(reel.videoKey, 540));
    const marked = await withWatermark(videoPath, username);
    if (!marked.ok) return marked;
    if (!(await readReel())) return refuse('piece-gone');
    await bucket.write(key, marked.value);
    return DONE;
  });
}

export const exportReel: Handler<'reels.export'> = {
  // A reel's first export takes two requests.
  rateLimit: perDay(120),
  async run(server, { userId }, { reelId: id }) {
    const { bucket, db } = server;
    if (!bucket) return refuse('media-unavailable');
    const seen = await readPiece(server, userId, { kind: 'reel', id });
    if (!seen.ok) return seen;
    const reel = reelSchema.parse(seen.value.snapshot.data());
    if (!reel.allowsExport && reel.authorId !== userId) return refuse('export-not-allowed');

    const { key } = await exportOf(server, reel);
    if ((await bucket.list(key)).length > 0) return succeed(key);
    await commitOptimistically(db, async (writes) =>
      startEncoding(server, writes, userId, { kind: 'export', id }),
    );
    return succeed(null);
  },
};
