// Puts the timers of the app and of Firebase's client on a phone's own clock, and fires them only
// while the phone would. The test, the server and the network keep real time.
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { minBy } from 'es-toolkit';
import { eventually } from './eventually';

const APP_SOURCE = path.join(__dirname, '../../src');
const TICK_MS = 4;
// So that a busy machine's slowness is not counted against the app.
const SLOW_MOTION = 1 / 30;
const REPLY_WAIT_MS = 60;

// These set the timers that give up on an answer.
const AWAITS_THE_SERVER = /core\/(connection|database)\.ts$/;

function callingFiles() {
  const { prepareStackTrace } = Error;
  Error.prepareStackTrace = (_, frames) => frames.map((frame) => frame.getFileName() ?? '');
  const files = new Error().stack;
  Error.prepareStackTrace = prepareStackTrace;
  return files;
}

function isPhone(files) {
  const caller = files.find(
    (file) => file !== __filename && /\.[cm]?[jt]s$/.test(file) && !file.includes('es-toolkit'),
  );
  return caller?.startsWith(APP_SOURCE) || /@firebase\/\w+\/dist/.test(caller);
}

export function installPhoneTimers(areRunning) {
  const { setTimeout: setReal, clearTimeout: clearReal } = globalThis;
  const timers = new Set();
  let [now, rate, stopsAt] = [0, 1, Infinity];
  const next = () => minBy([...timers], ({ at }) => at);

  globalThis.setTimeout = (task, delayMs = 0, ...args) => {
    const files = callingFiles();
    if (!isPhone(files)) return setReal(task, delayMs, ...args);
    const afterScope = files[files.findIndex((file) => file.endsWith('core/scope.ts')) + 1];
    const timer = {
      at: now + delayMs,
      isTimeout: AWAITS_THE_SERVER.test(afterScope),
      fire: () => task(...args),
    };
    timers.add(timer);
    return timer;
  };
  globalThis.clearTimeout = (timer) => timers.delete(timer) || clearReal(timer);

  setInterval(() => {
    now = Math.min(now + TICK_MS * rate, stopsAt);
    const due = [...timers].filter(({ at }) => at <= now).sort((one, other) => one.at - other.at);
    for (const timer of due) if (areRunning() && timers.delete(timer)) timer.fire();
  }, TICK_MS).unref();

  return {
    /** How many would have fired by now, had the phone not paused them. */
    overdueCount: () => [...timers].filter(({ at }) => at <= now).length,
    clear: () => timers.clear(),
    /** The phone's clock stops `limitMs` after `cause` begins, so a later result never comes. */
    async within(limitMs, cause, assertion) {
      [rate, stopsAt] = [SLOW_MOTION, now + limitMs];
      try {
        await cause();
        await eventually(assertion);
      } finally {
        [rate, stopsAt] = [1, Infinity];
      }
    },
    /** Skips from each timer to the next, but not while an answer is awaited: it would seem lost. */
    async pass(durationMs) {
      for (const end = now + durationMs; now < end; await sleep(REPLY_WAIT_MS)) {
        if (!areRunning()) now = end;
        else if (![...timers].some(({ isTimeout }) => isTimeout))
          now = Math.min(end, Math.max(now, next()?.at ?? end));
      }
    },
  };
}
