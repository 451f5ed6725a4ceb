// Reads a reel again when the member comes to it from elsewhere, since its list may be old.
import { useEffect, useEffectEvent } from 'react';
import { useIsInView } from '../useIsInView';
import { useRequest } from '../useRequest';

export function useLatestFigures(reelId: string | undefined): void {
  const list = useRequest('reels.list');
  const isInView = useIsInView();
  const read = useEffectEvent(() => reelId && list({ feed: { kind: 'one', reelId }, after: null }));
  useEffect(() => {
    if (isInView) void read();
  }, [isInView]);
}
