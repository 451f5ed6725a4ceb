// A page of a channel's posts, newest first, for someone who has not subscribed.
import { SAID_KINDS } from '@domain/chats/content';
import { messageSchema } from '@domain/chats/message';
import { hasExpired } from '@domain/chats/timer';
import { channelPostSchema, typeOfGroup } from '@domain/groups/group';
import { collections, paths } from '@domain/paths';
import { refuse, succeed } from '@domain/result';
import { mayRead } from '../chats/membership';
import { decodeItem } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { newestPage } from '../platform/paging';
import { perHour } from '../platform/rateLimit';

const PAGE_SIZE = 20;

export const readChannel: Handler<'groups.readChannel'> = {
  rateLimit: perHour(600),
  allowsSuspended: true,
  async run({ db, now }, { userId }, { groupId, after }) {
    if (typeOfGroup(groupId) !== 'channel') return refuse('not-allowed');
    if (!(await mayRead(db, groupId, userId))) return refuse('removed-by-admin');
    const said = db
      .collection(collections.messages(groupId))
      .where('content.kind', 'in', SAID_KINDS);
    const { items, next } = await newestPage([said], {
      after,
      size: PAGE_SIZE,
      pathOf: (id) => paths.message(groupId, id),
    });
    const posts = items
      .flatMap((stored) => decodeItem(stored, messageSchema) ?? [])
      .filter((message) => !hasExpired(message, now()))
      .map((message) => channelPostSchema.parse(message));
    return succeed({ items: posts, next });
  },
};
