// The library of sounds: searching it, looking one up, and listening.
import { useEffect, useRef, useState } from 'react';
import type { LibrarySound } from '@domain/reels/sound';
import type { Result } from '@domain/result';
import { useAppServices, useMember } from '@/context/services';
import type { FileState } from '@/stores/mediaStore';
import type { Sound } from '@/types/media';
import { useMediaFile } from '../media/useMediaFile';
import { useAnswer } from '../useAnswer';
import { useDocumentPages, type Pages } from '../usePages';

export function useSoundSearch(typed: string): Pages<LibrarySound> {
  return useDocumentPages(['sounds', typed], useMember().reels.searchSounds(typed));
}

/** Null until the server has answered. */
export function useOfferedSound(id: string): Result<LibrarySound> | null {
  const { fetchSound } = useMember().reels;
  return useAnswer(['sound', id], () => fetchSound(id)).result;
}

/** Plays it over and over, for as long as its component is mounted. */
export function useSoundLoop(audioKey: string, { startMs = 0, volume = 1 } = {}): FileState {
  const { mediaTools, reportError } = useAppServices().device;
  const file = useMediaFile({ key: audioKey });
  const [lap, setLap] = useState(0);
  const { uri } = file;
  const playing = useRef<Promise<Sound> | null>(null);

  useEffect(() => {
    if (!uri) return undefined;
    // A sound that ends where it began could not be played, and is not tried again.
    const opening = mediaTools.openSound(uri, ({ hasEnded, positionMs }) => {
      if (hasEnded && positionMs > 0) setLap(lap + 1);
    });
    playing.current = opening;
    opening.then((sound) => sound.play(), reportError);
    return () => void opening.then((sound) => sound.close(), reportError);
  }, [mediaTools, reportError, uri, lap]);
  useEffect(() => {
    playing.current?.then((sound) => sound.setVolume(volume), reportError);
  }, [reportError, uri, lap, volume]);
  useEffect(() => {
    if (lap === 0 && startMs > 0)
      playing.current?.then((sound) => sound.seekTo(startMs), reportError);
  }, [reportError, uri, lap, startMs]);

  return file;
}
