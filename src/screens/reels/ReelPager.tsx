// Reels one above another. Only the one on show and its two neighbours are drawn.
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Around } from '@domain/reels/players';
import type { ShownReel } from '@domain/reels/reel';
import { useMaySound } from '@/hooks/media/useMaySound';
import { usePlayback } from '@/hooks/reels/usePlayback';
import { useSteps } from '@/hooks/reels/useSteps';
import type { Step } from '@/types/device';
import { ReelDetails } from './ReelDetails';
import { ReelPicture } from './ReelPicture';
import { SlidingPage } from './SlidingPage';
import { useSwipe } from './useSwipe';

interface Props extends Around<ShownReel> {
  /** Room for the tab bar. */
  footRoom: number;
  onStep(step: Step): void;
  onHide(authorId: string): void;
}

export function ReelPager({ footRoom, onStep, onHide, ...around }: Props): ReactNode {
  const { previous, current, next } = around;
  const playback = usePlayback(around);
  const [height, setHeight] = useState(useWindowDimensions().height);
  const [pausedId, setPausedId] = useState<string | null>(null);
  const isPaused = pausedId === current.id;
  const maySound = useMaySound(!isPaused, () => setPausedId(current.id));
  const { turns, offset, pan, turn } = useSwipe({
    height,
    hasPrevious: previous !== undefined,
    hasNext: next !== undefined,
    onStep(step) {
      setPausedId(null);
      onStep(step);
    },
  });
  useSteps(turn);

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={pan}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)}
          style={styles.pager}
        >
          {[previous, current, next].map(
            (reel, position) =>
              reel && (
                <SlidingPage
                  key={reel.id}
                  place={turns + position - 1}
                  offset={offset}
                  height={height}
                  isCurrent={reel === current}
                >
                  <ReelPicture
                    reel={reel}
                    playback={playback}
                    isCurrent={reel === current}
                    isNext={reel === next}
                    isPlaying={reel === current && maySound}
                    isPaused={reel.id === pausedId}
                    onTap={() => setPausedId(isPaused ? null : current.id)}
                    onStep={turn}
                  />
                  <ReelDetails
                    reel={reel}
                    playback={reel === current ? playback : null}
                    footRoom={footRoom}
                    onHide={onHide}
                  />
                </SlidingPage>
              ),
          )}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
});
