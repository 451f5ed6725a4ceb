import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { paths } from '@domain/paths';
import { BLANK_SCENE } from '@domain/statuses/scene';
import { DAY_MS, MINUTE_MS } from '@domain/time';
import { sweepStatuses } from '@functions/statuses/removeStatus';
import { age } from '../../dev/server/passTime';
import { expect, test } from '../support/browser';
import { db, newChat, newMember, server } from '../support/fixtures';
import { taggedVideo } from '../support/mediaFiles';
import { statusIdsFor } from '../support/statuses';
import { openChat } from '../support/steps/chats';
import { choose, expectDrawn, saved } from '../support/steps/media';
import {
  choice,
  dragOver,
  expectPosition,
  link,
  openStatusEditor,
  photoFile,
  shown,
} from '../support/steps/social';

const SMALL = { viewport: { width: 360, height: 640 } };
const dotOn = ({ page }) => page.getByRole('tab').getByRole('img', { name: 'New statuses' });

async function twoContacts(newPerson, viewersPhone) {
  const [zainab, ali] = await Promise.all([
    newPerson({ displayName: 'Zainab' }),
    newPerson({ displayName: 'Ali' }, viewersPhone),
  ]);
  await newChat(zainab.member, ali.member);
  return [zainab, ali];
}

/** The strokes and the text as they are drawn, with the text's box in hundredths of the canvas. */
async function lookOn(phone) {
  await expect(shown(phone, 'lettering')).toBeVisible();
  return shown(phone, 'scene').evaluate((scene) => {
    const lettering = scene.querySelector('[data-testid=lettering]');
    const [canvas, text] = [scene, lettering].map((node) => node.getBoundingClientRect());
    const { fontFamily } = getComputedStyle(lettering);
    return {
      strokes: [...scene.querySelectorAll('path')].map((path) =>
        ['stroke', 'stroke-width', 'd'].map((name) => path.getAttribute(name)),
      ),
      font: [...document.fonts].find(
        ({ family, status }) => status === 'loaded' && fontFamily.includes(family),
      )?.family,
      box: [text.x - canvas.x, text.y - canvas.y, text.width, text.height].map(
        (length) => (100 * length) / canvas.width,
      ),
    };
  });
}

test('check 5: contacts see a text status in its font, and it is gone after 24 hours @statuses @core', async ({
  newPerson,
}) => {
  const [zainab, ali] = await twoContacts(newPerson);
  await openStatusEditor(zainab);
  await zainab.tap('Text');
  await zainab.field('Type a status').fill('صباح الخير');
  await choice(zainab, 'Ruqaa').click();
  await zainab.tap('Done');
  await zainab.tap('Share status');

  await expect(dotOn(ali)).toBeVisible();
  await ali.openTab('statuses');
  await ali.row('ring', 'Zainab').click();
  await ali.field('Reply').fill('صباح النور');
  await expect(shown(ali, 'lettering')).toHaveText('صباح الخير');
  expect((await lookOn(ali)).font).toContain('ArefRuqaa');
  await ali.tap('Send');
  // Its time runs out, and the player closes by itself.
  await ali.sees(/^Seen$/);
  await expect(dotOn(ali)).toHaveCount(0);

  await zainab.row('own-ring', '1 status').click();
  await zainab.tap('Pause');
  await zainab.tap('1 view');
  await expect(zainab.row('viewer', 'Ali')).toContainText(/\d:\d\d/);
  await zainab.tap('Close');
  await dragOver(shown(zainab, 'scene'), [
    [0.5, 0.3],
    [0.5, 0.8],
  ]);
  await zainab.openTab('chats');
  await openChat(zainab, ali.member);
  await expect(zainab.row('message', 'صباح النور')).toContainText('صباح الخير');

  // One device has only its own clock, and the other only the server's sweep.
  await ali.openTab('chats');
  await expect(link(ali, 'Status from Zainab')).toBeVisible();
  const [statusId] = await statusIdsFor(ali.member);
  await ali.hasStored('pointers');
  ali.proxy.set('down');
  await ali.page.clock.setSystemTime(Date.now() + DAY_MS + MINUTE_MS);
  await ali.restart();
  await ali.openTab('statuses');
  await ali.sees('No statuses yet');
  await age(db.doc(paths.status(statusId)), DAY_MS);
  await sweepStatuses(server);
  await zainab.sees('This status is no longer available.');
});

