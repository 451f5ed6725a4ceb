// The posts of a channel that the member is only looking at.
import { useEffect } from 'react';
import type { ChannelPost } from '@domain/groups/group';
import { useMember } from '@/context/services';
import { useUnexpired } from '../chats/useMessage';
import { useDevice } from '../useDevice';
import { useActionPages, type Pages } from '../usePages';

export function useChannelPosts(groupId: string): Pages<ChannelPost> {
  const { chats, media } = useMember();
  const { reportError } = useDevice();
  const pages = useActionPages('groups.readChannel', { groupId }, { isForgotten: true });
  const unexpired = useUnexpired(pages.items ?? []);

  // Only a subscriber's device hears when a post is deleted, so nobody else's keeps its files.
  useEffect(
    () => () => {
      if (!chats.store.getState().summaries[groupId])
        media.downloads.clear(groupId).catch(reportError);
    },
    [chats, media, reportError, groupId],
  );
  return { ...pages, items: pages.items && unexpired };
}
