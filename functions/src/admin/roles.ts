// Appointing and retiring agents and moderators. A member has one role at a time.
import { FieldValue } from 'firebase-admin/firestore';
import { accountSchema, hasProfile, type Role } from '@domain/account/account';
import type { Agent, CashPoint } from '@domain/agents/agent';
import { paths } from '@domain/paths';
import { DONE, refuse, type Result } from '@domain/result';
import { commitOptimistically, unchangedSince, type Writes } from '../platform/commit';
import { decode, readAll } from '../platform/documents';
import { writeAudit, type AdminContext } from './audit';

interface RoleChange {
  verb: 'appoint' | 'retire';
  role: Exclude<Role, 'member'>;
  details?: object;
  alsoWrite?(writes: Writes): void;
}

function changeRole(
  admin: AdminContext,
  userId: string,
  { verb, role, details, alsoWrite }: RoleChange,
): Promise<Result> {
  const { db } = admin;
  return commitOptimistically(db, async (writes) => {
    const [snapshot] = await readAll(db, paths.account(userId));
    const account = decode(snapshot, accountSchema);
    if (!account || !hasProfile(account)) return refuse('person-not-found');
    if (account.role !== 'member' && account.role !== role) return refuse('not-allowed');
    if (account.role === 'member' && verb === 'retire') return DONE;

    const newRole = verb === 'appoint' ? role : 'member';
    writes.update(snapshot.ref, { role: newRole }, unchangedSince(snapshot));
    writes.update(db.doc(paths.profile(userId)), { isAgent: newRole === 'agent' });
    alsoWrite?.(writes);
    writeAudit(admin, writes, `${verb}-${role}`, { userId, ...details });
    return DONE;
  });
}

/** Repeating it updates the agent's details. */
export function appointAgent(
  admin: AdminContext,
  userId: string,
  details: CashPoint,
): Promise<Result> {
  const { db } = admin;
  return changeRole(admin, userId, {
    verb: 'appoint',
    role: 'agent',
    details,
    alsoWrite(writes) {
      writes.set(db.doc(paths.agent(userId)), { ...details, userId, active: true } satisfies Agent);
      // Adding nothing opens a float without resetting one that exists.
      writes.set(
        db.doc(paths.float(userId)),
        { floatIqd: FieldValue.increment(0) },
        { merge: true },
      );
    },
  });
}

/** The float stays, until it is redeemed. */
export function retireAgent(admin: AdminContext, userId: string): Promise<Result> {
  return changeRole(admin, userId, {
    verb: 'retire',
    role: 'agent',
    alsoWrite: (writes) => writes.update(admin.db.doc(paths.agent(userId)), { active: false }),
  });
}

export function appointModerator(admin: AdminContext, userId: string): Promise<Result> {
  return changeRole(admin, userId, { verb: 'appoint', role: 'moderator' });
}

export function retireModerator(admin: AdminContext, userId: string): Promise<Result> {
  return changeRole(admin, userId, { verb: 'retire', role: 'moderator' });
}
