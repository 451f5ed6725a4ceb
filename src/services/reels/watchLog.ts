// Tells the server how reels were watched, a few at a time.
import { MAX_WATCHES_AT_ONCE, type Watch } from '@domain/reels/contracts';
import type { Reel } from '@domain/reels/reel';
import { SECOND_MS } from '@domain/time';
import type { MemberContext } from '../core/memberContext';

const GATHER_MS = 30 * SECOND_MS;
const VIEW_AFTER_S = 2;
// Positions come four times a second, so the very end may never be reported.
const END_WITHIN_S = 0.6;

/** One stay on one reel. */
export interface Viewing {
  reach(positionS: number): void;
  /** The member has swiped to another reel. */
  leave(): void;
}

export interface WatchLog {
  begin(reel: Pick<Reel, 'durationS' | 'id'>): Viewing;
  send(): void;
}

export function createWatchLog({
  request,
  scope,
}: Pick<MemberContext, 'request' | 'scope'>): WatchLog {
  let unsent: Watch[] = [];

  // Sent once: a lost batch costs a little learning, and a repeat would teach it twice.
  function send(): void {
    if (unsent.length === 0) return;
    scope.run(request('reels.recordWatches', { watches: unsent.slice(0, MAX_WATCHES_AT_ONCE) }));
    unsent = [];
  }

  return {
    send,
    begin({ id: reelId, durationS }) {
      let furthestS = 0;

      function note(signal: Watch['signal']): void {
        if (unsent.length === 0) scope.after(GATHER_MS, send);
        unsent.push({ reelId, signal });
      }

      return {
        reach(positionS) {
          const passes = (markS: number): boolean => furthestS < markS && positionS >= markS;
          if (passes(VIEW_AFTER_S)) note('watched');
          if (passes(durationS - END_WITHIN_S)) note('finished');
          furthestS = Math.max(furthestS, positionS);
        },
        leave() {
          // Leaving a reel that never started says more of the network than of the reel.
          if (furthestS > 0 && furthestS < VIEW_AFTER_S) note('skipped');
        },
      };
    },
  };
}
