// A photo that can be pinched, dragged and double-tapped.
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useLocale } from '@/i18n/locale';

const MAX_ZOOM = 5;
const DOUBLE_TAP_ZOOM = 2.5;

/** An offset that leaves no gap between the zoomed photo and the edge of the screen. */
function withinEdges(offset: number, length: number, zoom: number): number {
  'worklet';
  const slack = (length * (zoom - 1)) / 2;
  return clamp(offset, -slack, slack);
}

export function ZoomablePhoto({ uri }: { uri: string }): ReactNode {
  const { t } = useLocale();
  const { width, height } = useWindowDimensions();
  const zoom = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  // Until it is zoomed, a drag belongs to the viewer around it.
  const [takesDrags, setTakesDrags] = useState(false);
  useAnimatedReaction(
    () => zoom.get() > 1,
    (isZoomed, wasZoomed) => {
      if (isZoomed !== Boolean(wasZoomed)) scheduleOnRN(setTakesDrags, isZoomed);
    },
  );

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      zoom.set(clamp(zoom.get() * scaleChange, 1, MAX_ZOOM));
    }),
    Gesture.Pan()
      .enabled(takesDrags)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        x.set(withinEdges(x.get() + changeX, width, zoom.get()));
        y.set(withinEdges(y.get() + changeY, height, zoom.get()));
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onStart(({ absoluteX, absoluteY }) => {
        const isZoomed = zoom.get() > 1;
        zoom.set(withTiming(isZoomed ? 1 : DOUBLE_TAP_ZOOM));
        if (isZoomed) return;
        x.set((width / 2 - absoluteX) * (DOUBLE_TAP_ZOOM - 1));
        y.set((height / 2 - absoluteY) * (DOUBLE_TAP_ZOOM - 1));
      }),
  );
  const zoomed = useAnimatedStyle(() => ({
    transform: [
      { translateX: withinEdges(x.get(), width, zoom.get()) },
      { translateY: withinEdges(y.get(), height, zoom.get()) },
      { scale: zoom.get() },
    ],
  }));

  return (
    <GestureHandlerRootView style={styles.frame}>
      <GestureDetector gesture={gestures}>
        <View collapsable={false} style={styles.frame}>
          <Animated.View style={[styles.photo, zoomed]}>
            <Image
              source={uri}
              accessibilityLabel={t('media.photo')}
              cachePolicy="none"
              contentFit="contain"
              allowDownscaling={false}
              style={styles.photo}
            />
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  photo: { flex: 1, pointerEvents: 'none' },
});
