// The member's reels that are uploading, being processed, or have failed.
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useMember } from '@/context/services';
import type { Publisher } from '@/services/reels/publisher';
import type { Publication } from '@/stores/reelsStore';
import { useDevice } from '../useDevice';

export function usePublications(): Publication[] {
  const { publisher, store } = useMember().reels;
  const { reportError } = useDevice();

  useEffect(() => {
    publisher.adoptUnfinished().catch(reportError);
  }, [publisher, reportError]);

  return Object.values(useStore(store, (state) => state.publications));
}

export function usePublication(
  key: string,
): Pick<Publisher, 'discard' | 'retry'> & { progress: number } {
  const { media, reels } = useMember();
  const { discard, retry } = reels.publisher;
  return { discard, retry, progress: useStore(media.store, ({ uploaded }) => uploaded[key] ?? 0) };
}

/** Whether a reel is still only on this device. */
export function useHasUnsentReel(): boolean {
  return useStore(useMember().reels.store, ({ publications }) =>
    Object.values(publications).some(({ videoKey }) => videoKey === null),
  );
}
