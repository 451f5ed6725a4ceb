// The member's reels, statuses and posts that are drafts, on their way, or have stopped.
import { meanBy } from 'es-toolkit/math';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useMember } from '@/context/services';
import type { Publisher } from '@/services/publishing/publisher';
import { filesOf, publishedAs } from '@/services/publishing/works';
import type { Publication, Work } from '@/stores/publicationsStore';

export function usePublications(kind: Work['kind']): Publication[] {
  const { publisher } = useMember().media;
  useEffect(() => {
    if (kind === 'reel') publisher.adoptUnfinishedReels();
  }, [publisher, kind]);

  return useStore(
    publisher.store,
    useShallow(({ publications }) =>
      Object.values(publications).filter(({ work }) => work.kind === kind),
    ),
  );
}

export function usePublisher(): Pick<Publisher, 'discard' | 'publish'> {
  return useMember().media.publisher;
}

/** From 0 to 1, over all its files. */
export function useUploadedShare({ work, uploadedKeys }: Publication): number {
  const keys = filesOf(work);
  return useStore(useMember().media.store, ({ uploaded }) =>
    keys.length === 0 ? 1 : meanBy(keys, (key) => (key in uploadedKeys ? 1 : (uploaded[key] ?? 0))),
  );
}

/** Whether any is only on this device. The server keeps a reel once its video is there. */
export function useHasUnpublished(): boolean {
  return useStore(useMember().media.publisher.store, ({ publications }) =>
    Object.values(publications).some(
      (one) => one.work.kind !== 'reel' || one.isDraft || !publishedAs(one),
    ),
  );
}
