// Lets something that floats be dragged anywhere on the screen. It starts under the top bar's end.
import { clamp } from 'es-toolkit/math';
import { useMemo } from 'react';
import {
  Animated,
  PanResponder,
  type GestureResponderHandlers,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/config/metrics';
import { useLocale } from '@/i18n/locale';

const BELOW_BARS = 116;
const DRAG_AFTER = 6;

type Range = [min: number, max: number];

interface Draggable {
  handlers: GestureResponderHandlers;
  placement: Animated.WithAnimatedObject<ViewStyle>;
  /** A mouse that lets go after a drag also clicks. */
  wasDragged(): boolean;
}

function createDraggable(top: number, across: Range, down: Range): Draggable {
  const shift = new Animated.ValueXY();
  let current = { x: 0, y: 0 };
  let grabbed = current;
  let wasDragged = false;
  const { panHandlers } = PanResponder.create({
    onStartShouldSetPanResponderCapture() {
      wasDragged = false;
      return false;
    },
    onMoveShouldSetPanResponderCapture: (_, { dx, dy }) => Math.hypot(dx, dy) > DRAG_AFTER,
    onPanResponderGrant() {
      wasDragged = true;
      grabbed = current;
    },
    onPanResponderMove(_, { dx, dy }) {
      current = { x: clamp(grabbed.x + dx, ...across), y: clamp(grabbed.y + dy, ...down) };
      shift.setValue(current);
    },
  });
  return {
    handlers: panHandlers,
    placement: { top, end: SPACE.snug, transform: shift.getTranslateTransform() },
    wasDragged: () => wasDragged,
  };
}

export function useDraggable(size: { width: number; height: number }): Draggable {
  const { width, height } = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  const { direction } = useLocale();
  const roomAcross = width - size.width - 2 * SPACE.snug;
  const roomBelow = height - top - bottom - BELOW_BARS - size.height;
  return useMemo(() => {
    const across: Range = direction === 'rtl' ? [0, roomAcross] : [-roomAcross, 0];
    return createDraggable(top + BELOW_BARS, across, [-BELOW_BARS, roomBelow]);
  }, [direction, top, roomAcross, roomBelow]);
}
