// Holds the microphone or the camera. One that opens after it was let go is released at once.
import type { Track } from '@/types/calls';
import type { Constraints, WebRtc } from './webRtc';

export interface Capture {
  track(): Track | null;
  /** Null lets go. */
  set(constraints: Constraints | null): void;
}

export function createCapture(
  webRtc: WebRtc,
  on: { change(track: Track | null): void; failure(): void },
): Capture {
  let held: Track | null = null;
  let turns = 0;

  async function open(constraints: Constraints, turn: number): Promise<void> {
    const [opened] = await webRtc.capture(constraints).catch(() => []);
    if (turn !== turns) return opened && webRtc.release(opened);
    if (!opened) return on.failure();
    held = opened;
    on.change(opened);
  }

  return {
    track: () => held,
    set(constraints) {
      turns += 1;
      const former = held;
      held = null;
      // First, because many phones cannot open both cameras at once.
      if (former) {
        on.change(null);
        webRtc.release(former);
      }
      if (constraints) void open(constraints, turns);
    },
  };
}
