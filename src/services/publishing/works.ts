// What differs between publishing a reel, a status and a post.
import { compact } from 'es-toolkit/array';
import type { CardSubject } from '@domain/chats/card';
import { reelIdOf } from '@domain/reels/reel';
import { succeed, type Result } from '@domain/result';
import { isEmptyScene } from '@domain/statuses/scene';
import type { SavedPublication, Work } from '@/stores/publicationsStore';
import type { SendRequest } from '../core/api';
import type { MemberContext } from '../core/memberContext';
import { whenEncoded } from '../media/whenEncoded';

export function filesOf(work: Work): string[] {
  switch (work.kind) {
    case 'reel':
      return compact([work.videoKey, work.form.edit?.overlayKey]);
    case 'status':
      return work.scene.media ? [work.scene.media.mediaKey] : [];
    case 'post':
      return work.photos.map(({ mediaKey }) => mediaKey);
  }
}

export function isEmptyWork(work: Work): boolean {
  if (work.kind === 'status') return isEmptyScene(work.scene);
  return filesOf(work).length === 0 && (work.kind === 'reel' ? work.form : work).caption === '';
}

/** What the server will know it as. Null until its files are there. */
export function publishedAs({ work, uploadedKeys }: SavedPublication): CardSubject | null {
  if (!filesOf(work).every((key) => key in uploadedKeys)) return null;
  const id = work.kind === 'reel' ? reelIdOf(uploadedKeys[work.videoKey ?? ''] ?? '') : work.id;
  return { kind: work.kind, id };
}

/** Safe to repeat. It resolves once others can see it. */
export function submitWork(
  context: MemberContext,
  { work, uploadedKeys }: SavedPublication,
): Promise<Result<unknown>> {
  const { request } = context;
  const onServer = (key: string): string => uploadedKeys[key] ?? key;
  switch (work.kind) {
    case 'reel': {
      const videoKey = onServer(work.videoKey ?? '');
      const { edit } = work.form;
      const overlay = edit?.overlayKey && {
        edit: { ...edit, overlayKey: onServer(edit.overlayKey) },
      };
      return whenEncoded(context, { kind: 'reel', id: reelIdOf(videoKey) }, async () => {
        const state = await request('publishReel', { ...work.form, ...overlay, videoKey });
        return state.ok && state.value === 'processing' ? succeed(null) : state;
      });
    }
    case 'status': {
      const { id: statusId, audience, scene } = work;
      const media = scene.media && { ...scene.media, mediaKey: onServer(scene.media.mediaKey) };
      return request('statuses.publish', { statusId, audience, scene: { ...scene, media } });
    }
    case 'post': {
      const { id: postId, caption, taggedUserIds, coAuthorId } = work;
      const mediaKeys = filesOf(work).map(onServer);
      return request('posts.publish', { postId, caption, taggedUserIds, coAuthorId, mediaKeys });
    }
  }
}

export function retractWork(request: SendRequest, { kind, id }: CardSubject): Promise<Result> {
  switch (kind) {
    case 'reel':
      return request('reels.delete', { reelId: id });
    case 'status':
      return request('statuses.delete', { statusId: id });
    case 'post':
      return request('posts.delete', { postId: id });
  }
}
