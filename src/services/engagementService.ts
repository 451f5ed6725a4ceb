// Likes, comments and shared cards, for reels and posts alike.
import { mapValues, omit } from 'es-toolkit/object';
import type { StoreApi } from 'zustand/vanilla';
import { parseComment, type Comment } from '@domain/engagement/comment';
import type { Engagement, Piece } from '@domain/engagement/piece';
import type { PageCursor } from '@domain/page';
import { paths } from '@domain/paths';
import { DONE, refuse, type Result } from '@domain/result';
import {
  createEngagementStore,
  latestEngagement,
  type EngagementState,
} from '@/stores/engagementStore';
import { takeTurns } from '@/utils/takeTurns';
import { insist } from './core/insist';
import type { MemberContext } from './core/memberContext';
import { pagesFrom, type FetchPage } from './core/pages';
import type { PeopleService } from './people/peopleService';

/** A piece, with how it stood when its list was read. */
export interface ListedPiece {
  piece: Piece;
  engagement: Engagement;
}

export interface EngagementService {
  store: StoreApi<EngagementState>;
  /** Shows at once, waits out a lost connection, and is taken back if the server refuses. */
  setLiked(listed: ListedPiece, isLiked: boolean): Promise<Result>;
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
  const { call, clock, connection, device, scope } = context;
  const store = createEngagementStore();
  const inTurn = takeTurns();
  people.onCutOff((userId) =>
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

  const latestOf = ({ piece, engagement }: ListedPiece): Engagement =>
    latestEngagement(engagement, store.getState().changed[paths.piece(piece)]);

  function count(listed: ListedPiece, name: 'commentCount' | 'likeCount', step: 1 | -1): void {
    const { totals, isLiked, readAt } = latestOf(listed);
    put('changed', listed.piece, {
      totals: { ...totals, [name]: Math.max(0, totals[name] + step) },
      isLiked: name === 'likeCount' ? step > 0 : isLiked,
      readAt: Math.max(readAt, clock.now()),
    });
  }

  function showLiked(listed: ListedPiece, isLiked: boolean): boolean {
    const isChange = latestOf(listed).isLiked !== isLiked;
    if (isChange) count(listed, 'likeCount', isLiked ? 1 : -1);
    return isChange;
  }

  return {
    store,

    async setLiked(listed, isLiked) {
      const { piece } = listed;
      if (!showLiked(listed, isLiked)) return DONE;
      const saved = await inTurn(paths.piece(piece), () =>
        insist(context, () => call('engagement.setLiked', { piece, isLiked })),
      );
      if (!saved.ok) showLiked(listed, !isLiked);
      return saved;
    },

    comments: (piece) =>
      pagesFrom((after: PageCursor | null) => call('engagement.listComments', { piece, after })),

    draftComment: (piece, text) => put('commentDrafts', piece, { id: device.newId(), text }),

    async sendComment(listed) {
      const { piece } = listed;
      const path = paths.piece(piece);
      const draft = store.getState().commentDrafts[path];
      if (!draft) return refuse('comment-empty');
      const text = connection.isOffline() ? refuse('offline') : parseComment(draft.text);
      if (!text.ok) return text;

      const added = await call('engagement.addComment', {
        piece,
        commentId: draft.id,
        text: text.value,
      });
      if (!added.ok) return added;
      const { commentDrafts } = store.getState();
      if (commentDrafts[path] === draft)
        store.setState({ commentDrafts: omit(commentDrafts, [path]) });
      count(listed, 'commentCount', 1);
      return added;
    },

    async deleteComment(listed, commentId) {
      const deleted = await call('engagement.deleteComment', { piece: listed.piece, commentId });
      if (deleted.ok) count(listed, 'commentCount', -1);
      return deleted;
    },

    refreshPreview: (piece) =>
      scope.run(
        insist(context, () => call('engagement.preview', { piece })).then((preview) =>
          put('previews', piece, preview),
        ),
      ),
  };
}
