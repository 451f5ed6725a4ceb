// What an entry hands in. The functions that open members' files run apart, with no pepper and no
// right to sign anyone in, in case a crafted file takes over ffmpeg or sharp.
import { memoize } from 'es-toolkit';
import type { GlobalOptions } from 'firebase-functions/options';
import { REGION } from '@domain/api';
import { createServer, type Adapters, type Server } from './platform/server';
import { RESOURCES, type FunctionName } from './resources';

const OPEN_FILES: FunctionName[] = ['media', 'encode'];
const NO_ADAPTERS = { pepper: '', issueIceServers: null, mail: null, sms: null };

type Identity = Pick<GlobalOptions, 'secrets' | 'serviceAccount'>;

export interface Entry {
  main: Identity & { getAdapters(): Adapters };
  files: Identity & { getAdapters(): Pick<Adapters, 'bucket'> };
}

export type DeploymentOf = (name: FunctionName) => { options: GlobalOptions; getServer(): Server };

export function planDeployment({ main, files }: Entry): DeploymentOf {
  return (name) => {
    const { getAdapters, ...identity } = OPEN_FILES.includes(name) ? files : main;
    return {
      options: { region: REGION, ...RESOURCES[name], ...identity },
      // Secrets cannot be read while the CLI lists the functions, only once an instance runs.
      getServer: memoize(() => createServer({ ...NO_ADAPTERS, ...getAdapters() })),
    };
  };
}
