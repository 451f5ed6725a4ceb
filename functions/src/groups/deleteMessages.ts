// An admin deletes messages for all, whoever sent them. Money cards and notices stay.
import { isSaid, isWrittenByPhones } from '@domain/chats/content';
import { isAdmin } from '@domain/chats/conversation';
import { messageSchema } from '@domain/chats/message';
import { paths } from '@domain/paths';
import { DONE, refuse } from '@domain/result';
import { readMembership } from '../chats/membership';
import { replaceWithTombstone } from '../chats/tombstones';
import { decode, readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';

export const deleteMessages: Handler<'groups.deleteMessages'> = {
  rateLimit: perHour(600),
  async run(server, { userId }, { groupId, messageIds }) {
    const { db } = server;
    const actor = await readMembership(db, groupId, userId);
    if (!actor) return refuse('not-a-member');
    if (!isAdmin(actor.role)) return refuse('admins-only');

    const stored = await readAll(db, ...messageIds.map((id) => paths.message(groupId, id)));
    const said = stored
      .flatMap((one) => decode(one, messageSchema) ?? [])
      .filter(({ content }) => isSaid(content));
    if (!said.every(({ content }) => isWrittenByPhones(content))) return refuse('not-allowed');
    await Promise.all(
      said.map(({ id, senderId }) => {
        const cause = senderId === userId ? {} : ({ byAdmin: true } as const);
        return replaceWithTombstone(server, db.doc(paths.message(groupId, id)), 'deleted', cause);
      }),
    );
    return DONE;
  },
};
