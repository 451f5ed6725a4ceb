// A reel as it stands in a list.
import type { PageCursor } from '@domain/page';
import type { ShownReel } from '@domain/reels/reel';

export interface ListedReel extends ShownReel {
  /** Where the page after its own begins, so that a pager can go on from a grid. */
  next: PageCursor | null;
}
