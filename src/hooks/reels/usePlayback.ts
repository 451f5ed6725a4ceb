// One pager's players. It has none while another screen is in front, so the app never has over three.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useState } from 'react';
import type { Around } from '@domain/reels/players';
import type { Reel } from '@domain/reels/reel';
import { useMember } from '@/context/services';
import type { Playback } from '@/services/reels/playback';
import { usePreferences } from '../account/usePreferences';
import { useIsOffline } from '../useIsOffline';

export function usePlayback({ previous, current, next }: Around<Reel>): Playback {
  const [playback] = useState(useMember().reels.openPlayback);
  const { savesData } = usePreferences();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();

  // Ahead of the players' own effects, which report on the reel that is on show.
  useLayoutEffect(() => {
    if (isFocused) playback.show({ previous, current, next }, savesData);
    else playback.rest();
  }, [playback, isFocused, previous, current, next, savesData]);

  useEffect(() => playback.rest, [playback]);

  useEffect(() => {
    if (!isOffline) playback.retry();
  }, [playback, isOffline]);

  return playback;
}
