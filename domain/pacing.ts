// How fast a member may write what others receive: a burst, and then a steady rate. firestore.rules
// holds the same numbers.
export const MAX_BURST = 60;
export const WRITE_INTERVAL_MS = 500;

/** Each is paced apart, so that a full outbox holds up no call. */
export type PacedKind = 'calls' | 'messages' | 'reactions';

/** Each write adds one to the count, and each interval takes one off. */
export function countAfterWrite(recentWrites: number, elapsedMs: number): number {
  return Math.max(0, recentWrites - elapsedMs / WRITE_INTERVAL_MS) + 1;
}
