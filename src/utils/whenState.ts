// Waits for a store to reach a state.
import type { StoreApi } from 'zustand/vanilla';

export function whenState<State>(
  store: StoreApi<State>,
  isReached: (state: State) => boolean,
): Promise<void> {
  if (isReached(store.getState())) return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe((state) => {
      if (!isReached(state)) return;
      unsubscribe();
      resolve();
    });
  });
}
