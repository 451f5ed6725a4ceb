// A toolbar that fades in at the foot of a screen. A flick down, or Android's back button, closes it.
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Directions,
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';
import { CORNER, SPACE } from '@/config/metrics';
import { Glass } from './Glass';
import { useBackButton } from './useBackButton';

const FADE_MS = 120;

export function Dock({
  label,
  onClose,
  children,
}: PropsWithChildren<{ label: string; onClose(): void }>): ReactNode {
  useBackButton(onClose);
  const flickDown = Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(onClose);
  return (
    <GestureHandlerRootView style={styles.frame}>
      <GestureDetector gesture={flickDown}>
        <Animated.View entering={FadeIn.duration(FADE_MS)}>
          <Glass role="toolbar" aria-label={label} style={styles.dock}>
            {children}
          </Glass>
        </Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: { marginHorizontal: SPACE.listGutter, marginTop: SPACE.tight },
  dock: { padding: SPACE.tight, borderRadius: CORNER.card },
});
