// Pictures from along a video, evenly apart. Each is missing until it has been taken.
import { compact } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { useEffect, useState } from 'react';
import { useAppServices } from '@/context/services';

export function useFrames(uri: string, count: number, durationMs: number): (string | undefined)[] {
  const { files, mediaTools } = useAppServices().device;
  const [frameUris, setFrameUris] = useState<(string | undefined)[]>([]);

  useEffect(() => {
    const taken: (string | undefined)[] = [];
    let isWanted = true;
    // One at a time, since a cheap phone has few decoders.
    async function takeAll(): Promise<void> {
      while (isWanted && taken.length < count) {
        const atMs = Math.round(((taken.length + 0.5) * durationMs) / count);
        taken.push((await mediaTools.thumbnailOf(uri, atMs).catch(() => undefined))?.uri);
        if (isWanted) setFrameUris([...taken]);
      }
    }
    const taking = takeAll();
    return () => {
      isWanted = false;
      void taking.then(() => compact(taken).forEach(files.removeTemporary));
    };
  }, [files, mediaTools, uri, count, durationMs]);

  return range(count).map((position) => frameUris[position]);
}
