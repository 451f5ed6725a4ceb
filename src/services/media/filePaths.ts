// Where a member's files lie on the device.
import { isLocalKey, originalKeyOf } from '@domain/media/file';
import type { MessageRef } from '@/types/media';

/** For every picture that no message shows. */
export const PHOTOS_FOLDER = 'photos';

export interface FileRef {
  key: string;
  /** The message that shows it, with which it is forgotten. Profile and group photos have none. */
  messageRef?: MessageRef;
  /** The server's form, with no location. A sender's device otherwise holds the file as it was sent. */
  isCleaned?: boolean;
}

export function keptFolder(userId: string, ...within: string[]): string {
  return ['kept', userId, ...within].join('/');
}

export function cacheFolder(userId: string, ...within: string[]): string {
  return ['cache', userId, ...within].join('/');
}

export function pathOf(userId: string, { key, messageRef, isCleaned }: FileRef): string {
  if (isLocalKey(key)) return keptFolder(userId, originalKeyOf(key), key);
  return cacheFolder(
    userId,
    ...(messageRef ? [messageRef.conversationId, messageRef.messageId] : [PHOTOS_FOLDER, key]),
    ...(isCleaned ? ['cleaned'] : []),
    key,
  );
}
