// Runs one suite against its own throw-away stack, on the block of ports after development's.
import { once } from 'node:events';
import path from 'node:path';
import express from 'express';
import { BLOCK_SIZE, portsFrom } from '../dev/ports';
import { startBackEnd } from '../dev/stack/backEnd';
import { portsFromEnvironment, QUIET_EXPO } from '../dev/stack/environment';
import { stackDir } from '../dev/stack/folders';
import { demand } from '../dev/stack/prerequisites';
import { supervise } from '../dev/stack/supervisor';
import { parseBenchArgs, runBench } from './bench/runBench';
import { checkIndexes } from './support/checkIndexes';

const JEST = ['jest', '--config', 'test/jest.server.config.js'];
const WITHOUT_BROWSER = {
  server: JEST,
  soak: [process.execPath, '--import', 'tsx', 'test/soak/soak.ts'],
  crashes: [...JEST, '--testMatch', '**/soak/*.test.ts', '--runInBand'],
};

const [suite, ...extraArgs] = process.argv.slice(2);

async function serveWebExport(supervisor, ports) {
  const folder = path.join(stackDir(ports), 'web');
  await supervisor.runToEnd('expo', ['export', '--platform', 'web', '--output-dir', folder], {
    cwd: 'dev',
    env: { ...process.env, ...QUIET_EXPO },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const site = express()
    .use(express.static(folder, { maxAge: '1h' }))
    .get('/join', (_, response) => response.sendFile('index.html', { root: folder }));
  await once(site.listen(ports.app, '127.0.0.1'), 'listening');
}

supervise(async (supervisor) => {
  if (suite === 'unit') {
    demand(['node']);
    return supervisor.runToEnd('jest', ['--config', 'test/jest.unit.config.js', ...extraArgs]);
  }

  const bench = suite === 'bench' && parseBenchArgs(extraArgs);
  const usesBrowser = !(suite in WITHOUT_BROWSER);
  demand(['node', 'firebase', 'ffmpeg', ...(usesBrowser ? ['chromium'] : [])]);
  const ports = portsFrom(portsFromEnvironment().app + BLOCK_SIZE);
  await Promise.all([
    startBackEnd(supervisor, { host: '127.0.0.1', ports, data: 'throw-away' }),
    usesBrowser && serveWebExport(supervisor, ports),
  ]);

  const [command, ...args] = usesBrowser
    ? ['playwright', 'test', '--config', 'test/playwright.config.ts', `--project=${suite}`]
    : WITHOUT_BROWSER[suite];
  process.env.ISTIKAN_STACK_PID = String(process.pid);
  const run = (...more) => supervisor.runToEnd(command, [...args, ...more]);
  await (bench ? runBench(bench, ports, run) : run(...extraArgs));
  // The soak runs in projects of its own.
  if (suite !== 'soak') await checkIndexes(ports, { isWholeSuite: extraArgs.length === 0 });
});
