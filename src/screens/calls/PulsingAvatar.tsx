// The other person's avatar in a ring, which pulses while the call rings.
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { CORNER, SPACE } from '@/config/metrics';
import { INK, SHADOWS } from '@/config/palette';

const PULSE: CSSAnimationProperties = {
  animationName: { from: { transform: [{ scale: 1 }] }, to: { transform: [{ scale: 1.12 }] } },
  animationDuration: 700,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

type Props = ComponentProps<typeof PersonAvatar> & { isPulsing: boolean };

export function PulsingAvatar({ isPulsing, ...avatar }: Props): ReactNode {
  return (
    <View style={styles.frame}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.ring, isPulsing && PULSE]} />
      <PersonAvatar {...avatar} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: SPACE.snug, marginBottom: SPACE.snug },
  ring: {
    borderWidth: 2,
    borderColor: INK.accent,
    borderRadius: CORNER.round,
    boxShadow: SHADOWS.glow,
  },
});
