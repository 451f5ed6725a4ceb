// The post in the composer.
import { albumAspectOf, MAX_POST_PHOTOS, parsePostCaption } from '@domain/posts/post';
import { DONE, refuse, type Refusal, type Result } from '@domain/result';
import type { WorkOf } from '@/stores/publicationsStore';
import type { PickedFile } from '@/types/media';
import { useDraft, type Draft } from '../publishing/useDraft';
import { useAction, type RunningAction } from '../useAction';
import { useActionAnswer } from '../useAnswer';

type PostWork = WorkOf<'post'>;
export type DraftPhoto = PostWork['photos'][number];

export interface PostDraft extends Draft<PostWork> {
  edit(change: Partial<PostWork>): void;
  add: RunningAction<[PickedFile[]]>;
}

/** Why these people cannot be named. Offline it is null, and the server says so on publishing. */
export function useNamingRefusal({ taggedUserIds, coAuthorId }: PostWork): Refusal | null {
  const isAnyNamed = taggedUserIds.length > 0 || coAuthorId !== null;
  const { result } = useActionAnswer(
    'posts.checkNamed',
    isAnyNamed ? { taggedUserIds, coAuthorId } : null,
    { gcTime: 0 },
  );
  return result?.ok === false && ['cannot-tag', 'tag-needs-follower'].includes(result.reason)
    ? result
    : null;
}

export function usePostDraft(draftId: string | undefined): PostDraft {
  const { change, addFile, ...draft } = useDraft<PostWork>(
    draftId,
    { kind: 'post', photos: [], caption: '', taggedUserIds: [], coAuthorId: null },
    ({ caption }) => parsePostCaption(caption),
  );

  /** One that cannot be read, or finds no room, does not keep the others out. */
  async function prepare(picked: PickedFile[]): Promise<Result> {
    const room = MAX_POST_PHOTOS - draft.work.photos.length;
    let outcome: Result = picked.length > room ? refuse('post-photo-count') : DONE;

    for (const one of picked.slice(0, room)) {
      const file = one.kind === 'image' ? await addFile(one) : refuse('file-mislabelled');
      if (!file.ok) outcome = file;
      else if (file.value.kind === 'image') {
        const photo = { mediaKey: file.value.mediaKey, aspect: albumAspectOf(file.value) };
        change(({ photos }) => ({ photos: [...photos, photo] }));
      }
    }
    return outcome;
  }

  const add = useAction(prepare);

  return {
    ...draft,
    edit(fields) {
      add.reset();
      change(() => fields);
    },
    add,
  };
}
