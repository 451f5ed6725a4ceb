// Off screen, only listeners that can alert stay attached. The rest would cost reads, data and battery for nobody.
import { MINUTE_MS } from '@domain/time';
import type { AttentionStore } from '@/stores/attentionStore';
import type { Database } from './database';
import type { Scope } from './scope';

// Attaching again is billed, so a trip to the camera or another app pauses nothing.
const PAUSE_AFTER_MS = MINUTE_MS;

type Stop = () => void;

export function pauseOffScreen(
  database: Database,
  attention: AttentionStore,
  scope: Scope,
): Database {
  const listeners = new Set<{ attach(): Stop; stop: Stop | null }>();
  let isPaused = !attention.getState().isOnScreen;
  let cancelPause: Stop | undefined;

  function setPaused(isNowPaused: boolean): void {
    if (isNowPaused === isPaused) return;
    isPaused = isNowPaused;
    for (const listener of listeners) {
      listener.stop?.();
      listener.stop = isPaused ? null : listener.attach();
    }
  }

  function watch({ runsOffScreen }: { runsOffScreen?: boolean }, attach: () => Stop): Stop {
    if (runsOffScreen) return attach();
    const listener = { attach, stop: isPaused ? null : attach() };
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      listener.stop?.();
    };
  }

  scope.onClose(
    attention.subscribe(({ isOnScreen }, before) => {
      if (isOnScreen === before.isOnScreen) return;
      cancelPause?.();
      if (isOnScreen) setPaused(false);
      else cancelPause = scope.after(PAUSE_AFTER_MS, () => setPaused(true));
    }),
  );

  return {
    ...database,
    watchDocument: (path, schema, on) => watch(on, () => database.watchDocument(path, schema, on)),
    watchQuery: (query, on) => watch(on, () => database.watchQuery(query, on)),
  };
}
