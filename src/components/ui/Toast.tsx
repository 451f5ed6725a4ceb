// A short message at the top of the screen. It leaves by itself, or when swiped up.
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { Animated, PanResponder, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CORNER, RIM_WIDTH, SPACE } from '@/config/metrics';
import { GOLD, INK, MONEY_PALETTES, SHADOWS } from '@/config/palette';
import { PaletteContext, usePalette } from '@/config/paletteContext';
import type { IconName } from '@/types/icon';
import { Backdrop } from './Backdrop';
import { Disc } from './Disc';
import { Glass } from './Glass';
import { MoneySeal } from './MoneySeal';
import { Text } from './Text';
import { WrittenText } from './WrittenText';

const SHOWN_FOR_MS = 4000;
const SWIPE_DISTANCE = 16;
const HIDDEN_OFFSET = -120;

interface Props {
  icon: IconName;
  title: string;
  body?: string;
  isMoney?: boolean;
  onPress?(): void;
  onDismiss(): void;
}

export function Toast({ icon, title, body, isMoney, onPress, onDismiss }: Props): ReactNode {
  const palette = usePalette();
  const top = useSafeAreaInsets().top + SPACE.snug;
  const [translateY] = useState(() => new Animated.Value(HIDDEN_OFFSET));

  useEffect(() => {
    Animated.spring(translateY, { toValue: 0, bounciness: 4, useNativeDriver: false }).start();
    const timer = setTimeout(onDismiss, SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [title, body, translateY, onDismiss]);

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        // A tap dismisses it too, since it lies over the back button.
        onPanResponderRelease(_, { dx, dy }) {
          if (dy < SWIPE_DISTANCE) onDismiss();
          if (Math.hypot(dx, dy) < SWIPE_DISTANCE) onPress?.();
        },
      }),
    [onDismiss, onPress],
  );

  return (
    <Animated.View {...panHandlers} style={[styles.frame, { top, transform: [{ translateY }] }]}>
      <PaletteContext value={isMoney ? MONEY_PALETTES.payment : palette}>
        <Backdrop style={[styles.backdrop, isMoney && styles.gilded]}>
          <Glass role="status" aria-live="polite" style={styles.toast}>
            {isMoney ? <MoneySeal size={40} /> : <Disc icon={icon} size={40} isBlue />}
            <View style={styles.words}>
              <Text variant="title" tone={isMoney ? 'link' : 'text'} numberOfLines={2}>
                {title}
              </Text>
              {body !== undefined && (
                <WrittenText text={body} variant="subtitle" tone="secondary" numberOfLines={2} />
              )}
            </View>
          </Glass>
        </Backdrop>
      </PaletteContext>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', start: SPACE.listGutter, end: SPACE.listGutter },
  backdrop: {
    borderWidth: RIM_WIDTH,
    borderColor: INK.accent,
    borderRadius: CORNER.card,
    boxShadow: SHADOWS.glow,
  },
  gilded: { borderColor: GOLD.bright, boxShadow: SHADOWS.bubble },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.besideAvatar,
    padding: SPACE.besideAvatar,
    borderWidth: 0,
    borderRadius: CORNER.card,
  },
  words: { flex: 1 },
});
