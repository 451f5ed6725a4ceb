// A creator's way from a long video to her audience and her earnings.
import sharp from 'sharp';
import { previewKeyOf } from '@domain/media/file';
import { paths } from '@domain/paths';
import { must } from '../../dev/samples/builders';
import { expect, test } from '../support/browser';
import { db, newChat, newMember, server } from '../support/fixtures';
import { colourAt, frameOf, longVideo } from '../support/mediaFiles';
import { newGift, signed } from '../support/money';
import { newPost } from '../support/posts';
import { follow, setPrivate } from '../support/privacy';
import { newComment, newReel, wholeFeed } from '../support/reels';
import { choose } from '../support/steps/media';
import { openFollowing, shownReel } from '../support/steps/reels';

const TEXT = 'أهلاً بكم';

async function dragHandle({ page }, name, fraction) {
  const handle = page.getByRole('slider', { name, exact: true });
  await handle.hover();
  const [own, track] = await Promise.all(
    [handle, handle.locator('..')].map((one) => one.boundingBox()),
  );
  await page.mouse.down();
  await page.mouse.move(
    track.x + own.width / 2 + fraction * (track.width - own.width),
    own.y + own.height / 2,
    { steps: 4 },
  );
  await page.mouse.up();
}

for (const language of ['en', 'ar']) {
  test(`a creator cuts a long video, answers a comment and sees her earnings in ${language} @creators`, async ({
    newPerson,
  }) => {
    const [zainab, fan, gift, buffer] = await Promise.all([
      newPerson({ displayName: 'Zainab' }, { locale: language }),
      newMember({ displayName: 'Ali', balanceIqd: 5000 }),
      newGift(1000),
      longVideo(),
    ]);
    const { page, t, member } = zainab;
    await follow(fan, member);
    // Or the people of other tests would meet the reel in their feeds, and count as views.
    await setPrivate(member);
    await zainab.openTab('reels');
    await zainab.tap(t('reels.new'));
    await choose(zainab, t('reels.fromGallery'), {
      name: 'long.mp4',
      mimeType: 'video/mp4',
      buffer,
    });
    await expect(page.getByTestId('frames').locator('img')).toHaveCount(8);
    const strip = () => page.getByTestId('frames').screenshot();
    await expect.poll(async () => colourAt(await strip(), 0.7, 0.5)).toBe('blue');
    await dragHandle(zainab, t('editor.start'), 0.51);
    await dragHandle(zainab, t('editor.end'), 0.57);
    await dragHandle(zainab, t('editor.cover'), 0.9);
    await zainab.tap(t('editor.overlay'));
    await zainab.field(t('statuses.typeHere')).fill(TEXT);
    await zainab.tap(t('common.done'));
    await zainab.sees(TEXT);
    await zainab.tap(t('common.save'));
    await zainab.field(t('reels.caption')).fill('Basar');
    await zainab.hasStored('Basar');

    await zainab.restart();
    await zainab.openTab('reels');
    await zainab.tap(t('common.continue'));
    await zainab.tap(t('reels.publish'));
    await zainab.seesToast(t('reels.ready'));
    const [{ id, videoKey, durationS }] = await wholeFeed(fan, {
      kind: 'author',
      userId: member.id,
    });
    const frame = await frameOf(await server.bucket.read(videoKey), 0);
    const cover = await server.bucket.read(previewKeyOf(videoKey));
    expect(durationS).toBeCloseTo(6, -0.3);
    expect([await colourAt(frame, 0.5, 0.1), await colourAt(cover, 0.5, 0.1)]).toEqual([
      'green',
      'blue',
    ]);
    // The video has no red there, and the letters are white.
    expect((await sharp(frame).stats()).channels[0].max).toBeGreaterThan(200);

    await zainab.tap(t('reels.more'));
    await zainab.tap(t('posts.editCaption'));
    await zainab.field(t('posts.caption')).fill(`Basra${'\nand'.repeat(20)}\nthe end`);
    await zainab.tap(t('common.save'));
    await shownReel(zainab).getByText('Basra').click();
    await expect(page.getByRole('dialog')).toContainText('the end');
    await zainab.tap(t('common.close'));

    const piece = { kind: 'reel', id };
    const question = await newComment(fan, piece, 'Where?');
    await zainab.tap(new RegExp(`^${t('engagement.comments')}`));
    await zainab.tap(t('engagement.pin'));
    await zainab.tap(new RegExp(`^${t('engagement.likeComment')}`));
    await zainab.tap(t('engagement.reply'));
    await zainab.field(t('engagement.addComment')).fill('Al-Ashar, @Al');
    await zainab.row('mention', 'Ali').click();
    await zainab.tap(t('chats.send'));
    await expect(zainab.row('comment', 'Al-Ashar')).toBeInViewport();
    await expect
      .poll(
        async () => must(await fan.act('engagement.listComments', { piece, after: null })).items,
      )
      .toMatchObject([{ id: question.id, isPinned: true, likeCount: 1, replyCount: 1 }]);
    await zainab.tap(t('common.close'));

    must(await fan.act('reels.recordWatches', { watches: [{ reelId: id, signal: 'finished' }] }));
    const target = { ...piece, authorId: member.id };
    const { refId } = must(
      await fan.act('wallet.sendGift', signed({ giftId: gift.id, priceIqd: 1000, target })),
    );
    await zainab.seesToast(t('engagement.gifted.reel'));
    await zainab.sees(refId.slice(0, 8).toUpperCase());
    await expect
      .poll(async () => (await db.doc(paths.reel(id)).get()).get('totals.viewCount'))
      .toBe(1);
    await zainab.restart();
    await zainab.openTab('account');
    await zainab.tap(t('insights.title'));
    await expect(page.getByTestId('earnings')).toContainText(/1,000|١٬٠٠٠/);
    await page.getByRole('radio', { name: t('insights.measures.watchThrough') }).click();

    await expect(page.getByRole('radio', { checked: true }).last()).toContainText(/100|١٠٠/);
    await expect(zainab.row('reel-tile', '')).toHaveCount(1);
  });
}

