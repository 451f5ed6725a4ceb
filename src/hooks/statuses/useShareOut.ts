// Hands another app a status as one picture or video, with its text and drawing in it.
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { DONE, refuse, succeed, type Result } from '@domain/result';
import { hasVideo, isEmptyScene } from '@domain/statuses/scene';
import type { Status } from '@domain/statuses/status';
import { useAppServices, useMember } from '@/context/services';
import { pathOf } from '@/services/media/filePaths';
import { messageRefOfStatus } from '@/utils/messageRefOfStatus';

export function useShareOut(
  { id, scene }: Status,
  canvas: RefObject<View | null>,
): () => Promise<Result> {
  const { media, statuses, userId } = useMember();
  const { files, mediaTools } = useAppServices().device;
  const messageRef = messageRefOfStatus(id);
  const isVideo = hasVideo(scene);

  async function keep(picture: string): Promise<Result<string>> {
    const key = 'canvas.jpg';
    await files.copyIn(picture, pathOf(userId, { key, messageRef }));
    return succeed(key);
  }

  async function keyToShare(): Promise<Result<string>> {
    const isBare = isEmptyScene({ ...scene, media: null });
    if (scene.media && isVideo && isBare) return succeed(scene.media.mediaKey);
    if (!canvas.current) return refuse('status-gone');

    const picture = await mediaTools.captureView(canvas.current, isVideo ? 'png' : 'jpg');
    const key = await (isVideo ? statuses.flatten(id, picture) : keep(picture));
    files.removeTemporary(picture);
    return key;
  }

  return async () => {
    const key = await keyToShare();
    const uri = key.ok ? await media.downloads.fetch({ key: key.value, messageRef }) : key;
    if (!uri.ok) return uri;
    await files.share(uri.value, `Istikan-${id.slice(0, 8)}.${isVideo ? 'mp4' : 'jpg'}`);
    return DONE;
  };
}
