// Likes and comments, for reels and posts alike.
import type { InfiniteData } from '@tanstack/react-query';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { parseComment, type Comment } from '@domain/engagement/comment';
import { pieceSchema, withLike, withMoreComments, type Piece } from '@domain/engagement/piece';
import type { ServedPage } from '@domain/page';
import { paths } from '@domain/paths';
import type { Refusal } from '@domain/result';
import type { MemberContext } from './core/memberContext';
import type { Mutations } from './core/mutationQueue';
import type { PiecesService } from './piecesService';

export interface CommentDraft {
  text: string;
  /** Why it was not taken. */
  refusal: Refusal | null;
}

export interface EngagementService {
  likes: Mutations<{ piece: Piece; isLiked: boolean }>;
  comments: Mutations<{ piece: Piece; commentId: string; text: string }>;
  /** By the piece's path. */
  drafts: StoreApi<Record<string, CommentDraft>>;
  draftComment(piece: Piece, text: string): void;
  sendComment(piece: Piece): void;
}

export function createEngagementService(
  { device, mutations, onSuccess, queries, request, scope }: MemberContext,
  pieces: PiecesService,
): EngagementService {
  const drafts = createStore<Record<string, CommentDraft>>(() => ({}));
  const draftOf = (piece: Piece): string => drafts.getState()[paths.piece(piece)]?.text ?? '';
  const draftComment = (piece: Piece, text: string, refusal: Refusal | null = null): void =>
    drafts.setState({ [paths.piece(piece)]: { text, refusal } });

  /** `added` goes first, and `id` is nowhere else. */
  function changeListed(piece: Piece, id: string, added: Comment[]): void {
    const list = { queryKey: ['engagement.listComments', { piece }] };
    // A read that is under way may have begun before the change.
    if (queries.isFetching(list))
      scope.run(queries.cancelQueries(list).then(() => queries.invalidateQueries(list)));
    queries.setQueriesData<InfiniteData<ServedPage<Comment>>>(
      list,
      (listed) =>
        listed && {
          ...listed,
          pages: listed.pages.map(({ items, next }, position) => ({
            items: [...(position === 0 ? added : []), ...items.filter((one) => one.id !== id)],
            next,
          })),
        },
    );
  }

  onSuccess('engagement.setLiked', (_, { piece, isLiked }) =>
    pieces.changeEngagement(piece, (before) => withLike(before, isLiked)),
  );
  onSuccess('engagement.setCommentsOff', (_, { piece, areCommentsOff }) =>
    pieces.changeEngagement(piece, (before) => ({ ...before, areCommentsOff })),
  );
  onSuccess('engagement.addComment', (comment, { piece }) => {
    changeListed(piece, comment.id, [comment]);
    pieces.changeEngagement(piece, (before) => withMoreComments(before, 1));
  });
  onSuccess('engagement.deleteComment', (_, { piece, commentId }) => {
    changeListed(piece, commentId, []);
    pieces.changeEngagement(piece, (before) => withMoreComments(before, -1));
  });

  const comments = mutations.define({
    name: 'comments',
    schema: z.object({ piece: pieceSchema, commentId: z.string(), text: z.string() }),
    keyOf: ({ commentId }) => commentId,
    laneOf: ({ piece }) => paths.piece(piece),
    send: (comment) => request('engagement.addComment', comment),
    // Its words go back to the field, before whatever has been typed since.
    onRefused: ({ piece, text }, refusal) =>
      draftComment(piece, `${text}\n${draftOf(piece)}`.trim(), refusal),
  });

  return {
    likes: mutations.define({
      name: 'likes',
      schema: z.object({ piece: pieceSchema, isLiked: z.boolean() }),
      keyOf: ({ piece }) => paths.piece(piece),
      send: (like, chosenAt) => request('engagement.setLiked', { ...like, chosenAt }),
    }),
    comments,
    drafts,
    draftComment,
    sendComment(piece) {
      const text = parseComment(draftOf(piece));
      if (!text.ok) return draftComment(piece, draftOf(piece), text);
      comments.add({ piece, commentId: device.newId(), text: text.value });
      draftComment(piece, '');
    },
  };
}
