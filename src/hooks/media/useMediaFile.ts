// A file as a screen sees it: on the device, on its way, or refused.
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { tidyFileName } from '@domain/media/fileName';
import { DONE } from '@domain/result';
import { useAppServices, useMember } from '@/context/services';
import { useLocale } from '@/i18n/locale';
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

/** Fetches a file if need be, and hands it to another app or to the gallery. */
export function useHandOver(
  file: FileRef,
  name: string,
): RunningAction<['open' | 'save' | 'share']> {
  const { media, userId } = useMember();
  const { files } = useAppServices().device;
  const { t } = useLocale();
  const toaster = useToaster();
  return useAction(
    async (how) => {
      const isCleaned = how === 'share' && file.key.startsWith(`${userId}_`);
      const uri = await media.downloads.fetch({ ...file, isCleaned });
      if (!uri.ok) return uri;
      if (how !== 'save') return files[how](uri.value, tidyFileName(name)).then(() => DONE);
      const saved = await files.saveToGallery(uri.value, tidyFileName(name));
      if (saved.ok) toaster.confirm(t('media.saved'));
      return saved;
    },
    { refusal: toaster.explain },
  );
}
