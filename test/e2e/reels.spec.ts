import { randomUUID } from 'node:crypto';
import { paths } from '@domain/paths';
import { stockGifts } from '@functions/admin/gifts';
import { expect, test } from '../support/browser';
import { db, newChat, newMember, PIN, read, writeNumbered } from '../support/fixtures';
import { taggedVideo } from '../support/mediaFiles';
import { admin } from '../support/money';
import { newGrainyReels, newReel, newSound } from '../support/reels';
import { routeAction } from '../support/routeAction';
import { openChat } from '../support/steps/chats';
import { choose, expectDrawn } from '../support/steps/media';
import {
  chooseFeed,
  expectPlayer,
  expectPlaying,
  expectSounding,
  openFollowing,
  openThrottle,
  playersOf,
  shownReel,
  swipeUp,
} from '../support/steps/reels';

const newHashtag = () => `#t${randomUUID().slice(0, 8)}`;
const follow = ({ member }, { id }) =>
  member.act('people.setFollowed', { userId: id, isFollowed: true });
const clipOf = async (seconds) => ({
  name: 'clip.mp4',
  mimeType: 'video/mp4',
  buffer: await taggedVideo({ seconds, isSilent: true }),
});

test('a clip is published with a sound, and someone else plays, likes, gifts and shares it @reels @core', async ({
  newPerson,
}) => {
  const hashtag = newHashtag();
  const [zainab, ali, sound] = await Promise.all([
    newPerson({ displayName: 'Zainab' }),
    newPerson({ displayName: 'Ali', balanceIqd: 5000 }),
    newSound(),
    stockGifts(admin),
  ]);
  await newChat(ali.member, zainab.member);

  await zainab.openTab('reels');
  await zainab.tap('New reel');
  await choose(zainab, 'Choose from gallery', await clipOf(2));
  await zainab.sees('This video is too short.');
  await choose(zainab, 'Choose from gallery', await clipOf(3));
  await zainab.tap(/^Sound/);
  await zainab.field('Search sounds').fill(sound.title);
  await zainab.tap(`Listen to ${sound.title}`);
  await zainab.page.getByRole('radio', { name: sound.title }).click();
  await zainab.field('Caption').fill('x'.repeat(301));
  await zainab.sees('A caption can be up to 300 characters.');
  await zainab.field('Caption').fill(`Red and blue ${hashtag} https://example.com/menu#prices`);
  await zainab.page.getByRole('checkbox', { name: 'Art' }).click();

  await zainab.page.route(/-chunk-/, (route) => route.fulfill({ status: 403 }));
  await zainab.tap('Publish');
  await zainab.page.getByRole('radio', { name: 'Everyone' }).click();
  await zainab.sees('Your reel was not published. The server refused the upload.');
  await zainab.page.unroute(/-chunk-/);
  const isProcessing = zainab.sees('Processing your reel…');
  await routeAction(zainab, 'publishReel', (route) => isProcessing.then(() => route.continue()));
  await zainab.tap('Try again');
  await isProcessing;
  await zainab.sees('Your reel is ready');
  await zainab.openTab('chats');

  await ali.openTab('reels');
  await ali.tap('Explore');
  await ali.field('Search people and hashtags').fill(hashtag.slice(1, 7));
  await ali.tap(new RegExp(hashtag));
  await ali.tap(/^Red and blue/);
  await expectPlaying(ali, sound.title);
  await expect(ali.page.getByRole('link', { name: /example.com\/menu#prices/ })).toHaveCount(1);
  expect((await playersOf(ali))[0].audioBytes).toBeGreaterThan(0);
  await ali.page.mouse.dblclick(150, 300);
  await expect(ali.button('Unlike, 1')).toBeVisible();
  await ali.tap('Follow');
  await ali.tap('Comments, 0');
  await ali.field('Add a comment').fill('حلو كلش');
  await ali.tap('Send');
  await expect(ali.row('comment', 'حلو كلش')).toBeVisible();
  await ali.tap('Close');
  await ali.tap('Send a gift');
  await ali.tap(/^Rose/);
  await ali.field('PIN').fill(PIN);
  await ali.seesToast('Gift sent');
  await zainab.sees('Gift on your reel');
  await ali.tap('Share to chat');
  await ali.page.getByRole('checkbox', { name: 'Zainab' }).click();
  await ali.tap('Send');

  const [reel] = (await db.collection('reels').where('authorId', '==', zainab.member.id).get())
    .docs;
  await expect.poll(async () => (await read(reel.ref.path)).totals.viewCount).toBe(1);
  await ali.page.getByRole('link', { name: sound.title }).click();
  await expect(ali.row('reel-tile', '')).toHaveCount(1);
  await ali.tap('Use this sound');
  await expect(ali.button(new RegExp(`^Sound.*${sound.title}`))).toBeVisible();

  await openChat(zainab, ali.member);
  await expectDrawn(zainab.row('message', 'Red and blue'));
  await zainab.tap('Reel');
  await expect(shownReel(zainab)).toContainText(/Views: 1.*Gifts: 1,000\sIQD/);
  await expect(zainab.button('Like, 1')).toBeVisible();
  await zainab.tap('Comments, 1');
  await zainab.tap('Delete comment');
  await zainab.tap('Delete');
  await zainab.sees('No comments yet');
  await zainab.tap('Close');
  await zainab.tap('More');
  await zainab.tap('Delete reel');
  await zainab.tap('Delete');
  await zainab.seesToast('Reel deleted');
  await zainab.tap('Back');
  await zainab.sees('This is no longer available.');
});

test('check 6: a hidden account leaves the feed and Explore @reels @core', async ({
  newPerson,
}) => {
  const [sara, noisy] = await Promise.all([newPerson(), newMember({ displayName: 'Noisy' })]);
  const caption = newHashtag();
  const reels = await Promise.all([1, 2, 3].map(() => newReel(noisy, { caption })));
  // Her interest puts them first, whatever other tests have published.
  await db
    .doc(paths.taste(sara.member.id))
    .set({ interests: { [`hashtag:${caption.slice(1)}`]: 9 }, seenIds: [], asOf: new Date() });
  await Promise.all(
    reels.map(({ id }) => db.doc(paths.reel(id)).update({ totals: { likeCount: 9 } })),
  );
  await newReel(await newMember());
  const theirTiles = sara.button(caption);

  async function hide() {
    await expectPlaying(sara, caption);
    await sara.tap('More');
    await sara.tap("Don't show this account");
    await sara.doesNotSee(caption);
  }

  await openFollowing(sara);
  await sara.sees('These are popular now.');
  await expect(shownReel(sara)).toBeVisible();
  await sara.tap('Explore');
  await expect(theirTiles).toHaveCount(3);
  await sara.tap('Back');
  await chooseFeed(sara, 'forYou');
  await hide();
  await sara.tap('Undo');
  await sara.hasStored('isHidden\\":false');
  await hide();
  await sara.hasStored('isHidden\\":true');

  await sara.restart();
  await sara.openTab('reels');
  await expect(shownReel(sara)).toBeVisible();
  await sara.doesNotSee(caption);
  await sara.tap('Explore');
  await expect(sara.row('reel-tile', '').first()).toBeVisible();
  await expect(theirTiles).toHaveCount(0);

  await sara.tap('Back');
  await sara.openSettings();
  await sara.tap('Hidden accounts');
  await sara.sees('Noisy');
  await sara.tap('Show');
  await sara.sees('No hidden accounts');
});

test('the size follows the link, and data saver keeps to 360p @reels', async ({ newPerson }) => {
  const [sara, author] = await Promise.all([newPerson(), newMember()]);
  await Promise.all([newGrainyReels(author, 6, 5), follow(sara, author)]);
  await openFollowing(sara);
  await expectPlayer(sara, { isNext: true, size: 720, isReady: true });

  const throttle = await openThrottle(sara);
  await throttle(400);
  await sara.page.keyboard.press('ArrowDown');
  await expectPlayer(sara, { isShown: true, size: 720, hasPlayed: true });
  await sara.page.keyboard.press('ArrowDown');
  await expectPlayer(sara, { isShown: true, size: 360, hasPlayed: true });
  await expect(shownReel(sara)).toContainText('Clip 3');

  await throttle(20_000);
  await expectPlayer(sara, { isNext: true, size: 720 });
  await sara.tap('More');
  await sara.page.getByRole('switch', { name: 'Data saver' }).click();
  await sara.tap('Close');
  await sara.page.keyboard.press('ArrowDown');
  await expectPlaying(sara, 'Clip 4');
  await expectPlayer(sara, { isNext: true, size: 360, isReady: true });
});

test('only the reel on show sounds, and only on the focused screen @reels', async ({
  newPerson,
}) => {
  const options = { permissions: ['microphone'] };
  const [sara, ali] = await Promise.all([
    newPerson({ displayName: 'Sara' }, options),
    newPerson({}, options),
  ]);
  await writeNumbered(await newChat(ali.member, sara.member), ali.member, 1, {
    readBy: [sara.member],
  });
  await follow(sara, ali.member);
  for (const number of [4, 3, 2, 1]) await newReel(ali.member, { caption: `Clip ${number}` });
  const setVisibility = (value) =>
    sara.page.evaluate((state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);

  await openFollowing(sara);
  await expectPlaying(sara, 'Clip 1');
  await swipeUp(sara);
  await expectPlaying(sara, 'Clip 2');
  await sara.page.mouse.wheel(0, 120);
  await expectPlaying(sara, 'Clip 3');
  await expectPlayer(sara, { isNext: true, isReady: true, isSounding: false });
  await sara.page.keyboard.press('ArrowUp');

  await openChat(ali, sara.member);
  const interruptions = [
    [() => sara.tap('Pause'), () => sara.tap('Play')],
    [() => sara.openTab('wallet'), () => sara.openTab('reels')],
    [() => setVisibility('hidden'), () => setVisibility('visible')],
    [() => ali.tap('Voice call').then(() => sara.tap('Accept')), () => ali.tap('End')],
  ];
  for (const [interrupt, resume] of interruptions) {
    await expectPlaying(sara, 'Clip 2');
    await interrupt();
    await expectSounding(sara, []);
    await resume();
  }
  await expectPlaying(sara, 'Clip 2');
});
