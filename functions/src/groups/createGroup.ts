// Creates a group or a channel. Repeating it after a lost reply changes nothing.
import { FieldValue } from 'firebase-admin/firestore';
import { typeOfGroup, type Group } from '@domain/groups/group';
import { paths } from '@domain/paths';
import { refuse, succeed } from '@domain/result';
import { replacePhoto } from '../media/photo';
import { commitOptimistically } from '../platform/commit';
import { readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perDay } from '../platform/rateLimit';
import { titleFields } from './editGroup';
import { announce } from '../chats/groupChange';
import { issueInvite } from './invites';
import { addToRoster, mayJoinAnother, sortByReach } from './roster';

export const createGroup: Handler<'groups.create'> = {
  rateLimit: perDay(50),
  async run(server, { userId }, { groupId, title, description, photoKey, userIds }) {
    const { db, now } = server;
    const [welcomeIds, leftOutIds] = await sortByReach(db, userId, userIds);
    return commitOptimistically(db, async (writes) => {
      const [existing] = await readAll(db, paths.conversation(groupId));
      if (existing.exists) {
        return existing.get('createdBy') === userId
          ? succeed({ leftOutIds })
          : refuse('not-allowed');
      }
      if (!(await mayJoinAnother(db, userId))) return refuse('too-many-groups');

      const photo = await replacePhoto(server, writes, {
        ownerId: userId,
        shownIn: existing.ref.path,
        key: photoKey,
        formerKey: null,
      });
      if (!photo.ok) return photo;

      const to = { db, writes, group: { id: groupId } };
      const group: Group = {
        ...titleFields(groupId, title),
        photoKey,
        memberCount: welcomeIds.length + 1,
        inviteCode: issueInvite(to),
        description: description ?? '',
        onlyAdminsWrite: false,
        pinnedMessageId: null,
        timerSeconds: null,
      };
      writes.create(existing.ref, {
        ...group,
        type: typeOfGroup(groupId),
        createdBy: userId,
        updatedAt: FieldValue.serverTimestamp(),
      });
      addToRoster(to, userId, now(), 'owner');
      for (const memberId of welcomeIds) addToRoster(to, memberId, now());
      announce(to, userId, { kind: 'notice', event: 'created', title });
      return succeed({ leftOutIds });
    });
  },
};
