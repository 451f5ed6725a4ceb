import { randomBytes } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { MAX_FILE_BYTES, MEGABYTE } from '@domain/media/file';
import { test } from '../support/browser';
import { newNumber } from '../support/fixtures';
import { hasLocation, looksOf, taggedPhoto, taggedVideo, UPRIGHT } from '../support/mediaFiles';
import { setUpProfile } from '../support/steps/account';
import { openChat } from '../support/steps/chats';
import { attach, choose, expectDrawn, record, saved, twoInAChat } from '../support/steps/media';

const file = (name, mimeType, buffer) => ({ name, mimeType, buffer });
const photoFile = async () => file('garden.jpg', 'image/jpeg', await taggedPhoto());

test('a photo and a video arrive upright with no location, and open offline afterwards @media @core', async ({
  newPerson,
}) => {
  const [zainab, ali] = await twoInAChat(newPerson);
  await attach(zainab, 'gallery', [
    file('empty.jpg', 'image/jpeg', Buffer.alloc(0)),
    await photoFile(),
    file('garden.mp4', 'video/mp4', await taggedVideo({ isRotated: true })),
  ]);
  await zainab.page.getByRole('radio', { name: '2 of 3' }).click();
  await zainab.field('Add a caption').fill('من الحديقة');
  await zainab.tap('Send');
  await zainab.sees('This file is empty.');
  await zainab.tap('Remove');
  await zainab.tap('Send');

  await expectDrawn(ali.row('message', 'من الحديقة'));
  await expectDrawn(ali.button('Video'));
  await ali.tap('Photo');
  const photo = ali.page.getByRole('img', { name: 'Photo' });
  await expect(photo).toBeVisible();
  await ali.page.mouse.dblclick(195, 400, { delay: 30 });
  await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(900);
  const sharedPhoto = await saved(ali, 'Share');
  expect(await looksOf(sharedPhoto.bytes)).toEqual(UPRIGHT);
  expect(await hasLocation(sharedPhoto.bytes)).toBe(false);
  await ali.tap('Close');
  await ali.tap('Video');
  expect(await hasLocation((await saved(ali, 'Share')).bytes)).toBe(false);
  // The sender's device holds the file as it was picked.
  await zainab.tap('Video');
  expect(await hasLocation((await saved(zainab, 'Share')).bytes)).toBe(false);

  await ali.hasStored('.mp4');
  ali.proxy.set('down');
  await ali.restart();
  await openChat(ali, zainab.member);
  await expectDrawn(ali.button('Photo'));
  await ali.tap('Video');
  await expect
    .poll(() =>
      ali.page.locator('video').evaluate((video) => [video.currentTime > 0, video.videoHeight]),
    )
    .toEqual([true, 320]);
});

test('voice: hold to send, slide to cancel, lock, survive leaving, then play, seek, speed up and play on in turn @media @everyday', async ({
  newPerson,
}) => {
  const [zainab, ali] = await twoInAChat(newPerson, { permissions: ['microphone'] });
  await record(zainab, { until: /0:0[1-9]/, slide: [-160, 0] });
  await expect(zainab.page.getByRole('timer')).toHaveCount(0);
  await record(zainab);
  await expect(ali.button('Play')).toHaveCount(1);

  await record(zainab, { slide: [0, -120] });
  await expect(zainab.page.getByRole('timer')).toHaveText(/0:(0[5-9]|[1-5])/);
  await zainab.tap('Back');
  await zainab.hasStored('recordings/');
  await zainab.restart();
  await openChat(zainab, ali.member);
  await zainab.tap('Send voice message');

  await expect(ali.button('Play')).toHaveCount(2);
  const barHeights = await ali.page
    .getByRole('slider')
    .first()
    .evaluate((slider) => [...slider.firstChild.children].map((bar) => bar.offsetHeight));
  expect(barHeights).toHaveLength(40);
  expect(Math.max(...barHeights)).toBeGreaterThan(3 * Math.min(...barHeights));

  await ali.page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    window.started = [];
    HTMLMediaElement.prototype.play = function () {
      const othersPlaying = window.started.filter(({ audio }) => !audio.paused).length;
      window.started.push({
        audio: this,
        othersPlaying,
        speed: this.playbackRate,
        isFromStart: this.currentTime === 0,
      });
      return play.call(this);
    };
  });
  await ali.page.getByRole('slider').last().click();
  await expect(ali.page.getByRole('slider').last()).toHaveAttribute('aria-valuenow', /[5-9]\d/);
  await ali.tap('Speed 1×');
  await ali.tap('Speed 1.5×');
  await ali.button('Play').first().click();
  await expect
    .poll(() => ali.page.evaluate(() => window.started.map(({ audio, ...how }) => how)))
    .toEqual([
      { othersPlaying: 0, speed: 1, isFromStart: false },
      { othersPlaying: 0, speed: 2, isFromStart: true },
      // The second follows by itself.
      { othersPlaying: 0, speed: 2, isFromStart: true },
    ]);
  await expect(ali.button('Play')).toHaveCount(2);
});

