// Gives up a transfer that has stopped moving. A fixed deadline would fail a slow link that works.
import { SECOND_MS } from '@domain/time';
import type { ProgressOptions } from '@/types/media';
import type { Scope } from '../core/scope';

const STALL_MS = 60 * SECOND_MS;

export function unlessStalled<Value>(
  scope: Scope,
  { onProgress, signal }: ProgressOptions,
  run: (progress: ProgressOptions) => Promise<Value>,
): Promise<Value> {
  const stopper = new AbortController();
  const stop = scope.onClose(() => stopper.abort());
  let cancelTimer = scope.after(STALL_MS, stop);
  signal.addEventListener('abort', stop);
  if (signal.aborted) stop();

  return run({
    signal: stopper.signal,
    onProgress(fraction) {
      if (stopper.signal.aborted) return;
      cancelTimer();
      cancelTimer = scope.after(STALL_MS, stop);
      onProgress(fraction);
    },
  }).finally(() => {
    signal.removeEventListener('abort', stop);
    cancelTimer();
    stop();
  });
}
