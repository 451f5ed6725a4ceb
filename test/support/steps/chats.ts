import { expect } from '@playwright/test';

export const messageOn = (phone, text) =>
  phone.row('message', '').filter({ has: phone.page.getByText(text, { exact: true }) });

export const expectState = (phone, text, state) =>
  expect(
    messageOn(phone, text).getByRole('img', { name: phone.t(`chats.states.${state}`) }),
  ).toBeVisible();

export const expectMessages = (phone, texts) =>
  expect
    .poll(async () => (await phone.rowsFromTop('message')).map((row) => row.split('\n')[0]))
    .toEqual(texts);

export async function pickPerson(phone, { username }) {
  await phone.field(phone.t('people.search')).fill(username);
  await phone.tap(new RegExp(`@${username}`));
}

/** From the chats list, by way of a search for their username. */
export async function startChat(phone, person) {
  await phone.tap(phone.t('chats.new'));
  await phone.tap(phone.t('chats.newChat'));
  await pickPerson(phone, person);
}

export const openChat = (phone, { displayName }) => phone.row('chat', displayName).click();

export async function say(phone, text) {
  await phone.field(phone.t('chats.message')).fill(text);
  await phone.tap(phone.t('chats.send'));
}
