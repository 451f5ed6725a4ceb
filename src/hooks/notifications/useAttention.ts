// Asks to notify, and opens the screens that taps and links ask for.
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAppServices } from '@/context/services';
import { useLocale } from '@/i18n/locale';

/** For Home, which is mounted for as long as a member's screens can be reached. */
export function useAttention(): void {
  const navigation = useNavigation();
  const { attention, device } = useAppServices();
  const locale = useLocale();
  const wantedRoute = useStore(attention, (state) => state.wantedRoute);

  useEffect(() => {
    device.tray.askPermission(locale).catch(device.reportError);
  }, [device, locale]);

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
