import { parseEmail } from '@domain/account/address';
import { checkAge, isMinor, parseBirthDate } from '@domain/account/birthDate';
import { checkPinStrength } from '@domain/account/pinStrength';
import { isReservedUsername, parseDisplayName, parseUsername } from '@domain/account/profile';
import { digitsTypedSoFar, parseSixDigits } from '@domain/account/sixDigits';
import { pickLanguage } from '@domain/language';

const outcome = (result) => (result.ok ? result.value : result.reason);

test.each([
  ['  زينب \n  علي ', 'زينب علي'],
  ['Ali\u202e', 'Ali'],
  ['هه\u200cولێر', 'هه\u200cولێر'],
  ['🌹'.repeat(40), '🌹'.repeat(40)],
  ['x'.repeat(41), 'name-too-long'],
  ['\u200f \u3164\u2800', 'name-empty'],
])('the name %j gives %j', (typed, expected) => {
  expect(outcome(parseDisplayName(typed))).toBe(expected);
});

test.each([
  [' @Ali_٩٩\u200f', 'ali_99'],
  ['ab', 'username-length'],
  ['a'.repeat(25), 'username-length'],
  ['علي', 'username-characters'],
  ['a/b/c', 'username-characters'],
])('the username %j gives %j', (typed, expected) => {
  expect(outcome(parseUsername(typed))).toBe(expected);
});

test('names that could pass for staff are reserved', () => {
  const names = ['admin', 'support_1', 'the_istikan_team', 'badminton', 'ali'];
  expect(names.filter(isReservedUsername)).toEqual(['admin', 'support_1', 'the_istikan_team']);
});

test.each(['۴۸۲۹۱۳', '٤٨٢٩١٣', '\u200f482 913', '482-913'])('%j is the secret 482913', (typed) => {
  expect(outcome(parseSixDigits(typed))).toBe('482913');
});

test('a code is picked out of a whole pasted SMS, and five digits are not enough', () => {
  expect(digitsTypedSoFar('رمز استكان: 048291\nلا تعطِ هذا الرمز لأي أحد.')).toBe('048291');
  expect(outcome(parseSixDigits('48291'))).toBe('not-six-digits');
});

test.each([
  [' Zainab@Example.COM\u200e', 'zainab@example.com'],
  ['a@example.com\r\nBcc: b@example.com', 'email-invalid'],
  ['a@example.com, b@example.com', 'email-invalid'],
  ['zainab@', 'email-invalid'],
])('the e-mail address %j gives %j', (typed, expected) => {
  expect(outcome(parseEmail(typed))).toBe(expected);
});

test.each([
  ['٢٠٠٤-٢-٢٩', '2004-02-29'],
  ['2005-2-29', 'birth-date-invalid'],
  ['95-1-1', 'birth-date-invalid'],
  ['--', 'birth-date-invalid'],
])('the birth date %j gives %j', (typed, expected) => {
  expect(outcome(parseBirthDate(typed))).toBe(expected);
});

test('a birthday begins at midnight in Baghdad', () => {
  const midnight = Date.parse('2027-03-10T00:00:00+03:00');
  expect(outcome(checkAge('2014-03-10', midnight - 1))).toBe('too-young');
  expect(checkAge('2014-03-10', midnight).ok).toBe(true);
  expect([midnight - 1, midnight].map((now) => isMinor('2009-03-10', now))).toEqual([true, false]);
  expect(outcome(checkAge('2030-01-01', midnight))).toBe('birth-date-invalid');
});

test.each([
  [['ckb-IQ', 'ar'], 'ckb'],
  [['ku-Arab-IQ'], 'ckb'],
  [['tr-TR', 'en-GB'], 'en'],
  [['fa-IR'], 'ar'],
])('a device in %j starts in %s', (tags, language) => {
  expect(pickLanguage(tags)).toBe(language);
});

test.each([
  ['pin-run', ['012345', '567890', '654321', '890123']],
  ['pin-repeats', ['777777', '121212', '482482', '111222', '112233']],
  ['pin-birth-date', ['070394', '030794', '940307', '731994', '199437', '031994']],
  [undefined, ['482913', '135790', '112358']],
])('a new PIN of someone born on 7 March 1994 is refused as %s', (reason, pins) => {
  expect(pins.map((pin) => checkPinStrength(pin, '1994-03-07').reason)).toEqual(
    pins.map(() => reason),
  );
});
