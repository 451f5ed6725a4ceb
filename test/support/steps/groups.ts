import { expect } from '@playwright/test';
import { messageOn } from './chats';

/** A list that scrolls under the finger cancels the press, so it is made again, as a person would. */
export const longPress = (phone, target, until) =>
  expect(async () => {
    if (await until.isVisible()) return;
    await target.hover({ timeout: 3000 });
    await phone.page.mouse.down();
    try {
      await until.waitFor({ timeout: 3000 });
    } catch (error) {
      // Let go in place, a cancelled press would be a click, which opens a photo or a map.
      await phone.page.mouse.move(0, 0);
      throw error;
    } finally {
      await phone.page.mouse.up();
    }
  }).toPass({ timeout: 30_000 });

export const bubbleOn = (phone, text) =>
  messageOn(phone, text).filter({
    hasNot: phone.page.getByTestId('quote').filter({ hasText: text }),
  });

/** Holds a message, and picks from its toolbar. */
export async function longPressOn(phone, text, tool) {
  const toolbar = phone.page.getByRole('toolbar');
  // The last message's toolbar stays until the server has answered its action.
  await expect(toolbar).toBeHidden();
  await longPress(phone, bubbleOn(phone, text), toolbar);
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
