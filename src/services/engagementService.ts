// Likes, comments and shared cards, for reels and posts alike.
import { mapValues, omit } from 'es-toolkit/object';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { parseComment, type Comment } from '@domain/engagement/comment';
import { engagementContracts } from '@domain/engagement/contracts';
import type { Engagement, Piece } from '@domain/engagement/piece';
import type { PageCursor } from '@domain/page';
import { paths } from '@domain/paths';
import { refuse, type Result } from '@domain/result';
import { SECOND_MS } from '@domain/time';
import {
  createEngagementStore,
  latestEngagement,
  type EngagementState,
} from '@/stores/engagementStore';
import { withRetry } from './core/retry';
import type { MemberContext } from './core/memberContext';
import { pagesFrom, type FetchPage } from './core/pages';
import { createMutationQueue } from './core/mutationQueue';
import type { PeopleService } from './people/peopleService';

// More than the corrected clock can be out by.
const CLOCK_MARGIN_MS = 3 * SECOND_MS;

/** A piece, with how it stood when its list was read. */
export interface ListedPiece {
  piece: Piece;
  engagement: Engagement;
}

export interface EngagementService {
  store: StoreApi<EngagementState>;
  /** Shows at once, outlasts the app, and is taken back if the server refuses. */
  setLiked(piece: Piece, isLiked: boolean): Promise<Result>;
  comments(piece: Piece): FetchPage<Comment>;
  draftComment(piece: Piece, text: string): void;
  sendComment(listed: ListedPiece): Promise<Result<Comment>>;
  deleteComment(listed: ListedPiece, commentId: string): Promise<Result>;
  refreshPreview(piece: Piece): void;
}

export function createEngagementService(
  context: MemberContext,
  people: PeopleService,
): EngagementService {
  const { request, clock, connection, device, scope, durableStore } = context;
  const store = createEngagementStore();
  const likes = createMutationQueue(
    context,
    durableStore.table(
      'likes',
      z.lazy(() => engagementContracts['engagement.setLiked'].input),
    ),
    (mutation) => request('engagement.setLiked', mutation),
  );
  people.onBlockedOrDeleted((userId) =>
    store.setState(({ previews }) => ({
      previews: mapValues(previews, (preview) =>
        preview.ok && preview.value.authorId === userId ? refuse('piece-gone') : preview,
      ),
    })),
  );

  function put<Field extends keyof EngagementState>(
    field: Field,
    piece: Piece,
    value: EngagementState[Field][string],
  ): void {
    store.setState((state) => ({ [field]: { ...state[field], [paths.piece(piece)]: value } }));
  }

  function countComment({ piece, engagement }: ListedPiece, step: 1 | -1): void {
    const commentCount = store.getState().commentCounts[paths.piece(piece)];
    const { totals, readAt } = latestEngagement(engagement, { commentCount });
    put('commentCounts', piece, {
      value: Math.max(0, totals.commentCount + step),
      until: Math.max(readAt, clock.now()),
    });
  }

  async function like(mutation: { piece: Piece; isLiked: boolean }): Promise<Result> {
    const { piece, isLiked } = mutation;
    const unanswered = { value: isLiked, until: Infinity };
    put('likes', piece, unanswered);

    const saved = await likes.send(paths.piece(piece), mutation);
    if (store.getState().likes[paths.piece(piece)] === unanswered) {
      put('likes', piece, {
        value: saved.ok ? isLiked : !isLiked,
        until: clock.now() + CLOCK_MARGIN_MS,
      });
    }
    return saved;
  }

  async function resumeLikes(): Promise<void> {
    await connection.whenOnline();
    await Promise.all((await likes.leftOver()).map(like));
  }
  scope.run(resumeLikes());

  return {
    store,

    setLiked: (piece, isLiked) => like({ piece, isLiked }),

    comments: (piece) =>
      pagesFrom((after: PageCursor | null) => request('engagement.listComments', { piece, after })),

    draftComment: (piece, text) => put('commentDrafts', piece, { id: device.newId(), text }),

    async sendComment(listed) {
      const { piece } = listed;
      const path = paths.piece(piece);
      const draft = store.getState().commentDrafts[path];
      if (!draft) return refuse('comment-empty');
      const text = connection.isOffline() ? refuse('offline') : parseComment(draft.text);
      if (!text.ok) return text;

      const added = await request('engagement.addComment', {
        piece,
        commentId: draft.id,
        text: text.value,
      });
      if (!added.ok) return added;
      const { commentDrafts } = store.getState();
      if (commentDrafts[path] === draft)
        store.setState({ commentDrafts: omit(commentDrafts, [path]) });
      countComment(listed, 1);
      return added;
    },

    async deleteComment(listed, commentId) {
      const deleted = await request('engagement.deleteComment', { piece: listed.piece, commentId });
      if (deleted.ok) countComment(listed, -1);
      return deleted;
    },

    refreshPreview: (piece) =>
      scope.run(
        withRetry(context, () => request('engagement.preview', { piece })).then((preview) =>
          put('previews', piece, preview),
        ),
      ),
  };
}
