// The one value that drives the opening of an Eidiya, on the phone's own thread.
import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';
import { useDevice } from '@/hooks/useDevice';

const OPENING_MS = 3200;

/** Plays when `isOpen` turns true. An envelope that was open already is shown at rest. */
export function useOpening(isOpen: boolean): { progress: Animated.Value; replay(): void } {
  const { vibrate } = useDevice();
  const [wasOpen] = useState(isOpen);
  const [progress] = useState(() => new Animated.Value(isOpen ? 1 : 0));

  async function play(): Promise<void> {
    vibrate('success');
    const duration = (await AccessibilityInfo.isReduceMotionEnabled()) ? 0 : OPENING_MS;
    progress.setValue(0);
    Animated.timing(progress, {
      toValue: 1,
      duration,
      easing: Easing.linear,
      useNativeDriver: true,
    }).start();
  }

  const onOpen = useEffectEvent(play);
  useEffect(() => {
    if (isOpen && !wasOpen) void onOpen();
  }, [isOpen, wasOpen]);
  return { progress, replay: () => void play() };
}
