// A fourth member, on the server's side, who talks and deletes while someone is away.
import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { paths } from '@domain/paths';
import { postMessage } from '@functions/chats/serverMessages';
import { replaceWithTombstone } from '@functions/chats/tombstones';

export function createNeighbour(project, { id: senderId }) {
  return {
    id: senderId,
    /** Resolves to the messages' ids. They share one commit, and so one timestamp. */
    async say(chatId, count = 1) {
      const writes = project.db.batch();
      const ids = range(count).map(() => randomUUID());
      for (const id of ids) {
        const content = { kind: 'text', text: `from the neighbour, ${id}` };
        postMessage(project.db, writes, { id: chatId }, { id, senderId, content });
      }
      await writes.commit();
      return ids;
    },
    deleteForAll: (chatId, id) =>
      replaceWithTombstone(project, project.db.doc(paths.message(chatId, id)), 'deleted'),
  };
}
