import { expect } from '@playwright/test';
import { test } from '../support/browser';
import { newMember, yearsAgo } from '../support/fixtures';
import { routeAction } from '../support/routeAction';
import { expectMessages, expectState, openChat, say, startChat } from '../support/steps/chats';

test('contacts are found by number or username, searched, and removed @people @core', async ({
  newPerson,
}) => {
  const [phone, ahmed, fatima] = await Promise.all([
    newPerson(),
    newMember({ displayName: 'أحمد' }),
    newMember({ displayName: 'فاطمة' }),
  ]);
  const search = phone.field('Name, username or number');
  await phone.tap('Contacts');
  await search.fill('nobody_by_this_name');
  await phone.sees('Nobody on Istikan has that username or number.');
  for (const [query, { displayName }] of [
    [ahmed.phone.replace('+964', '0'), ahmed],
    [`@${fatima.username}`, fatima],
  ]) {
    await search.fill(query);
    await phone.tap(`Add ${displayName}`);
    await phone.seesToast('is in your contacts');
  }

  await search.fill('احمد');
  await phone.sees('أحمد');
  await phone.doesNotSee('فاطمة');
  await phone.tap('More about أحمد');
  await phone.tap('Remove from contacts');
  await phone.seesToast('was removed');
  await phone.tap('Clear');
  await phone.sees('فاطمة');
  await phone.doesNotSee('أحمد');
});

test('a search that could not be made offers to try again @people', async ({ newPerson }) => {
  const [phone, friend] = await Promise.all([newPerson(), newMember({ displayName: 'Hadeel' })]);
  let isDown = true;
  await routeAction(phone, 'people.find', (route) => (isDown ? route.abort() : route.fallback()));
  await phone.tap('Contacts');
  await phone.field('Name, username or number').fill(friend.username);
  await phone.tap('Try again');
  isDown = false;
  await expect(phone.button('Add Hadeel')).toBeVisible();
});

test('a stranger can be blocked, unblocked and added, and their failed message retried @people @chats', async ({
  newPerson,
}) => {
  const [stranger, huda] = await Promise.all([
    newPerson({ displayName: 'Stranger' }),
    newPerson({ displayName: 'Huda' }),
  ]);
  await startChat(stranger, huda.member);
  await say(stranger, 'hello');
  await openChat(huda, stranger.member);
  await huda.sees('is not in your contacts');
  await huda.tap('Block');
  await huda.page.getByRole('dialog').getByRole('button', { name: 'Block' }).click();
  await huda.sees('You blocked this person.');

  await say(stranger, 'are you there');
  await expectState(stranger, 'are you there', 'failed');
  await stranger.sees('This person cannot be reached right now.');
  await stranger.tap('Back');
  await expect(stranger.row('chat', 'Huda').getByRole('img', { name: 'Failed' })).toBeVisible();

  await huda.tap('Unblock');
  await huda.tap('Add Stranger');
  await huda.doesNotSee('is not in your contacts');
  await expectMessages(huda, ['hello']);
  await openChat(stranger, huda.member);
  await stranger.tap('Retry');
  await expectMessages(huda, ['hello', 'are you there']);
});

test('a stranger’s message to a teenager fails, and can be deleted @people @chats', async ({
  newPerson,
}) => {
  const [adult, teen] = await Promise.all([newPerson(), newMember({ birthDate: yearsAgo(15) })]);
  await startChat(adult, teen);
  await say(adult, 'hi');
  await expectState(adult, 'hi', 'failed');
  await adult.tap('Delete');
  await adult.tap('Back');
  await adult.sees('Start a chat');
});
