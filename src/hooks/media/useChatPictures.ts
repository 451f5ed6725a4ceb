// The photos and videos on either side of one in its chat. The server is asked only at the end of
// what the device holds.
import { uniqBy } from 'es-toolkit/array';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { isPicture, type ContentOf } from '@domain/chats/content';
import { comparePositions, type Message } from '@domain/chats/message';
import { useMember } from '@/context/services';
import { NO_HISTORY } from '@/services/chats/historyMerge';
import type { MessageRef } from '@/types/media';
import { useUnsentMessage } from '../chats/useConversation';
import { useSharedMedia } from '../chats/useSharedMedia';

export type PictureMessage = Message & { content: ContentOf<'image' | 'video'> };

type Neighbours = Partial<Record<'earlier' | 'current' | 'later', PictureMessage>>;

const hasPicture = (message: Message): message is PictureMessage => isPicture(message.content);

/** Empty for a picture that is in no chat of the member's, or not sent yet. */
export function useChatPictures({ conversationId: chatId, messageId }: MessageRef): Neighbours {
  const history = useStore(
    useMember().chats.store,
    ({ histories }) => histories[chatId] ?? NO_HISTORY,
  );
  const isUnsent = useUnsentMessage(messageId) !== undefined;

  const heldAt = history.messages.findIndex(({ id }) => id === messageId);
  const isAtEdge =
    history.gaps.length > 0 && !isUnsent && heldAt <= history.messages.findIndex(hasPicture);
  const { items, more, refusal } = useSharedMedia(chatId, isAtEdge);

  // The history comes first, since it knows of edits and deletions.
  const pictures = uniqBy([...history.messages, ...(items ?? [])], ({ id }) => id)
    .filter(hasPicture)
    .sort(comparePositions);
  const position = pictures.findIndex(({ id }) => id === messageId);

  useEffect(() => {
    if (position === 0 && more && !more.isBusy && !refusal) more.run();
  });
  if (position < 0) return {};
  return {
    earlier: pictures[position - 1],
    current: pictures[position],
    later: pictures[position + 1],
  };
}
