// Liking and saving, for reels and posts alike.
import { z } from 'zod';
import { pieceSchema, withLike, type Piece } from '@domain/engagement/piece';
import { paths } from '@domain/paths';
import { createCommentsService, type CommentsService } from './commentsService';
import type { MemberContext } from './core/memberContext';
import type { Mutations } from './core/mutationQueue';
import type { PiecesService } from './piecesService';

export interface EngagementService {
  comments: CommentsService;
  likes: Mutations<{ piece: Piece; isLiked: boolean }>;
  saves: Mutations<{ piece: Piece; isSaved: boolean }>;
}

export function createEngagementService(
  context: MemberContext,
  pieces: PiecesService,
): EngagementService {
  const { mutations, onSuccess, queries, request, scope } = context;

  onSuccess('engagement.setLiked', (_, { piece, isLiked }) =>
    pieces.changeEngagement(piece, (before) => withLike(before, isLiked)),
  );
  onSuccess('engagement.setCommentsOff', (_, { piece, areCommentsOff }) =>
    pieces.changeEngagement(piece, (before) => ({ ...before, areCommentsOff })),
  );
  onSuccess('engagement.setSaved', (_, { piece, isSaved }) => {
    pieces.changeEngagement(piece, (before) => ({ ...before, isSaved }));
    const saved = { kind: 'saved' };
    const queryKey =
      piece.kind === 'reel' ? ['reels.list', { feed: saved }] : ['posts.list', { list: saved }];
    scope.run(queries.invalidateQueries({ queryKey }));
  });

  return {
    comments: createCommentsService(context, pieces),
    likes: mutations.define({
      name: 'likes',
      schema: z.object({ piece: pieceSchema, isLiked: z.boolean() }),
      keyOf: ({ piece }) => paths.piece(piece),
      send: (like, chosenAt) => request('engagement.setLiked', { ...like, chosenAt }),
    }),
    saves: mutations.define({
      name: 'saves',
      schema: z.object({ piece: pieceSchema, isSaved: z.boolean() }),
      keyOf: ({ piece }) => paths.piece(piece),
      send: (save, chosenAt) => request('engagement.setSaved', { ...save, chosenAt }),
    }),
  };
}
