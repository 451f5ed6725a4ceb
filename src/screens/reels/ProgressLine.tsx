// How far the reel on show has played.
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { SECOND_MS } from '@domain/time';
import { CORNER } from '@/config/metrics';
import { INK, REEL_TRACK } from '@/config/palette';
import { useLocale } from '@/i18n/locale';
import type { Playback } from '@/services/reels/playback';
import { PROGRESS_EVERY_S } from './LoopingVideo';

const GLIDE = { duration: PROGRESS_EVERY_S * SECOND_MS, easing: Easing.linear };

export function ProgressLine({ playback }: { playback: Playback | null }): ReactNode {
  const { direction } = useLocale();
  const filled = useSharedValue(0);
  const stretched = useAnimatedStyle(() => ({ transform: [{ scaleX: filled.get() }] }));

  // Outside React, since it moves four times a second.
  useEffect(() => {
    filled.set(0);
    return playback?.store.subscribe(({ played }, before) => {
      if (played !== before.played)
        filled.set(played > before.played ? withTiming(played, GLIDE) : played);
    });
  }, [playback, filled]);

  return (
    <View aria-hidden style={styles.track}>
      <Animated.View testID="played" style={[styles.fill, styles[direction], stretched]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 3, overflow: 'hidden', borderRadius: CORNER.round, backgroundColor: REEL_TRACK },
  fill: { flex: 1, backgroundColor: INK.white },
  ltr: { transformOrigin: 'left' },
  rtl: { transformOrigin: 'right' },
});
