// `npm run dev`: everything that Istikan needs, on this machine.
import { randomUUID } from 'node:crypto';
import { program } from 'commander';
import { lanNetwork } from 'lan-network';
import { MINUTE_MS } from '@domain/time';
import { JOB_INTERVAL_MINUTES, runJobs } from '@functions/jobs';
import { migrate } from '@functions/migrations/migrate';
import { seedSamples } from './samples/seed';
import { startBackEnd } from './stack/backEnd';
import { hasSavedData, type EmulatorOptions } from './stack/emulators';
import { portsFromEnvironment } from './stack/environment';
import { startExpo } from './stack/expo';
import { demandFreePorts } from './stack/freePorts';
import { demand, findMissing } from './stack/prerequisites';
import { supervise, type Supervisor } from './stack/supervisor';

const { fresh, lan } = program
  .name('npm run dev --')
  .description('Runs Istikan against local emulators. ISTIKAN_PORT moves all its ports.')
  .option('--fresh', 'start again from the sample data', false)
  .option('--lan', 'also serve a development build on a phone on this network', false)
  .parse()
  .opts<{ fresh: boolean; lan: boolean }>();

/** Resolves to the id of its data. */
async function startSampleBackEnd(
  supervisor: Supervisor,
  options: EmulatorOptions,
  newDataId: string,
): Promise<string> {
  const server = await startBackEnd(supervisor, {
    ...options,
    onCode: ({ to, code }) => console.log(`Code for ${to}: ${code}`),
  });
  await migrate(server);
  const dataId = await seedSamples(server, newDataId);

  // The emulator never fires a schedule.
  await runJobs(server);
  setInterval(() => void runJobs(server).catch(console.error), JOB_INTERVAL_MINUTES * MINUTE_MS);
  return dataId;
}

async function develop(supervisor: Supervisor): Promise<never> {
  demand(['node', 'firebase']);
  for (const missing of findMissing(['chromium', 'ffmpeg'])) {
    console.log(`Not installed, and not needed to start: ${missing}`);
  }

  const ports = portsFromEnvironment();
  const network = lan ? await lanNetwork({ noProbe: true, noDhcp: true }) : null;
  if (network) process.env.ISTIKAN_LAN_ADDRESS = network.address;
  console.log('Starting the emulators…');
  const host = lan ? '0.0.0.0' : '127.0.0.1';
  await demandFreePorts(host, ports);
  const newDataId = randomUUID();
  const isNew = fresh || !hasSavedData(ports);
  const dataId = startSampleBackEnd(
    supervisor,
    { host, ports, data: fresh ? 'reset' : 'kept' },
    newDataId,
  );
  // A first start has the most to bundle and to seed, so the two go side by side.
  const [address] = await Promise.all([
    startExpo(supervisor, { ports, isOnLan: lan, dataId: isNew ? newDataId : await dataId }),
    dataId,
  ]);
  if (network) {
    console.log(`In the phone's development build, open http://${network.address}:${ports.app}`);
  }
  console.log(`Istikan is ready at ${address}`);
  supervisor.onStop(() => console.log('Saving the data and stopping…'));
  return new Promise(() => undefined);
}

supervise(develop, 0);
