// `npm run build`: the release app for Android and iOS, and the release functions.
// It fails if anything from dev/ or test/ is inside either.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { Argument, program } from 'commander';
import { QUIET_EXPO } from '../dev/stack/environment';
import { buildSync } from 'esbuild';
import { checkReleaseSources } from './checkReleaseSources';
import { functionsBundleOptions } from './functionsBundle';

const PLATFORMS = ['android', 'ios'];

function checkSourceMap(
  name: string,
  mapFile: string,
  toProjectPath: (source: string) => string,
): void {
  const { sources } = JSON.parse(readFileSync(mapFile, 'utf8')) as { sources: string[] };
  checkReleaseSources(name, sources.map(toProjectPath));
  console.log(`${name}: ${sources.length} modules, none from dev/ or test/`);
}

function buildFunctions(): void {
  const folder = 'functions/lib';
  buildSync(functionsBundleOptions('functions/src/index.ts', `${folder}/index.js`));
  checkSourceMap('functions', `${folder}/index.js.map`, (source) =>
    path.posix.join(folder, source),
  );
}

function buildApp(): void {
  const flags = [...PLATFORMS.flatMap((platform) => ['--platform', platform]), '--source-maps'];
  // Hermes has no compiler for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') flags.push('--no-bytecode');
  execFileSync('expo', ['export', ...flags], {
    env: { ...process.env, ...QUIET_EXPO },
    stdio: 'inherit',
  });

  for (const platform of PLATFORMS) {
    const folder = `dist/_expo/static/js/${platform}`;
    const map = readdirSync(folder).find((file) => file.endsWith('.map'));
    checkSourceMap(platform, `${folder}/${map}`, (source) => source.replace(/^\//, ''));
  }
}

const [only] = program
  .name('npm run build --')
  .addArgument(new Argument('[part]', 'build only this').choices(['app', 'functions']))
  .parse().args;

if (only !== 'app') buildFunctions();
if (only !== 'functions') buildApp();
