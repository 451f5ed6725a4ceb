// Runs a command-line program that starts other things, and stops them all however it ends.
import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as wait } from 'node:timers/promises';

const STOP_WITHIN_MS = 45_000;
const POLL_MS = 200;

export interface Supervisor {
  /** Clean-ups run last to first. */
  onStop(cleanUp: () => unknown): void;
  /** Starts a server. If it exits by itself, everything stops with the words of `whyItDied`. */
  keepRunning(
    command: string,
    args: string[],
    options: SpawnOptions,
    whyItDied: () => string,
  ): ChildProcess;
  /** Rejects unless the command succeeds. */
  runToEnd(command: string, args: string[], options?: SpawnOptions): Promise<void>;
}

// Signals the whole group, so that a child's own children go too.
function signalGroup({ pid }: ChildProcess, signal: NodeJS.Signals): void {
  try {
    if (pid) process.kill(-pid, signal);
  } catch {
    // It has already gone.
  }
}

async function end(child: ChildProcess): Promise<void> {
  if (child.pid && child.exitCode === null && child.signalCode === null) {
    child.kill('SIGINT');
    await Promise.race([once(child, 'exit'), wait(STOP_WITHIN_MS)]);
  }
  signalGroup(child, 'SIGKILL');
}

export async function waitUntil(isDone: () => boolean | Promise<boolean>): Promise<void> {
  while (!(await isDone())) await wait(POLL_MS);
}

/** `interruptedCode` is the exit code after Ctrl-C: 0 for a server, 1 for unfinished work. */
export function supervise(
  main: (supervisor: Supervisor) => Promise<unknown>,
  interruptedCode = 1,
): void {
  const cleanUps: (() => unknown)[] = [];
  let isStopping = false;

  async function stop(exitCode: number, error?: unknown): Promise<void> {
    if (isStopping) return;
    isStopping = true;
    if (error) console.error(error instanceof Error ? error.message : error);
    for (let cleanUp = cleanUps.pop(); cleanUp; cleanUp = cleanUps.pop()) {
      await Promise.resolve().then(cleanUp).catch(console.error);
    }
    process.exit(exitCode);
  }

  // In its own group, a child hears of Ctrl-C once, from us, and has time to save its data.
  function start(command: string, args: string[], options?: SpawnOptions): ChildProcess {
    if (isStopping) throw new Error('Already stopping');
    const child = spawn(command, args, {
      stdio: ['ignore', 'inherit', 'inherit'],
      ...options,
      detached: true,
    });
    cleanUps.push(() => end(child));
    return child;
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void stop(interruptedCode));
  }
  process.on('uncaughtException', (error) => void stop(1, error.stack));

  main({
    onStop: (cleanUp) => cleanUps.push(cleanUp),
    keepRunning: (command, args, options, whyItDied) =>
      start(command, args, options).on('exit', () => void stop(1, whyItDied())),
    async runToEnd(command, args, options) {
      const [exitCode] = (await once(start(command, args, options), 'exit')) as [number | null];
      if (exitCode !== 0) throw new Error(`Failed: ${[command, ...args].join(' ')}`);
    },
  }).then(
    () => stop(0),
    (error: unknown) => stop(1, error),
  );
}
