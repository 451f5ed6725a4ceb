// Listeners that come and go with the state, each known by a key.
import type { Scope } from './scope';

type Stop = () => void;

export interface ListenerSet {
  /** Starts those that are not running, and stops all others. */
  keepOnly(wanted: [key: string, start: () => Stop | Promise<Stop>][]): void;
  stop(key: string): void;
}

export function createListenerSet(scope: Scope): ListenerSet {
  const running = new Map<string, Promise<Stop>>();

  function stop(key: string): void {
    const started = running.get(key);
    running.delete(key);
    if (started) scope.run(started.then((stopListener) => stopListener()));
  }

  return {
    keepOnly(wanted) {
      const starts = new Map(wanted);
      for (const key of running.keys()) if (!starts.has(key)) stop(key);
      for (const [key, start] of starts)
        if (!running.has(key)) running.set(key, Promise.resolve(start()));
      scope.run(Promise.all(running.values()));
    },
    stop,
  };
}
