import { expect } from '@playwright/test';
import { newUsername } from '../fixtures';

export async function setUpProfile(phone, { username = newUsername(), year = '1995' } = {}) {
  await phone.field('Name').fill('نور الهدى');
  // The suggestion must not arrive while the field is being filled.
  await expect(phone.field('Username')).not.toBeEmpty();
  const fields = { Username: username, Day: '٧', Month: '3', Year: year };
  for (const [label, text] of Object.entries(fields)) await phone.field(label).fill(text);
  await phone.tap('Continue');
}

export async function choosePin(phone, pin) {
  await phone.field('New PIN').fill(pin);
  await phone.field('Repeat the PIN').fill(pin);
}
