// Digits, dinars and phone numbers as each language writes them.
import { chunk } from 'es-toolkit/array';
import type { Address } from '@domain/account/address';
import type { Language } from '@domain/language';
import { groupsOfNumber } from '@domain/people/phone';
import type { Point } from '@domain/point';
import { SECOND_MS } from '@domain/time';
import { leftToRight } from './bidi';

const NO_BREAK_SPACE = '\u00a0';
const ARABIC_INDIC_ZERO = 0x660;
const CURRENCY: Record<Language, string> = { ar: 'د.ع', ckb: 'د.ع', en: 'IQD' };

export const DIGIT_STYLES = ['latin', 'arabic'] as const;
export type DigitStyle = (typeof DIGIT_STYLES)[number];

export interface NumberFormats {
  currency: string;
  digits(value: number | string): string;
  grouped(value: number): string;
  decimal(value: number): string;
  /** In Latin digits, as map apps take them. */
  point(point: Point): string;
  dinars(amountIqd: number): string;
  signedDinars(amountIqd: number): string;
  address(address: Address): string;
  /** Digits to be read out, in groups. */
  code(code: string, groupSize: number): string;
  minutesAndSeconds(durationMs: number): string;
}

export function createNumberFormats(
  language: Language,
  style: DigitStyle = 'arabic',
): NumberFormats {
  const isLatin = language === 'en' || style === 'latin';
  // An Arabic-Indic digit that touches its sign reads as part of it.
  const afterSign = isLatin ? '' : NO_BREAK_SPACE;
  const currency = CURRENCY[language];

  function digits(value: number | string): string {
    if (isLatin) return String(value);
    return String(value).replace(/\d/g, (digit) =>
      String.fromCharCode(ARABIC_INDIC_ZERO + Number(digit)),
    );
  }

  function grouped(value: number): string {
    return digits(String(value).replace(/\B(?=(\d{3})+$)/g, isLatin ? ',' : '٬'));
  }

  const dinars = (amountIqd: number): string => grouped(amountIqd) + NO_BREAK_SPACE + currency;

  return {
    currency,
    digits,
    grouped,
    decimal: (value) => digits(String(value).replace('.', isLatin ? '.' : '٫')),
    point: ({ lat, lng }) => leftToRight(`${lat}, ${lng}`),
    dinars,
    signedDinars: (amountIqd) =>
      (amountIqd < 0 ? '−' : '+') + afterSign + dinars(Math.abs(amountIqd)),
    // Groups of Arabic-Indic digits swap places around a plain space, even inside an isolate.
    address: ({ kind, value }) =>
      leftToRight(kind === 'phone' ? digits(groupsOfNumber(value).join(NO_BREAK_SPACE)) : value),
    code(code, groupSize) {
      const groups = chunk([...digits(code)], groupSize).map((group) => group.join(''));
      return leftToRight(groups.join(NO_BREAK_SPACE));
    },
    minutesAndSeconds(durationMs) {
      const seconds = Math.ceil(durationMs / SECOND_MS);
      return digits(`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`);
    },
  };
}
