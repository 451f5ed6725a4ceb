// Keeps something going for as long as a store calls for it.
import type { StoreApi } from 'zustand/vanilla';

/**
 * Starts it when `reasonOf` gives a value, and stops it when that changes. Returns a function that
 * stops it for good.
 */
export function whileState<State, Reason>(
  store: StoreApi<State>,
  reasonOf: (state: State) => Reason | null | undefined | false,
  start: (reason: Reason) => (() => void) | undefined,
): () => void {
  let current: unknown;
  let stop: (() => void) | undefined;
  const unsubscribe = store.subscribe(() => {
    const reason = reasonOf(store.getState());
    if (reason === current) return;
    current = reason;
    stop?.();
    stop = reason ? start(reason) : undefined;
  });
  return () => {
    unsubscribe();
    stop?.();
  };
}
