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
  const wantedRoute = useStore(attention, (state) => state.wantedRoute);

  useEffect(() => {
    const note = (): void => attention.setState({ isInForeground: isInFront(appLock) });
    note();
    return watchFront(appLock, note);
  }, [appLock, attention]);

  useEffect(() => {
    device.tray.askPermission(trayName).catch(device.reportError);
    return device.tray.onTap((route) => attention.setState({ wantedRoute: route }));
  }, [attention, device, trayName]);

  useEffect(() => {
    if (!wantedRoute) return undefined;
    // The navigator above takes actions only once its own effects have run.
    const timer = setTimeout(() => {
      attention.setState({ wantedRoute: null });
      navigation.dispatch(
        CommonActions.navigate(wantedRoute.name, wantedRoute.params, {
          pop: wantedRoute.name === 'Home',
        }),
      );
    });
    return () => clearTimeout(timer);
  }, [attention, navigation, wantedRoute]);
}
