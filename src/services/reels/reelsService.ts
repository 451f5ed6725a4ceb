// Puts the parts of reels together for one member.
import { once } from 'es-toolkit/function';
import type { LibrarySound } from '@domain/reels/sound';
import type { Result } from '@domain/result';
import type { MemberContext } from '../core/memberContext';
import type { FetchPage } from '../core/pages';
import type { MediaService } from '../media/mediaService';
import type { PeopleService } from '../people/peopleService';
import { createLinkMeter } from './linkMeter';
import { createPlayback, type Playback, type PlaybackParts } from './playback';
import { fetchOfferedSound, searchSounds } from './sounds';
import { createStreamUrls } from './streamUrls';
import { createWatchLog } from './watchLog';

export interface ReelsService {
  openPlayback(): Playback;
  searchSounds(typed: string): FetchPage<LibrarySound>;
  fetchSound(id: string): Promise<Result<LibrarySound>>;
}

export function createReelsService(
  context: MemberContext,
  { media, people }: { media: MediaService; people: PeopleService },
): ReelsService {
  const { database, device, scope } = context;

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
    openPlayback: () => createPlayback(getPlaybackParts()),
    searchSounds: (typed) => searchSounds(database, typed),
    fetchSound: (id) => fetchOfferedSound(database, id),
  };
}
