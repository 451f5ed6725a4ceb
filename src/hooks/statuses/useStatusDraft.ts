// The status in the editor. If it cannot be shared it stays as it is, to be tried again.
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
import { useAppServices, useMember } from '@/context/services';
import type { PickedFile } from '@/types/media';
import { placeOfStatus } from '@/utils/placeOfStatus';
import { useMe } from '../account/useMe';
import { useDraftFiles, useUploadedShare } from '../media/useDraftFiles';
import { useAction, type RunningAction } from '../useAction';

export type EditScene = (change: (scene: Scene) => Partial<Scene>) => void;

export interface StatusDraft {
  scene: Scene;
  edit: EditScene;
  audience: StatusAudience;
  setAudience(audience: StatusAudience): void;
  attach: RunningAction<[PickedFile]>;
  share: RunningAction<[]>;
  /** Of the compression or the upload that is under way. */
  progress: number;
  isShared: boolean;
}

export function useDefaultAudience(): StatusAudience {
  return useMe().account?.statusAudience ?? 'contacts';
}

export function useStatusDraft(): StatusDraft {
  const { statuses } = useMember();
  const files = useDraftFiles();
  const [statusId] = useState(useAppServices().device.newId);
  const [scene, setScene] = useState(BLANK_SCENE);
  const [audience, setAudience] = useState(useDefaultAudience());
  const [compressed, setCompressed] = useState(0);
  const [isShared, setShared] = useState(false);
  const localKeys = scene.media ? [scene.media.mediaKey] : [];
  const uploaded = useUploadedShare(localKeys);

  async function prepare(picked: PickedFile): Promise<Result<SceneMedia>> {
    if (isTooLongForStatus(picked)) return refuse('status-video-too-long');
    setCompressed(0);
    const file = await files.add(picked, setCompressed);
    return file.ok ? sceneMediaOf(file.value) : file;
  }

  async function publish(): Promise<Result> {
    const checked = validate(sceneSchema, scene);
    if (!checked.ok) return checked;
    const save = ([mediaKey = '']: string[]): Promise<Result> => {
      const media = scene.media && { ...scene.media, mediaKey };
      return statuses.publish({ statusId, audience, scene: { ...scene, media } });
    };
    return files.publish(localKeys, save, placeOfStatus(statusId));
  }

  const share = useAction(publish, { success: () => setShared(true) });
  const attach = useAction(prepare, {
    success: (media) =>
      setScene((before) => ({
        ...before,
        media,
        ...(before === BLANK_SCENE && { ground: 'black' }),
      })),
  });

  return {
    scene,
    edit(change) {
      attach.reset();
      share.reset();
      setScene((before) => ({ ...before, ...change(before) }));
    },
    audience,
    setAudience,
    attach,
    share,
    progress: attach.isBusy ? compressed : uploaded,
    isShared,
  };
}
