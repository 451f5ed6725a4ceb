// Whether an author may tag these people, and invite that one.
import type { ParsedInput } from '@domain/api';
import { DONE, refuse, type Result } from '@domain/result';
import { checkReach } from '../people/checkReach';
import { maySeeProfile } from '../people/visibility';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import type { Server } from '../platform/server';

export async function mayName(
  server: Server,
  authorId: string,
  { taggedUserIds, coAuthorId }: ParsedInput<'posts.checkNamed'>,
): Promise<Result> {
  const userIds = taggedUserIds.concat(coAuthorId ?? []);
  const [reaches, seeing] = await Promise.all([
    Promise.all(userIds.map((id) => checkReach(server.db, authorId, id, 'whoCanTag'))),
    Promise.all(taggedUserIds.map((id) => maySeeProfile(server, id, authorId))),
  ]);
  const userId = userIds[reaches.findIndex(({ ok }) => !ok)];
  if (userId) return refuse('cannot-tag', { userId });
  // Or someone would be named on a post that they can neither see nor take their name off.
  return seeing.includes(false) ? refuse('tag-needs-follower') : DONE;
}

export const checkNamed: Handler<'posts.checkNamed'> = {
  rateLimit: perHour(120),
  run: (server, { userId }, named) => mayName(server, userId, named),
};
