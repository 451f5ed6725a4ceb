// The processes of the stack that test/run.ts started for this run, and no others.
import { execFileSync } from 'node:child_process';

function descendantsOf(ancestor, all) {
  const children = all.filter(({ parent }) => parent === ancestor);
  return children.flatMap((child) => [child, ...descendantsOf(child.pid, all)]);
}

/** Those whose command holds `word`, each followed by its own children. */
export function stackProcesses(word) {
  const runner = Number(process.env.ISTIKAN_STACK_PID);
  if (!runner) throw new Error('Only `npm run soak:crashes` may end processes, on its own stack.');
  const all = execFileSync('ps', ['-Aww', '-o', 'pid=,ppid=,args='], { encoding: 'utf8' })
    .split('\n')
    .map((line) => line.trim().split(/ +/))
    .map(([pid, parent, ...command]) => ({ pid: Number(pid), parent: Number(parent), command }));
  return descendantsOf(runner, all)
    .filter(({ command }) => command.some((part) => part.includes(word)))
    .flatMap((found) => [found, ...descendantsOf(found.pid, all)]);
}

export function killAll(processes) {
  expect(processes).not.toEqual([]);
  for (const { pid } of processes) {
    try {
      process.kill(pid, 'SIGKILL');
    } catch (error) {
      // A child may have ended with its parent.
      if (error.code !== 'ESRCH') throw error;
    }
  }
}
