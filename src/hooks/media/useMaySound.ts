// Whether a video that starts by itself may play now.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useAppServices, useMember } from '@/context/services';
import { useIsInCall } from '../calls/useCall';
import { useIsInForeground } from '../useIsInForeground';

/**
 * Only on the focused screen, with the app in front and no call. While it may, it holds the
 * audio focus, and `onSilenced` says that something else has taken it, or that the device would not
 * start the video.
 */
export function useMaySound(isWanted: boolean, onSilenced: () => void): boolean {
  const { device } = useAppServices();
  const { audioFocus } = useMember().media;
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const isInCall = useIsInCall();
  const silence = useEffectEvent(onSilenced);
  const maySound = isWanted && isFocused && isInForeground && !isInCall;

  useEffect(() => {
    if (!maySound) return undefined;
    // A call only holds it up: it goes on afterwards.
    return audioFocus.acquire(() => audioFocus.isReserved() || silence());
  }, [maySound, audioFocus]);
  useEffect(
    () => (maySound ? device.onAutoplayRefused?.(() => silence()) : undefined),
    [maySound, device],
  );

  return maySound;
}
