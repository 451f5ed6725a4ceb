// Where a member's files lie on the device.
import { originalKeyOf } from '@domain/media/file';
import type { MessagePlace } from '@/types/media';

/** Stands for the uploader in the key of a file that is so far only on this device. */
export const LOCAL_OWNER = 'local';

export interface FileRef {
  key: string;
  /** The message that shows it, with which it is forgotten. Profile and group photos have none. */
  place?: MessagePlace;
}

export function isLocalKey(key: string): boolean {
  return key.startsWith(`${LOCAL_OWNER}_`);
}

export function keptFolder(userId: string, ...within: string[]): string {
  return ['kept', userId, ...within].join('/');
}

export function cacheFolder(userId: string, ...within: string[]): string {
  return ['cache', userId, ...within].join('/');
}

export function pathOf(userId: string, { key, place }: FileRef): string {
  if (isLocalKey(key)) return keptFolder(userId, originalKeyOf(key), key);
  return cacheFolder(
    userId,
    ...(place ? [place.conversationId, place.messageId] : ['photos', key]),
    key,
  );
}
