// Steps through a pager with a wheel or the arrow keys, on a device that has them.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useAppServices } from '@/context/services';
import type { Step } from '@/types/device';

export function useSteps(onStep: (step: Step) => void): void {
  const { device } = useAppServices();
  const isFocused = useIsFocused();
  const step = useEffectEvent(onStep);
  useEffect(() => (isFocused ? device.onStep?.((by) => step(by)) : undefined), [device, isFocused]);
}
