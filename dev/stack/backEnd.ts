// Starts everything behind the app: the emulators, the dev server, the mail sink and the bucket.
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { CALLABLE_NAMES } from '@domain/api';
import { createServer, type Server } from '@functions/platform/server';
import type { SentCode } from '../devServerState';
import { callableUrl, type Ports } from '../ports';
import { startDevServer } from '../server/devServer';
import { devAdapters } from '../server/devAdapters';
import { startDiskBucket } from '../server/diskBucket';
import { startEmulators, type EmulatorOptions } from './emulators';
import { emulatorEnvironment } from './environment';
import { stackDir } from './folders';
import type { Supervisor } from './supervisor';

// Each callable starts its own process at its first request, which takes seconds.
async function warmUp(ports: Ports, callable: string): Promise<void> {
  const reply = await fetch(callableUrl(ports, callable), {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ data: {} }),
  });
  if (!reply.ok) throw new Error(`The function ${callable} did not load: ${await reply.text()}`);
}

export async function startBackEnd(
  supervisor: Supervisor,
  options: EmulatorOptions & { onCode?(sent: SentCode): void },
): Promise<Server> {
  const { ports } = options;
  Object.assign(process.env, emulatorEnvironment(ports));
  await startEmulators(supervisor, options);

  const mediaDir = path.join(stackDir(ports), 'media');
  if (options.data !== 'kept') await rm(mediaDir, { recursive: true, force: true });
  supervisor.onStop(await startDiskBucket(mediaDir, options.host, ports.media));

  const server = createServer(devAdapters(ports));
  supervisor.onStop(await startDevServer(server, options));
  await Promise.all(CALLABLE_NAMES.map((callable) => warmUp(ports, callable)));
  return server;
}
