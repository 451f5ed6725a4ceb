// Groups, single messages, reactions and votes, made on the server side of a test.
import { randomUUID } from 'node:crypto';
import { chunk } from 'es-toolkit';
import { collections, paths } from '@domain/paths';
import { DAY_MS } from '@domain/time';
import { postMessage } from '@functions/chats/serverMessages';
import { issueInvite } from '@functions/groups/invites';
import { addToRoster } from '@functions/groups/roster';
import { act, must, writeHistory } from '../../dev/samples/builders';
import { db, newMember, read, server } from './fixtures';

export const DAY_SECONDS = 86_400;
export const WEEK_SECONDS = 604_800;

export async function newGroup(owner, others = [], { type = 'group', title = 'Picnic' } = {}) {
  const groupId = `${type}-${randomUUID()}`;
  must(await owner.act('groups.create', { groupId, title, userIds: others.map(({ id }) => id) }));
  return groupId;
}

export const groupOf = (groupId) => read(paths.conversation(groupId));

/** Resolves to the message's id. */
export async function post(chatId, sender, text, more = {}, on = server) {
  const id = randomUUID();
  await writeHistory(on, chatId, [{ id, senderId: sender.id, text, at: Date.now(), ...more }]);
  return id;
}

export async function noticesIn(chatId) {
  const { docs } = await db.collection(collections.messages(chatId)).orderBy('createdAt').get();
  return docs.flatMap((message) => message.get('content.event') ?? []);
}

/** Copies of one member, which is far quicker than signing each up. */
export async function newCrowd(size) {
  const model = await newMember({ displayName: 'One of many' });
  const kinds = [paths.account, paths.settings];
  const documents = await Promise.all(kinds.map((pathOf) => read(pathOf(model.id))));
  const ids = Array.from({ length: size }, () => randomUUID());
  for (const some of chunk(ids, 250)) {
    const batch = db.batch();
    for (const id of some)
      kinds.forEach((pathOf, at) => batch.set(db.doc(pathOf(id)), documents[at]));
    await batch.commit();
  }
  return ids.map((id) => ({ id, act: (action, input) => act(server, id, action, input) }));
}

/** As the app writes it. */
export const writeReaction = (conversationId, messageId, { id: userId }, emoji, on = server) =>
  on.db
    .doc(paths.reaction(conversationId, messageId, userId))
    .set(
      { conversationId, messageId, userId, emoji, isCounted: false, updatedAt: new Date() },
      { merge: true },
    );

/** Resolves to the message's id. */
export async function postPoll(groupId, sender, { id = randomUUID(), ...poll }, on = server) {
  const writes = on.db.batch();
  const content = { kind: 'poll', question: 'Which?', allowsSeveral: true, ...poll };
  postMessage(
    on.db,
    writes,
    { id: groupId, timerSeconds: null },
    { id, senderId: sender.id, content },
  );
  await writes.commit();
  return id;
}

/** As the app writes it. */
export const writeVote = (conversationId, messageId, { id: userId }, positions, on = server) =>
  on.db
    .doc(paths.vote(conversationId, messageId, userId))
    .set(
      { conversationId, messageId, userId, positions, isCounted: false, updatedAt: new Date() },
      { merge: true },
    );

/** "Group 1" and so on, joined a month ago. Far quicker than creating each, and not rate-limited. */
export async function newGroups(project, members, count) {
  const ids = Array.from({ length: count }, () => `group-${randomUUID()}`);
  for (const some of chunk(ids, 40)) {
    const writes = project.db.batch();
    for (const id of some) {
      const to = { db: project.db, writes, group: { id } };
      writes.create(project.db.doc(paths.conversation(id)), {
        title: `Group ${ids.indexOf(id) + 1}`,
        photoKey: null,
        memberCount: members.length,
        inviteCode: issueInvite(to),
      });
      for (const [index, member] of members.entries())
        addToRoster(to, member.id, Date.now() - 30 * DAY_MS, index === 0 ? 'owner' : 'member');
    }
    await writes.commit();
  }
  return ids;
}
