// The reel in the composer.
import { useState } from 'react';
import { View } from 'react-native';
import { MAX_VIDEO_MS } from '@domain/media/file';
import { firstEditOf, type ReelEdit } from '@domain/reels/edit';
import { checkReelLength, parseReelCaption, type ReelForm } from '@domain/reels/reel';
import type { LibrarySound } from '@domain/reels/sound';
import { DONE, refuse, succeed, type Result } from '@domain/result';
import { BLANK_SCENE, isEmptyScene, parseStatusText, type Scene } from '@domain/statuses/scene';
import { useAppServices, useMember } from '@/context/services';
import type { WorkOf } from '@/stores/publicationsStore';
import type { PickedFile } from '@/types/media';
import type { Routes } from '@/types/routes';
import { useDraft, type Draft } from '../publishing/useDraft';
import { useAction, type RunningAction } from '../useAction';

type ReelWork = WorkOf<'reel'>;

export interface ReelDraft extends Draft<ReelWork> {
  fill(change: Partial<ReelForm>): void;
  edit(change: (edit: ReelEdit) => Partial<ReelEdit>): void;
  chooseSound(sound: LibrarySound | null): void;
  attach: RunningAction<[PickedFile]>;
  removeVideo(): void;
  /** Keeps the text and the drawing, as the picture of them that `canvas` shows. */
  keepScene(scene: Scene, canvas: View | null): Promise<Result>;
  /** Of the compression that is under way. */
  progress: number;
}

export function useReelDraft({ draftId, sound }: Routes['ReelComposer']): ReelDraft {
  const { uploads } = useMember().media;
  const { files, mediaTools } = useAppServices().device;
  const blankForm = { caption: '', topics: [], soundId: sound?.id ?? null };
  const { change, addFile, ...draft } = useDraft<ReelWork>(
    draftId,
    { kind: 'reel', videoKey: null, form: blankForm, sound },
    ({ form }) => parseReelCaption(form.caption),
  );
  const [progress, setProgress] = useState(0);

  const fill: ReelDraft['fill'] = (fields) =>
    change(({ form }) => ({ form: { ...form, ...fields } }));
  const edit: ReelDraft['edit'] = (ofEdit) =>
    change(({ form }) =>
      form.edit ? { form: { ...form, edit: { ...form.edit, ...ofEdit(form.edit) } } } : {},
    );

  async function prepare(picked: PickedFile): Promise<Result> {
    if (picked.kind !== 'video') return refuse('file-mislabelled');
    const firstEdit = firstEditOf(picked.durationMs);
    const length =
      picked.durationMs > MAX_VIDEO_MS
        ? refuse('video-too-long')
        : checkReelLength(firstEdit.endMs);
    setProgress(0);
    const file = length.ok ? await addFile(picked, setProgress) : length;
    if (!file.ok) return file;
    if (file.value.kind !== 'video') return refuse('file-mislabelled');
    const { mediaKey, width, height, durationMs } = file.value;
    const scene: Scene = {
      ...BLANK_SCENE,
      ground: 'black',
      media: { mediaKey, width, height, durationMs },
    };
    change(() => ({ videoKey: mediaKey, durationMs, scene }));
    fill({ edit: firstEdit });
    return DONE;
  }

  async function keepPictureOf(canvas: View): Promise<Result<string>> {
    const picture = await mediaTools.captureView(canvas, 'png');
    // As a document, it stays see-through.
    return uploads.keep('document', picture).finally(() => files.removeTemporary(picture));
  }

  return {
    ...draft,
    fill,
    edit,
    chooseSound(chosen) {
      change(() => ({ sound: chosen }));
      fill({ soundId: chosen?.id ?? null });
      edit(() => ({ soundStartMs: 0 }));
    },
    attach: useAction(prepare),
    removeVideo() {
      change(() => ({ videoKey: null }));
      edit(() => ({ overlayKey: null }));
    },
    async keepScene(scene, canvas) {
      const text = parseStatusText(scene.lettering.text);
      if (!text.ok) return text;
      const isBare = isEmptyScene({ ...scene, media: null });
      const kept = canvas && !isBare ? await keepPictureOf(canvas) : succeed(null);
      if (!kept.ok) return kept;
      change(() => ({ scene }));
      edit(() => ({ overlayKey: kept.value }));
      return DONE;
    },
    progress,
  };
}
