import { collections, paths } from '@domain/paths';
import { stockGifts } from '@functions/admin/gifts';
import { expect, test } from '../support/browser';
import { balanceOf, db, newChat, newMember, PIN, read } from '../support/fixtures';
import { admin } from '../support/money';
import { newPost, postIdsIn } from '../support/posts';
import { choose, expectDrawn } from '../support/steps/media';
import { choice, dragOver, expectPosition, link, photoFile, shown } from '../support/steps/social';

async function name(phone, row, { displayName }) {
  await phone.tap(row);
  await phone.page.getByRole('checkbox', { name: displayName }).click();
  await phone.tap('Done');
}

test('check 12: a post of ten photos shows on both profiles once accepted, takes a gift, and is deleted @posts @core', async ({
  newPerson,
}) => {
  const [zainab, ali, sara] = await Promise.all([
    newPerson({ displayName: 'Zainab' }),
    newPerson({ displayName: 'Ali', balanceIqd: 5000 }),
    newMember({ displayName: 'Sara' }),
    stockGifts(admin),
  ]);
  await Promise.all([ali.member, sara].map((friend) => newChat(zainab.member, friend)));
  // Each is known by its width.
  const widths = Array.from({ length: 10 }, (_, index) => 101 + index);

  await zainab.openTab('account');
  await zainab.tap('New post');
  await choose(
    zainab,
    'Add photos',
    await Promise.all(widths.map((width) => photoFile('tea', width, 100))),
  );
  await choice(zainab, '10 of 10').click();
  await zainab.tap('Move earlier');
  await dragOver(
    choice(zainab, '7 of 10'),
    [
      [0.5, 0.5],
      [-0.5, -0.5],
    ],
    { pressMs: 500 },
  );
  await zainab.field('Caption').fill('Tea in ten glasses');
  await name(zainab, /^Tag friends/, sara);
  await name(zainab, /^Invite a co-author/, ali.member);
  await zainab.hasStored(`coAuthorId\\":\\"${ali.member.id}`);
  await zainab.restart();
  await zainab.openTab('account');
  await zainab.tap('Continue');
  await zainab.tap('Share post');
  await choice(zainab, 'Everyone').click();
  await expect(shown(zainab, 'post-tile')).toHaveCount(1);

  const [postId] = await postIdsIn(sara, 'tagged', sara);
  const { mediaKeys } = await read(paths.post(postId));
  const stored = await Promise.all(mediaKeys.map((key) => read(paths.upload(key))));
  expect(stored.map(({ file }) => file.width - 100)).toEqual([7, 1, 2, 3, 4, 5, 6, 8, 10, 9]);

  await ali.openTab('account');
  await ali.sees('No posts yet');
  await ali.tap('Activity');
  await ali.row('activity', 'Invitation to co-author').click();
  await ali.tap('Accept');
  await expect(shown(ali, 'byline')).toContainText(/Zainab\s*and\s*Ali/);
  await dragOver(ali.page.getByRole('slider'), [
    [0.9, 0.5],
    [0.1, 0.5],
  ]);
  await expectPosition(ali, '2 of 10');
  await expectDrawn(shown(ali, 'album-photo').nth(1));
  await ali.tap(/^Like/);
  await ali.tap(ali.t('gifts.send'));
  await ali.tap(/^Rose/);
  await ali.field('PIN').fill(PIN);
  await ali.seesToast('Gift sent');
  expect([await balanceOf(ali.member), await balanceOf(zainab.member)]).toEqual([4000, 1000]);
  for (const step of ['Back', 'Back']) await ali.tap(step);
  await expect(shown(ali, 'post-tile')).toHaveCount(1);
  await expect(shown(ali, 'post-count')).toHaveText(/^1/);

  await shown(zainab, 'post-tile').click();
  await expect(shown(zainab, 'post')).toContainText(/Zainab\s*and\s*Ali/);
  for (const step of ['Post options', 'Edit caption']) await zainab.tap(step);
  await zainab.field('Caption').fill('Tea for two');
  await zainab.tap('Save');
  await expect(shown(zainab, 'post')).toContainText('Tea for two');
  for (const step of ['Post options', 'Delete post', 'Delete post']) await zainab.tap(step);
  await zainab.sees('No posts yet');
  await shown(ali, 'post-tile').click();
  await ali.sees('This post is not available');
  const kept = db.collection(collections.uploads).where('shownIn', '==', paths.post(postId));
  expect((await kept.get()).size).toBe(0);
});

test('following someone fills the feed, and names lead from profile to profile @posts', async ({
  newPerson,
}) => {
  const [ali, sara] = await Promise.all([
    newPerson({ displayName: 'Ali' }),
    newMember({ displayName: 'Sara' }),
  ]);
  await sara.act('account.updateProfile', {
    displayName: 'Sara',
    username: sara.username,
    bio: 'Old doors',
  });
  await newPost(sara, { caption: 'The Malwiya' });

  await ali.openTab('statuses');
  await choice(ali, 'Posts').click();
  await ali.sees('No posts yet');
  await ali.tap('Find friends');
  await ali.field(ali.t('people.search')).fill(sara.username);
  await link(ali, 'Profile of Sara').click();
  await ali.sees('Old doors');
  await ali.tap('Follow');
  await ali.tap(/^1\s*Followers/);
  await link(ali, 'Profile of Ali').click();
  await ali.tap('Edit profile');
  await ali.field('Bio').fill('من البصرة');
  await ali.tap('Save');
  await ali.seesToast(ali.t('account.profileSaved'));
  await expect(ali.button(/^1\s*Following/)).toBeVisible();
  await ali.sees('من البصرة');
  for (let screens = 0; screens < 4; screens += 1) await ali.tap('Back');
  await expect(shown(ali, 'post')).toContainText('The Malwiya');
  await newPost(sara, { caption: 'The marshes' });
  await ali.openTab('statuses');
  await ali.sees('The marshes');

  await newPost(sara, { caption: 'With Ali', tagged: [ali.member], coAuthor: ali.member });
  await ali.seesToast('Sara');
  await ali.tap('Decline');
  await ali.doesNotSee('invited you');
  await expect(shown(ali, 'tags')).toContainText('Ali');
  for (const step of ['Post options', 'Remove my tag', 'Remove my tag']) await ali.tap(step);
  await expect(shown(ali, 'tags')).toHaveCount(0);
  await link(ali, 'Profile of Sara').click();
  await ali.tap('Unfollow');
  for (const step of ['Back', 'Back']) await ali.tap(step);
  await ali.sees('No posts yet');
});
