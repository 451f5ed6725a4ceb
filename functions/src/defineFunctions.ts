// The deployed functions: the callables, the triggers and the schedules. Both entries export these.
import { memoize } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { onInit } from 'firebase-functions/core';
import { onCall, type CallableRequest, type HttpsFunction } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { z } from 'zod';
import { claimsOf } from '@domain/account/sessions';
import { CALLABLE_NAMES, callableOf, type ActionReply, type CallableName } from '@domain/api';
import { DONE, refuse, type Result } from '@domain/result';
import { planDeployment, type DeploymentOf, type Entry } from './deployment';
import { handlers } from './handlers';
import { JOB_INTERVAL_MINUTES, runJobs } from './jobs';
import { reconcileDaily } from './ledger/reconcileDaily';
import { passGate, requestSchema } from './platform/gate';
import type { RequestContext } from './platform/handler';
import { createBuildCheck } from './platform/minimumBuild';
import { networkOf } from './platform/rateLimit';
import { screenRequests } from './platform/screenRequests';
import { defineTriggers } from './triggers';

const buildSchema = z.object({ build: requestSchema.shape.build });

function requestContextOf({ auth, rawRequest }: CallableRequest<unknown>): RequestContext {
  // A client can forge the start of this header. Google's front end appends the true address.
  const forwardedFor = rawRequest.header('x-forwarded-for')?.split(',').at(-1)?.trim();
  return {
    userId: auth?.uid ?? null,
    ...claimsOf(auth?.token),
    ip: networkOf(forwardedFor ?? 'direct'),
  };
}

function defineCallable(name: CallableName, deploymentOf: DeploymentOf): HttpsFunction {
  const { options, getServer } = deploymentOf(name);
  const getBuildCheck = memoize(() => createBuildCheck(getServer()));

  async function run(incoming: CallableRequest<unknown>): Promise<Result<unknown>> {
    // The build comes first, since an old one may ask for an action that has gone.
    const build = buildSchema.safeParse(incoming.data).data?.build;
    const supported = build ? await getBuildCheck()(build) : DONE;
    if (!supported.ok) return supported;
    const request = requestSchema.safeParse(incoming.data).data;
    return request && callableOf(request.action) === name
      ? passGate(getServer(), handlers, requestContextOf(incoming), request)
      : refuse('invalid-request');
  }

  async function answer(incoming: CallableRequest<unknown>): Promise<ActionReply> {
    return { result: await run(incoming), serverNow: getServer().now() };
  }

  return screenRequests(onCall(options, answer));
}

export function defineFunctions(entry: Entry): Record<string, unknown> {
  // Before a trigger's event is decoded, so that its document belongs to the same app.
  onInit(() => initializeApp());
  const deploymentOf = planDeployment(entry);
  const [sweep, reconcile] = [deploymentOf('sweep'), deploymentOf('reconcile')];
  return {
    ...Object.fromEntries(CALLABLE_NAMES.map((name) => [name, defineCallable(name, deploymentOf)])),
    ...defineTriggers(deploymentOf),
    sweep: onSchedule({ ...sweep.options, schedule: `every ${JOB_INTERVAL_MINUTES} minutes` }, () =>
      runJobs(sweep.getServer()),
    ),
    reconcile: onSchedule(
      { ...reconcile.options, schedule: 'every day 03:00', timeZone: 'Asia/Baghdad' },
      () => reconcileDaily(reconcile.getServer()),
    ),
  };
}
