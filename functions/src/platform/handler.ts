// What an action's handler declares, and what it is given.
import type { Account, Role } from '@domain/account/account';
import type { SessionClaims, SessionRef } from '@domain/account/sessions';
import type { ActionName, ActionOutput, ParsedInput } from '@domain/api';
import type { Result } from '@domain/result';
import type { RateLimit } from './rateLimit';
import type { Server } from './server';

export interface RequestContext extends SessionClaims {
  ip: string;
  userId: string | null;
}

export interface Caller {
  userId: string;
  account: Account;
  session: SessionRef;
}

type Run<Name extends ActionName, Who> = (
  server: Server,
  who: Who,
  input: ParsedInput<Name>,
) => Promise<Result<ActionOutput<Name>>>;

/** Open to anyone, so it keeps its own limits. */
export interface PublicHandler<Name extends ActionName> {
  isPublic: true;
  run: Run<Name, RequestContext>;
}

/** By default: signed in, with a profile, and not suspended. */
export interface Handler<Name extends ActionName> {
  isPublic?: false;
  rateLimit: RateLimit;
  role?: Role;
  allowsSuspended?: true;
  allowsNoProfile?: true;
  run: Run<Name, Caller & { ip: string }>;
}

export type Handlers<Names extends ActionName = ActionName> = {
  [Name in Names]: Handler<Name> | PublicHandler<Name>;
};
