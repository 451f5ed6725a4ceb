// Puts the parts of reels together for one member.
import { once } from 'es-toolkit/function';
import { omit } from 'es-toolkit/object';
import { z } from 'zod';
import type { PageCursor } from '@domain/page';
import { reelContracts, type Feed } from '@domain/reels/contracts';
import type { LibrarySound } from '@domain/reels/sound';
import { succeed, type Result } from '@domain/result';
import { createReelsStore, type ReelsStore } from '@/stores/reelsStore';
import type { ListedReel } from '@/types/reels';
import { whenState } from '@/utils/whenState';
import type { Action } from '../core/api';
import type { AreaService, MemberContext } from '../core/memberContext';
import { pagesFrom, type FetchPage } from '../core/pages';
import { createMutationQueue } from '../core/mutationQueue';
import type { MediaService } from '../media/mediaService';
import type { PeopleService } from '../people/peopleService';
import { createLinkMeter } from './linkMeter';
import { createPlayback, type Playback, type PlaybackParts } from './playback';
import { fetchOfferedSound, searchSounds } from './sounds';
import { createStreamUrls } from './streamUrls';
import { createWatchLog } from './watchLog';

export interface ReelsService extends AreaService {
  store: ReelsStore;
  /** With `known`, those are the first page, and the feed goes on from them. */
  pages(feed: Feed, known?: ListedReel[]): FetchPage<ListedReel>;
  openPlayback(): Playback;
  /** Takes effect at once, and is taken back if the server refuses. */
  setHidden(userId: string, isHidden: boolean): Promise<Result>;
  remove(reelId: string): Promise<Result>;
  search: Action<'reels.search'>;
  searchSounds(typed: string): FetchPage<LibrarySound>;
  fetchSound(id: string): Promise<Result<LibrarySound>>;
}

export function createReelsService(
  context: MemberContext,
  { media, people }: { media: MediaService; people: PeopleService },
): ReelsService {
  const { request, database, device, scope, durableStore } = context;
  const store = createReelsStore();
  const hidings = createMutationQueue(
    context,
    durableStore.table(
      'hidings',
      z.lazy(() => reelContracts['reels.setHidden'].input),
    ),
    (mutation) => request('reels.setHidden', mutation),
  );

  // Shared by every pager, and made when the first one opens.
  const getPlaybackParts = once((): PlaybackParts => {
    const meter = createLinkMeter();
    const urls = createStreamUrls(context, media.getDownloadUrl);
    scope.onClose(device.network.onChange(meter.forget));
    people.onBlockedOrDeleted(urls.forgetAll);
    return { meter, urls, scope, watchLog: createWatchLog(context) };
  });

  async function hide(mutation: { userId: string; isHidden: boolean }): Promise<Result> {
    const { userId, isHidden } = mutation;
    const clear = (): void =>
      store.setState(({ hiding }) => ({
        hiding: hiding[userId] === mutation ? omit(hiding, [userId]) : hiding,
      }));

    store.setState(({ hiding }) => ({ hiding: { ...hiding, [userId]: mutation } }));
    const saved = await hidings.send(userId, mutation);
    if (saved.ok)
      scope.run(
        whenState(people.store, ({ edges }) => edges[userId]?.isHidden === isHidden).then(clear),
      );
    else clear();
    return saved;
  }

  return {
    store,
    restore: async () => undefined,
    connect: () =>
      scope.run(hidings.leftOver().then((mutations) => Promise.all(mutations.map(hide)))),

    pages: (feed, known) =>
      pagesFrom(async (after: PageCursor | null) => {
        if (known && !after) return succeed({ items: known, next: known.at(-1)?.next ?? null });
        const page = await request('reels.list', { feed, after });
        if (!page.ok) return page;
        const { items, next } = page.value;
        return succeed({ items: items.map((reel) => ({ ...reel, next })), next });
      }),

    openPlayback: () => createPlayback(getPlaybackParts()),

    setHidden: (userId, isHidden) => hide({ userId, isHidden }),

    async remove(reelId) {
      const deleted = await request('reels.delete', { reelId });
      if (deleted.ok) store.setState(({ deletedIds }) => ({ deletedIds: [...deletedIds, reelId] }));
      return deleted;
    },

    search: (input) => request('reels.search', input),
    searchSounds: (typed) => () => searchSounds(context, typed)(),
    fetchSound: (id) => fetchOfferedSound(database, id),
  };
}
