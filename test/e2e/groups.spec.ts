import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { test } from '../support/browser';
import { newChat, newMember } from '../support/fixtures';
import { taggedPhoto } from '../support/mediaFiles';
import { routeAction } from '../support/routeAction';
import { expectState, messageOn, say } from '../support/steps/chats';
import { checkbox, fromMenu, longPressOn, radio, seesSentence } from '../support/steps/groups';
import { attach, choose, expectDrawn } from '../support/steps/media';

const linkOn = async (phone) =>
  (await phone.page.getByTestId('invite-link').innerText()).replace(/\p{Cf}/gu, '');

async function manage(phone, { username }, ...choices) {
  for (const choice of [new RegExp(`@${username}`), ...choices]) await phone.tap(choice);
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
}

test('three people take a group from creation to removal @groups @core', async ({
  newPerson,
  newPhone,
}) => {
  const [zainab, ali, rojan, rojansAccount] = await Promise.all([
    newPerson({ displayName: 'Zainab' }),
    newPerson({ displayName: 'Ali' }),
    newPhone(),
    newMember({ displayName: 'Rojan' }),
  ]);
  const photo = { name: 'garden.jpg', mimeType: 'image/jpeg', buffer: await taggedPhoto() };
  await newChat(zainab.member, ali.member);
  for (const step of ['New', 'New group', 'Create group']) await zainab.tap(step);
  await zainab.sees('Enter a name.');
  await zainab.field('Group name').fill('Picnic');
  await zainab.tap('Add photo');
  await choose(zainab, 'Gallery', photo);
  await zainab.tap(/Add members/);
  await checkbox(zainab, 'Ali').click();
  await zainab.tap('Done');
  await zainab.tap('Create group');
  await seesSentence(zainab, 'You created “Picnic”');

  await ali.seesToast('added you');
  await say(zainab, 'Friday?');
  await expect(messageOn(ali, 'Friday?')).toContainText('Zainab');
  await expectState(zainab, 'Friday?', 'read');
  await expectDrawn(ali.button('More about Picnic'));
  await attach(ali, 'gallery', photo);
  await ali.tap('Send');

  for (const step of ['More about Picnic', 'Add members']) await zainab.tap(step);
  await expect(checkbox(zainab, 'Ali')).toContainText('Already added');
  await expect(checkbox(zainab, 'Ali')).toBeDisabled();
  await zainab.tap('Close');

  // A link opens the app cold, and outlasts signing in.
  const link = await linkOn(zainab);
  await rojan.page.goto(link);
  await rojan.passCode(rojansAccount.phone);
  await rojan.sees('2 members');
  await rojan.tap('Join');
  await say(rojan, 'Count me in');
  await seesSentence(ali, 'Rojan joined by the invite link');
  await expect(messageOn(ali, 'Count me in')).toContainText('Rojan');

  await manage(zainab, ali.member, 'Make admin');
  await seesSentence(rojan, 'Zainab made Ali an admin');
  for (const step of ['More about Picnic', 'Shared media']) await ali.tap(step);
  await expectDrawn(ali.button('Photo'));
  for (const step of ['Back', 'Edit details']) await ali.tap(step);
  await ali.field('Group name').fill('Shaqlawa');
  await ali.tap('Save');
  await expect(rojan.button('More about Shaqlawa')).toContainText('3 members');

  await manage(ali, rojansAccount, 'Remove', 'Remove');
  await rojan.sees('An admin removed you from this group.');
  await expect(rojan.field('Message')).toBeHidden();
  for (const step of ['Reset link', 'Reset link']) await ali.tap(step);
  await expect.poll(() => linkOn(zainab)).not.toBe(link);
  for (const step of ['Leave group', 'Leave group']) await zainab.tap(step);
  await zainab.sees('You left this group.');
  await ali.tap('Back');
  await ali.sees('You are now the owner');
  await rojan.doesNotSee('is now the owner');

  await fromMenu(rojan, 'Delete chat', 'Delete chat');
  await rojan.sees('Start a chat');
  await rojan.page.goto(link);
  await rojan.sees('This link was reset.');
});

test('three people take a channel from creation to removal @groups', async ({ newPerson }) => {
  const [owner, finder, guest] = await Promise.all(
    ['Zainab', 'Ali', 'Rojan'].map((displayName) => newPerson({ displayName })),
  );
  const mark = randomUUID().slice(0, 6);
  const title = `أخبار البصرة ${mark}`;
  for (const step of ['New', 'New channel']) await owner.tap(step);
  await owner.field('Channel name').fill(title);
  await owner.tap('Create channel');
  await say(owner, 'First post');
  await owner.tap(`More about ${title}`);

  await radio(finder, 'Channels').click();
  await finder.tap('Find and join');
  // A search that is lost on the way is asked again, with no more typing.
  await routeAction(finder, 'groups.findChannels', (route) => route.abort(), 2);
  await finder.field('Channel name or invite link').fill(`بصره ${mark}`);
  await finder.row('channel', '1 subscriber').click();
  await finder.tap('Subscribe');
  for (const step of ['New', 'Find channels or use a link']) await guest.tap(step);
  await guest.field('Channel name or invite link').fill(`تعال ${await linkOn(owner)} هنا`);
  await guest.tap('Subscribe');

  for (const subscriber of [finder, guest]) {
    await subscriber.sees('Only admins post here.');
    await longPressOn(subscriber, 'First post');
    await expect(subscriber.button('Reply')).toBeHidden();
    await checkbox(subscriber, 'React with 🌹').click();
    // A first reaction moves the post, which would slip from under the guest's finger.
    await expect(checkbox(guest, /^🌹 \d/)).toBeVisible();
  }
  await expect(checkbox(finder, '🌹 2')).toBeChecked();
  await guest.tap(`More about ${title}`);
  await guest.sees('3 subscribers');
  await guest.doesNotSee(finder.member.username);

  await manage(owner, finder.member, 'Make admin');
  await say(finder, 'Second post');
  await expectState(finder, 'Second post', 'sent');
  await manage(owner, finder.member, 'Dismiss as admin');
  await finder.sees('Only admins post here.');
  await manage(owner, finder.member, 'Remove', 'Remove');
  await finder.sees('An admin removed you from this channel.');
  for (const step of ['Leave channel', 'Leave channel']) await guest.tap(step);
  await owner.sees('1 subscriber');
  await owner.tap('Leave channel');
  await owner.sees(owner.t('groups.lastToLeave'));
});
