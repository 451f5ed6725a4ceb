// Keeps the record of each reel and post in step with every answer that concerns it.
import { keyBy } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import type { StoreApi } from 'zustand/vanilla';
import type { Engagement, Piece } from '@domain/engagement/piece';
import type { ShownPost } from '@domain/posts/post';
import { SECOND_MS } from '@domain/time';
import { createPiecesStore, type PiecesState, type ShownPieces } from '@/stores/piecesStore';
import type { MemberContext } from './core/memberContext';
import type { PeopleService } from './people/peopleService';

// Totals that are read sooner than this after a change may not have been rolled up yet.
const ROLL_UP_MARGIN_MS = 5 * SECOND_MS;

export interface PiecesService {
  store: StoreApi<PiecesState>;
  /** For a change that the server has accepted. */
  changeEngagement(piece: Piece, change: (engagement: Engagement) => Engagement): void;
}

export function createPiecesService(
  { userId: myId, clock, onSuccess, request }: MemberContext,
  people: PeopleService,
): PiecesService {
  const store = createPiecesStore();
  type Shown = ShownPieces[Piece['kind']];

  function set(kind: Piece['kind'], records: Record<string, Shown | null>): void {
    store.setState((state) => ({ [kind]: { ...state[kind], ...records } }));
  }

  function remember(kind: Piece['kind'], fetched: Shown[]): void {
    const latest = fetched.map((shown) => {
      const engagement = store.getState()[kind][shown.id]?.engagement;
      return engagement && engagement.readAt > shown.engagement.readAt
        ? { ...shown, engagement }
        : shown;
    });
    set(
      kind,
      keyBy(latest, ({ id }) => id),
    );
  }

  onSuccess('posts.get', (post) => remember('post', [post]));
  onSuccess('posts.list', ({ items }) => remember('post', items));
  onSuccess('posts.delete', (_, { postId }) => set('post', { [postId]: null }));
  onSuccess(['posts.accept', 'posts.editCaption', 'posts.invite', 'posts.untie'], (_, { postId }) =>
    request('posts.get', { postId }),
  );
  onSuccess('reels.delete', (_, { reelId }) => set('reel', { [reelId]: null }));
  onSuccess(['reels.editCaption', 'reels.setAllowsExport'], (_, { reelId }) =>
    request('reels.list', { feed: { kind: 'one', reelId }, after: null }),
  );
  onSuccess('reels.list', ({ items }, { feed }) => {
    if (feed.kind === 'one' && items.length === 0) set('reel', { [feed.reelId]: null });
    else remember('reel', items);
  });

  function dropOwner(userId: string, isKept = (_: ShownPost): boolean => false): void {
    store.setState(({ post, reel }) => ({
      post: mapValues(post, (one) => (one?.ownerIds.includes(userId) && !isKept(one) ? null : one)),
      reel: mapValues(reel, (one) => (one?.authorId === userId ? null : one)),
    }));
  }
  people.onBlockedOrDeleted((userId) => dropOwner(userId));
  people.onAccessLost((userId) => dropOwner(userId, ({ ownerIds }) => ownerIds.includes(myId)));

  return {
    store,
    changeEngagement({ kind, id }, change) {
      const shown = store.getState()[kind][id];
      if (!shown) return;
      const engagement = { ...change(shown.engagement), readAt: clock.now() + ROLL_UP_MARGIN_MS };
      set(kind, { [id]: { ...shown, engagement } });
    },
  };
}
