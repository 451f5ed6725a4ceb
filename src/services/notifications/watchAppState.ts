// Tells the app lock and the attention store when the app comes and goes. It needs no screen.
import type { AttentionStore } from '@/stores/attentionStore';
import type { Device } from '@/types/device';
import type { AppLock } from '../account/appLock';

export function watchAppState(
  { appState }: Device,
  appLock: AppLock,
  attention: AttentionStore,
): void {
  let isOnScreen = appState.currentState !== 'background';
  const note = (): void =>
    attention.setState({
      isOnScreen,
      isInForeground: isOnScreen && appLock.store.getState().phase === 'open',
    });

  note();
  appLock.store.subscribe(note);
  appState.addEventListener('change', (state) => {
    isOnScreen = state !== 'background';
    // iOS shows a live picture of an inactive app in its switcher.
    appLock.noteForeground(state === 'active');
    note();
  });
}
