// Model-labelled cases. The numbers are invented but fall in live ranges: never text them.
import fc from 'fast-check';
import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { parseMobileNumber, withoutCallingCode } from '@domain/people/phone';

test.each([
  ['07700000123', '+9647700000123'],
  ['7700000123', '+9647700000123'],
  ['009647700000123', '+9647700000123'],
  ['9647700000123', '+9647700000123'],
  ['+96407700000123', '+9647700000123'],
  ['00964 0750 000 0456', '+9647500000456'],
  ['96407800000789', '+9647800000789'],
  ['+964 (0) 780 000 0789', '+9647800000789'],
  ['0750 000 04 56', '+9647500000456'],
  ['0780-000-0789', '+9647800000789'],
  ['0770.000.0123', '+9647700000123'],
  ['(+964) 780 000 0789', '+9647800000789'],
  ['+ 964 770 000 0123', '+9647700000123'],
  ['00 964 750 000 0456', '+9647500000456'],
  ['0790 000 0123', '+9647900000123'],
  ['0751 000 0456', '+9647510000456'],
  ['0760 000 0123', '+9647600000123'],
  ['٠٧٧٠٠٠٠٠١٢٣', '+9647700000123'],
  ['+٩٦٤ ٧٥٠ ٠٠٠ ٠٤٥٦', '+9647500000456'],
  ['٠٠٩٦٤٧٨٠٠٠٠٠٧٨٩', '+9647800000789'],
  ['+۹۶۴ ۷۵۰ ۰۰۰ ۰۴۵۶', '+9647500000456'],
  ['0750٠٠٠۰۴۵۶', '+9647500000456'],
  ['\u202a+964 770 000 0123\u202c', '+9647700000123'],
  ['\u2068+964 780 000 0789\u2069', '+9647800000789'],
  ['\u200f٠٧٧٠٠٠٠٠١٢٣\u200f', '+9647700000123'],
  ['\u200e+964\u200e 770\u200e 000\u200e 0123', '+9647700000123'],
  ['٠٧٥٠\u061c ٠٠٠\u061c ٠٤٥٦', '+9647500000456'],
  ['+964\u00a0770\u00a0000\u00a00123', '+9647700000123'],
  ['0770\u202f000\u202f0123', '+9647700000123'],
  ['9647700000123+', '+9647700000123'],
  ['tel:+9647700000123', '+9647700000123'],
  ['０７７０ ０００ ０１２３', '+9647700000123'],
  ['0770\u2011000\u20130123\n', '+9647700000123'],
])('reads %j as %s', (typed, value) => {
  expect(parseMobileNumber(typed)).toEqual({ ok: true, value });
});

test.each([
  ['', 'phone-empty'],
  ['0770000012', 'phone-too-short'],
  ['077000001234', 'phone-too-long'],
  ['٠٧٧٠٠٠٠', 'phone-too-short'],
  ['07200000123', 'phone-not-mobile'],
  ['01 000 0123', 'phone-not-mobile'],
  ['+964 66 000 0123', 'phone-not-mobile'],
  ['+962 7 9000 0123', 'phone-not-iraqi'],
  ['001 202 555 0123', 'phone-not-iraqi'],
  ['0770000O123', 'phone-invalid'],
  ['07700000123 / 07500000456', 'phone-invalid'],
  ['+964+9647700000123', 'phone-invalid'],
])('refuses %j as %s', (typed, reason) => {
  expect(parseMobileNumber(typed)).toEqual({ ok: false, reason });
});

test('agrees with libphonenumber on which numbers are Iraqi mobiles', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^\+964[1-9]\d{7,10}$/),
      fc.stringMatching(/^\+9647\d{9}$/),
      (...numbers) => {
        for (const number of numbers) {
          expect(parseMobileNumber(number).ok).toBe(parsePhoneNumberFromString(number).isValid());
        }
      },
    ),
  );
});

test('a pasted whole number replaces the prefix that the field shows, and typing is left alone', () => {
  expect(withoutCallingCode('\u202a+964 770 000 0123\u202c')).toBe('7700000123');
  expect(withoutCallingCode('0770 000 0123')).toBe('0770 000 0123');
  expect(withoutCallingCode('+96477')).toBe('+96477');
});
