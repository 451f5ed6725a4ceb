// Runs tasks in order, no more than a few at once.
import { Semaphore } from 'es-toolkit/promise';

export function limitConcurrency(
  atOnce: number,
): <Value>(task: () => Promise<Value>) => Promise<Value> {
  const semaphore = new Semaphore(atOnce);
  return async (task) => {
    await semaphore.acquire();
    return task().finally(() => semaphore.release());
  };
}
