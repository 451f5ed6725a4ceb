// A group or a channel, as it is reported and closed down. Its owner answers for it.
import { groupSchema, typeOfGroup } from '@domain/groups/group';
import { paths } from '@domain/paths';
import { refuse, succeed } from '@domain/result';
import { readMembership } from '../../chats/membership';
import type { Reportable } from '../reportable';
import { readOne } from '../../platform/documents';
import { closeDown } from '../../groups/closeGroup';
import { findOwnerId } from '../../groups/roster';

export const reportableGroup: Reportable<'group'> = {
  async examine({ db }, { userId }, { id }) {
    // Anyone can find a channel.
    const isVisible = typeOfGroup(id) === 'channel' || (await readMembership(db, id, userId));
    const group = isVisible && (await readOne(db, paths.conversation(id), groupSchema));
    const authorId = group && (await findOwnerId(db, id));
    if (!group || !authorId) return refuse('not-a-member');
    const mediaKeys = group.photoKey ? [group.photoKey] : [];
    const text = `${group.title}\n${group.description}`.trimEnd();
    return succeed({ authorId, exhibit: { text, mediaKeys } });
  },
  remove: (server, { id }) => closeDown(server, id),
};
