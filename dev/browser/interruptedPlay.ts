// expo-video's browser player drops the promise of `play()`, which rejects when a video is paused
// or let go before it has started. Swiping does that all the time, and it is no fault.

export function ignoreInterruptedPlay(): void {
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    return play.call(this).catch((error: DOMException) => {
      // The element's own `error` event reports a source that cannot be played.
      if (error.name !== 'AbortError' && error.name !== 'NotSupportedError') throw error;
    });
  };
}
