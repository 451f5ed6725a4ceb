// The screen that shows a reel or a post.
import type { Piece } from '@domain/engagement/piece';
import type { Place } from '@/types/notifications';

export function placeOfPiece({ kind, id }: Piece): Place {
  return kind === 'reel'
    ? { name: 'Reel', params: { reelId: id } }
    : { name: 'Post', params: { postId: id } };
}
