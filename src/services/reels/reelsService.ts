// Puts the parts of reels together for one member.
import { once } from 'es-toolkit/function';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { LibrarySound } from '@domain/reels/sound';
import { DONE, type Result } from '@domain/result';
import type { MemberContext } from '../core/memberContext';
import type { FetchPage } from '../core/pages';
import type { MediaService } from '../media/mediaService';
import { whenEncoded } from '../media/whenEncoded';
import type { PeopleService } from '../people/peopleService';
import { createLinkMeter } from './linkMeter';
import { createPlayback, type Playback, type PlaybackParts } from './playback';
import { fetchOfferedSound, searchSounds } from './sounds';
import { createStreamUrls } from './streamUrls';
import { createWatchLog } from './watchLog';

export interface ReelsService {
  /** The reels that the member is not interested in, which lists already read still hold. */
  dismissed: StoreApi<Record<string, true>>;
  dismiss(reelId: string): void;
  /** Hands another app the video, with its watermark. */
  exportVideo(reelId: string): Promise<Result>;
  openPlayback(): Playback;
  searchSounds(typed: string): FetchPage<LibrarySound>;
  fetchSound(id: string): Promise<Result<LibrarySound>>;
}

export function createReelsService(
  context: MemberContext,
  { media, people }: { media: MediaService; people: PeopleService },
): ReelsService {
  const { database, device, mutations, request, scope } = context;
  const dismissed = createStore<Record<string, true>>(() => ({}));
  const dismissals = mutations.define({
    name: 'dismissals',
    schema: z.object({ reelId: z.string() }),
    keyOf: ({ reelId }) => reelId,
    onQueued: ({ reelId }) => dismissed.setState({ [reelId]: true }),
    send: ({ reelId }) =>
      request('reels.recordWatches', { watches: [{ reelId, signal: 'dismissed' }] }),
  });

  // Shared by every pager, and made when the first one opens.
  const getPlaybackParts = once((): PlaybackParts => {
    const meter = createLinkMeter();
    const urls = createStreamUrls(context, media.getDownloadUrl);
    scope.onClose(device.network.onChange(meter.forget));
    people.onBlockedOrDeleted(urls.forgetAll);
    people.onAccessLost(urls.forgetAll);
    return { meter, urls, scope, watchLog: createWatchLog(context) };
  });

  return {
    dismissed,
    dismiss: (reelId) => dismissals.add({ reelId }),
    async exportVideo(reelId) {
      const key = await whenEncoded(context, { kind: 'export', id: reelId }, () =>
        request('reels.export', { reelId }),
      );
      const uri = key.ok ? await media.downloads.fetch({ key: key.value }) : key;
      if (!uri.ok) return uri;
      await device.files.share(uri.value, `Istikan-${reelId.slice(0, 8)}.mp4`);
      return DONE;
    },
    openPlayback: () => createPlayback(getPlaybackParts()),
    searchSounds: (typed) => searchSounds(database, typed),
    fetchSound: (id) => fetchOfferedSound(database, id),
  };
}
