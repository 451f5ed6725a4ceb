import fc from 'fast-check';
import { usernameStemOf } from '@domain/account/latinName';
import { parseUsername } from '@domain/account/profile';

test.each([
  ['زينب الكعبي', 'zainab_alkabi'],
  ['أمّ علي', 'um_ali'],
  ['فاطمه حسن', 'fatima_hasan'],
  ['مُحَمَّد', 'mohammed'],
  ['سارة', 'sara'],
  ['كريم', 'karim'],
  ['ڕۆژان ئەحمەد', 'rozhan_ahmad'],
  ['شیلان', 'shilan'],
  ['هەڵۆ', 'halo'],
  ['ئاراس کاوە', 'aras_kawa'],
  ['Zoë  Haddad 3rd', 'zoe_haddad'],
  ['🌹 وردة', 'warda'],
  ['Wolfeschlegelsteinhausen Jr', 'wolfeschlegelstein'],
  ['王芳', 'user'],
])('%s suggests %s', (name, stem) => {
  expect(usernameStemOf(name)).toBe(stem);
});

test('any name, with digits after it, makes a valid username', () => {
  const letters = fc.string({ unit: fc.constantFrom(...'ائءةەعويیبهـَ ﷲa_7🌹'), maxLength: 40 });
  fc.assert(fc.property(letters, (name) => parseUsername(`${usernameStemOf(name)}123456`).ok));
});
