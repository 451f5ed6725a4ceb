import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { paths } from '@domain/paths';
import { BLANK_SCENE } from '@domain/statuses/scene';
import { DAY_MS } from '@domain/time';
import { findWalletOwner } from '@functions/admin/findWalletOwner';
import { purgeAccounts } from '@functions/deletion/purge';
import { must } from '../../dev/samples/builders';
import { sendAs, uploadAs } from '../../dev/samples/uploadAs';
import { age } from '../../dev/server/passTime';
import { test } from '../support/browser';
import { db, newChat, newMember, PIN, server, textsOnServer, yearsAgo } from '../support/fixtures';
import { post } from '../support/groups';
import { taggedVideo } from '../support/mediaFiles';
import { makeModerator, newCase } from '../support/moderation';
import { newReel } from '../support/reels';
import { newStatus } from '../support/statuses';
import { WITH_DEVICES } from '../support/steps/calls';
import { expectState, messageOn, openChat, say, startChat } from '../support/steps/chats';
import { checkbox, longPressOn, radio, seesSentence } from '../support/steps/groups';

const TEENAGER = { displayName: 'Yousif', birthDate: yearsAgo(15) };
const UNREACHABLE = 'This person cannot be reached right now.';

async function expectPlayable({ page }) {
  const preview = page.locator('video');
  await preview.evaluate((element) => element.play());
  await expect.poll(() => preview.evaluate(({ currentTime }) => currentTime)).toBeGreaterThan(0);
}

test('a report leads to removal and a suspension, which is then lifted @moderation @core', async ({
  newPerson,
}) => {
  const [teenager, bully, moderator] = await Promise.all([
    newPerson(TEENAGER),
    newPerson({ displayName: 'Bully' }),
    newPerson(),
  ]);
  await Promise.all([makeModerator(moderator.member), newChat(teenager.member, bully.member)]);
  const text = `insult ${randomUUID().slice(0, 8)}`;
  const video = must(await uploadAs(server, bully.member.id, 'video', await taggedVideo()));
  await sendAs(server, [bully.member.id, teenager.member.id], { ...video, kind: 'video', text });
  await Promise.all([openChat(teenager, bully.member), openChat(bully, teenager.member)]);

  await longPressOn(teenager, text, 'Report');
  await radio(teenager, 'Abuse').click();
  await teenager.page.getByRole('switch').click();
  await teenager.tap('Send report');
  await teenager.seesToast('Report sent');

  await moderator.openTab('account');
  await moderator.tap('Moderator console');
  await expect(moderator.row('case', text)).toContainText(
    /Bully.*Message · Abuse.*1 report.*Under 18/,
  );
  await moderator.row('case', text).click();
  await expectPlayable(moderator);
  await moderator.sees('No earlier decisions.');
  await moderator.tap('Suspend');
  await radio(moderator, '7 days').click();
  await moderator.tap('Suspend');
  await moderator.seesToast('Account suspended');
  await expect(moderator.row('case', text)).toHaveCount(0);

  await teenager.sees(teenager.t('messages.deleted'));
  await bully.sees(/Suspended until .* Reason: Abuse\. You can read/);
  await expect(bully.field('Message')).toHaveCount(0);

  await teenager.seesToast('Your report was reviewed');
  for (const label of ['Back', 'Back']) await teenager.tap(label);
  await teenager.openSettings();
  await teenager.tap('Blocked people');
  await teenager.tap('Unblock Bully');
  await teenager.sees('You have blocked nobody');
  await teenager.tap('Add Bully');
  await teenager.seesToast('is in your contacts');

  await radio(moderator, 'Suspended').click();
  await moderator
    .row('suspended', 'Bully')
    .locator('..')
    .getByRole('button', { name: 'Lift' })
    .click();
  await moderator.page.getByRole('dialog').getByRole('button', { name: 'Lift' }).click();
  await expect(bully.field('Message')).toBeVisible();
});

test('a moderator can play a reported video status @moderation', async ({ newPerson }) => {
  const [moderator, author, viewer] = await Promise.all([newPerson(), newMember(), newMember()]);
  await Promise.all([makeModerator(moderator.member), newChat(author, viewer)]);
  const { mediaKey } = must(await uploadAs(server, author.id, 'video', await taggedVideo()));
  const statusId = randomUUID();
  const lettering = { ...BLANK_SCENE.lettering, text: statusId };
  const scene = { ...BLANK_SCENE, lettering, media: { mediaKey } };
  must(await author.act('statuses.publish', { statusId, audience: 'contacts', scene }));
  await newCase(viewer, { type: 'status', id: statusId });

  await moderator.openTab('account');
  await moderator.tap('Moderator console');
  await moderator.row('case', statusId).click();
  await expectPlayable(moderator);
});

