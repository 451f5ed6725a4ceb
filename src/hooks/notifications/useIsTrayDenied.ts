// Whether the phone refuses Istikan's notifications.
import { useEffect, useState } from 'react';
import { useAppServices } from '@/context/services';
import { useIsInForeground } from '../useIsInForeground';

export function useIsTrayDenied(): boolean {
  const { tray, reportError } = useAppServices().device;
  const [isAllowed, setAllowed] = useState(true);
  // Checked again on coming back from the phone's settings.
  const isInForeground = useIsInForeground();
  useEffect(() => {
    tray.isAllowed().then(setAllowed, reportError);
  }, [tray, reportError, isInForeground]);
  return !isAllowed;
}
