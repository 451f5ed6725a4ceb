// The other person's avatar in a ring, which pulses while the call rings.
import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { CORNER, SPACE } from '@/config/metrics';
import { INK, SHADOWS } from '@/config/palette';

const HALF_PULSE = { duration: 700, useNativeDriver: Platform.OS !== 'web' };

type Props = ComponentProps<typeof PersonAvatar> & { isPulsing: boolean };

export function PulsingAvatar({ isPulsing, ...avatar }: Props): ReactNode {
  const [scale] = useState(() => new Animated.Value(1));
  useEffect(() => {
    if (!isPulsing) return undefined;
    const halves = [1.12, 1].map((toValue) => Animated.timing(scale, { ...HALF_PULSE, toValue }));
    const pulse = Animated.loop(Animated.sequence(halves));
    pulse.start();
    return () => {
      pulse.stop();
      scale.setValue(1);
    };
  }, [isPulsing, scale]);

  return (
    <View style={styles.frame}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.ring, { transform: [{ scale }] }]} />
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
