// Burns a status's text and drawing into a copy of its video, for sharing with another app. The
// phone draws them, so they look as they did there.
import { paths } from '@domain/paths';
import { DONE, refuse, succeed, type Result } from '@domain/result';
import { CANVAS } from '@domain/statuses/drawing';
import { hasVideo } from '@domain/statuses/scene';
import { AS_H264, AS_MP4, convert } from '../media/clean/ffmpeg';
import { overlayFilter, overlayInput } from '../media/clean/overlay';
import { startEncoding } from '../media/encodings';
import { readOwnUpload } from '../media/uploads';
import { fetchInto, inWorkFolder } from '../media/workFolder';
import { commitOptimistically } from '../platform/commit';
import type { Handler } from '../platform/handler';
import { perDay } from '../platform/rateLimit';
import type { Server } from '../platform/server';
import { liveStatusOf } from './viewStatus';

/** Resolves to the path of the new video. */
async function layOver(videoPath: string, overlayPath: string): Promise<Result<string>> {
  const overlay = await overlayInput(overlayPath, CANVAS);
  if (!overlay.ok) return overlay;
  const flatPath = `${videoPath}-flat.mp4`;

  const converted = await convert(videoPath, [
    ...[...overlay.value, '-filter_complex', `${overlayFilter(CANVAS)}[flat]`, '-map', '[flat]'],
    ...[...AS_H264, '-crf', '24', '-vsync', 'vfr', '-map', '0:a:0?', '-c:a', 'copy'],
    ...[...AS_MP4, flatPath],
  ]);
  return converted.ok ? succeed(flatPath) : converted;
}

// Named after the video, so that it is served and deleted with it.
const flatKeyOf = (videoKey: string): string => `${videoKey}-${CANVAS.width}p.mp4`;

export async function encodeStatus(
  { bucket, db, now }: Server,
  statusId: string,
  overlayKey: string,
): Promise<Result> {
  if (!bucket) return refuse('media-unavailable');
  const readVideoKey = async (): Promise<string | undefined> =>
    liveStatusOf(await db.doc(paths.status(statusId)).get(), now())?.scene.media?.mediaKey;
  const videoKey = await readVideoKey();
  if (!videoKey) return refuse('media-gone');

  return inWorkFolder(async (folder) => {
    const sources = await Promise.all([
      fetchInto(folder, bucket, videoKey),
      fetchInto(folder, bucket, overlayKey),
    ]);
    const flat = await layOver(...sources);
    if (!flat.ok) return flat;
    if (!(await readVideoKey())) return refuse('media-gone');
    await bucket.write(flatKeyOf(videoKey), flat.value);
    return DONE;
  });
}

export const flattenStatus: Handler<'flattenStatus'> = {
  // Each video takes two requests.
  rateLimit: perDay(120),

  async run(server, { userId }, { statusId, overlayKey }) {
    const { bucket, db, now } = server;
    if (!bucket) return refuse('media-unavailable');
    const status = liveStatusOf(await db.doc(paths.status(statusId)).get(), now());
    if (status?.authorId !== userId) return refuse('not-allowed');
    const videoKey = hasVideo(status.scene) && status.scene.media?.mediaKey;
    if (!videoKey) return refuse('media-gone');
    const overlay = await readOwnUpload(db, overlayKey, userId);
    if (!overlay.ok || !overlay.value.file) return refuse('upload-expired');

    if ((await bucket.list(flatKeyOf(videoKey))).length > 0) return succeed(flatKeyOf(videoKey));
    await commitOptimistically(db, async (writes) =>
      startEncoding(server, writes, userId, { kind: 'status', id: statusId, overlayKey }),
    );
    return succeed(null);
  },
};
