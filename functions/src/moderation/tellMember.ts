// Tells a member in their Activity what moderators decided.
import type { Activity } from '@domain/activity/activity';
import { paths } from '@domain/paths';
import { writeActivity } from '../activity/writeActivity';
import type { Writes } from '../platform/commit';
import { readAll } from '../platform/documents';
import type { Server } from '../platform/server';

/** The item's actor is the member. They are told once, and not after their account has gone. */
export async function tellMember(
  { db }: Server,
  writes: Writes,
  activity: Activity,
): Promise<void> {
  const { id, actorId: userId } = activity;
  const [account, earlier] = await readAll(db, paths.account(userId), paths.activity(userId, id));
  if (account.exists && !earlier.exists) writeActivity(db, writes, userId, activity);
}
