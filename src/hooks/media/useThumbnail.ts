// A picture of a picked file: the photo itself, or a video's first frame.
import { useEffect, useState } from 'react';
import { useAppServices } from '@/context/services';
import type { PickedFile } from '@/types/media';

export function useThumbnail({ kind, uri }: PickedFile): string | undefined {
  const { mediaTools } = useAppServices().device;
  const [frameUri, setFrameUri] = useState<string>();
  useEffect(() => {
    if (kind !== 'video') return;
    // A video that this device cannot read keeps its icon.
    mediaTools.thumbnailOf(uri).then(
      (frame) => setFrameUri(frame.uri),
      () => undefined,
    );
  }, [mediaTools, kind, uri]);
  return kind === 'image' ? uri : frameUri;
}
