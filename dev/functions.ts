// Development entry of the functions: the same handlers, with stand-ins for SMS and mail.
import { mapValues } from 'es-toolkit';
import type { CloudEvent, CloudFunction } from 'firebase-functions/v2';
import { defineFunctions } from '@functions/defineFunctions';
import { onlyStorage } from '@functions/deployment';
import { createServer, type Adapters } from '@functions/platform/server';
import { devAdapters } from './server/devAdapters';
import { portsFromEnvironment } from './stack/environment';

// The emulator starts a process for each event that finds the others busy, where a deployed
// instance takes many at once. So a trigger answers first, and works afterwards.
function withoutWaiting(deployed: unknown): unknown {
  const trigger = deployed as CloudFunction<CloudEvent<unknown>>;
  if (!trigger.__endpoint.eventTrigger) return deployed;
  return new Proxy(trigger, {
    apply: (run, _this, [event]) => void Promise.resolve(run(event)).catch(console.error),
  });
}

const getAdapters = (): Adapters => devAdapters(portsFromEnvironment());

module.exports = mapValues(
  defineFunctions({
    main: { buildServer: () => createServer(getAdapters()) },
    files: { buildServer: () => createServer(onlyStorage(getAdapters().bucket)) },
  }),
  withoutWaiting,
);
