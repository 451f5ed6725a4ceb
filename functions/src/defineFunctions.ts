// The deployed functions: the callables, the triggers and the schedules. Both entries export these.
import { once } from 'es-toolkit';
import { onInit } from 'firebase-functions/core';
import { onCall, type CallableRequest } from 'firebase-functions/https';
import type { GlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';
import { z } from 'zod';
import { claimsOf } from '@domain/account/sessions';
import {
  CALLABLE_NAMES,
  callableOf,
  REGION,
  type ActionReply,
  type CallableName,
} from '@domain/api';
import { DONE, refuse, type Result } from '@domain/result';
import { handlers } from './handlers';
import { JOB_INTERVAL_MINUTES, runJobs } from './jobs';
import { reconcileDaily } from './ledger/reconcileDaily';
import { passGate, requestSchema } from './platform/gate';
import type { RequestContext } from './platform/handler';
import { createBuildCheck } from './platform/minimumBuild';
import { screenRequests } from './platform/screenRequests';
import type { Server } from './platform/server';
import { defineTriggers } from './triggers';

const EXTRA_RESOURCES: Partial<Record<CallableName, GlobalOptions>> = {
  // It cleans photos and voice messages itself.
  media: { memory: '2GiB', cpu: 2, concurrency: 16 },
};

const buildSchema = z.object({ build: requestSchema.shape.build });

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

  const getBuildCheck = once(() => createBuildCheck(getServer()));

  async function run(
    callable: CallableName,
    incoming: CallableRequest<unknown>,
  ): Promise<Result<unknown>> {
    // The build comes first, since an old one may ask for an action that has gone.
    const build = buildSchema.safeParse(incoming.data).data?.build;
    const supported = build ? await getBuildCheck()(build) : DONE;
    if (!supported.ok) return supported;
    const request = requestSchema.safeParse(incoming.data).data;
    return request && callableOf(request.action) === callable
      ? passGate(getServer(), handlers, requestContextOf(incoming), request)
      : refuse('invalid-request');
  }

  async function answer(
    callable: CallableName,
    incoming: CallableRequest<unknown>,
  ): Promise<ActionReply> {
    return { result: await run(callable, incoming), serverNow: getServer().now() };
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
    ...defineTriggers(getServer, options),
    sweep: onSchedule({ ...options, schedule, timeoutSeconds: 280 }, () => runJobs(getServer())),
    reconcile: onSchedule(
      { ...options, schedule: 'every day 03:00', timeZone: 'Asia/Baghdad', timeoutSeconds: 1800 },
      () => reconcileDaily(getServer()),
    ),
  };
}
