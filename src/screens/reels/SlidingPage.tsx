// One page of a pager, which lies where the swipe has carried it.
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

interface Props extends PropsWithChildren {
  /** It is on show when `offset` reaches this. */
  place: number;
  offset: SharedValue<number>;
  height: number;
  isCurrent: boolean;
}

export function SlidingPage({ place, offset, height, isCurrent, children }: Props): ReactNode {
  const slid = useAnimatedStyle(() => ({
    transform: [{ translateY: (place - offset.get()) * height }],
  }));

  return (
    <Animated.View
      testID={isCurrent ? 'reel' : undefined}
      aria-hidden={!isCurrent}
      // Or a browser's Tab key would scroll a neighbour's buttons into view.
      {...{ inert: !isCurrent }}
      style={[StyleSheet.absoluteFill, slid]}
    >
      {children}
    </Animated.View>
  );
}
