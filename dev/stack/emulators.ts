// Starts the Auth, Firestore and Functions emulators on one block of ports.
import {
  copyFileSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  rmSync,
  watchFile,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { context } from 'esbuild';
import functionsManifest from '../../functions/package.json';
import { functionsBundleOptions } from '../../scripts/functionsBundle';
import { PROJECT_ID, type Ports } from '../ports';
import { firebaseEnvironment } from './firebaseCli';
import { ROOT_DIR, stackDir } from './folders';
import { waitUntil, type Supervisor } from './supervisor';

const DATA_FOLDER = 'data';
const RULES_FILE = 'firestore.rules';
const LINES_KEPT = 30;
const WORTH_SHOWING = /"severity":"(WARNING|ERROR)"|Error|ERROR|downloading|Rules updated/;

export interface EmulatorOptions {
  host: string;
  ports: Ports;
  /** Unless it is throw-away, as for tests, data is saved on stopping and edits are followed. */
  data: 'kept' | 'reset' | 'throw-away';
}

// The CLI reads ports only from its config, and refuses paths outside that file's folder.
function writeProject(folder: string, { host, ports }: EmulatorOptions): void {
  const listeners = (['auth', 'functions', 'hub', 'logging', 'eventarc', 'tasks'] as const).map(
    (name) => [name, { host, port: ports[name] }] as const,
  );
  const config = {
    firestore: { rules: RULES_FILE },
    functions: { source: 'functions', runtime: 'nodejs22' },
    emulators: {
      ...Object.fromEntries(listeners),
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  mkdirSync(path.join(folder, 'functions'), { recursive: true });
  writeFileSync(path.join(folder, 'firebase.json'), JSON.stringify(config));
  writeFileSync(
    path.join(folder, 'functions/package.json'),
    JSON.stringify({ ...functionsManifest, name: undefined }),
  );
}

async function copySources(
  supervisor: Supervisor,
  folder: string,
  isWatched: boolean,
): Promise<void> {
  const rules = path.join(ROOT_DIR, RULES_FILE);
  const copyRules = (): void => copyFileSync(rules, path.join(folder, RULES_FILE));
  const outfile = path.join(folder, 'functions', functionsManifest.main);
  const bundler = await context(functionsBundleOptions('dev/functions.ts', outfile));
  supervisor.onStop(() => bundler.dispose());
  copyRules();
  await bundler.rebuild();
  if (!isWatched) return;
  watchFile(rules, { interval: 500 }, copyRules);
  await bundler.watch();
}

const dataDir = (ports: Ports): string => path.join(stackDir(ports), DATA_FOLDER);

export const hasSavedData = (ports: Ports): boolean => existsSync(dataDir(ports));

function dataFlags({ ports, data }: EmulatorOptions): string[] {
  if (data === 'throw-away') return [];
  if (data === 'reset') rmSync(dataDir(ports), { recursive: true, force: true });
  return [
    '--export-on-exit',
    DATA_FOLDER,
    ...(hasSavedData(ports) ? ['--import', DATA_FOLDER] : []),
  ];
}

export async function startEmulators(
  supervisor: Supervisor,
  options: EmulatorOptions,
): Promise<void> {
  const { ports, data } = options;
  const folder = stackDir(ports);
  writeProject(folder, options);
  await copySources(supervisor, folder, data !== 'throw-away');

  const args = ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID];
  // The CLI finds its hub through a file in the temporary folder, named after the project alone.
  const ownTemporaryDir = mkdtempSync(path.join(tmpdir(), 'istikan-'));
  supervisor.onStop(() => rmSync(ownTemporaryDir, { recursive: true, force: true }));
  const env = {
    ...firebaseEnvironment(),
    TMPDIR: ownTemporaryDir,
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    // Each request that is served at the same time takes a process of its own.
    FUNCTIONS_EMULATOR_PARALLEL: '6',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  };

  let recent: string[] = [];
  let isReady = false;
  const cli = supervisor.keepRunning(
    'firebase',
    [...args, ...dataFlags(options)],
    { cwd: folder, env, stdio: ['ignore', 'pipe', 'pipe'] },
    () => ['The Firebase emulators stopped:', ...recent].join('\n'),
  );
  for (const input of [cli.stdout, cli.stderr].filter((stream) => stream !== null)) {
    createInterface({ input }).on('line', (line) => {
      recent = [...recent, line].slice(-LINES_KEPT);
      isReady ||= line.includes('All emulators ready');
      if (WORTH_SHOWING.test(line)) console.log(line);
    });
  }
  // No deadline: on its first run the CLI downloads the Firestore emulator.
  await waitUntil(() => isReady);
}
