// A reel's poster and video. A tap pauses it, and a double tap likes it.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { ShownReel } from '@domain/reels/reel';
import { StoredImage } from '@/components/media/StoredImage';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Spinner } from '@/components/ui/Spinner';
import { CORNER } from '@/config/metrics';
import { INK } from '@/config/palette';
import { useEngagement } from '@/hooks/engagement/useEngagement';
import { useLocale } from '@/i18n/locale';
import type { Playback } from '@/services/reels/playback';
import type { Step } from '@/types/device';
import { LoopingVideo } from './LoopingVideo';
import { ReelNotice } from './ReelNotice';

// Anything wider would lose too much if it filled an upright screen.
const WIDEST_FILLING_ASPECT = 0.65;
const TAP_SLOP = 10;
const DOUBLE_TAP_MS = 250;

interface Props {
  reel: ShownReel;
  playback: Playback;
  isCurrent: boolean;
  isNext: boolean;
  isPlaying: boolean;
  isPaused: boolean;
  onTap(): void;
  onStep(step: Step): void;
}

export function ReelPicture(props: Props): ReactNode {
  const { reel, playback, isCurrent, isNext, isPlaying, isPaused, onTap, onStep } = props;
  const { id } = reel;
  const { t, explain } = useLocale();
  const { setLiked } = useEngagement({ kind: 'reel', id }, reel.engagement);
  const source = useStore(playback.store, ({ sources }) => sources[id]);
  const refusal = useStore(playback.store, (state) => (isCurrent ? state.refusal : null));
  const isStalled = useStore(playback.store, (state) => isCurrent && state.isStalled);
  // The next poster leaves the link to the reel on show until that has started.
  const showsPoster = useStore(playback.store, ({ played }) => !isNext || played > 0);
  const heart = useSharedValue(0);
  const heartStyle = useAnimatedStyle(() => ({
    opacity: heart.get(),
    transform: [{ scale: 0.5 + heart.get() / 2 }],
  }));
  const fit = reel.aspect <= WIDEST_FILLING_ASPECT ? 'cover' : 'contain';

  function like(): void {
    setLiked(true);
    heart.set(withSequence(withTiming(1, { duration: 140 }), withDelay(400, withTiming(0))));
  }

  const taps = Gesture.Exclusive(
    Gesture.Tap().runOnJS(true).numberOfTaps(2).maxDelay(DOUBLE_TAP_MS).onStart(like),
    Gesture.Tap().runOnJS(true).maxDistance(TAP_SLOP).onStart(onTap),
  );

  return (
    <View style={styles.page}>
      <GestureDetector gesture={taps}>
        <View
          accessible
          role="button"
          tabIndex={-1}
          aria-label={t(isPaused ? 'media.play' : 'media.pause')}
          accessibilityActions={[
            { name: 'activate' },
            { name: 'next', label: t('reels.next') },
            { name: 'previous', label: t('reels.previous') },
          ]}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            actionName === 'activate' ? onTap() : onStep(actionName === 'next' ? 1 : -1)
          }
          style={[StyleSheet.absoluteFill, styles.picture]}
        >
          <View style={[StyleSheet.absoluteFill, styles.poster]}>
            {showsPoster && <StoredImage mediaKey={reel.videoKey} fit={fit} />}
          </View>
          {source && (
            <LoopingVideo
              key={source.uri}
              uri={source.uri}
              startS={isCurrent ? source.startS : null}
              isPlaying={isPlaying}
              needsHeadStart={source.isSmallest}
              fit={fit}
              onProgress={(progress) => playback.onProgress(id, progress)}
              onWaiting={playback.onWaiting}
              onError={() => playback.onError(id)}
            />
          )}
          {(isPaused || isStalled || (isPlaying && !source && !refusal)) && (
            <View style={styles.disc}>
              {isPaused ? <Icon name="play" size={34} tone="text" /> : <Spinner tone="text" />}
            </View>
          )}
          <Animated.View style={[styles.heart, heartStyle]}>
            <Icon name="heart" size={120} tone="text" />
          </Animated.View>
        </View>
      </GestureDetector>
      {refusal && (
        <ReelNotice icon="alert-circle-outline" text={explain(refusal)}>
          <Pill isBlue label={t('common.tryAgain')} onPress={playback.retry} />
        </ReelNotice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center' },
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // Or a browser would drag the picture away instead of swiping.
  poster: { pointerEvents: 'none' },
  disc: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
    backgroundColor: INK.overPicture,
  },
  heart: { position: 'absolute' },
});
