// What the screen catalog does on a phone, in any language.
import { expect } from '@playwright/test';
import { paths } from '@domain/paths';
import { longPress } from '../steps/groups';
import { choose } from '../steps/media';
import { db, PIN } from '../fixtures';

/** A string is the key of a control's label. */
export type Control = string | ((phone, fixtures) => unknown);
/** A control to tap, or a function that does something else. */
export type Move = Control;

const CONTROLS =
  ':is([role=button], [role=link], [role=radio], [role=switch], [role=checkbox]):not([inert] *)';

export const PERMISSIONS = ['camera', 'microphone', 'geolocation'];

export const denyDevices = ({ page }) => page.context().clearPermissions();
export const grantDevices = ({ page }) => page.context().grantPermissions(PERMISSIONS);

export const BACK = 'common.back';
export const CLOSE = 'common.close';
export const DISCARD = 'common.discard';

/** In the uppermost sheet, if one is open. */
export const control =
  (key, values = {}) =>
  ({ page, t }) =>
    page
      .locator(`${CONTROLS}[aria-label="${t(key, values)}"]`)
      .or(page.locator(CONTROLS, { has: page.getByText(t(key, values), { exact: true }) }))
      .filter({ visible: true })
      .last();

export const locate = (target: Control, phone, fixtures) =>
  (typeof target === 'string' ? control(target) : target)(phone, fixtures);

export async function perform(moves: Move[] = [], phone, fixtures) {
  for (const move of moves) {
    const found = locate(move, phone, fixtures);
    await (found?.click ? found.click() : found);
  }
}

/** For a label that ends in a count. */
export const counted = (key) => (phone) =>
  phone.page
    .locator(`${CONTROLS}[aria-label^="${phone.t(key)}"]`)
    .filter({ visible: true })
    .first();

export const row =
  (testId, words = '') =>
  (phone) =>
    phone.row(testId, words).first();

export const saying = (words) => (phone) =>
  phone.page.locator(CONTROLS, { hasText: words }).filter({ visible: true }).last();

export const tab = (area) => (phone) =>
  phone.page.locator('[role=tab]', { hasText: phone.t(`${area}.tab`) });

/** `text` may be a function of the fixtures. */
export const type = (key, text) => async (phone, fixtures) =>
  phone.field(phone.t(key)).fill(typeof text === 'string' ? text : await text(fixtures));

export const enterPin = type('account.pin', PIN);

export const longPressOn = (target, untilRole) => (phone, fixtures) =>
  longPress(phone, locate(target, phone, fixtures), phone.page.getByRole(untilRole));

export const scrollTo = (target) => (phone, fixtures) =>
  locate(target, phone, fixtures).evaluate((node) => node.scrollIntoView({ block: 'center' }));

/** For a row that a long list has not drawn yet. */
export const scrollUntil = (target) => (phone, fixtures) =>
  expect(async () => {
    await phone.page.mouse.move(180, 400);
    await phone.page.mouse.wheel(0, 300);
    await expect(locate(target, phone, fixtures)).toBeAttached({ timeout: 1000 });
  }).toPass({ timeout: 60_000 });

export const pick = (key, filesOf) => async (phone) => choose(phone, phone.t(key), await filesOf());

export const profileOf = (name) => control('profiles.open', { name });

/** `fieldsOf` is called at the entry, so that a time in it is counted from then. */
export const setAccount = (who, fieldsOf) => (_, fixtures) =>
  db.doc(paths.account(fixtures[who].id)).update(fieldsOf());
