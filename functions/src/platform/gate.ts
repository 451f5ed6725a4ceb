// The one door to every action: parse, authenticate, limit, check standing, then run.
import { z } from 'zod';
import { accountSchema, checkRole, hasProfile, isSuspended } from '@domain/account/account';
import { findSession } from '@domain/account/sessions';
import { ACTION_NAMES, contracts, type ActionName, type ParsedInput } from '@domain/api';
import { paths } from '@domain/paths';
import { DONE, refuse, succeed, type Result } from '@domain/result';
import { validate } from '@domain/validation';
import { readAll, readOne } from './documents';
import type { Caller, Handler, Handlers, RequestContext } from './handler';
import { consumeRateLimit } from './rateLimit';
import type { Server } from './server';

export const requestSchema = z.strictObject({
  action: z.enum(ACTION_NAMES),
  input: z.unknown(),
  build: z.int().positive().default(1),
});

// Or an intruder's device could use up the requests with which the owner stops it.
const LIMITED_BY_DEVICE = /^(account|wallet)\./;

async function authorize(
  server: Server,
  { userId, ...claims }: RequestContext,
  action: ActionName,
  needs: Omit<Handler<ActionName>, 'run'>,
): Promise<Result<Caller>> {
  if (!userId) return refuse('signed-out');
  const deviceId = LIMITED_BY_DEVICE.test(action) && claims.sessionId;
  const subject = `${action}:${deviceId || userId}`;
  const [account, rateLimit] = await Promise.all([
    readOne(server.db, paths.account(userId), accountSchema),
    consumeRateLimit(server, subject, needs.rateLimit),
  ]);
  if (!account) {
    // A wallet is all that a purge leaves.
    const [wallet] = await readAll(server.db, paths.wallet(userId));
    return refuse(wallet.exists ? 'account-deleted' : 'signed-out');
  }
  const session = findSession(account, claims);
  if (!session) {
    // A device that was signed out must not spend the member's requests.
    await consumeRateLimit(server, subject, needs.rateLimit, -1);
    return refuse('session-ended');
  }
  if (!rateLimit.ok) return rateLimit;
  if (!needs.allowsNoProfile && !hasProfile(account)) return refuse('profile-required');
  if (!needs.allowsSuspended && isSuspended(account, server.now())) return refuse('suspended');
  const role = needs.role ? checkRole(account, needs.role) : DONE;
  return role.ok ? succeed({ userId, account, session }) : role;
}

export async function passGate<Name extends ActionName>(
  server: Server,
  handlers: Handlers,
  context: RequestContext,
  { action, input }: { action: Name; input: unknown },
): Promise<Result<unknown>> {
  const parsed = validate<unknown>(contracts[action].input, input) as Result<ParsedInput<Name>>;
  if (!parsed.ok) return parsed;

  const handler: Handlers[Name] = handlers[action];
  if (handler.isPublic) return handler.run(server, context, parsed.value);
  const caller = await authorize(server, context, action, handler);
  return caller.ok
    ? handler.run(server, { ...caller.value, ip: context.ip }, parsed.value)
    : caller;
}
