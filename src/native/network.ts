// When the phone's network changes, or the app wakes with connections that may have died.
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Network } from '@/types/device';

export function createNetwork(): Network {
  // Its reachability test calls a third party, and our own server's answer is the better test.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // Another phone's hotspot is Wi-Fi, but it is paid for by the megabyte too.
    watchMobileData: (listener) =>
      NetInfo.addEventListener(({ type, details }) =>
        listener(type === 'cellular' || details?.isConnectionExpensive === true),
      ),

    onChange(listener) {
      let known: { type: string; isConnected: boolean } | undefined;
      const stopNetInfo = NetInfo.addEventListener((state) => {
        const isConnected = state.isConnected !== false;
        const isNew = known
          ? known.type !== state.type || known.isConnected !== isConnected
          : !isConnected;
        known = { type: state.type, isConnected };
        if (isNew) listener(isConnected);
      });

      let wasInBackground = false;
      const appState = AppState.addEventListener('change', (state) => {
        if (state === 'active' && wasInBackground) listener(known?.isConnected ?? true);
        if (state !== 'inactive') wasInBackground = state === 'background';
      });

      return () => {
        stopNetInfo();
        appState.remove();
      };
    },
  };
}
