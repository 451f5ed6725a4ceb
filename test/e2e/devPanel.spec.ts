import { seedSamples } from '../../dev/samples/seed';
import { expect, test } from '../support/browser';
import { expectBalance } from '../support/steps/wallet';
import { newNumber, server } from '../support/world';

test('the panel shows a code just sent, and signs a funded sample person in @dev', async ({
  newPhone,
}) => {
  const [phone] = await Promise.all([
    newPhone({ viewport: { width: 1100, height: 860 } }),
    seedSamples(server),
  ]);
  const number = newNumber();
  await phone.sees(`${await phone.askForCode(number)} for ${number}`);

  await phone.tap(/@sample_zainab/);
  await expect(phone.row('chat', 'علي (تجريبي)')).toBeVisible();
  await phone.openTab('wallet');
  await expectBalance(phone, /\d{3},\d{3}\sIQD/);
});
