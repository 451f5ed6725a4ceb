// Tap a side to step, hold to pause, swipe sideways for another person, and down to close.
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { Step } from '@domain/statuses/playlist';
import { useLocale } from '@/i18n/locale';

const LONGEST_TAP_MS = 250;
const SWIPE_DISTANCE = 80;
const BACK_SHARE_OF_WIDTH = 1 / 3;

interface Props extends PropsWithChildren {
  /** While a reply is being written, a tap only puts the keyboard away. */
  isEnabled: boolean;
  onStep(step: Step): void;
  onPressChange(isPressed: boolean): void;
  onClose(): void;
}

export function SlideTouch({
  isEnabled,
  onStep,
  onPressChange,
  onClose,
  children,
}: Props): ReactNode {
  // It may be narrower than the window.
  const [{ width, height }, setSize] = useState(useSafeAreaFrame());
  const isMirrored = useLocale().direction === 'rtl';
  const drop = useSharedValue(0);

  const tap = Gesture.Tap()
    .withTestId('step')
    .runOnJS(true)
    .maxDuration(LONGEST_TAP_MS)
    .onStart(({ x }) => {
      if (!isEnabled) return Keyboard.dismiss();
      onStep((isMirrored ? width - x : x) < width * BACK_SHARE_OF_WIDTH ? 'previous' : 'next');
    });
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .enabled(isEnabled)
    .onBegin(() => onPressChange(true))
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationX, translationY }) => {
      const along = isMirrored ? -translationX : translationX;
      if (translationY > Math.max(SWIPE_DISTANCE, Math.abs(along))) onClose();
      else if (Math.abs(along) > SWIPE_DISTANCE)
        onStep(along < 0 ? 'nextAuthor' : 'previousAuthor');
    })
    .onFinalize(() => {
      drop.set(withTiming(0));
      onPressChange(false);
    });
  const dropped = useAnimatedStyle(() => ({
    transform: [{ translateY: drop.get() }, { scale: 1 - drop.get() / height / 3 }],
  }));

  return (
    <GestureHandlerRootView
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
      style={styles.fill}
    >
      <GestureDetector gesture={Gesture.Race(swipe, tap)}>
        <Animated.View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, dropped]}>{children}</Animated.View>
        </Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
