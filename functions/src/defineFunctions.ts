// The deployed functions: a callable for each area, and the schedules. Both entries export these.
import { once } from 'es-toolkit';
import { onInit } from 'firebase-functions/core';
import { onCall, type CallableRequest } from 'firebase-functions/https';
import type { GlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';
import { claimsOf } from '@domain/account/sessions';
import { CALLABLE_NAMES, callableOf, REGION, type ActionReply } from '@domain/api';
import { refuse } from '@domain/result';
import { handlers } from './handlers';
import { JOB_INTERVAL_MINUTES, runJobs } from './jobs';
import { reconcileDaily } from './ledger/reconcile';
import { FINISH_RESOURCES } from './media/finishUpload';
import { passGate, requestSchema } from './platform/gate';
import type { RequestContext } from './platform/handler';
import { screenRequests } from './platform/screenRequests';
import type { Server } from './platform/server';
import { PUBLISH_RESOURCES } from './reels/publishReel';

const EXTRA_RESOURCES: Record<string, GlobalOptions> = {
  finishUpload: FINISH_RESOURCES,
  flattenStatus: PUBLISH_RESOURCES,
  publishReel: PUBLISH_RESOURCES,
};

function requestContextOf({ auth, rawRequest }: CallableRequest<unknown>): RequestContext {
  // A client can forge the start of this header. Google's front end appends the true address.
  const forwardedFor = rawRequest.header('x-forwarded-for')?.split(',').at(-1)?.trim();
  return {
    userId: auth?.uid ?? null,
    ...claimsOf(auth?.token),
    ip: forwardedFor ?? 'direct',
  };
}

export function defineFunctions(
  buildServer: () => Server,
  secrets: GlobalOptions['secrets'] = [],
): Record<string, unknown> {
  const getServer = once(buildServer);
  // Secrets cannot be read while the CLI lists the functions, only once an instance starts.
  onInit(getServer);
  const options = { region: REGION, memory: '512MiB', secrets } satisfies GlobalOptions;

  async function answer(
    callable: string,
    incoming: CallableRequest<unknown>,
  ): Promise<ActionReply> {
    const server = getServer();
    const request = requestSchema.safeParse(incoming.data).data;
    const result =
      request && callableOf(request.action) === callable
        ? await passGate(server, handlers, requestContextOf(incoming), request)
        : refuse('invalid-request');
    return { result, serverNow: server.now() };
  }

  const callables = CALLABLE_NAMES.map((name) => {
    const callable = onCall({ ...options, ...EXTRA_RESOURCES[name] }, (incoming) =>
      answer(name, incoming),
    );
    return [name, screenRequests(callable)] as const;
  });
  const schedule = `every ${JOB_INTERVAL_MINUTES} minutes`;
  return {
    ...Object.fromEntries(callables),
    sweep: onSchedule({ ...options, schedule, timeoutSeconds: 280 }, () => runJobs(getServer())),
    reconcile: onSchedule(
      { ...options, schedule: 'every day 03:00', timeZone: 'Asia/Baghdad', timeoutSeconds: 1800 },
      () => reconcileDaily(getServer()),
    ),
  };
}
