// What the phone does to photos, videos and sound. No library loads before its first use.
import { clearVideoCacheAsync } from 'expo-video';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { Video } from 'react-native-compressor';
import { MAX_VIDEO_PIXELS } from '@domain/media/file';
import type { MediaTools } from '@/types/media';
import { captureView } from './captureView';
import { moveIntoCache } from './files';
import { pick } from './pickers';
import { shrinkPhoto } from './shrinkPhoto';
import { openSound } from './sound';

export const phoneMediaTools: MediaTools = {
  pick,
  shrinkPhoto,
  compressVideo: (uri, { onProgress, signal }) =>
    Video.compress(
      uri,
      {
        maxSize: MAX_VIDEO_PIXELS,
        progressDivider: 2,
        getCancellationId: (id) =>
          signal.addEventListener('abort', () => Video.cancelCompression(id)),
      },
      onProgress,
    ).then(moveIntoCache),
  thumbnailOf: (uri) => getThumbnailAsync(uri, { quality: 0.7 }),
  captureView,
  openSound,
  forgetStreams: () => clearVideoCacheAsync(),
};
