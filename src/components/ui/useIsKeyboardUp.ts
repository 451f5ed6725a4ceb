// Whether the phone's keyboard is on the screen.
import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const events = ['keyboardDidShow', 'keyboardDidHide'] as const;
  const listeners = events.map((event) => Keyboard.addListener(event, onChange));
  return () => listeners.forEach((listener) => listener.remove());
}

export function useIsKeyboardUp(): boolean {
  return useSyncExternalStore(subscribe, () => Keyboard.isVisible());
}
