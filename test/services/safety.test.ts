import { paths } from '@domain/paths';
import { DAY_MS } from '@domain/time';
import { purgeAccounts } from '@functions/deletion/purge';
import { must } from '../../dev/samples/builders';
import { sendAs, uploadAs } from '../../dev/samples/uploadAs';
import { age } from '../../dev/server/passTime';
import { eventually } from '../support/eventually';
import { db, newChat, newMember, server } from '../support/fixtures';
import { newGroup, post } from '../support/groups';
import { startPhone } from '../support/headlessPhone';
import { decide, newCase, newModerator } from '../support/moderation';

/** The reader's phone holds the sender's name, a file from them, and their words in a group. */
async function phoneThatKnowsSomeone() {
  const [reader, sender] = await Promise.all([newMember(), newMember({ displayName: 'Abu Sami' })]);
  await newChat(reader, sender);
  const groupId = await newGroup(reader, [sender]);
  await post(groupId, reader, 'my own words');
  await post(groupId, sender, 'said in the group');
  const file = must(await uploadAs(server, sender.id, 'document', Buffer.from('list')));
  const messageRef = await sendAs(server, [sender.id, reader.id], {
    ...file,
    kind: 'document',
    name: 'sent-directly.txt',
  });

  const phone = await startPhone(reader);
  const fetchFile = () => phone.member.media.downloads.fetch({ key: file.mediaKey, messageRef });
  must(await fetchFile());
  for (const words of ['Abu Sami', 'said in the group', 'sent-directly'])
    await phone.hasSaved(words);
  const forgets = (pattern) =>
    eventually(() => {
      expect(JSON.stringify(phone.device.storage.rows)).not.toMatch(pattern);
      expect(phone.device.files.beneath('cache')).toEqual([]);
    });
  return { groupId, reader, sender, phone, fetchFile, forgets };
}

test('a block made on another device drops the person’s files and group messages until it is undone', async () => {
  const { reader, sender, phone, fetchFile, forgets } = await phoneThatKnowsSomeone();
  must(await reader.act('people.setBlocked', { userId: sender.id, isBlocked: true }));
  await forgets(/said in the group/);
  await phone.hasSaved('sent-directly');
  expect((await fetchFile()).reason).toBe('media-gone');

  must(await phone.member.request('people.setBlocked', { userId: sender.id, isBlocked: false }));
  await phone.hasSaved('said in the group');
  must(await fetchFile());
});

test('a group that moderators close leaves its members’ phones', async () => {
  const { groupId: id, sender, phone } = await phoneThatKnowsSomeone();
  must(
    await decide(await newModerator(), await newCase(sender, { type: 'group', id }), {
      removesContent: true,
    }),
  );
  await eventually(() =>
    expect(JSON.stringify(phone.device.storage.rows)).not.toContain('said in the group'),
  );
});

test('a purge empties the member’s own phone, and other phones forget them', async () => {
  const { sender, phone, forgets } = await phoneThatKnowsSomeone();
  const own = await startPhone(sender);
  must(await own.member.request('account.requestDeletion', {}));
  await age(db.doc(paths.account(sender.id)), 30 * DAY_MS);
  await purgeAccounts(server);

  await forgets(new RegExp(`Abu Sami|${sender.username}|said in the group|sent-directly`));
  await phone.hasSaved('my own words');
  expect(Object.values(phone.chats.summaries).flatMap(({ unreadAt }) => unreadAt)).toEqual([]);
  await eventually(() => {
    expect(own.member).toBeNull();
    expect(Object.keys(own.device.storage.rows).join()).not.toContain(sender.id);
  });
});
