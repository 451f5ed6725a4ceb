// A post's photos, swiped through along the line. Only the one on show and its neighbours are fetched.
import { useNavigation } from '@react-navigation/native';
import { clamp } from 'es-toolkit/math';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { StoredImage } from '@/components/media/StoredImage';
import { Text } from '@/components/ui/Text';
import { CORNER, SPACE } from '@/config/metrics';
import { INK } from '@/config/palette';
import { useLocale } from '@/i18n/locale';

const SWIPE_AFTER = 10;
// A flick counts for where the finger would be this much later.
const FLICK_SECONDS = 0.2;

interface Props {
  mediaKeys: string[];
  aspect: number;
  onDoubleTap(): void;
}

export function Album({ mediaKeys, aspect, onDoubleTap }: Props): ReactNode {
  const navigation = useNavigation();
  const { t, format, direction } = useLocale();
  const total = mediaKeys.length;
  const [width, setWidth] = useState(0);
  const [index, setIndex] = useState(0);
  const position = useSharedValue(0);
  /** How far the strip moves for each photo. */
  const stride = direction === 'rtl' ? width : -width;

  function turnTo(wanted: number): void {
    const next = clamp(clamp(Math.round(wanted), index - 1, index + 1), 0, total - 1);
    position.set(withTiming(next));
    setIndex(next);
  }

  const swipe = Gesture.Pan()
    .enabled(total > 1 && width > 0)
    .activeOffsetX([-SWIPE_AFTER, SWIPE_AFTER])
    .failOffsetY([-SWIPE_AFTER, SWIPE_AFTER])
    .onUpdate(({ translationX }) => {
      position.set(Math.max(0, Math.min(index + translationX / stride, total - 1)));
    })
    .onEnd(({ velocityX }) => {
      scheduleOnRN(turnTo, position.get() + (velocityX * FLICK_SECONDS) / stride);
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(SWIPE_AFTER)
    .runOnJS(true)
    .onStart(onDoubleTap);
  const open = (): void => navigation.navigate('PostPhotos', { mediaKeys, first: index });
  const tap = Gesture.Tap().maxDistance(SWIPE_AFTER).runOnJS(true).onStart(open);
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * stride }],
  }));

  return (
    <GestureHandlerRootView style={{ aspectRatio: aspect }}>
      <GestureDetector
        gesture={Gesture.Race(swipe, Gesture.Exclusive(doubleTap, tap))}
        touchAction="pan-y"
      >
        <View
          accessible
          collapsable={false}
          role="slider"
          aria-label={t('posts.photos')}
          aria-valuemin={1}
          aria-valuemax={total}
          aria-valuenow={index + 1}
          aria-valuetext={t('media.position', { position: index + 1, total })}
          accessibilityActions={[
            { name: 'activate' },
            { name: 'increment' },
            { name: 'decrement' },
          ]}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            actionName === 'activate'
              ? open()
              : turnTo(index + (actionName === 'increment' ? 1 : -1))
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.frame}
        >
          <Animated.View style={[styles.strip, sliding]}>
            {mediaKeys.map((key, place) => (
              <View key={key} testID="album-photo" style={styles.photo}>
                {Math.abs(place - index) <= 1 && <StoredImage mediaKey={key} />}
                {place === index && <StoredImage isWhole mediaKey={key} />}
              </View>
            ))}
          </Animated.View>
          {total > 1 && (
            <>
              <Text variant="badge" tone="onBlue" style={[styles.capsule, styles.counter]}>
                {format.digits(`${index + 1}/${total}`)}
              </Text>
              <View style={[styles.capsule, styles.dots]}>
                {mediaKeys.map((key, place) => (
                  <View key={key} style={[styles.dot, place === index && styles.currentDot]} />
                ))}
              </View>
            </>
          )}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', borderRadius: CORNER.field, backgroundColor: INK.shade },
  strip: { flex: 1, flexDirection: 'row', pointerEvents: 'none' },
  photo: { width: '100%' },
  capsule: {
    position: 'absolute',
    paddingHorizontal: SPACE.snug,
    paddingVertical: SPACE.tight,
    borderRadius: CORNER.field,
    backgroundColor: INK.overPicture,
  },
  counter: { top: SPACE.snug, end: SPACE.snug },
  dots: { bottom: SPACE.snug, alignSelf: 'center', flexDirection: 'row', gap: SPACE.tight },
  dot: {
    width: 6,
    height: 6,
    borderRadius: CORNER.round,
    backgroundColor: INK.white,
    opacity: 0.5,
  },
  currentDot: { width: 14, opacity: 1 },
});
