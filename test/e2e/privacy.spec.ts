import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { must } from '../../dev/samples/builders';
import { sendAs, uploadAs } from '../../dev/samples/uploadAs';
import { test } from '../support/browser';
import { newMember, server, yearsAgo } from '../support/fixtures';
import { taggedPhoto } from '../support/mediaFiles';
import { decide, makeModerator, newCase, newModerator } from '../support/moderation';
import { newPost } from '../support/posts';
import { follow } from '../support/privacy';
import { expectCallView, expectReleased, expectTalking, twoCallers } from '../support/steps/calls';
import { expectState, openChat, say, startChat } from '../support/steps/chats';
import { longPressOn, radio } from '../support/steps/groups';
import { openStatusEditor, shown } from '../support/steps/social';

const toggle = ({ page }, name) => page.getByRole('switch', { name }).click();

test('a woman goes private, approves a follower, removes him and closes her comments @privacy @core', async ({
  newPerson,
}) => {
  const [huda, omar] = await Promise.all([
    newPerson({ displayName: 'Huda' }),
    newPerson({ displayName: 'Omar' }),
  ]);
  await newPost(huda.member, { caption: 'At the river' });
  await startChat(omar, huda.member);
  for (const label of ['More about Huda', 'View profile']) await omar.tap(label);
  await expect(shown(omar, 'post-tile')).toHaveCount(1);

  await huda.openSettings();
  await huda.tap(/Who can reach you/);
  await toggle(huda, 'Private account');
  await omar.sees('This account is private');
  await expect(shown(omar, 'post-tile')).toHaveCount(0);
  for (const label of ['Back', 'Back']) await huda.tap(label);

  await omar.tap('Follow');
  await expect(omar.button('Requested')).toBeVisible();
  await huda.seesToast('Follow request');
  await huda.tap('Accept Omar');
  await shown(omar, 'post-tile').click();
  await omar.sees('At the river');

  await radio(huda, 'Followers').click();
  await huda.tap('Remove Omar');
  await huda.tap('Remove follower');
  await omar.doesNotSee('At the river');

  await huda.tap('Back');
  await shown(huda, 'post-tile').click();
  await huda.tap(huda.t('posts.options'));
  await toggle(huda, 'Allow comments');
  await huda.tap('Close');
  await huda.tap(/^Comments/);
  await huda.sees('Comments are turned off.');
});

test('a teenager answers a stranger, reports him and hears the outcome, and he appeals @privacy', async ({
  newPerson,
  newPhone,
}) => {
  const [zahra, moderator, stranger, strangersPhone] = await Promise.all([
    newPerson({ displayName: 'Zahra', birthDate: yearsAgo(15) }),
    newPerson(),
    newMember({ displayName: 'Stranger' }),
    newPhone(),
  ]);
  await Promise.all([
    makeModerator(moderator.member),
    follow(stranger, zahra.member),
    strangersPhone.signIn(stranger),
  ]);
  await zahra.openTab('account');
  await zahra.tap(/Follow requests/);
  await zahra.tap('Decline Stranger');
  await zahra.sees('People who ask to follow you show here.');
  await zahra.tap('Back');

  await zahra.openTab('chats');
  await startChat(zahra, stranger);
  await say(zahra, 'Stop following me');
  await openChat(strangersPhone, zahra.member);
  await expect(strangersPhone.button('Add Zahra')).toBeVisible();
  await expect(zahra.button('Add Stranger')).toBeVisible();
  const threat = `Pay or else ${randomUUID().slice(0, 8)}`;
  await say(strangersPhone, threat);
  await expectState(strangersPhone, threat, 'read');

  await longPressOn(zahra, threat, 'Report');
  await radio(zahra, 'Blackmail').click();
  await zahra.field('What happened?').fill('He says he has my photos');
  await zahra.tap('Send report');
  await zahra.seesToast('Report sent');
  const photo = must(await uploadAs(server, stranger.id, 'image', await taggedPhoto()));
  await sendAs(server, [stranger.id, zahra.member.id], { ...photo, kind: 'image', text: '' });
  await expect(zahra.button(/Tap to see this photo/)).toBeVisible();
  await expect(shown(zahra, 'message').locator('img')).toHaveCount(0);
  await zahra.tap(/Tap to see this photo/);
  await expect(shown(zahra, 'message').locator('img')).toHaveCount(1);

  await moderator.openTab('account');
  await moderator.tap('Moderator console');
  await moderator.row('case', threat).click();
  await moderator.sees('He says he has my photos');
  for (const label of ['Suspend', 'Suspend']) await moderator.tap(label);
  await zahra.seesToast('Your report was reviewed');
  await expect(zahra.row('activity', 'Blackmail: moderators took action.')).toBeVisible();

  await strangersPhone.sees(/Reason: Blackmail\. You can read/);
  for (const label of ['Details', 'Appeal']) await strangersPhone.tap(label);
  await strangersPhone.field('Why is the decision wrong?').fill('It was a joke');
  await strangersPhone.tap('Send appeal');
  await strangersPhone.sees('Your appeal is waiting');
  await moderator.row('case', threat).filter({ hasText: 'Appeal waiting' }).click();
  await moderator.sees('another moderator must hear the appeal');

  for (const label of ['Back', 'Back']) await zahra.tap(label);
  await openStatusEditor(zahra);
  await zahra.tap(zahra.t('statuses.tools.text'));
  await zahra.tap('Done');
  await zahra.sees('Nobody will see this yet.');
  for (const label of ['Add people', 'Add Stranger', 'Close']) await zahra.tap(label);
  await zahra.sees('1 person');
});

test('a suspension ends a call on both phones, and says so @privacy @calls', async ({
  newPerson,
}) => {
  const [[ali, zainab], moderator] = await Promise.all([twoCallers(newPerson), newModerator()]);
  const opened = await newCase(zainab.member, { type: 'user', id: ali.member.id });
  await ali.tap('Voice call');
  await zainab.tap('Accept');
  await expectTalking(ali, zainab);
  await Promise.all([
    expectCallView(zainab, 'Call ended'),
    decide(moderator, opened, { sentence: { term: 'day', reason: 'abuse' } }).then(must),
  ]);
  await ali.sees('The call ended because your account was suspended.');
  await expectReleased(ali, zainab);
});
