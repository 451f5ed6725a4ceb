import { expect } from '@playwright/test';
import { messageOn } from './chats';

export async function pressAndHold(phone, target, until) {
  await target.hover();
  await phone.page.mouse.down();
  await expect(until).toBeVisible();
  await phone.page.mouse.up();
}

export const bubbleOn = (phone, text) =>
  messageOn(phone, text).filter({
    hasNot: phone.page.getByTestId('quote').filter({ hasText: text }),
  });

/** Holds a message, and picks from its toolbar. */
export async function hold(phone, text, tool) {
  await pressAndHold(phone, bubbleOn(phone, text), phone.page.getByRole('toolbar'));
  if (tool) await phone.tap(tool);
}

export const checkbox = (phone, name) => phone.page.getByRole('checkbox', { name });
export const radio = (phone, name) => phone.page.getByRole('radio', { name });

export async function fromMenu(phone, ...choices) {
  for (const choice of [phone.t('messages.menu'), ...choices]) await phone.tap(choice);
}

/** Ignores the invisible marks around names. */
export const seesSentence = (phone, sentence) =>
  expect
    .poll(async () => (await phone.page.locator('body').innerText()).replace(/\p{Cf}/gu, ''))
    .toContain(sentence);
