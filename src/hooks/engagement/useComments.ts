// A piece's comments, and writing and deleting them.
import { uniqBy } from 'es-toolkit/array';
import { useState } from 'react';
import { useStore } from 'zustand';
import type { Comment } from '@domain/engagement/comment';
import { paths } from '@domain/paths';
import type { Result } from '@domain/result';
import { useMember } from '@/context/services';
import type { ListedPiece } from '@/services/engagementService';
import { useAction, type RunningAction } from '../useAction';
import { usePages, type Pages } from '../usePages';

interface Thread {
  pages: Pages<Comment>;
  draft: string;
  write(text: string): void;
  send: RunningAction<[]>;
  remove(commentId: string): Promise<Result>;
}

export function useComments(listed: ListedPiece): Thread {
  const { engagement, people } = useMember();
  const path = paths.piece(listed.piece);
  const pages = usePages(engagement.comments(listed.piece), path);
  const edges = useStore(people.store, (state) => state.edges);
  const [added, setAdded] = useState<Comment[]>([]);
  const [removedIds, setRemovedIds] = useState<string[]>([]);
  const send = useAction(() => engagement.sendComment(listed), {
    success: (comment) => setAdded((earlier) => [comment, ...earlier]),
  });

  const items =
    pages.items &&
    uniqBy([...added, ...pages.items], ({ id }) => id).filter(
      ({ id, authorId }) => !removedIds.includes(id) && !edges[authorId]?.isBlocked,
    );

  return {
    pages: { ...pages, items },
    draft: useStore(engagement.store, ({ commentDrafts }) => commentDrafts[path]?.text ?? ''),
    write(text) {
      send.reset();
      engagement.draftComment(listed.piece, text);
    },
    send,
    async remove(commentId) {
      const deleted = await engagement.deleteComment(listed, commentId);
      if (deleted.ok) setRemovedIds((earlier) => [...earlier, commentId]);
      return deleted;
    },
  };
}
