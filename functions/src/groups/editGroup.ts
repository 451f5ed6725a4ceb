// Changes the name, description or photo of a group or a channel.
import { typeOfGroup } from '@domain/groups/group';
import { paths } from '@domain/paths';
import { DONE } from '@domain/result';
import { termsOf } from '@domain/searchTerms';
import { replacePhoto } from '../media/photo';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { announce, changeGroup } from '../chats/groupChange';

/** Only a channel can be found by name. */
export function titleFields(
  groupId: string,
  title: string,
): { title: string; searchTerms: string[] } {
  return { title, searchTerms: typeOfGroup(groupId) === 'channel' ? termsOf(title) : [] };
}

export const editGroup: Handler<'groups.edit'> = {
  rateLimit: perHour(60),
  run: (server, { userId }, { groupId, title, description: typed, photoKey }) =>
    changeGroup(server.db, { groupId, userId }, 'admins', async (change) => {
      const { group, writes } = change;
      const photo = await replacePhoto(server, writes, {
        ownerId: userId,
        shownIn: paths.conversation(groupId),
        key: photoKey,
        formerKey: group.photoKey,
      });
      if (!photo.ok) return photo;

      const description = typed ?? group.description;
      change.updateGroup({ ...titleFields(groupId, title), description, photoKey });
      if (description !== group.description)
        announce(change, userId, { kind: 'notice', event: 'descriptionChanged' });
      if (title !== group.title)
        announce(change, userId, { kind: 'notice', event: 'renamed', title });
      if (photoKey !== group.photoKey)
        announce(change, userId, { kind: 'notice', event: 'photoChanged' });
      return DONE;
    }),
};
