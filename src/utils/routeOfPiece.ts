// The screen that shows a reel or a post.
import type { Piece } from '@domain/engagement/piece';
import type { Route } from '@/types/notifications';

export function routeOfPiece({ kind, id }: Piece): Route {
  return kind === 'reel'
    ? { name: 'Reel', params: { reelId: id } }
    : { name: 'Post', params: { postId: id } };
}