test('check 4: after a block, a call fails, statuses go and a shared reel is empty @moderation @core', async ({
  newPerson,
}) => {
  const [zainab, ali] = await Promise.all([
    newPerson({ displayName: 'Zainab' }),
    newPerson({ displayName: 'Ali' }, WITH_DEVICES),
  ]);
  await newChat(zainab.member, ali.member);
  const [{ piece }] = await Promise.all([
    newReel(ali.member, { caption: 'My reel' }),
    newStatus(zainab.member),
  ]);
  await ali.openTab('statuses');
  await expect(ali.row('ring', 'Zainab')).toBeVisible();
  await sendAs(server, [zainab.member.id, ali.member.id], {
    kind: 'card',
    subject: piece,
    text: '',
  });
  await openChat(zainab, ali.member);
  await zainab.sees('My reel');

  for (const label of ['More about Ali', 'Block']) await zainab.tap(label);
  await zainab.sees('They are not told.');
  await zainab.tap('Block');
  await expect(ali.row('ring', 'Zainab')).toHaveCount(0);
  await ali.openTab('chats');
  await openChat(ali, zainab.member);
  await ali.tap('Voice call');
  await ali.sees(UNREACHABLE);

  await zainab.tap('Back');
  await zainab.sees('This is no longer available.');
  await zainab.doesNotSee('My reel');
});

test('a stranger cannot reach a teenager, who is told who will see a location @moderation', async ({
  newPerson,
}) => {
  const [teenager, stranger] = await Promise.all([
    newPerson(TEENAGER, {
      permissions: ['geolocation'],
      geolocation: { latitude: 33.3, longitude: 44.4 },
    }),
    newPerson({ displayName: 'Stranger' }, WITH_DEVICES),
  ]);
  await stranger.tap(stranger.t('chats.new'));
  await stranger.tap('New chat');
  await stranger.field(stranger.t('people.search')).fill(teenager.member.phone);
  await stranger.sees('Nobody found');
  await stranger.tap('Back');
  await startChat(stranger, teenager.member);
  await stranger.tap('Voice call');
  await stranger.sees(UNREACHABLE);
  await stranger.tap('Close');
  await say(stranger, 'Where do you live?');
  await expectState(stranger, 'Where do you live?', 'failed');
  await expect(stranger.button('Copy')).toBeVisible();
  const group = { groupId: `group-${randomUUID()}`, title: 'Trap', userIds: [teenager.member.id] };
  expect(must(await stranger.member.act('groups.create', group)).leftOutIds).toEqual(group.userIds);
  await teenager.sees('Start a chat');

  await teenager.openSettings();
  await teenager.tap(/Who can reach you/);
  await expect(teenager.button(/^Who can .*My contacts/)).toHaveCount(8);
  await teenager.tap(/^Who can message/);
  await radio(teenager, 'Everyone').click();
  await expect(teenager.page.getByRole('dialog')).toHaveCount(0);
  await stranger.tap('Retry');
  await teenager.seesToast('Where do you live?');

  for (const label of ['Attach', 'Location', 'Send this location']) await teenager.tap(label);
  await seesSentence(
    teenager,
    `Stranger (@${stranger.member.username}), who is not in your contacts.`,
  );
  await teenager.tap('Send this location');
  await stranger.sees('33.3, 44.4');

  await longPressOn(teenager, /33.3, 44.4/, 'Forward');
  await checkbox(teenager, 'Stranger').click();
  await teenager.tap('Forward');
  await teenager.sees('Who will see this place');
});

test('other devices are signed out, and a deletion is cancelled, requested again and purged @moderation', async ({
  newPerson,
  newPhone,
}) => {
  const [lost, friend, deletedUser] = await Promise.all([
    newPerson({ displayName: 'Abu Sami', balanceIqd: 7500 }),
    newPerson(),
    newPhone(),
  ]);
  const { member } = lost;
  const chatId = await newChat(member, friend.member);
  await post(chatId, friend.member, 'Are you leaving?');
  await post(chatId, member, 'Goodbye');
  await openChat(friend, member);
  await expect(messageOn(friend, 'Goodbye')).toBeVisible();

  await deletedUser.signIn(member);
  await deletedUser.openSettings();
  await deletedUser.tap('Devices');
  await deletedUser.tap('Sign out other devices');
  await deletedUser.field('PIN').fill(PIN);
  await deletedUser.seesToast('Your other devices are signed out');
  await deletedUser.tap('Back');
  await expect(lost.button('Send code')).toBeVisible();

  async function request() {
    await deletedUser.tap('Delete in 30 days');
    await deletedUser.field('PIN').fill(PIN);
    return deletedUser.page.getByTestId('claim-reference').textContent();
  }
  await deletedUser.tap('Request data deletion');
  await deletedUser.sees(/7,500\sIQD/);
  await request();
  await deletedUser.tap('Keep my account');
  const claimReference = await request();

  await age(db.doc(paths.account(member.id)), 30 * DAY_MS);
  await purgeAccounts(server);
  await expect(deletedUser.button('Send code')).toBeVisible();
  await friend.sees('This account has been deleted.');
  await friend.doesNotSee(/Goodbye|Abu Sami/);
  expect((await textsOnServer(chatId)).filter(Boolean)).toEqual(['Are you leaving?']);
  expect(must(await findWalletOwner(server, claimReference))).toBe(member.id);
});
