// Three dots that pulse in turn while someone types.
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View, type ViewProps } from 'react-native';
import { Bubble } from '@/components/ui/Bubble';
import { CORNER, SPACE } from '@/config/metrics';
import { INK } from '@/config/palette';

const ROUND_MS = 1200;
const DOTS = [1, 2, 3];

export function TypingBubble({ onLayout }: Pick<ViewProps, 'onLayout'>): ReactNode {
  const [turn] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const round = Animated.timing(turn, {
      toValue: DOTS.length + 1,
      duration: ROUND_MS,
      useNativeDriver: false,
    });
    const rounds = Animated.loop(round);
    rounds.start();
    return () => rounds.stop();
  }, [turn]);

  return (
    <View aria-hidden testID="typing" onLayout={onLayout} style={styles.row}>
      <Bubble isMine={false}>
        <View style={styles.dots}>
          {DOTS.map((dot) => {
            const inputRange = [dot - 1, dot, dot + 1];
            const opacity = turn.interpolate({
              inputRange,
              outputRange: [0.4, 1, 0.4],
              extrapolate: 'clamp',
            });
            return <Animated.View key={dot} style={[styles.dot, { opacity }]} />;
          })}
        </View>
      </Bubble>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACE.betweenRows, paddingHorizontal: SPACE.listGutter },
  dots: {
    flexDirection: 'row',
    gap: SPACE.tight,
    paddingTop: SPACE.tight,
    paddingBottom: SPACE.snug,
  },
  dot: { width: 8, height: 8, borderRadius: CORNER.round, backgroundColor: INK.white },
});
