import { expect } from '@playwright/test';
import { PIN } from '../fixtures';
import { pickPerson } from './chats';

export const REFERENCE = /[0-9A-F]{8}-[0-9A-F]{4}/;

export const expectBalance = (phone, text) =>
  expect(phone.page.getByTestId('balance')).toHaveText(text);

export async function fillTransfer(phone, payee, amount, note = '') {
  await phone.openTab('wallet');
  await phone.tap(phone.t('wallet.send'));
  await pickPerson(phone, payee);
  await phone.field(phone.t('wallet.amount')).fill(amount);
  await phone.field(phone.t('wallet.noteOptional')).fill(note);
  await phone.tap(phone.t('common.continue'));
}

export async function confirmWithPin(phone, pin = PIN) {
  await phone.tap(phone.t('account.confirm'));
  await phone.field(phone.t('account.pin')).fill(pin);
}

export async function loseReply(route) {
  const request = route.request();
  await fetch(request.url(), {
    method: 'POST',
    headers: request.headers(),
    body: request.postData(),
  });
  await route.abort();
}

export const loseRepliesOf = (phone, callable) => phone.page.route(`**/${callable}`, loseReply);
