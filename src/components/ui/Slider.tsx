// A track with handles to drag. It runs left to right in every language, as a video's time does.
import { minBy } from 'es-toolkit/array';
import { clamp, range } from 'es-toolkit/math';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createStore } from 'zustand/vanilla';
import { CORNER, MIN_TARGET } from '@/config/metrics';
import { INK } from '@/config/palette';

const HANDLE_WIDTH = 16;
const DRAG_AFTER = 4;
const STEPS_BY_VOICE = 20;

export interface Handle {
  label: string;
  value: number;
  valueText: string;
  onChange(value: number): void;
}

interface Props extends PropsWithChildren {
  handles: Handle[];
  max: number;
  step: number;
}

/** Its children, if any, are the track. Of two handles, what lies outside them is dimmed. */
export function Slider({ handles, max, step, children }: Props): ReactNode {
  const [width, setWidth] = useState(0);
  // Not React's state: on a slow phone the first move comes before the next render.
  const [dragged] = useState(() => createStore(() => ({ position: 0 })));
  const travel = Math.max(1, width - HANDLE_WIDTH);
  const valueAt = (x: number): number => (max * (x - HANDLE_WIDTH / 2)) / travel;
  // From the middle and by a transform, which no language mirrors.
  const placedAt = (value: number): ViewStyle => ({
    transform: [{ translateX: (value / max - 0.5) * travel }],
  });
  const nearestTo = (x: number): number =>
    minBy(range(handles.length), (position) =>
      Math.abs((handles[position]?.value ?? 0) - valueAt(x)),
    ) ?? 0;
  const move = (position: number, to: number): void =>
    handles[position]?.onChange(clamp(Math.round(to / step) * step, 0, max));

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_AFTER, DRAG_AFTER])
    .onBegin(({ x }) => dragged.setState({ position: nearestTo(x) }))
    .onUpdate(({ x }) => move(dragged.getState().position, valueAt(x)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => move(nearestTo(x), valueAt(x)));

  const [first, second] = handles;
  const dimmed = first && second ? [[0, first.value] as const, [second.value, max] as const] : [];
  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
        style={styles.slider}
      >
        <View style={styles.track}>{children ?? <View style={styles.line} />}</View>
        {dimmed.map(([from, to], position) => (
          <View
            key={position}
            style={[
              styles.dimmed,
              placedAt((from + to) / 2),
              { width: ((to - from) / max) * travel },
            ]}
          />
        ))}
        {handles.map(({ label, value, valueText }, position) => (
          <View
            key={label}
            accessible
            role="slider"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={max}
            aria-valuenow={value}
            aria-valuetext={valueText}
            accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
            onAccessibilityAction={({ nativeEvent: { actionName } }) =>
              move(position, value + ((actionName === 'increment' ? 1 : -1) * max) / STEPS_BY_VOICE)
            }
            style={[styles.handle, placedAt(value), !children && styles.knob]}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { minHeight: MIN_TARGET, alignItems: 'center', justifyContent: 'center' },
  track: { alignSelf: 'stretch', marginHorizontal: HANDLE_WIDTH / 2, pointerEvents: 'none' },
  line: { height: 4, borderRadius: CORNER.round, backgroundColor: INK.fieldLine },
  dimmed: { position: 'absolute', height: '100%', backgroundColor: INK.overPicture },
  handle: {
    position: 'absolute',
    width: HANDLE_WIDTH,
    height: '100%',
    borderRadius: CORNER.round,
    borderWidth: 2,
    borderColor: INK.white,
    backgroundColor: INK.blue[0],
  },
  knob: { height: 28 },
});
