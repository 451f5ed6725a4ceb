// The video in the composer, and handing it over to be published.
import { useEffect, useRef, useState } from 'react';
import { checkReelLength, type ReelForm } from '@domain/reels/reel';
import { DONE, refuse, type Refusal } from '@domain/result';
import { useAppServices, useMember } from '@/context/services';
import type { PickedFile } from '@/types/media';
import { usePick } from '../media/usePick';
import { useAction, type RunningAction } from '../useAction';

interface ReelComposer {
  video: PickedFile | null;
  pick(source: 'one-video' | 'reel-camera'): void;
  /** Why the last video could not be picked, or will not do. */
  pickRefusal: Refusal | null;
  removeVideo(): void;
  /** Of compression. */
  progress: number;
  publish: RunningAction<[PickedFile, ReelForm]>;
}

export function useReelComposer(onHandedOver: () => void): ReelComposer {
  const { media } = useMember();
  const { removeTemporary } = useAppServices().device.files;
  const [picked, setPicked] = useState<PickedFile | null>(null);
  const [progress, onProgress] = useState(0);
  const stopper = useRef<AbortController | null>(null);
  const picking = usePick(([first]) => setPicked(first));
  // A recording whose header has no length is left to the server to measure.
  const length = picked?.durationMs ? checkReelLength(picked.durationMs) : DONE;
  const verdict = picked && picked.kind !== 'video' ? refuse('file-mislabelled') : length;

  useEffect(
    () => () => {
      stopper.current?.abort();
      if (picked) removeTemporary(picked.uri);
    },
    [picked, removeTemporary],
  );

  const publish = useAction(
    async (video: PickedFile, form: ReelForm) => {
      const { signal } = (stopper.current = new AbortController());
      onProgress(0);
      const kept = await media.prepare(video, { onProgress, signal });
      stopper.current = null;
      if (!kept.ok) return kept;

      const { mediaKey } = kept.value;
      const saved = signal.aborted
        ? refuse('upload-cancelled')
        : await media.publisher.publish({ kind: 'reel', id: mediaKey, videoKey: mediaKey, form });
      if (!saved.ok) await media.uploads.release(mediaKey);
      return saved;
    },
    { success: onHandedOver },
  );

  return {
    video: verdict.ok ? picked : null,
    pick: picking.run,
    pickRefusal: picking.refusal ?? (verdict.ok ? null : verdict),
    removeVideo() {
      publish.reset();
      setPicked(null);
    },
    progress,
    publish,
  };
}
