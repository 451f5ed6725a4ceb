// A file as a screen sees it: on the device, on its way, or refused.
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { tidyFileName } from '@domain/media/fileName';
import { DONE } from '@domain/result';
import { useAppServices, useMember } from '@/context/services';
import { pathOf, type FileRef } from '@/services/media/filePaths';
import type { FileState } from '@/stores/mediaStore';
import { useAction, type RunningAction } from '../useAction';
import { useIsOffline } from '../useIsOffline';
import { useToaster } from '../useToasts';

const UNASKED: FileState = {};

/** Watches a file without fetching it. */
export function useFileState(file: FileRef): FileState {
  const { media, userId } = useMember();
  const path = pathOf(userId, file);
  return useStore(media.store, ({ files }) => files[path] ?? UNASKED);
}

/** Fetches it now, and again when the connection returns. */
export function useMediaFile(file: FileRef): FileState & { retry(): void } {
  const { downloads } = useMember().media;
  const { reportError } = useAppServices().device;
  const isOffline = useIsOffline();
  const { key, messageRef: { conversationId, messageId } = {} } = file;
  useEffect(() => {
    const messageRef = conversationId && messageId ? { conversationId, messageId } : undefined;
    downloads.fetch({ key, messageRef }).catch(reportError);
  }, [downloads, reportError, key, conversationId, messageId, isOffline]);
  return { ...useFileState(file), retry: () => void downloads.fetch(file).catch(reportError) };
}

/** Fetches a file if need be, and hands it to another app. */
export function useHandOver(file: FileRef, name: string): RunningAction<['open' | 'share']> {
  const { media, userId } = useMember();
  const { files } = useAppServices().device;
  return useAction(
    async (how) => {
      const isCleaned = how === 'share' && file.key.startsWith(`${userId}_`);
      const uri = await media.downloads.fetch({ ...file, isCleaned });
      return uri.ok ? files[how](uri.value, tidyFileName(name)).then(() => DONE) : uri;
    },
    { refusal: useToaster().explain },
  );
}
