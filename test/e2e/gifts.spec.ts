import { setGift, stockGifts } from '@functions/admin/gifts';
import { expect, test } from '../support/browser';
import { balanceOf, PIN } from '../support/fixtures';
import { admin, newGift } from '../support/money';
import { choosePill } from '../support/steps/agents';
import { openChat, startChat } from '../support/steps/chats';
import { REFERENCE } from '../support/steps/wallet';

test('a gift reaches the chat, the wallet and Activity, and its receipt can be shared @wallet @core', async ({
  newPerson,
}) => {
  const [ali, zainab, changing] = await Promise.all([
    newPerson({ displayName: 'Ali', balanceIqd: 5000 }),
    newPerson({ displayName: 'Zainab', balanceIqd: 250 }),
    newGift(300),
    stockGifts(admin),
  ]);
  await startChat(ali, zainab.member);
  await ali.tap(ali.t('media.attach'));
  await ali.tap('Gift');
  await ali.tap(/^Palm/);
  await ali.sees('Insufficient balance');
  await expect(ali.button('Top up')).toBeVisible();

  await ali.tap(new RegExp(changing.id));
  await setGift(admin, { ...changing, priceIqd: 3000 });
  await ali.field('PIN').fill(PIN);
  await ali.sees('That gift now costs 3,000 IQD. Nothing was paid.');

  await ali.tap(/^Rose/);
  await expect(ali.page.getByRole('dialog')).toContainText(/Rose, 1,000\sIQD.*Zainab/);
  await ali.field('PIN').fill(PIN);
  await zainab.seesToast('Gift received');
  await zainab.tap('Back');
  await openChat(zainab, ali.member);
  for (const phone of [ali, zainab])
    await expect(phone.row('message', 'Gift: Rose')).toContainText('1,000 IQD');
  expect([await balanceOf(ali.member), await balanceOf(zainab.member)]).toEqual([4000, 1250]);

  await zainab.tap('Back');
  await zainab.openTab('wallet');
  await expect(zainab.row('transaction', '')).toHaveCount(2);
  await choosePill(zainab, 'Gifts');
  await expect(zainab.row('transaction', '')).toHaveText([/Gift received.*\+1,000\sIQD/]);

  const badge = zainab.page.getByRole('img', { name: zainab.t('chats.unread', { number: 2 }) });
  await expect(badge).toBeVisible();
  await zainab.tap('Activity');
  await zainab.row('activity', 'A gift of 1,000 IQD').click();
  const shared = [];
  zainab.page.on('dialog', (sheet) => shared.push(sheet.defaultValue()) && sheet.accept());
  await zainab.tap('Share receipt');
  await expect
    .poll(() => shared[0])
    .toMatch(new RegExp(`1,000\\sIQD\nFrom: .Ali.*\nTo: .Zainab.*${REFERENCE.source}`, 's'));
  await zainab.tap('Back');
  await zainab.tap('Back');
  await expect(zainab.button('Activity')).toBeVisible();
  await expect(badge).toHaveCount(0);
});
