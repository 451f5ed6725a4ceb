// Lets what it holds be pulled sideways, to step to the item before or after it.
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useLocale } from '@/i18n/locale';
import type { Step } from '@/types/device';

const STARTS_AT = 20;
const STEPS_AT = 70;
// A flick counts for where the finger would be this much later.
const FLICK_SECONDS = 0.2;

export function SwipeToStep({
  onStep,
  children,
}: PropsWithChildren<{ onStep(step: Step): void }>): ReactNode {
  const forward = useLocale().direction === 'rtl' ? 1 : -1;
  const pulled = useSharedValue(0);

  const swipe = Gesture.Pan()
    .maxPointers(1)
    .activeOffsetX([-STARTS_AT, STARTS_AT])
    .failOffsetY([-STARTS_AT, STARTS_AT])
    .onUpdate(({ translationX }) => pulled.set(translationX))
    .onEnd(({ translationX, velocityX }, isLifted) => {
      const carried = translationX + velocityX * FLICK_SECONDS;
      pulled.set(withTiming(0));
      if (isLifted && Math.abs(carried) > STEPS_AT)
        scheduleOnRN(onStep, forward * carried > 0 ? 1 : -1);
    });
  const following = useAnimatedStyle(() => ({ transform: [{ translateX: pulled.get() }] }));

  return (
    <GestureHandlerRootView style={styles.frame}>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false} style={styles.frame}>
          <Animated.View style={[styles.frame, following]}>{children}</Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
