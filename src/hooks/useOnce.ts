// For a sheet that acts and closes: a second tap before it has gone does nothing.
import { useRef } from 'react';

export function useOnce<Args extends unknown[]>(
  act: (...args: Args) => void,
): (...args: Args) => void {
  const hasActed = useRef(false);
  return (...args) => {
    if (hasActed.current) return;
    hasActed.current = true;
    act(...args);
  };
}