test('a viewer follows a link, saves, opens photos and hashtags, and tunes the feed @creators', async ({
  newPerson,
}) => {
  const [ali, author] = await Promise.all([newPerson(), newMember({ displayName: 'Zainab' })]);
  const { page, member } = ali;
  const hashtag = `#${author.username}`;
  const [{ postId }, reel] = await Promise.all([
    newPost(author, { caption: `Tea ${hashtag}` }),
    newReel(author, { caption: 'Older', createdAt: Date.now() - 1000, allowsExport: true }),
    newReel(author, { caption: 'Newer' }),
    newChat(member, author),
    db.doc(paths.settings(author.id)).update({ whoCanTag: 'nobody' }),
  ]);
  must(await member.act('people.setFollowed', { userId: author.id, isFollowed: true }));

  await page.goto(`/join?post=${postId}`);
  await page.getByRole('slider', { name: 'Photos' }).click();
  await expect(page.getByRole('img', { name: 'Photo', exact: true })).toBeVisible();
  await ali.tap('Close');
  await page.getByRole('link', { name: hashtag }).click();
  await expect(ali.row('post-tile', '')).toHaveCount(1);

  await page.goto('/');
  await openFollowing(ali);
  await expect(shownReel(ali)).toContainText('Newer');
  await ali.tap('More');
  await ali.tap('Not interested');
  await ali.seesToast('You will see fewer like this');
  await expect(shownReel(ali)).toContainText('Older');
  await ali.tap('More');
  await page.getByRole('switch', { name: 'Keep in Saved' }).click();
  const [video] = await Promise.all([page.waitForEvent('download'), ali.tap('Share the video')]);
  expect(video.suggestedFilename()).toBe(`Istikan-${reel.id.slice(0, 8)}.mp4`);
  await ali.tap("Don't show this account");

  await ali.openTab('account');
  await ali.tap('New post');
  await ali.tap('Tag friends');
  await page.getByRole('checkbox', { name: 'Zainab' }).click();
  await ali.tap('Done');
  await ali.sees(/Zainab.* cannot be tagged/);
  await ali.tap('Back');
  await ali.tap('Saved');
  await ali.tap('Older');
  await shownReel(ali).getByText('Zainab').click();
  await ali.tap('Show');
  await ali.doesNotSee('hidden from your feeds');
});
