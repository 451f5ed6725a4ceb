import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { stackDir } from '../../../dev/stack/folders';
import config from '../../playwright.config';
import { PIN, ports } from '../fixtures';

const CAMERA_FILE = path.join(stackDir(ports), 'results', `camera-${process.pid}.y4m`);
const SIDE = 320;
const { launchOptions } = config.use;

/** For `test.use`: a browser whose camera sees whatever `holdQrToCamera` last held up. */
export const WITH_CAMERA_FILE = {
  launchOptions: {
    ...launchOptions,
    args: [...launchOptions.args, `--use-file-for-fake-video-capture=${CAMERA_FILE}`],
  },
};

/** A photograph of the phone's screen, around its QR. */
export async function showQrToCamera({ page, t }) {
  const { y } = await page.getByRole('img', { name: t('wallet.myCode') }).boundingBox();
  const clip = { x: 35, y: Math.max(0, Math.round(y) - 40), width: SIDE, height: SIDE };
  // Not a JPEG: Chromium's fake camera garbles some sharp blocks of one, and then the QR is unreadable.
  const header = Buffer.from(`YUV4MPEG2 W${SIDE} H${SIDE} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  const brightness = await sharp(await page.screenshot({ clip }))
    .extractChannel('green')
    .raw()
    .toBuffer();
  const noColour = Buffer.alloc(brightness.length / 2, 128);
  mkdirSync(path.dirname(CAMERA_FILE), { recursive: true });
  writeFileSync(CAMERA_FILE, Buffer.concat([header, brightness, noColour]));
}

export const choosePill = (phone, name) =>
  phone.page.getByRole('radio', { name, exact: true }).last().click();

export const expectFloat = (phone, text) =>
  expect(phone.page.getByTestId('float')).toHaveText(text);

export async function openConsole(phone) {
  await phone.openTab('wallet');
  await phone.tap(phone.t('agents.console'));
}

/** From the Wallet tab. Resolves to the two codes, as the screen shows them. */
export async function withdraw(phone, amount) {
  await phone.tap(phone.t('wallet.withdraw'));
  await phone.field(phone.t('wallet.amount')).fill(amount);
  await phone.tap(phone.t('common.continue'));
  await phone.field(phone.t('account.pin')).fill(PIN);
  return {
    code: await phone.page.getByTestId('withdrawal-code').innerText(),
    memberCode: await phone.page.getByTestId('member-code').innerText(),
  };
}
