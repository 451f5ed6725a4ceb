// Who hears of a comment: the piece's owners, whoever it answers, and whoever it mentions.
import { compact, uniq } from 'es-toolkit';
import { splitMentions } from '@domain/chats/mentions';
import { paths } from '@domain/paths';
import { checkReach } from '../people/checkReach';
import { lookUpPeople } from '../people/directory';
import type { Server } from '../platform/server';
import { maySeePiece, type SeenPiece } from './pieces';

const MAX_MENTIONS = 5;
const SETTINGS = { mention: 'whoCanTag', reply: 'whoCanComment' } as const;

export type Notified = Map<string, 'comment' | keyof typeof SETTINGS>;

export async function notifiedOfComment(
  server: Server,
  { piece, ownerIds, snapshot }: SeenPiece,
  { authorId, text, answeredId }: { authorId: string; text: string; answeredId?: string },
): Promise<Notified> {
  const usernames = splitMentions(text)
    .filter((_, position) => position % 2 === 1)
    .map((mention) => mention.slice(1).toLowerCase());
  const mentioned = await lookUpPeople(
    server.db,
    uniq(usernames).slice(0, MAX_MENTIONS).map(paths.username),
  );
  const named = [
    ...compact(mentioned).map(({ id }) => [id, 'mention'] as const),
    ...(answeredId ? [[answeredId, 'reply'] as const] : []),
  ];
  // The item holds the comment's words, so it goes only where they are welcome and may be read.
  const welcoming = await Promise.all(
    named.map(async ([userId, kind]) => {
      const [reach, maySee] = await Promise.all([
        checkReach(server.db, authorId, userId, SETTINGS[kind]),
        maySeePiece(server, userId, piece.kind, snapshot),
      ]);
      return reach.ok && maySee && ([userId, kind] as const);
    }),
  );
  const notified: Notified = new Map(ownerIds.map((id) => [id, 'comment']));
  for (const [userId, kind] of compact(welcoming)) notified.set(userId, kind);
  notified.delete(authorId);
  return notified;
}
