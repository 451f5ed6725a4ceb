// The wheel and the arrow keys, in place of a swipe.
import type { Device, Step } from '@/types/device';

const KEYS: Record<string, Step> = { ArrowDown: 1, PageDown: 1, ArrowUp: -1, PageUp: -1 };
// A touchpad goes on sending events after the fingers have left it. Together they are one step.
const WHEEL_QUIET_MS = 150;

export const onStep: Device['onStep'] = (listener) => {
  const listening = new AbortController();
  const { signal } = listening;
  let wheeledAt = -Infinity;

  function step(by: Step | undefined): void {
    if (by && !document.querySelector('[aria-modal=true]')) listener(by);
  }

  addEventListener('keydown', ({ key }) => step(KEYS[key]), { signal });
  addEventListener(
    'wheel',
    ({ deltaY, timeStamp }) => {
      if (deltaY === 0) return;
      if (timeStamp - wheeledAt > WHEEL_QUIET_MS) step(deltaY > 0 ? 1 : -1);
      wheeledAt = timeStamp;
    },
    { signal },
  );
  return () => listening.abort();
};
