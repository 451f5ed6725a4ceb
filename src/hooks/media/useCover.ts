// A photo or video stays covered, and is not even fetched, until the member asks for it: when it is
// a stranger's, and on mobile data if they have chosen so.
import { useEffect } from 'react';
import { typeOfChat } from '@domain/chats/conversation';
import { isLocalKey, previewKeyOf } from '@domain/media/file';
import { useMember } from '@/context/services';
import type { MessageRef } from '@/types/media';
import { useEdge } from '../people/usePerson';
import { useDevice } from '../useDevice';
import { useFileState } from './useMediaFile';
import { useDownloadsByItself } from './useStorage';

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
  const savesData = !useDownloadsByItself('image') && !isLocalKey(mediaKey);
  const key = previewKeyOf(mediaKey);
  const { conversationId, messageId } = messageRef;

  // What is on the device already costs nothing.
  useEffect(() => {
    if (savesData)
      downloads.find({ key, messageRef: { conversationId, messageId } }).catch(reportError);
  }, [downloads, reportError, savesData, key, conversationId, messageId]);

  const wasAskedFor = Object.keys(useFileState({ key, messageRef })).length > 0;
  if (wasAskedFor || !(isFromStranger || savesData)) return null;
  return () => void downloads.fetch({ key, messageRef }).catch(reportError);
}
