// Steps through the debt book, the till and the sulfa, in any language.
import { isolate } from '@/i18n/bidi';
import { expect } from '../browser';
import { control } from '../catalog/moves';
import { confirmWithPin } from './wallet';

export const BACK = 'common.back';

/** Each key is a control's, with its values if it has any. */
export async function press(phone, ...keys) {
  for (const key of keys) await control(...[key].flat())(phone).click();
}

export const fill = (phone, key, text) => phone.field(phone.t(key)).fill(text);
export const expectIn = (phone, testId, words) => expect(phone.row(testId, words)).toHaveCount(1);

export async function payWithPin(phone) {
  await confirmWithPin(phone);
  await press(phone, 'common.done');
}

/** From a list of customers. With no amount, the sheet's own is kept. */
export async function writeFor(phone, name, kind, amount?) {
  await press(phone, ['debts.writeFor', { name: isolate(name) }]);
  if (amount) await phone.tap(amount);
  await press(phone, `debts.lines.${kind}`);
}

export const printedPage = ({ page }) => page.locator('#printed').getAttribute('srcdoc');
