// The photo in a profile's or a group's form. A new one is uploaded when the form is saved.
import { useEffect, useState } from 'react';
import { refuse, type Result } from '@domain/result';
import { useMember } from '@/context/services';
import type { PickedFile } from '@/types/media';

const PHOTO_SIDE = 1024;

export interface PhotoChoice {
  /** Of the photo to show. */
  photoKey: string | null;
  isChanged: boolean;
  choose(picked: PickedFile): Promise<Result<unknown>>;
  remove(): void;
  /** Calls `save` with the key that the form should store. */
  withKey<Value>(save: (key: string | null) => Promise<Result<Value>>): Promise<Result<Value>>;
}

export function usePhotoChoice(currentKey: string | null = null): PhotoChoice {
  const { connection, media } = useMember();
  const [change, setChange] = useState<{ localKey: string | null } | null>(null);
  const localKey = change?.localKey;
  const photoKey = change ? change.localKey : currentKey;
  useEffect(
    () => (localKey ? () => void media.uploads.release(localKey) : undefined),
    [media, localKey],
  );

  return {
    photoKey,
    isChanged: photoKey !== currentKey,
    async choose(picked) {
      const photo = await media.prepare(picked, { side: PHOTO_SIDE });
      if (photo.ok) setChange({ localKey: photo.value.mediaKey });
      return photo;
    },
    remove: () => setChange({ localKey: null }),
    async withKey(save) {
      if (!localKey) return save(photoKey);
      const stored = connection.isOffline()
        ? refuse('offline')
        : await media.uploads.send(localKey);
      return stored.ok ? save(stored.value.mediaKey) : stored;
    },
  };
}
