// Which reels of a pager have a player: never more than the one on show and its two neighbours.
import { USABLE_SHARE } from './renditions';

/** How far ahead a phone's player reads, which is all that a skipped reel costs. */
export const READ_AHEAD_S = 10;
const SAFELY_AHEAD_S = READ_AHEAD_S - 2;

export interface Buffering {
  positionS: number;
  bufferedS: number;
  durationS: number;
  bitsPerS: number;
}

export interface Around<Item> {
  previous?: Item;
  current: Item;
  next?: Item;
}

export function isWhole({ bufferedS, durationS }: Buffering): boolean {
  return bufferedS >= durationS - 0.25;
}

/** Whether it would play to its end on half of the link, while the next reel takes the rest. */
function canShareLink(playing: Buffering, throughputBitsPerS: number): boolean {
  const { positionS, bufferedS, durationS, bitsPerS } = playing;
  if (isWhole(playing) || bufferedS - positionS >= SAFELY_AHEAD_S) return true;
  const share = (USABLE_SHARE * (throughputBitsPerS || bitsPerS / USABLE_SHARE)) / 2;
  const fetchS = ((durationS - bufferedS) * bitsPerS) / share;
  return bufferedS - positionS >= 1 && fetchS <= durationS - positionS;
}

export function planPlayers<Item extends { id: string }>(
  { previous, current, next }: Around<Item>,
  open: ReadonlyMap<string, Buffering>,
  link: { throughputBitsPerS: number; isBusy: boolean },
): Item[] {
  const playing = open.get(current.id);
  const hasRoom =
    !link.isBusy && playing !== undefined && canShareLink(playing, link.throughputBitsPerS);
  const needsNoLink = ({ id }: Item): boolean => {
    const retained = open.get(id);
    return retained !== undefined && isWhole(retained);
  };
  const isUnderWay = ({ id }: Item): boolean =>
    open.has(id) && !link.isBusy && playing !== undefined;

  return [
    current,
    ...(next && (hasRoom || needsNoLink(next) || isUnderWay(next)) ? [next] : []),
    ...(previous && needsNoLink(previous) ? [previous] : []),
  ];
}
