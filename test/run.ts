// Runs one suite, or all that `npm test` covers, against a throw-away stack on the block of ports after development's.
import { once } from 'node:events';
import path from 'node:path';
import { build } from 'esbuild';
import express from 'express';
import { BLOCK_SIZE, portsFrom } from '../dev/ports';
import { startBackEnd } from '../dev/stack/backEnd';
import { portsFromEnvironment, QUIET_EXPO } from '../dev/stack/environment';
import { stackDir } from '../dev/stack/folders';
import { demandFreePorts } from '../dev/stack/freePorts';
import { demand } from '../dev/stack/prerequisites';
import { supervise } from '../dev/stack/supervisor';
import { parseBenchArgs, runBench } from './bench/runBench';
import { planScreenshots } from './screenshots/runScreenshots';
import { checkIndexes } from './support/checkIndexes';
import { emptyFirestore } from './support/emptyFirestore';

// `npm test` has the acceptance checks and a journey through each area. CI runs the rest as well.
const BROWSER_TESTS = {
  all: { filter: ['--grep=@core'], shards: 1 },
  rest: { filter: ['--grep-invert=@core'], shards: 3 },
  e2e: { filter: [], shards: 4 },
};
const SERVER_TESTS = { all: ['test/rules/', 'test/functions/'], rest: ['test/services/'] };
const UNIT = ['--config', 'test/jest.unit.config.js'];
const PLAYWRIGHT = ['playwright', 'test', '--config', 'test/playwright.config.ts'];
const JEST = ['jest', '--config', 'test/jest.server.config.js'];
const WITHOUT_BROWSER = {
  server: JEST,
  soak: [process.execPath, '--import', 'tsx', 'test/soak/soak.ts'],
  crashes: [...JEST, '--testMatch', '**/soak/*.test.ts', '--runInBand'],
};

const [suite, ...extraArgs] = process.argv.slice(2);
// A larger young heap spares Node much of its garbage collection.
if (suite !== 'bench') process.env.NODE_OPTIONS ??= '--max-semi-space-size=64';

// Without Metro's workers and minifier, a first export takes a third of the processor time.
async function exportWeb(supervisor, folder) {
  const isTimed = suite === 'bench';
  const flags = isTimed ? [] : ['--no-minify', '--max-workers', '1'];
  await supervisor.runToEnd(
    'expo',
    ['export', '--platform', 'web', '--output-dir', folder, ...flags],
    {
      cwd: 'dev',
      env: { ...process.env, ...QUIET_EXPO },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  if (isTimed) return;
  const scripts = path.join(folder, '_expo/static/js/web');
  const entryPoints = [path.join(scripts, '*.js')];
  await build({
    entryPoints,
    outdir: scripts,
    allowOverwrite: true,
    minify: true,
    logLevel: 'error',
    tsconfigRaw: {},
  });
}

async function serveWebExport(supervisor, ports) {
  const folder = path.join(stackDir(ports), 'web');
  await exportWeb(supervisor, folder);
  const site = express()
    .use(express.static(folder, { maxAge: '1h' }))
    .get('/join', (_, response) => response.sendFile('index.html', { root: folder }));
  await once(site.listen(ports.app, '127.0.0.1'), 'listening');
}

/** For a suite with arguments of its own, which are checked before anything starts. */
function conductorOf(name) {
  if (name === 'screenshots') return planScreenshots(extraArgs);
  if (name !== 'bench') return undefined;
  const bench = parseBenchArgs(extraArgs);
  return (run, ports) => runBench(bench, ports, run);
}

async function runSuite(supervisor, ports, name, conduct = (run) => run(...extraArgs)) {
  const [command, ...args] = WITHOUT_BROWSER[name] ?? [...PLAYWRIGHT, `--project=${name}`];
  const run = (...more) => supervisor.runToEnd(command, [...args, ...more]);
  await conduct(run, ports);
  // The soak runs in projects of its own.
  if (name !== 'soak') await checkIndexes(ports, { isWholeSuite: extraArgs.length === 0 });
}

async function runBrowserTests(supervisor, ports, { filter, shards }) {
  for (let shard = 1; shard <= shards; shard += 1) {
    await emptyFirestore(ports);
    await runSuite(supervisor, ports, 'e2e', (run) => run(...filter, `--shard=${shard}/${shards}`));
  }
}

supervise(async (supervisor) => {
  if (suite === 'unit') {
    demand(['node']);
    return supervisor.runToEnd('jest', [...UNIT, ...extraArgs]);
  }
  if (['all', 'rest'].includes(suite) && extraArgs.length > 0) {
    throw new Error('Give arguments to one suite: test:unit, test:server or test:e2e.');
  }

  const conduct = conductorOf(suite);
  const usesBrowser = !(suite in WITHOUT_BROWSER);
  demand(['node', 'firebase', 'ffmpeg', ...(usesBrowser ? ['chromium'] : [])]);

  const ports = portsFrom(portsFromEnvironment().app + BLOCK_SIZE);
  await demandFreePorts('127.0.0.1', ports);
  const backEnd = startBackEnd(supervisor, { host: '127.0.0.1', ports, data: 'throw-away' });
  const site = usesBrowser && serveWebExport(supervisor, ports);
  process.env.ISTIKAN_STACK_PID = String(process.pid);
  const folders = SERVER_TESTS[suite];
  await Promise.all([
    site,
    // One worker for each phone platform, or several would compile the same files at once.
    suite === 'all' && supervisor.runToEnd('jest', [...UNIT, '--maxWorkers=2']),
    backEnd.then(() => folders && runSuite(supervisor, ports, 'server', (run) => run(...folders))),
  ]);
  if (suite in BROWSER_TESTS && extraArgs.length === 0)
    await runBrowserTests(supervisor, ports, BROWSER_TESTS[suite]);
  else await runSuite(supervisor, ports, suite, conduct);
});
