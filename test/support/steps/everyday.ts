// Small phones in each language, and moves that work in any of them.
import { perform } from '../catalog/moves';
import { longPress, longPressOn } from './groups';

export const SMALL = { viewport: { width: 360, height: 640 } };
export const ARABIC = { ...SMALL, locale: 'ar', colorScheme: 'dark' };
export const SORANI = { ...SMALL, locale: 'ckb' };

/** Taps controls by the keys of their labels, in the phone's own language. */
export const tap = (phone, ...controls) => perform(controls, phone);
export const fill = (phone, key, text, values) => phone.field(phone.t(key, values)).fill(text);
export const sees = (phone, key) => phone.sees(phone.t(key));
export const mark = (within, phone, key) => within.getByRole('img', { name: phone.t(key) });

export async function holdMessage(phone, text, ...controls) {
  await longPressOn(phone, text);
  await tap(phone, ...controls);
}

export async function holdChat(phone, name, ...controls) {
  await longPress(phone, phone.row('chat', name), phone.page.getByRole('dialog'));
  await tap(phone, ...controls);
}
