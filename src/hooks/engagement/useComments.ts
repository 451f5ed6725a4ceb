// A piece's comments, and writing one.
import { useStore } from 'zustand';
import type { Comment } from '@domain/engagement/comment';
import type { Piece } from '@domain/engagement/piece';
import { paths } from '@domain/paths';
import { useMember } from '@/context/services';
import type { CommentDraft } from '@/services/engagementService';
import { useActionPages, type Pages } from '../usePages';

const NO_DRAFT: CommentDraft = { text: '', refusal: null };

interface Thread {
  pages: Pages<Comment>;
  /** The member's own that the server does not have yet, newest first. */
  unsent: { commentId: string; text: string }[];
  draft: CommentDraft;
  write(text: string): void;
  send(): void;
}

export function useComments(piece: Piece): Thread {
  const { engagement, people } = useMember();
  const path = paths.piece(piece);
  const pages = useActionPages('engagement.listComments', { piece });
  const edges = useStore(people.store, (state) => state.edges);
  const pending = Object.values(useStore(engagement.comments.pending));
  const isListed = (commentId: string): boolean =>
    pages.items?.some(({ id }) => id === commentId) ?? false;

  return {
    pages: {
      ...pages,
      items: pages.items?.filter(({ authorId }) => !edges[authorId]?.isBlocked) ?? null,
    },
    unsent: pending
      .filter((one) => paths.piece(one.piece) === path && !isListed(one.commentId))
      .reverse(),
    draft: useStore(engagement.drafts, (drafts) => drafts[path] ?? NO_DRAFT),
    write: (text) => engagement.draftComment(piece, text),
    send: () => engagement.sendComment(piece),
  };
}
