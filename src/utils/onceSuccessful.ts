// Runs a task for its first caller and shares the result. After a failure, the next caller tries again.
export function onceSuccessful(task: () => Promise<void>): () => Promise<void> {
  let running: Promise<void> | undefined;
  return () =>
    (running ??= task().catch((error: unknown) => {
      running = undefined;
      throw error;
    }));
}
