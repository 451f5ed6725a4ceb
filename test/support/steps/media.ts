import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { newChat, writeNumbered } from '../fixtures';
import { openChat } from './chats';

/** Two people, each with their chat open. The options are the sender's browser's. */
export async function twoInAChat(newPerson, options = {}) {
  const [sender, reader] = await Promise.all([
    newPerson({ displayName: 'Zainab' }, options),
    newPerson({ displayName: 'Ali' }),
  ]);
  await writeNumbered(await newChat(sender.member, reader.member), sender.member, 1);
  await Promise.all([openChat(sender, reader.member), openChat(reader, sender.member)]);
  return [sender, reader];
}

/** Taps what opens a picker, and picks. */
export async function choose(phone, label, files) {
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap(label)]);
  await chooser.setFiles(files);
}

export async function attach(phone, tile, files) {
  await phone.tap(phone.t('media.attach'));
  await choose(phone, phone.t(`media.${tile}`), files);
}

export async function saved(phone, label) {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(label)]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Holds the microphone until the timer shows `until`, slides, and lets go. */
export async function record(
  { page, t, button },
  { until = /0:0[2-9]/, slide: [right, down] = [0, 0] } = {},
) {
  const microphone = button(t('media.holdToRecord'));
  await microphone.hover();
  const { x, y } = await microphone.boundingBox();
  await page.mouse.down();
  await expect(page.getByRole('timer')).toHaveText(until);
  await page.mouse.move(x + 22 + right, y + 22 + down, { steps: 4 });
  await page.mouse.up();
}

export const expectDrawn = (within) =>
  expect
    .poll(() =>
      within
        .locator('img')
        .last()
        .evaluate((image) => image.naturalWidth),
    )
    .toBeGreaterThan(0);
