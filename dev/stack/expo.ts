// Starts Expo's development server and builds the web bundle once, so the first visit is quick.
import path from 'node:path';
import type { Ports } from '../ports';
import { QUIET_EXPO } from './environment';
import { ROOT_DIR } from './folders';
import { waitUntil, type Supervisor } from './supervisor';

interface Options {
  ports: Ports;
  isOnLan: boolean;
  dataId: string;
}

async function warmUp(address: string): Promise<void> {
  const page = await (await fetch(address)).text();
  const script = /<script src="([^"]+)"/.exec(page)?.[1]?.replaceAll('&amp;', '&');
  const bundle = script ? await fetch(new URL(script, address)) : null;
  if (!bundle?.ok) throw new Error('The app could not be bundled. Expo says why above.');
  await bundle.arrayBuffer();
}

/** Resolves to the address to open. */
export async function startExpo(
  supervisor: Supervisor,
  { ports, isOnLan, dataId }: Options,
): Promise<string> {
  const preload = ['--require', path.join(__dirname, 'noRouteProbe.cjs')];
  const flags = ['--dev-client', '--port', String(ports.app), isOnLan ? '--lan' : '--localhost'];
  supervisor.keepRunning(
    process.execPath,
    [...preload, require.resolve('expo/bin/cli'), 'start', 'dev', ...flags],
    // Under CI=true Expo would stop watching for edits.
    {
      cwd: ROOT_DIR,
      env: { ...process.env, ...QUIET_EXPO, CI: 'false', EXPO_PUBLIC_DATA_ID: dataId },
    },
    () => 'Expo stopped.',
  );

  const address = `http://localhost:${ports.app}`;
  await waitUntil(() =>
    fetch(`${address}/status`).then(
      ({ ok }) => ok,
      () => false,
    ),
  );
  await warmUp(address);
  return address;
}
