// The lifetime of one member's services. Closing it stops every listener, timer and loop.
export interface Scope {
  isClosed(): boolean;
  /** Returns a function that runs the clean-up early. */
  onClose(cleanUp: () => void): () => void;
  /** Returns a function that cancels the timer. */
  after(delayMs: number, task: () => void): () => void;
  /** Never resolves once the scope has closed, which ends the loop that waits on it. */
  sleep(delayMs: number): Promise<void>;
  /** Starts work that nobody waits for, and reports it if it throws. */
  run(work: Promise<unknown>): void;
  close(): void;
}

export function createScope(reportError: (error: unknown) => void): Scope {
  const cleanUps = new Set<() => void>();
  let isClosed = false;

  function onClose(cleanUp: () => void): () => void {
    const runOnce = (): void => {
      if (cleanUps.delete(runOnce)) cleanUp();
    };
    cleanUps.add(runOnce);
    if (isClosed) runOnce();
    return runOnce;
  }

  function after(delayMs: number, task: () => void): () => void {
    const timer = setTimeout(() => {
      cancel();
      task();
    }, delayMs);
    const cancel = onClose(() => clearTimeout(timer));
    return cancel;
  }

  return {
    isClosed: () => isClosed,
    onClose,
    after,
    sleep: (delayMs) => new Promise((resolve) => after(delayMs, resolve)),
    run(work) {
      work.catch((error: unknown) => {
        if (!isClosed) reportError(error);
      });
    },
    close() {
      isClosed = true;
      for (const cleanUp of [...cleanUps]) cleanUp();
    },
  };
}
