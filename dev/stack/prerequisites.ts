// Names what must be installed first. It installs nothing.
import { spawnSync } from 'node:child_process';
import which from 'which';
import { firebaseEnvironment } from './firebaseCli';

export type Prerequisite = 'node' | 'firebase' | 'chromium' | 'ffmpeg';

// The shell is first because it draws no browser window around each page.
const CHROMIUM_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];

function majorVersion(command: string, flag: string, env = process.env): number | null {
  const { stdout, stderr, status } = spawnSync(command, [flag], { encoding: 'utf8', env });
  const found = status === 0 && /(?:^|version ")(\d+)[."]/m.exec(stdout + stderr);
  return found ? Number(found[1]) : null;
}

function shortfall(name: string, needed: number, found: number | null): string[] {
  if (found !== null && found >= needed) return [];
  return [`${name} ${needed} or newer (${found === null ? 'not found' : `found ${found}`})`];
}

export function findChromium(): string | undefined {
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_NAMES;
  return names.map((name) => which.sync(name, { nothrow: true })).find((path) => path !== null);
}

const CHECKS: Record<Prerequisite, () => string[]> = {
  node() {
    const isRecent = process.versions.node.localeCompare('20.19.4', 'en', { numeric: true }) >= 0;
    return isRecent ? [] : [`Node 20.19.4 or newer (found ${process.versions.node})`];
  },
  firebase() {
    const cli = majorVersion('firebase', '--version', firebaseEnvironment());
    const neededJava = cli !== null && cli > 14 ? 21 : 17;
    return [
      ...shortfall('Firebase CLI', 14, cli),
      ...shortfall('Java', neededJava, majorVersion('java', '-version')),
    ];
  },
  chromium: () => (findChromium() ? [] : ['Chromium, on PATH or at CHROMIUM_PATH']),
  ffmpeg: () => (which.sync('ffmpeg', { nothrow: true }) ? [] : ['ffmpeg']),
};

export function findMissing(prerequisites: Prerequisite[]): string[] {
  return prerequisites.flatMap((name) => CHECKS[name]());
}

export function demand(prerequisites: Prerequisite[]): void {
  const missing = findMissing(prerequisites).map((line) => `  - ${line}`);
  if (missing.length > 0)
    throw new Error(['Install these first (see README.md):', ...missing].join('\n'));
}
