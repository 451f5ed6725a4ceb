// What each chat's files take on the device, and which of them download without a tap.
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { SMALL_KINDS, type MediaKind } from '@domain/media/file';
import { DONE, type Result } from '@domain/result';
import { useAppServices, useMember } from '@/context/services';

export function useDownloadsByItself(kind: MediaKind): boolean {
  const isChosen = useStore(useAppServices().preferences.store, ({ autoDownloads }) =>
    autoDownloads.includes(kind),
  );
  const isOnMobileData = useStore(useMember().media.store, (state) => state.isOnMobileData);
  return isChosen || (!isOnMobileData && SMALL_KINDS.includes(kind));
}

export interface ChatSize {
  chatId: string;
  sizeBytes: number;
}

/** The largest first. Null while they are being measured. */
export function useChatSizes(): {
  sizes: ChatSize[] | null;
  clear(chatId: string): Promise<Result>;
} {
  const { chats, media, queries } = useMember();
  const { data, refetch } = useQuery(
    { queryKey: ['chatSizes'], queryFn: media.downloads.measure, gcTime: 0 },
    queries,
  );
  const sizes = Object.entries(data ?? {})
    .filter(([chatId]) => chatId in chats.store.getState().summaries)
    .map(([chatId, sizeBytes]) => ({ chatId, sizeBytes }))
    .sort((one, other) => other.sizeBytes - one.sizeBytes);

  return {
    sizes: data ? sizes : null,
    async clear(chatId) {
      await media.downloads.clear(chatId);
      await refetch();
      return DONE;
    },
  };
}
