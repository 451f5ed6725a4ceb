// `npm run dev`: everything that Istikan needs, on this machine.
import { program } from 'commander';
import { lanNetwork } from 'lan-network';
import { MINUTE_MS } from '@domain/time';
import { JOB_INTERVAL_MINUTES, runJobs } from '@functions/jobs';
import { migrate } from '@functions/migrations/migrate';
import { seedSamples } from './samples/seed';
import { startBackEnd } from './stack/backEnd';
import { portsFromEnvironment } from './stack/environment';
import { startExpo } from './stack/expo';
import { demand, findMissing } from './stack/prerequisites';
import { supervise, type Supervisor } from './stack/supervisor';

const { fresh, lan } = program
  .name('npm run dev --')
  .description('Runs Istikan against local emulators. ISTIKAN_PORT moves all its ports.')
  .option('--fresh', 'start again from the sample data', false)
  .option('--lan', 'also serve a development build on a phone on this network', false)
  .parse()
  .opts<{ fresh: boolean; lan: boolean }>();

async function develop(supervisor: Supervisor): Promise<never> {
  demand(['node', 'firebase']);
  for (const missing of findMissing(['chromium', 'ffmpeg'])) {
    console.log(`Not installed, and not needed to start: ${missing}`);
  }

  const ports = portsFromEnvironment();
  const network = lan ? await lanNetwork({ noProbe: true, noDhcp: true }) : null;
  if (network) process.env.ISTIKAN_LAN_ADDRESS = network.address;
  console.log('Starting the emulators…');
  const server = await startBackEnd(supervisor, {
    host: lan ? '0.0.0.0' : '127.0.0.1',
    ports,
    data: fresh ? 'reset' : 'kept',
    onCode: ({ to, code }) => console.log(`Code for ${to}: ${code}`),
  });
  await migrate(server);
  const dataId = await seedSamples(server);

  // The emulator never fires a schedule.
  await runJobs(server);
  setInterval(() => void runJobs(server).catch(console.error), JOB_INTERVAL_MINUTES * MINUTE_MS);

  const address = await startExpo(supervisor, { ports, isOnLan: lan, dataId });
  if (network) {
    console.log(`In the phone's development build, open http://${network.address}:${ports.app}`);
  }
  console.log(`Istikan is ready at ${address}`);
  supervisor.onStop(() => console.log('Saving the data and stopping…'));
  return new Promise(() => undefined);
}

supervise(develop, 0);
