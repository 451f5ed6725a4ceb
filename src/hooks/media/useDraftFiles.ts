// The files of something that is being composed.
import { meanBy } from 'es-toolkit/math';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAppServices, useMember } from '@/context/services';
import { createDraftFiles, type DraftFiles } from '@/services/media/draftFiles';

export function useDraftFiles(): DraftFiles {
  const { connection, media } = useMember();
  const { files } = useAppServices().device;
  const [draft] = useState(() => createDraftFiles(media, connection, files));
  useEffect(() => draft.discard, [draft]);
  return draft;
}

/** From 0 to 1, over all of them. */
export function useUploadedShare(localKeys: string[]): number {
  return useStore(
    useMember().media.store,
    ({ uploaded }) => meanBy(localKeys, (key) => uploaded[key] ?? 0) || 0,
  );
}
