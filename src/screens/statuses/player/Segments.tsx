// One bar for each of an author's statuses. The current one fills, and says when its time is up.
// A screen reader steps through the statuses by adjusting it.
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { Step } from '@domain/statuses/playlist';
import { CORNER, SPACE } from '@/config/metrics';
import { INK, FULL_SCREEN_PALETTE } from '@/config/palette';
import { useLocale } from '@/i18n/locale';

const STEADY = { easing: Easing.linear, reduceMotion: ReduceMotion.Never };

interface Props {
  count: number;
  position: number;
  durationMs: number;
  isRunning: boolean;
  onStep(step: Step): void;
}

export function Segments({ count, position, durationMs, isRunning, onStep }: Props): ReactNode {
  const { t } = useLocale();
  const shownMs = useRef(0);
  const progress = useSharedValue(0);
  const end = useEffectEvent(() => onStep('next'));

  useEffect(() => {
    if (!isRunning) return;
    const startedAt = performance.now();
    const leftMs = Math.max(0, durationMs - shownMs.current);
    progress.set(withTiming(1, { ...STEADY, duration: leftMs }));
    const timer = setTimeout(() => end(), leftMs);
    return () => {
      shownMs.current += performance.now() - startedAt;
      clearTimeout(timer);
      cancelAnimation(progress);
    };
  }, [isRunning, durationMs, progress]);
  const filling = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));

  return (
    <View
      accessible
      role="slider"
      aria-label={t('statuses.tab')}
      aria-valuemin={1}
      aria-valuemax={count}
      aria-valuenow={position + 1}
      aria-valuetext={t('media.position', { position: position + 1, total: count })}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        onStep(actionName === 'increment' ? 'next' : 'previous')
      }
      style={styles.row}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.track}>
          {index < position && <View style={styles.fill} />}
          {index === position && <Animated.View testID="elapsed" style={[styles.fill, filling]} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: 3,
    paddingHorizontal: SPACE.formGutter,
    paddingTop: SPACE.besideAvatar,
  },
  track: {
    flex: 1,
    height: 3,
    overflow: 'hidden',
    borderRadius: CORNER.round,
    backgroundColor: FULL_SCREEN_PALETTE.glass.borderEndColor,
  },
  fill: { flex: 1, backgroundColor: INK.white },
});
