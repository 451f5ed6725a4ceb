// Runs the tasks that share a key one after another.
export type TakeTurn = <Value>(key: string, task: () => Promise<Value>) => Promise<Value>;

export function takeTurns(): TakeTurn {
  const lastInLine = new Map<string, Promise<unknown>>();
  return (key, task) => {
    const turn = (lastInLine.get(key) ?? Promise.resolve()).then(task, task).finally(() => {
      if (lastInLine.get(key) === turn) lastInLine.delete(key);
    });
    lastInLine.set(key, turn);
    return turn;
  };
}
