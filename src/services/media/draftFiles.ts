// The files of a status or a post that is being made. They last as long as its screen does.
import type { FileContent } from '@domain/chats/content';
import { kindOfKey } from '@domain/media/file';
import { refuse, type Result } from '@domain/result';
import type { Files, MessagePlace, OnProgress, PickedFile } from '@/types/media';
import type { Connection } from '../core/connection';
import type { MediaService } from './mediaService';

// As wide as a phone's screen, and half the bytes of a chat's photo.
const PHOTO_PIXELS = 1440;

export interface DraftFiles {
  add(picked: PickedFile, onProgress?: OnProgress): Promise<Result<FileContent>>;
  /** Uploads them, and calls `save` with their keys. After a refusal it goes on where it stopped. */
  publish(
    localKeys: string[],
    save: (keys: string[]) => Promise<Result>,
    place?: MessagePlace,
  ): Promise<Result>;
  /** Stops what is under way, and removes whatever was not published. */
  discard(): void;
}

export function createDraftFiles(
  { downloads, prepare, uploads }: MediaService,
  connection: Connection,
  files: Files,
): DraftFiles {
  const endings = new Map<string, 'cancel' | 'release'>();
  let stopper = new AbortController();

  function discard(): void {
    stopper.abort();
    stopper = new AbortController();
    for (const [key, ending] of endings) void uploads[ending](key);
    endings.clear();
  }

  return {
    async add(picked, onProgress) {
      const { signal } = stopper;
      const file = await prepare(picked, { longestSide: PHOTO_PIXELS, onProgress, signal });
      files.removeTemporary(picked.uri);
      if (file.ok) endings.set(file.value.mediaKey, 'cancel');
      if (!signal.aborted) return file;
      discard();
      return refuse('upload-cancelled');
    },
    async publish(localKeys, save, place) {
      if (connection.isOffline()) return refuse('offline');
      const { signal } = stopper;
      const keys = new Map<string, string>();
      for (const localKey of localKeys) {
        const sent = await uploads.send(localKey);
        if (!sent.ok) return sent;
        if (signal.aborted) return refuse('upload-cancelled');
        keys.set(localKey, sent.value.mediaKey);
      }

      const saved = await save([...keys.values()]);
      for (const [localKey, key] of saved.ok ? keys : []) {
        endings.set(localKey, 'release');
        // A video is fetched again, since the server may have had to convert it.
        if (kindOfKey(key) === 'image') await downloads.adopt(localKey, { key, place });
      }
      return saved;
    },
    discard,
  };
}
