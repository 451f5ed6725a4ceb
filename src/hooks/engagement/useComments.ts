// A piece's comments or one comment's replies, liking them, and writing one.
import { sortBy } from 'es-toolkit/array';
import { useStore } from 'zustand';
import {
  refOfComment,
  withCommentLike,
  type CommentRef,
  type ShownComment,
} from '@domain/engagement/comment';
import type { Piece } from '@domain/engagement/piece';
import { collections, paths } from '@domain/paths';
import { useMember } from '@/context/services';
import { NO_DRAFT, type CommentDraft } from '@/services/commentsService';
import { useActionPages, type Pages } from '../usePages';

interface Thread {
  /** The pinned one first. */
  pages: Pages<ShownComment>;
  /** The member's own that the server does not have yet, newest first. */
  unsent: { commentId: string; text: string }[];
}

export function useComments(piece: Piece, parentId: string | null, enabled = true): Thread {
  const { engagement, people } = useMember();
  const pages = useActionPages('engagement.listComments', { piece, parentId }, { enabled });
  const edges = useStore(people.store, (state) => state.edges);
  const pending = Object.values(useStore(engagement.comments.unsent.pending));
  const shown = pages.items?.filter(({ authorId }) => !edges[authorId]?.isBlocked);
  const isHere = (one: CommentRef): boolean =>
    collections.comments(one.piece, one.parentId) === collections.comments(piece, parentId);

  return {
    pages: { ...pages, items: shown ? sortBy(shown, [({ isPinned }) => !isPinned]) : null },
    unsent: pending
      .filter((one) => isHere(one) && !shown?.some(({ id }) => id === one.commentId))
      .reverse(),
  };
}

export function useCommentDraft(
  piece: Piece,
): CommentDraft & { change(change: Partial<CommentDraft>): void; send(): void } {
  const { drafts, changeDraft, send } = useMember().engagement.comments;
  return {
    ...useStore(drafts, (all) => all[paths.piece(piece)] ?? NO_DRAFT),
    change: (change) => changeDraft(piece, change),
    send: () => send(piece),
  };
}

/** The comment that the draft will stand under. */
export function useAnsweredId(piece: Piece): string | undefined {
  const { drafts } = useMember().engagement.comments;
  return useStore(drafts, (all) => all[paths.piece(piece)]?.replyTo?.parentId);
}

/** The comment with the member's like that has not been sent yet. */
export function useCommentLike(comment: ShownComment): ShownComment & { toggle(): void } {
  const { likes } = useMember().engagement.comments;
  const unsent = useStore(likes.pending, (pending) => pending[comment.id]);
  const latest = unsent ? withCommentLike(comment, unsent.isLiked) : comment;
  return {
    ...latest,
    toggle: () => likes.add({ ...refOfComment(comment), isLiked: !latest.isLiked }),
  };
}

/** Returns a function that turns the draft into an answer. One to a reply names its writer, who then hears of it. */
export function useReplyToComment({
  piece,
  id,
  parentId,
  authorId: userId,
}: ShownComment): () => void {
  const { engagement, people, userId: myId } = useMember();
  const { drafts, changeDraft } = engagement.comments;
  return () => {
    const username = people.store.getState().people[userId]?.username;
    const mention = parentId && username && userId !== myId ? `@${username} ` : '';
    const text = drafts.getState()[paths.piece(piece)]?.text || mention;
    changeDraft(piece, { text, replyTo: { parentId: parentId ?? id, userId } });
  };
}
