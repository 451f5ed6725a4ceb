// Turns a pager's pages under a finger, on the UI thread.
import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Step } from '@/types/device';

const SLIDE = { duration: 220, easing: Easing.out(Easing.cubic) };
const START_DISTANCE = 12;
const TURNING_SHARE = 0.25;
/** A flick counts as far as it would carry in this long. */
const COAST_S = 0.2;
const DRAG_AT_THE_ENDS = 0.25;

interface Options {
  height: number;
  hasPrevious: boolean;
  hasNext: boolean;
  /** Also called for a step past either end, which moves nothing. */
  onStep(step: Step): void;
}

interface Swipe {
  /** Steps forward, less steps back. It is no position in a list, so reels can drop out of that. */
  turns: number;
  pan: PanGesture;
  /** Follows the finger, then comes to rest at `turns`. */
  offset: SharedValue<number>;
  turn(step: Step): void;
}

export function useSwipe({ height, hasPrevious, hasNext, onStep }: Options): Swipe {
  const [turns, setTurns] = useState(0);
  const offset = useSharedValue(0);

  const mayGo = (direction: number): boolean => {
    'worklet';
    return direction > 0 ? hasNext : hasPrevious;
  };

  const commit = (step: Step): void => {
    if (mayGo(step)) setTurns(turns + step);
    onStep(step);
  };

  const pan = Gesture.Pan()
    .activeOffsetY([-START_DISTANCE, START_DISTANCE])
    .onUpdate(({ translationY }) => {
      offset.set(turns - (translationY / height) * (mayGo(-translationY) ? 1 : DRAG_AT_THE_ENDS));
    })
    .onEnd(({ translationY, velocityY }) => {
      const carried = translationY + velocityY * COAST_S;
      const step = translationY < 0 ? 1 : -1;
      const isTurn = -step * carried > height * TURNING_SHARE;
      offset.set(withTiming(isTurn && mayGo(step) ? turns + step : turns, SLIDE));
      if (isTurn) scheduleOnRN(commit, step);
    });

  return {
    turns,
    pan,
    offset,
    turn(step) {
      if (mayGo(step)) offset.set(withTiming(turns + step, SLIDE));
      commit(step);
    },
  };
}
