// One direction of a slow network, which all of a proxy's connections share.
import { setTimeout as sleep } from 'node:timers/promises';

/** Returns a function that delivers in order, once the bytes would have arrived. */
export function createSlowWay({ kbps, roundTripMs }) {
  let freeAt = 0;
  let queue = Promise.resolve();
  return (bytes, deliver) => {
    freeAt = Math.max(freeAt, performance.now()) + (8 * bytes) / kbps;
    const arrival = sleep(freeAt + roundTripMs / 2 - performance.now());
    queue = queue.then(() => arrival).then(deliver);
  };
}
