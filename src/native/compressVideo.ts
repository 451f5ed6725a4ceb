// Compresses videos one at a time, because on Android cancelling one stops them all.
import { Video } from 'react-native-compressor';
import { MAX_VIDEO_PIXELS } from '@domain/media/file';
import type { MediaTools } from '@/types/media';
import { takeTurns } from '@/utils/takeTurns';
import { moveIntoCache } from './files';
import { setKeepAwake } from './keepAwake';

const COMPRESSOR = 'compressor';
const inTurn = takeTurns();

export const compressVideo: MediaTools['compressVideo'] = (uri, { onProgress, signal }) =>
  inTurn(COMPRESSOR, async () => {
    if (signal.aborted) throw new Error('Compression was cancelled');
    let cancellationId = '';
    const cancel = (): void => Video.cancelCompression(cancellationId);
    const options = {
      maxSize: MAX_VIDEO_PIXELS,
      progressDivider: 2,
      getCancellationId: (id: string) => (cancellationId = id),
    };
    signal.addEventListener('abort', cancel);
    setKeepAwake(COMPRESSOR, true);
    try {
      return await moveIntoCache(await Video.compress(uri, options, onProgress));
    } finally {
      signal.removeEventListener('abort', cancel);
      setKeepAwake(COMPRESSOR, false);
    }
  });
