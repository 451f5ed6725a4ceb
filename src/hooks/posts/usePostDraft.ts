// The post in the composer. If it cannot be shared it stays as it is, to be tried again.
import { useState } from 'react';
import { albumAspectOf, MAX_POST_PHOTOS, parsePostCaption } from '@domain/posts/post';
import { DONE, refuse, type Result } from '@domain/result';
import { useAppServices, useMember } from '@/context/services';
import type { PickedFile } from '@/types/media';
import { useDraftFiles, useUploadedShare } from '../media/useDraftFiles';
import { useAction, type RunningAction } from '../useAction';

export interface DraftPhoto {
  mediaKey: string;
  aspect: number;
}

interface Fields {
  photos: DraftPhoto[];
  caption: string;
  taggedUserIds: string[];
  coAuthorId: string | null;
}

export interface PostDraft extends Fields {
  edit(change: Partial<Fields>): void;
  add: RunningAction<[PickedFile[]]>;
  share: RunningAction<[]>;
  progress: number;
  isShared: boolean;
}

const EMPTY: Fields = { photos: [], caption: '', taggedUserIds: [], coAuthorId: null };

export function usePostDraft(): PostDraft {
  const { posts } = useMember();
  const files = useDraftFiles();
  const [postId] = useState(useAppServices().device.newId);
  const [{ photos, ...words }, setFields] = useState(EMPTY);
  const [isShared, setShared] = useState(false);
  const localKeys = photos.map(({ mediaKey }) => mediaKey);

  /** One that cannot be read, or finds no room, does not keep the others out. */
  async function prepare(picked: PickedFile[]): Promise<Result> {
    const room = MAX_POST_PHOTOS - photos.length;
    let outcome: Result = picked.length > room ? refuse('post-photo-count') : DONE;
    for (const one of picked.slice(0, room)) {
      const file = one.kind === 'image' ? await files.add(one) : refuse('file-mislabelled');
      if (!file.ok) outcome = file;
      else if (file.value.kind === 'image') {
        const photo = { mediaKey: file.value.mediaKey, aspect: albumAspectOf(file.value) };
        setFields((before) => ({ ...before, photos: [...before.photos, photo] }));
      }
    }
    return outcome;
  }

  async function publish(): Promise<Result> {
    const caption = parsePostCaption(words.caption);
    if (!caption.ok) return caption;
    return files.publish(localKeys, (mediaKeys) => posts.publish({ ...words, postId, mediaKeys }));
  }

  const add = useAction(prepare);
  const share = useAction(publish, { success: () => setShared(true) });
  return {
    ...words,
    photos,
    edit(change) {
      add.reset();
      share.reset();
      setFields((before) => ({ ...before, ...change }));
    },
    add,
    share,
    progress: useUploadedShare(localKeys),
    isShared,
  };
}
