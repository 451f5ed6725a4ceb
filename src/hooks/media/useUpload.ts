// The upload behind a message in the outbox.
import { useStore } from 'zustand';
import { isLocalKey } from '@domain/media/file';
import { useMember } from '@/context/services';

export interface RunningUpload {
  progress: number;
  cancel(): void;
}

/** Null once it has failed, or the message itself is on its way. */
export function useUpload(messageId: string, key: string): RunningUpload | null {
  const { chats, media } = useMember();
  const progress = useStore(media.store, ({ uploaded }) => uploaded[key] ?? 0);
  const isUploading = useStore(
    chats.store,
    ({ outbox }) =>
      isLocalKey(key) &&
      outbox.some(
        ({ id, stage, firstTriedAt }) =>
          id === messageId && stage !== 'failed' && firstTriedAt === null,
      ),
  );
  return isUploading ? { progress, cancel: () => chats.outbox.discard(messageId) } : null;
}
