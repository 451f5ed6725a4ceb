// Queues the requests of one instance that would only conflict if they ran at once.
import { Mutex } from 'es-toolkit';
import type { Server } from './server';

const queuesOf = new WeakMap<Server, Map<string, Mutex>>();

export async function inTurn<Value>(
  instance: Server,
  key: string,
  work: () => Promise<Value>,
): Promise<Value> {
  const queues = queuesOf.get(instance) ?? new Map<string, Mutex>();
  const queue = queues.get(key) ?? new Mutex();
  queuesOf.set(instance, queues.set(key, queue));
  await queue.acquire();
  try {
    return await work();
  } finally {
    queue.release();
    if (!queue.isLocked) queues.delete(key);
  }
}