test('a 100 MB document cut in the middle resumes after a restart and arrives whole @media', async ({
  newPerson,
}, testInfo) => {
  const [zainab, ali] = await twoInAChat(newPerson);
  const bytes = randomBytes(MAX_FILE_BYTES).fill('%PDF-1.7', 0, 8);
  const path = testInfo.outputPath('عقد الإيجار.pdf');
  await writeFile(path, bytes);

  const cut = zainab.proxy.cutAfter(MAX_FILE_BYTES / 2);
  await attach(zainab, 'document', path);
  await zainab.tap('Send');
  await cut;
  await expect(zainab.page.getByRole('progressbar', { name: 'Uploading' })).toHaveAttribute(
    'aria-valuenow',
    /^(4\d|5[01])$/,
  );
  await rm(path);
  await zainab.restart();
  await zainab.isHome();
  await zainab.setAirplaneMode(true);
  await zainab.setAirplaneMode(false);

  await expect(ali.row('message', 'عقد الإيجار.pdf')).toContainText(/PDF\s*100 MB/, {
    timeout: 120_000,
  });
  expect(zainab.proxy.uplink.sentBytes).toBeLessThan(MAX_FILE_BYTES + 3 * MEGABYTE);
  const opened = await saved(ali, 'Open عقد الإيجار.pdf');
  expect(opened.bytes.equals(bytes)).toBe(true);
});

test('a place is pinned and opened, a denial links to Settings, and a profile photo shows @media', async ({
  newPerson,
}) => {
  const [zainab, ali] = await twoInAChat(newPerson, {
    permissions: ['geolocation', 'camera'],
    geolocation: { latitude: 30.5085, longitude: 47.7804 },
  });
  await zainab.tap('Attach');
  await zainab.tap('Location');
  await zainab.sees('30.5085, 47.7804');
  await zainab.sees('Basra');
  await zainab.page.getByRole('group', { name: 'Map' }).hover();
  await zainab.page.mouse.down();
  await zainab.page.mouse.move(300, 520, { steps: 3 });
  await zainab.page.mouse.up();
  const pinned = await zainab.text(/31\.\d+, 46\.\d+/).textContent();
  await zainab.tap('Send this location');

  await ali.row('message', pinned).getByRole('button', { name: 'Location' }).click();
  await expect(ali.page.getByRole('heading', { name: 'Location' })).toBeVisible();
  await ali.sees(pinned);
  await ali.tap('Back');

  await ali.page.context().grantPermissions([]);
  await ali.tap('Attach');
  await ali.tap('Camera');
  await ali.sees(/needs the camera/);
  await ali.tap('Location');
  await ali.sees(/needs your location/);
  await expect(ali.button('Open Settings')).toBeVisible();
  await ali.tap('Back');
  await ali.tap('Hold to record a voice message');
  await ali.sees(/needs the microphone/);

  await zainab.tap('Back');
  await zainab.openTab('account');
  await zainab.tap('Edit profile');
  await zainab.tap('Add photo');
  await choose(zainab, 'Camera', await photoFile());
  await expectDrawn(zainab.button('Change photo'));
  await zainab.tap('Save');
  await zainab.seesToast(zainab.t('account.profileSaved'));
  await ali.restart();
  await expectDrawn(ali.page.getByRole('link', { name: 'Profile of Zainab' }));
});

test('a new member picks a photo while setting up their profile @media', async ({ newPhone }) => {
  const phone = await newPhone();
  await phone.passCode(newNumber());
  await phone.tap('Add photo');
  await choose(phone, 'Gallery', await photoFile());
  await expectDrawn(phone.button('Change photo'));
  await setUpProfile(phone);
  await phone.openTab('account');
  await phone.tap('Edit profile');
  await expectDrawn(phone.button('Change photo'));
});
