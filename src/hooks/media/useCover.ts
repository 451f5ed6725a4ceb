// A stranger's photo or video stays covered, and is not even fetched, until the member asks for it.
import { typeOfChat } from '@domain/chats/conversation';
import { previewKeyOf } from '@domain/media/file';
import { useMember } from '@/context/services';
import type { MessageRef } from '@/types/media';
import { useEdge } from '../people/usePerson';
import { useDevice } from '../useDevice';
import { useFileState } from './useMediaFile';

/** A channel is something that the member chose, whoever posts in it. */
export function useIsFromStranger(chatId: string, senderId: string): boolean {
  const { userId } = useMember();
  const { isContact } = useEdge(senderId);
  return senderId !== userId && !isContact && typeOfChat(chatId) !== 'channel';
}

/** What a tap on the cover does. Null when there is no cover. */
export function useUncover(
  mediaKey: string,
  messageRef: MessageRef,
  isFromStranger = false,
): (() => void) | null {
  const { downloads } = useMember().media;
  const { reportError } = useDevice();
  const preview = { key: previewKeyOf(mediaKey), messageRef };
  const wasAskedFor = Object.keys(useFileState(preview)).length > 0;
  if (!isFromStranger || wasAskedFor) return null;
  return () => void downloads.fetch(preview).catch(reportError);
}
