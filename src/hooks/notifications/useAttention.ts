// Joins the app to the phone around it: the foreground, and taps that ask for a screen.
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAppServices } from '@/context/services';
import { useLocale } from '@/i18n/locale';
import { isInFront, watchFront } from '../useIsInForeground';

/** For Home, which is mounted for as long as a member's screens can be reached. */
export function useAttention(): void {
  const navigation = useNavigation();
  const { appLock, attention, device } = useAppServices();
  const trayName = useLocale().t('notifications.title');
  const wantedPlace = useStore(attention, (state) => state.wantedPlace);

  useEffect(() => {
    const note = (): void => attention.setState({ isInForeground: isInFront(appLock) });
    note();
    return watchFront(appLock, note);
  }, [appLock, attention]);

  useEffect(() => {
    device.tray.askPermission(trayName).catch(device.reportError);
    return device.tray.onTap((place) => attention.setState({ wantedPlace: place }));
  }, [attention, device, trayName]);

  useEffect(() => {
    if (!wantedPlace) return undefined;
    // The navigator above takes actions only once its own effects have run.
    const timer = setTimeout(() => {
      attention.setState({ wantedPlace: null });
      navigation.dispatch(
        CommonActions.navigate(wantedPlace.name, wantedPlace.params, {
          pop: wantedPlace.name === 'Home',
        }),
      );
    });
    return () => clearTimeout(timer);
  }, [attention, navigation, wantedPlace]);
}
