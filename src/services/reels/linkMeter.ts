// Measures the link's throughput, which the video player does not report.
import { KILOBYTE } from '@domain/media/file';
import { SECOND_MS } from '@domain/time';
import { rangeHeader } from '../media/rangeHeader';

const SAMPLE_BYTES = 64 * KILOBYTE;
// A sample costs the member data too.
const FRESH_FOR_MS = 20 * SECOND_MS;

export interface LinkMeter {
  /** Zero until it has been measured. */
  bitsPerS(): number;
  isStale(): boolean;
  /** On a link that carries nothing else. A sample that fails or is stopped changes nothing. */
  measure(url: string, signal: AbortSignal): Promise<void>;
  /** The link has just failed to carry this much. */
  noteShortOf(bitsPerS: number): void;
  forget(): void;
}

async function timeRange(
  url: string,
  start: number,
  length: number,
  signal: AbortSignal,
): Promise<{ bytes: number; elapsedMs: number }> {
  const startedAt = performance.now();
  const reply = await fetch(url, { headers: rangeHeader({ start, length }), signal });
  if (reply.status !== 206) throw new Error('The range was refused');
  const { byteLength } = await reply.arrayBuffer();
  return { bytes: byteLength, elapsedMs: performance.now() - startedAt };
}

async function sample(url: string, signal: AbortSignal): Promise<number> {
  // The first request may also open the connection, so the quicker of two is the round trip.
  const trips = [await timeRange(url, 0, 1, signal), await timeRange(url, 1, 1, signal)];
  const roundTripMs = Math.min(...trips.map(({ elapsedMs }) => elapsedMs));
  const { bytes, elapsedMs } = await timeRange(url, 2, SAMPLE_BYTES, signal);
  return (8 * bytes * SECOND_MS) / Math.max(elapsedMs - roundTripMs, 1);
}

export function createLinkMeter(): LinkMeter {
  let latest = { bitsPerS: 0, at: -Infinity };

  return {
    bitsPerS: () => latest.bitsPerS,
    isStale: () => Date.now() - latest.at >= FRESH_FOR_MS,

    async measure(url, signal) {
      const bitsPerS = await sample(url, signal).catch(() => null);
      if (bitsPerS !== null) latest = { bitsPerS, at: Date.now() };
    },

    noteShortOf(bitsPerS) {
      latest = { bitsPerS: Math.min(latest.bitsPerS, bitsPerS), at: -Infinity };
    },

    forget() {
      latest = { bitsPerS: 0, at: -Infinity };
    },
  };
}
