// A player calls itself ready with a fraction of a second in hand, which a slow link cannot keep up.
import type { VideoPlayer, VideoPlayerStatus } from 'expo-video';
import { useEffect, useState } from 'react';

const SLOW_LOAD_MS = 700;
const HEAD_START_MS = 500;

/** Whether it may start. If it `needsOne`, a player that was slow to load first reads a little more. */
export function useHeadStart(
  player: VideoPlayer,
  status: VideoPlayerStatus,
  needsOne: boolean,
): boolean {
  const [openedAt] = useState(Date.now);
  const [mayStart, setMayStart] = useState(!needsOne);

  useEffect(() => {
    if (mayStart || player.status !== 'readyToPlay') return undefined;
    const wasSlow = Date.now() - openedAt >= SLOW_LOAD_MS;
    const timer = setTimeout(() => setMayStart(true), wasSlow ? HEAD_START_MS : 0);
    return () => clearTimeout(timer);
  }, [player, status, mayStart, openedAt]);

  return mayStart;
}
