import { seedSamples } from '../../dev/samples/seed';
import { expect, test } from '../support/browser';
import { newNumber, server } from '../support/fixtures';
import { expectBalance } from '../support/steps/wallet';

const WIDE = { viewport: { width: 1100, height: 860 } };

/** The app does not turn to Firebase until its fonts have come. */
async function signInBeforeFonts(phone) {
  const signedIn = phone.page.waitForResponse(/accounts:lookup/);
  await phone.page.route('**/*.ttf', (route) => signedIn.then(() => route.fallback()));
  await phone.page.reload({ waitUntil: 'commit' });
  await phone.tap(/@sample_zainab/);
}

test('the panel shows a code just sent, and signs a funded sample person in @dev @core', async ({
  newPhone,
}) => {
  const [phone] = await Promise.all([newPhone(WIDE), seedSamples(server, 'samples')]);
  const number = newNumber();
  await phone.sees(`${await phone.askForCode(number)} for ${number}`);

  await phone.tap(/@sample_zainab/);
  await expect(phone.row('chat', 'علي (تجريبي)').first()).toBeVisible();
  await phone.openTab('wallet');
  await expectBalance(phone, /\d{3},\d{3}\sIQD/);

  const hasty = await newPhone(WIDE);
  await hasty.sees('Send code');
  await signInBeforeFonts(hasty);
  await hasty.isHome();
});
