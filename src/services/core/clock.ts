// The time, corrected by the server's: phones here are often hours or days out.
import { z } from 'zod';
import { MINUTE_MS, SECOND_MS, type Instant } from '@domain/time';
import type { Rows } from '../storage/rows';

const KEY = 'clockOffsetMs';
const TOLERANCE_MS = 2 * SECOND_MS;
const JUMP_MS = MINUTE_MS;

// `performance.now()` ignores changes to the phone's clock, so this moves when that is changed.
const launchTime = (): Instant => Date.now() - performance.now();

export interface Clock {
  now(): Instant;
  /** Whether the server has told the time since the app started. */
  isChecked(): boolean;
  /** Whether the phone's clock was changed, or the phone slept, since the server told the time. */
  hasJumped(): boolean;
  restore(): Promise<void>;
  /** `serverNow` was read somewhere between `askedAt`, on the device's clock, and now. */
  correct(serverNow: Instant, askedAt: Instant): void;
}

export function createClock(rows: Rows): Clock {
  let offsetMs = 0;
  let isChecked = false;
  let launchedAt = launchTime();
  return {
    now: () => Date.now() + offsetMs,
    isChecked: () => isChecked,
    hasJumped: () => Math.abs(launchTime() - launchedAt) > JUMP_MS,
    async restore() {
      offsetMs = (await rows.read(KEY, z.number())) ?? 0;
    },
    correct(serverNow, askedAt) {
      isChecked = true;
      launchedAt = launchTime();
      const onDevice = serverNow - offsetMs;
      if (onDevice > askedAt - TOLERANCE_MS && onDevice < Date.now() + TOLERANCE_MS) return;
      offsetMs = serverNow - Date.now();
      void rows.write(KEY, offsetMs);
    },
  };
}
