// Comments and replies, for reels and posts alike: their drafts, their likes, and the lists on show.
import type { InfiniteData } from '@tanstack/react-query';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import {
  commentRefSchema,
  parseComment,
  withCommentLike,
  type CommentRef,
  type ShownComment,
} from '@domain/engagement/comment';
import { withMoreComments, type Piece } from '@domain/engagement/piece';
import type { ServedPage } from '@domain/page';
import { paths } from '@domain/paths';
import type { Refusal } from '@domain/result';
import type { MemberContext } from './core/memberContext';
import type { Mutations } from './core/mutationQueue';
import type { PiecesService } from './piecesService';

export interface CommentDraft {
  text: string;
  /** The comment that it will stand under, and whom it answers. */
  replyTo: { parentId: string; userId?: string } | null;
  /** Why it was not taken. */
  refusal: Refusal | null;
}

export const NO_DRAFT: CommentDraft = { text: '', replyTo: null, refusal: null };

export interface CommentsService {
  unsent: Mutations<CommentRef & { text: string }>;
  likes: Mutations<CommentRef & { isLiked: boolean }>;
  /** By the piece's path. */
  drafts: StoreApi<Record<string, CommentDraft>>;
  changeDraft(piece: Piece, change: Partial<CommentDraft>): void;
  send(piece: Piece): void;
}

export function createCommentsService(
  { device, mutations, onSuccess, queries, request, scope }: MemberContext,
  pieces: PiecesService,
): CommentsService {
  const drafts = createStore<Record<string, CommentDraft>>(() => ({}));
  const draftOf = (piece: Piece): CommentDraft => drafts.getState()[paths.piece(piece)] ?? NO_DRAFT;
  const changeDraft: CommentsService['changeDraft'] = (piece, change) =>
    drafts.setState({ [paths.piece(piece)]: { ...draftOf(piece), refusal: null, ...change } });

  /** `change` gives what takes the comment's place in its list, and `added` goes first. */
  function changeListed(
    { piece, commentId, parentId = null }: CommentRef,
    change: (comment: ShownComment) => ShownComment[],
    added: ShownComment[] = [],
  ): void {
    const list = { queryKey: ['engagement.listComments', { piece, parentId }] };
    // A read that is under way may have begun before the change.
    if (queries.isFetching(list))
      scope.run(queries.cancelQueries(list).then(() => queries.invalidateQueries(list)));
    queries.setQueriesData<InfiniteData<ServedPage<ShownComment>>>(
      list,
      (listed) =>
        listed && {
          ...listed,
          pages: listed.pages.map(({ items, next }, position) => ({
            items: [
              ...(position === 0 ? added : []),
              ...items.flatMap((one) => (one.id === commentId ? change(one) : one)),
            ],
            next,
          })),
        },
    );
  }

  function count({ piece, parentId }: CommentRef, added: number): void {
    pieces.changeEngagement(piece, (before) => withMoreComments(before, added));
    if (parentId)
      changeListed({ piece, commentId: parentId }, (parent) => [
        { ...parent, replyCount: parent.replyCount + added },
      ]);
  }

  onSuccess('engagement.addComment', (comment, ref) => {
    changeListed(ref, () => [], [{ ...comment, isLiked: false, isPinned: false }]);
    count(ref, 1);
  });
  onSuccess('engagement.deleteComment', (_, ref) => {
    let replyCount = 0;
    changeListed(ref, (deleted) => {
      ({ replyCount } = deleted);
      return [];
    });
    count(ref, -1 - replyCount);
  });
  onSuccess('engagement.setCommentLiked', (_, like) =>
    changeListed(like, (comment) => [withCommentLike(comment, like.isLiked)]),
  );

  const unsent = mutations.define({
    name: 'comments',
    schema: z.object({ ...commentRefSchema.shape, text: z.string() }),
    keyOf: ({ commentId }) => commentId,
    laneOf: ({ piece }) => paths.piece(piece),
    send: (comment) => request('engagement.addComment', comment),
    // Its words go back to the field, before whatever has been typed since.
    onRefused: ({ piece, parentId, text }, refusal) =>
      changeDraft(piece, {
        text: `${text}\n${draftOf(piece).text}`.trim(),
        replyTo: parentId && refusal.reason !== 'comment-gone' ? { parentId } : null,
        refusal,
      }),
  });

  return {
    unsent,
    likes: mutations.define({
      name: 'commentLikes',
      schema: z.object({ ...commentRefSchema.shape, isLiked: z.boolean() }),
      keyOf: ({ commentId }) => commentId,
      send: (like, chosenAt) => request('engagement.setCommentLiked', { ...like, chosenAt }),
    }),
    drafts,
    changeDraft,
    send(piece) {
      const { text: typed, replyTo } = draftOf(piece);
      const text = parseComment(typed);
      if (!text.ok) return changeDraft(piece, { refusal: text });
      unsent.add({
        piece,
        commentId: device.newId(),
        parentId: replyTo?.parentId ?? null,
        text: text.value,
      });
      changeDraft(piece, NO_DRAFT);
    },
  };
}
