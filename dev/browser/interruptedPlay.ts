// expo-video's browser player drops the promise of `play()`, which rejects when a video is paused
// or let go before it has started. Swiping does that all the time, and it is no fault. Nor is a
// browser's refusal to play before the page has been touched, which the app is told of.
import type { Device } from '@/types/device';

const refusalListeners = new Set<() => void>();

export const onAutoplayRefused: Device['onAutoplayRefused'] = (listener) => {
  refusalListeners.add(listener);
  return () => void refusalListeners.delete(listener);
};

export function ignoreInterruptedPlay(): void {
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    return play.call(this).catch((error: DOMException) => {
      if (error.name === 'NotAllowedError' && this instanceof HTMLVideoElement)
        return refusalListeners.forEach((listener) => listener());
      // The element's own `error` event reports a source that cannot be played.
      if (error.name !== 'AbortError' && error.name !== 'NotSupportedError') throw error;
    });
  };
}
