// The phone's own pickers, photo scaling and sound, which also run in a browser. A browser has no
// video compressor, so the server converts what it must.
import { retry } from 'es-toolkit/function';
import { withTimeout } from 'es-toolkit/promise';
import { SECOND_MS } from '@domain/time';
import { cropPhoto } from '@/native/cropPhoto';
import { pick } from '@/native/pickers';
import { readQrCodes } from '@/native/readQrCodes';
import { shrinkPhoto } from '@/native/shrinkPhoto';
import { openSound } from '@/native/sound';
import type { MediaTools, Picture } from '@/types/media';
import { browserCapture } from './browserCapture';
import { installQrDecoder } from './qrDecoder';

async function thumbnailOf(src: string, atMs = 0): Promise<Picture> {
  const video = Object.assign(document.createElement('video'), {
    src,
    preload: 'auto',
  });
  await new Promise((resolve, reject) => {
    video.requestVideoFrameCallback(resolve);
    video.onerror = reject;
    // With a codec that it lacks, such as HEVC, the browser loads only the sound.
    video.onloadeddata = () => video.videoWidth > 0 || reject(new Error('No picture'));
  });
  if (atMs > 0) {
    video.currentTime = atMs / SECOND_MS;
    await new Promise((resolve) => video.requestVideoFrameCallback(resolve));
  }
  const { videoWidth: width, videoHeight: height } = video;
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  const frame = await canvas.convertToBlob({ type: 'image/jpeg' });
  return { uri: URL.createObjectURL(frame), width, height };
}

export const browserMediaTools: MediaTools = {
  // Here the picker gives seconds, and a browser's own recording has no length.
  pick: async (source) =>
    (await pick(source)).map(({ durationMs: seconds, ...picked }) => ({
      ...picked,
      durationMs: Number.isFinite(seconds) ? seconds * SECOND_MS : 0,
    })),
  shrinkPhoto,
  cropPhoto,
  compressVideo: async (uri) => uri,
  // A hidden tab draws no frames, and a busy one can drop the frame that is waited for.
  thumbnailOf: (uri, atMs) =>
    retry(() => withTimeout(() => thumbnailOf(uri, atMs), 5 * SECOND_MS), { retries: 2 }),
  // Called, not passed, so that its library does not load before the first screen.
  captureView: (view, format) => browserCapture(view, format),
  readQrCodes: (uri) => installQrDecoder().then(() => readQrCodes(uri)),
  openSound,
  forgetStreams: async () => undefined,
};
