// Makes a member an agent, with an empty float. Repeating it updates their details.
import { FieldValue } from 'firebase-admin/firestore';
import type { Agent } from '@domain/agents/agent';
import { paths } from '@domain/paths';
import { DONE, refuse, type Result } from '@domain/result';
import { commitOptimistically } from '../platform/commit';
import { readAll } from '../platform/documents';
import type { Server } from '../platform/server';
import { writeAudit } from './audit';

export function appointAgent(
  server: Server,
  userId: string,
  details: Omit<Agent, 'active'>,
): Promise<Result> {
  const { db } = server;
  return commitOptimistically(db, async (writes) => {
    const [profile] = await readAll(db, paths.profile(userId));
    if (!profile.exists) return refuse('person-not-found');
    writes.update(profile.ref, { isAgent: true });
    writes.update(db.doc(paths.account(userId)), { role: 'agent' });
    writes.set(db.doc(paths.agent(userId)), { ...details, active: true } satisfies Agent);
    // Adding nothing opens a float without resetting one that exists.
    writes.set(db.doc(paths.float(userId)), { floatIqd: FieldValue.increment(0) }, { merge: true });
    writeAudit(server, writes, 'appoint-agent', { userId, ...details });
    return DONE;
  });
}
