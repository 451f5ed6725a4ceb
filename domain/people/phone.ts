// Iraqi mobile numbers, however they were typed or pasted.
import { refuse, succeed, type Result } from '../result';
import { foldTyped, withLatinDigits } from '../text';

export const IRAQ_CALLING_CODE = '+964';

const MAX_TYPED_LENGTH = 64;
const NATIONAL_DIGITS = 10;
// One country needs one pattern, not 150 KB of metadata. A test holds it to libphonenumber's.
const MOBILE_PREFIX = /^7[3-9]/;
const PUNCTUATION = /[\s().\u2010-\u2015\u2212-]/g;

const NUMBER_IN_TEXT =
  /(?<![\w+])(?:(?:(?:\+|00)964[ -]?0?|0)7[3-9](?:[ -]?\d){8}|(?:\+|00)(?!964)[1-9](?:[ -]?\d){9,13})(?!\d)/g;

/** Returns the number in E.164 form. */
export function parseMobileNumber(typed: string): Result<string> {
  if (typed.length > MAX_TYPED_LENGTH) return refuse('phone-too-long');
  const compact = foldTyped(typed)
    .replace(/^tel:/i, '')
    .replace(PUNCTUATION, '')
    // People type the plus last so that it shows on the left of a right-to-left field.
    .replace(/^(\d+)\+$/, '+$1');
  if (!compact) return refuse('phone-empty');
  if (!/^\+?\d+$/.test(compact)) return refuse('phone-invalid');
  if (/^(\+|00)(?!964)/.test(compact)) return refuse('phone-not-iraqi');

  const national = compact.replace(/^(\+|00)?964/, '').replace(/^0/, '');
  if (national.length > 1 && !MOBILE_PREFIX.test(national)) return refuse('phone-not-mobile');
  if (national.length < NATIONAL_DIGITS) return refuse('phone-too-short');
  if (national.length > NATIONAL_DIGITS) return refuse('phone-too-long');
  return succeed(IRAQ_CALLING_CODE + national);
}

/** Any number that a phone can dial, such as a landline or one abroad. Null if it is none. */
export function diallable(typed: string): string | null {
  const mobile = parseMobileNumber(typed);
  const compact = mobile.ok ? mobile.value : foldTyped(typed).replace(PUNCTUATION, '');
  return /^\+?\d{3,20}$/.test(compact) ? compact : null;
}

/** Cuts text into plain spans and phone numbers: Iraqi mobiles, and any with a country's code. */
export function splitNumbers(text: string): { text: string; number?: string }[] {
  const spans: ReturnType<typeof splitNumbers> = [];
  let position = 0;
  for (const { 0: found, index } of withLatinDigits(text).matchAll(NUMBER_IN_TEXT)) {
    const end = index + found.length;
    const number = diallable(found) ?? undefined;
    spans.push({ text: text.slice(position, index) }, { text: text.slice(index, end), number });
    position = end;
  }
  return [...spans, { text: text.slice(position) }];
}

/** `+9647700000123` as `+964`, `770`, `000`, `0123`. */
export function groupsOfNumber(e164: string): string[] {
  return [e164.slice(0, 4), e164.slice(4, 7), e164.slice(7, 10), e164.slice(10)];
}

/** For a field that already shows +964: a whole pasted number loses its own calling code. */
export function withoutCallingCode(typed: string): string {
  const number = parseMobileNumber(typed);
  const hasCallingCode = /^0*964/.test(foldTyped(typed).replace(/\D/g, ''));
  return number.ok && hasCallingCode ? number.value.slice(IRAQ_CALLING_CODE.length) : typed;
}
