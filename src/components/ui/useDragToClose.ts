// Lets a sheet be pulled down by its top, and closes it when it is let go far enough down.
import { useRef, useState } from 'react';
import {
  Animated,
  type GestureResponderEvent,
  type GestureResponderHandlers,
  type ViewStyle,
} from 'react-native';

const CLOSES_AT = 72;

interface Drag {
  handlers: GestureResponderHandlers;
  shift: Animated.WithAnimatedObject<ViewStyle>;
}

/** Without `onClose`, the sheet stays where it is. */
export function useDragToClose(onClose: (() => void) | undefined): Drag {
  const [translateY] = useState(() => new Animated.Value(0));
  const grabbedY = useRef(0);
  const pullOf = ({ nativeEvent }: GestureResponderEvent): number =>
    Math.max(0, nativeEvent.pageY - grabbedY.current);
  const springBack = (): void =>
    Animated.spring(translateY, { toValue: 0, bounciness: 0, useNativeDriver: false }).start();

  return {
    shift: { transform: [{ translateY }] },
    handlers: {
      // At the start, since a phone's Modal takes any touch that nothing inside it has taken.
      onStartShouldSetResponder: () => onClose !== undefined,
      onResponderGrant: ({ nativeEvent }) => void (grabbedY.current = nativeEvent.pageY),
      onResponderMove: (event) => translateY.setValue(pullOf(event)),
      onResponderRelease(event) {
        springBack();
        if (pullOf(event) >= CLOSES_AT) onClose?.();
      },
      onResponderTerminate: springBack,
    },
  };
}
