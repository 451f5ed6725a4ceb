import { invitePage } from '../../scripts/invitePage';
import { expect, test } from '../support/browser';
import { messageOn } from '../support/steps/chats';
import { twoInAChat } from '../support/steps/media';
import { shareInto } from '../support/steps/phone';
import { photoFile } from '../support/steps/social';

test('a photo and a link shared from another app reach the chosen chat @sharing', async ({
  newPerson,
}) => {
  const [zainab, ali] = await twoInAChat(newPerson);
  await zainab.tap('Back');
  await shareInto(zainab, {
    text: 'https://example.com/menu',
    files: [await photoFile('tea', 120, 160)],
  });
  await zainab.row('share-target', 'Ali').click();
  await zainab.field(zainab.t('media.caption')).fill('from the gallery');
  await zainab.tap('Send');
  await expect(messageOn(ali, 'from the gallery').locator('img')).toBeVisible();

  await expect(zainab.field('Message')).toHaveValue('https://example.com/menu');
  await zainab.tap('Send');
  await expect(messageOn(ali, 'https://example.com/menu')).toBeVisible();
  await zainab.tap('Back');
  await zainab.isHome();
});

test('the invite page hands its code to the app, and keeps any other text out of the link @sharing', async ({
  page,
}) => {
  await page.route('**/join/*', (route) =>
    route.fulfill({ contentType: 'text/html', body: invitePage('istikan', {}) }),
  );
  const link = page.getByRole('link', { name: 'Open in Istikan' });
  for (const code of ['0123456789abcdef01234567', encodeURIComponent('"><b>&a=1')]) {
    await page.goto(`/join/?invite=${code}`);
    await expect(link).toHaveAttribute('href', `istikan://join?invite=${code}`);
  }
});
