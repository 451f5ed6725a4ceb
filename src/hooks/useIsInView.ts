// Whether the member can see this screen: it is on top, the app is in front, and no call covers it.
import { useIsFocused } from '@react-navigation/native';
import { useCall, useIsInCall } from './calls/useCall';
import { useIsInForeground } from './useIsInForeground';

export function useIsInView(): boolean {
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const isInCall = useIsInCall();
  const { isShrunk } = useCall('isShrunk');
  return isFocused && isInForeground && (!isInCall || isShrunk);
}
