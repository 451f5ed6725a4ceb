// The phone's own pickers, photo scaling and sound, which also run in a browser. A browser has no
// video compressor, so the server converts what it must.
import { SECOND_MS } from '@domain/time';
import { pick } from '@/native/pickers';
import { shrinkPhoto } from '@/native/shrinkPhoto';
import { openSound } from '@/native/sound';
import type { MediaTools, Picture } from '@/types/media';

async function thumbnailOf(src: string): Promise<Picture> {
  const video = Object.assign(document.createElement('video'), { src, currentTime: 0.001 });
  await new Promise((onseeked, onerror) => Object.assign(video, { onseeked, onerror }));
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
  compressVideo: async (uri) => uri,
  thumbnailOf,
  openSound,
};
