// A reel, a status or a post in its composer. It is saved as it is made, so closing the app loses nothing.
import { debounce } from 'es-toolkit/function';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { FileContent } from '@domain/chats/content';
import { refuse, type Result } from '@domain/result';
import { useAppServices, useMember } from '@/context/services';
import { isEmptyWork } from '@/services/publishing/works';
import type { Work } from '@/stores/publicationsStore';
import type { OnProgress, PickedFile } from '@/types/media';
import { useAction, type RunningAction } from '../useAction';
import { useIsInForeground } from '../useIsInForeground';

const SAVE_AFTER_MS = 300;
// As wide as a phone's screen, and half the bytes of a chat's photo.
const PHOTO_SIDE = 1440;

export interface Draft<Made> {
  work: Made;
  isEmpty: boolean;
  isShared: boolean;
  share: RunningAction<[]>;
  discard(): void;
}

interface DraftInHand<Made> extends Draft<Made> {
  change(change: (work: Made) => Partial<Made>): void;
  addFile(picked: PickedFile, onProgress?: OnProgress): Promise<Result<FileContent>>;
}

/** Opens the saved draft with this id, or else starts from `blank`. */
export function useDraft<Made extends Work>(
  draftId: string | undefined,
  blank: Omit<Made, 'id'>,
  check: (work: Made) => Result<unknown>,
): DraftInHand<Made> {
  const { prepare, publisher, uploads } = useMember().media;
  const { files, newId } = useAppServices().device;
  const [work, setWork] = useState(() => {
    const saved = publisher.store.getState().publications[draftId ?? '']?.work;
    return (saved ?? { ...blank, id: newId() }) as Made;
  });
  const [isShared, setShared] = useState(false);
  // Stopped once it has been shared, discarded or left, after which nothing more is saved.
  const stopper = useRef(new AbortController());
  const save = useMemo(() => debounce(publisher.saveDraft, SAVE_AFTER_MS), [publisher]);
  const isInForeground = useIsInForeground();

  useEffect(() => {
    const current = (stopper.current = new AbortController());
    return () => current.abort();
  }, []);
  useEffect(() => {
    if (!stopper.current.signal.aborted) save(work);
  }, [save, work]);
  useEffect(() => save.flush, [save, isInForeground]);

  function stop(): void {
    save.cancel();
    stopper.current.abort();
  }

  const share = useAction(
    async () => {
      save.flush();
      const checked = check(work);
      return checked.ok ? publisher.publish(work) : checked;
    },
    {
      success() {
        stop();
        setShared(true);
      },
    },
  );

  return {
    work,
    isEmpty: isEmptyWork(work),
    isShared,
    share,
    discard() {
      stop();
      publisher.discard(work.id);
    },
    change(change) {
      share.reset();
      setWork((before) => ({ ...before, ...change(before) }));
    },
    async addFile(picked, onProgress) {
      const { signal } = stopper.current;
      const file = await prepare(picked, { side: PHOTO_SIDE, onProgress, signal });
      files.removeTemporary(picked.uri);
      if (!file.ok || !signal.aborted) return file;
      await uploads.release(file.value.mediaKey);
      return refuse('upload-cancelled');
    },
  };
}
