// Whether the app is in front of the member. Behind the app lock, it is not.
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useAppServices } from '@/context/services';
import type { AppLock } from '@/services/account/appLock';

export function isInFront(appLock: AppLock): boolean {
  return AppState.currentState !== 'background' && appLock.store.getState().phase === 'open';
}

export function watchFront(appLock: AppLock, onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  const unsubscribe = appLock.store.subscribe(onChange);
  return () => {
    subscription.remove();
    unsubscribe();
  };
}

export function useIsInForeground(): boolean {
  const { appLock } = useAppServices();
  const subscribe = useCallback((onChange: () => void) => watchFront(appLock, onChange), [appLock]);
  return useSyncExternalStore(subscribe, () => isInFront(appLock));
}
