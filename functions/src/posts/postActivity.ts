// The Activity items of a post. Each has a fixed id, so that it can be taken back.
import type { Firestore } from 'firebase-admin/firestore';
import type { PostActivityKind } from '@domain/activity/activity';
import { paths } from '@domain/paths';
import { writeActivity } from '../activity/writeActivity';
import type { Writes } from '../platform/commit';
import type { Server } from '../platform/server';

interface PostActivity {
  kind: PostActivityKind;
  postId: string;
}

const idOf = ({ kind, postId }: PostActivity): string => `${kind}_${postId}`;

export function tell(
  { db, now }: Server,
  writes: Writes,
  userId: string,
  activity: PostActivity & { actorId: string },
): void {
  writeActivity(db, writes, userId, { ...activity, id: idOf(activity), createdAt: now() });
}

export function takeBack(
  db: Firestore,
  writes: Writes,
  userId: string,
  activity: PostActivity,
): void {
  writes.delete(db.doc(paths.activity(userId, idOf(activity))));
}