test('a drawing on a photo looks the same to a contact on a small mirrored screen @statuses', async ({
  newPerson,
}) => {
  const [zainab, ali] = await twoContacts(newPerson, { ...SMALL, locale: 'ar' });
  await openStatusEditor(zainab);
  await choose(zainab, 'Gallery', await photoFile('palms', 360, 640));
  await choice(zainab, 'Draw').click();
  const canvas = shown(zainab, 'scene');
  await dragOver(canvas, [
    [0.1, 0.2],
    [0.4, 0.3],
    [0.7, 0.2],
  ]);
  await dragOver(canvas, [
    [0.1, 0.9],
    [0.7, 0.9],
  ]);
  await zainab.tap('Undo');
  for (const swatch of ['Thick', 'Green']) await choice(zainab, swatch).click();
  await dragOver(canvas, [
    [0.2, 0.5],
    [0.7, 0.5],
  ]);
  await choice(zainab, 'Text').click();
  await zainab.field('Type a status').fill('ئێوارەت باش، Basra by the palms tonight');
  await choice(zainab, 'Kufi').click();
  await zainab.tap('Done');
  await dragOver(canvas, [
    [0.5, 0.5],
    [0.45, 0.85],
  ]);
  const drawn = await lookOn(zainab);
  expect(drawn.strokes.map(([, width]) => width)).toEqual(['12', '28']);
  expect(drawn.font).toContain('ReemKufi');
  expect(drawn.box[1]).toBeGreaterThan(100);

  await zainab.tap(/My contacts/);
  await zainab.tap(/^Choose close friends/);
  await zainab.page.getByRole('checkbox', { name: 'Ali' }).click();
  await expect(zainab.page.getByRole('checkbox', { name: 'Ali' })).toBeChecked();
  await zainab.tap('Back');
  await zainab.tap(/My contacts/);
  await choice(zainab, 'Close friends').click();
  await zainab.tap('Share status');
  await expect(zainab.row('own-ring', '1 status')).toBeVisible();
  await zainab.tap('Add a status');
  await choose(zainab, 'Gallery', {
    name: 'clip.mp4',
    mimeType: 'video/mp4',
    buffer: await taggedVideo({ seconds: 30 }),
  });
  await zainab.tap('Share status');

  await ali.openTab('statuses');
  await ali.row('ring', ali.t('statuses.count', { count: 2 })).click();
  await ali.tap(ali.t('statuses.pause'));
  await ali.sees(ali.t('statuses.audiences.closeFriends'));
  await expectDrawn(shown(ali, 'scene'));
  expect(await lookOn(ali)).toEqual({
    ...drawn,
    box: drawn.box.map((length) => expect.closeTo(length, 0)),
  });

  // The next one is fetched meanwhile, so it plays with no network.
  const cachedFiles = async () => (await (await caches.open('files')).keys()).map(({ url }) => url);
  await expect
    .poll(() => ali.page.evaluate(cachedFiles))
    .toContainEqual(expect.stringMatching(/mp4$/));
  ali.proxy.set('silent');
  await shown(ali, 'scene').click({ position: { x: 30, y: 300 } });
  await ali.tap(ali.t('statuses.resume'));
  const video = (property) =>
    expect.poll(() => ali.page.locator('video').evaluate((node, name) => node[name], property));
  await video('currentTime').toBeGreaterThan(0.2);
  await shown(ali, 'scene').hover();
  await ali.page.mouse.down();
  await video('paused').toBe(true);

  await zainab.row('own-ring', '2 statuses').click();
  await zainab.tap('Pause');
  await expectDrawn(canvas);
  await zainab.tap('More options');
  const picture = sharp((await saved(zainab, 'Share to another app')).bytes);
  const { width, height } = await picture.metadata();
  const [red, green] = await picture
    .extract({ left: width >> 1, top: height >> 1, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(green - red).toBeGreaterThan(100);

  for (const step of ['More options', 'Delete', 'Delete']) await zainab.tap(step);
  await expectPosition(zainab, '1 of 1');
  await expect.poll(() => statusIdsFor(ali.member)).toHaveLength(1);
});

test('in a wide window, a tap steps through statuses and a swipe through their authors @statuses', async ({
  newPerson,
}) => {
  const [ali, ...authors] = await Promise.all([
    newPerson({}, { viewport: { width: 1400, height: 860 } }),
    newMember({ displayName: 'Sara' }),
    newMember({ displayName: 'Zainab' }),
  ]);
  // Long enough to read that none ends by itself.
  const scene = {
    ...BLANK_SCENE,
    lettering: { ...BLANK_SCENE.lettering, text: 'tea '.repeat(120) },
  };
  for (const author of authors) {
    await newChat(author, ali.member);
    for (const statusId of [randomUUID(), randomUUID()])
      await author.act('statuses.publish', { statusId, audience: 'contacts', scene });
  }
  const swipe = (from, to) =>
    dragOver(shown(ali, 'scene'), [
      [from, 0.5],
      [to, 0.5],
    ]);

  await ali.openTab('statuses');
  await expect(ali.row('ring', '2 statuses')).toHaveCount(2);
  await ali.row('ring', 'Zainab').click();
  await ali.tap('Pause');
  await swipe(0.8, 0.2);
  await expect(link(ali, 'Profile of Sara')).toBeVisible();
  await swipe(0.2, 0.8);
  await expect(link(ali, 'Profile of Zainab')).toBeVisible();
  await shown(ali, 'scene').click();
  await expectPosition(ali, '2 of 2');
});
