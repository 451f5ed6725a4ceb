// What the phone does to photos, videos and sound. No library loads before its first use.
import { clearVideoCacheAsync, setVideoCacheSizeAsync } from 'expo-video';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { MEGABYTE } from '@domain/media/file';
import type { MediaTools } from '@/types/media';
import { captureView } from './captureView';
import { compressVideo } from './compressVideo';
import { cropPhoto } from './cropPhoto';
import { pick } from './pickers';
import { readQrCodes } from './readQrCodes';
import { shrinkPhoto } from './shrinkPhoto';
import { openSound } from './sound';

// Reels are cached by URL, and their URLs expire, so the default of 1 GB would mostly be dead weight.
const STREAM_CACHE_BYTES = 100 * MEGABYTE;

/** No video player may be open. */
export const limitStreamCache = (): Promise<void> => setVideoCacheSizeAsync(STREAM_CACHE_BYTES);

export const phoneMediaTools: MediaTools = {
  pick,
  shrinkPhoto,
  cropPhoto,
  compressVideo,
  thumbnailOf: (uri, time = 0) => getThumbnailAsync(uri, { quality: 0.7, time }),
  captureView,
  readQrCodes,
  openSound,
  forgetStreams: () => clearVideoCacheAsync(),
};
