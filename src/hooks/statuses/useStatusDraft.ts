// The status in the editor.
import { useState } from 'react';
import { refuse, type Result } from '@domain/result';
import type { StatusAudience } from '@domain/statuses/audience';
import {
  BLANK_SCENE,
  isTooLongForStatus,
  sceneMediaOf,
  sceneSchema,
  type Scene,
  type SceneMedia,
} from '@domain/statuses/scene';
import { validate } from '@domain/validation';
import type { WorkOf } from '@/stores/publicationsStore';
import type { PickedFile } from '@/types/media';
import { useMe } from '../account/useMe';
import { useDraft, type Draft } from '../publishing/useDraft';
import { useAction, type RunningAction } from '../useAction';

export type EditScene = (change: (scene: Scene) => Partial<Scene>) => void;

export interface StatusDraft extends Draft<WorkOf<'status'>> {
  edit: EditScene;
  setAudience(audience: StatusAudience): void;
  attach: RunningAction<[PickedFile]>;
  /** Of the compression that is under way. */
  progress: number;
}

export function useDefaultAudience(): StatusAudience {
  return useMe().account?.statusAudience ?? 'contacts';
}

export function useStatusDraft(draftId: string | undefined): StatusDraft {
  const { change, addFile, ...draft } = useDraft<WorkOf<'status'>>(
    draftId,
    { kind: 'status', audience: useDefaultAudience(), scene: BLANK_SCENE },
    ({ scene }) => validate(sceneSchema, scene),
  );
  const [progress, setProgress] = useState(0);
  const edit: EditScene = (ofScene) =>
    change(({ scene }) => ({ scene: { ...scene, ...ofScene(scene) } }));

  async function prepare(picked: PickedFile): Promise<Result<SceneMedia>> {
    if (isTooLongForStatus(picked)) return refuse('status-video-too-long');
    setProgress(0);
    const file = await addFile(picked, setProgress);
    return file.ok ? sceneMediaOf(file.value) : file;
  }

  const attach = useAction(prepare, {
    success: (media) =>
      edit((before) => ({ media, ...(before === BLANK_SCENE && { ground: 'black' }) })),
  });

  return {
    ...draft,
    edit(ofScene) {
      attach.reset();
      edit(ofScene);
    },
    setAudience: (audience) => change(() => ({ audience })),
    attach,
    progress,
  };
}
