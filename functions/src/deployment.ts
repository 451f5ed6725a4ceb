// What an entry hands in. The functions that open members' files run apart, with no pepper and no
// right to sign anyone in, in case a crafted file takes over ffmpeg or sharp.
import { memoize } from 'es-toolkit';
import type { GlobalOptions } from 'firebase-functions/options';
import { REGION } from '@domain/api';
import { DEFAULT_TIERS } from '@domain/wallet/tiers';
import type { Adapters, Server } from './platform/server';
import { RESOURCES, type FunctionName } from './resources';

const OPEN_FILES: FunctionName[] = ['media', 'encode'];

interface Identity extends Pick<GlobalOptions, 'secrets' | 'serviceAccount'> {
  buildServer(): Server;
}

export type Entry = Record<'main' | 'files', Identity>;

export function onlyStorage(bucket: Adapters['bucket']): Adapters {
  return { bucket, pepper: '', tiers: DEFAULT_TIERS, issueIceServers: null, mail: null, sms: null };
}

export type DeploymentOf = (name: FunctionName) => { options: GlobalOptions; getServer(): Server };

export function planDeployment({ main, files }: Entry): DeploymentOf {
  return (name) => {
    const { buildServer, ...identity } = OPEN_FILES.includes(name) ? files : main;
    return {
      options: { region: REGION, ...RESOURCES[name], ...identity },
      // Secrets cannot be read while the CLI lists the functions, only once an instance runs.
      getServer: memoize(buildServer),
    };
  };
}
