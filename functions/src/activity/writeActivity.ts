// Adds to a member's Activity list, in the commit of the thing that happened.
import type { Firestore } from 'firebase-admin/firestore';
import { activitySchema, type Activity } from '@domain/activity/activity';
import { paths } from '@domain/paths';
import type { Writes } from '../platform/commit';

export function writeActivity(
  db: Firestore,
  writes: Writes,
  userId: string,
  activity: Activity,
): void {
  writes.set(db.doc(paths.activity(userId, activity.id)), activitySchema.encode(activity));
}
