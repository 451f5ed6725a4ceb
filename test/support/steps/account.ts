import { newUsername } from '../fixtures';

export async function setUpProfile(phone, { username = newUsername(), year = '1995' } = {}) {
  const fields = { Name: 'نور الهدى', Username: username, Day: '٧', Month: '3', Year: year };
  for (const [label, text] of Object.entries(fields)) await phone.field(label).fill(text);
  await phone.tap('Continue');
}

export async function choosePin(phone, pin) {
  await phone.field('New PIN').fill(pin);
  await phone.field('Repeat the PIN').fill(pin);
}
