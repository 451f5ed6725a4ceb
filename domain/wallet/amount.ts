// Reads a typed amount of dinars. When it could mean two amounts it refuses rather than guesses.
import { foldForSearch } from '../people/search';
import { refuse, succeed, type Result } from '../result';
import { foldTyped } from '../text';
import { checkAmount, MIN_AMOUNT_IQD } from './limits';

const MAX_TYPED_LENGTH = 64;
const THOUSAND = 1000;
const ARABIC_DECIMAL_MARK = '\u066b';

const NUMBER_AMONG_WORDS = /^(\D*)(\d(?:[\d\s,.'\u2019\u060c\u066b\u066c]*\d)?)(\D*)$/;
const MINUS = /[-\u2010-\u2015\u2212]/;
// The word patterns are spelled as foldForSearch leaves them: no spaces and no hamza.
const DINAR = /iqd|(iraqi)?dinars?|دينار(ا|ي)?(عي?راقي)?|د\.?ع\.?/g;
const OTHER_CURRENCY = /[$€£₺]|usd|eur|dollar|دولار|يورو|تومان|ليره|ريال/;
const SCALES: readonly [RegExp, number][] = [
  [/^$/, 1],
  [/^(k|thousand|الفا?|الاف|هزار|ههزار)$/, THOUSAND],
  [/^(million|مليون|ملايين|مليوين)$/, THOUSAND * THOUSAND],
];

function readGroupedDigits(number: string): Result<number> {
  const [first = '', ...groups] = number.split(/\D/);
  const marks = new Set(number.replace(/\d/g, '').replace(/[\u060c\u066c]/g, ','));
  const endsInFraction = /[.,\u060c\u066b]\d{1,2}$/.test(number);

  if (endsInFraction) return refuse('amount-fraction');
  if (groups.length > 0) {
    if (marks.size > 1 || marks.has(ARABIC_DECIMAL_MARK) || first.startsWith('0')) {
      return refuse('amount-ambiguous');
    }
    if (first.length > 3 || groups.some((group) => group.length !== 3)) {
      return refuse('amount-bad-grouping');
    }
  }
  return succeed(Number(first + groups.join('')));
}

/** Without the limits of a single payment. */
export function readDinars(typed: string): Result<number> {
  // Folding would turn a long-pressed ² or ½ into plain digits.
  if (typed.length > MAX_TYPED_LENGTH || /\p{No}/u.test(typed))
    return refuse('amount-not-a-number');
  const text = foldTyped(typed).replace(/\s+/g, ' ');
  if (!text) return refuse('amount-empty');
  if (OTHER_CURRENCY.test(foldForSearch(text))) return refuse('amount-other-currency');

  const [, before = '', number, after = ''] = NUMBER_AMONG_WORDS.exec(text) ?? [];
  if (!number) return refuse('amount-not-a-number');
  if (MINUS.test(before + after)) return refuse('amount-negative');

  const [prefix, suffix = ''] = [before, after].map((words) =>
    foldForSearch(words).replace(DINAR, ''),
  );
  const scale = SCALES.find(([word]) => word.test(suffix))?.[1];
  if (prefix || !scale) return refuse('amount-not-a-number');

  const digits = readGroupedDigits(number);
  if (!digits.ok) return digits;
  // "1.000 thousand" is a thousand to some and a million to others.
  if (scale > 1 && /\D/.test(number)) return refuse('amount-ambiguous');
  return succeed(digits.value * scale);
}

export function parseAmount(typed: string): Result<number> {
  const dinars = readDinars(typed);
  return dinars.ok ? checkAmount(dinars.value) : dinars;
}

/** Iraqis say "25" for 25,000. That reading is offered, never assumed. */
export function suggestThousands(typed: string): number | null {
  const dinars = readDinars(typed);
  const isShorthand = dinars.ok && dinars.value > 0 && dinars.value < MIN_AMOUNT_IQD;
  return isShorthand ? dinars.value * THOUSAND : null;
}

/**
 * Groups an amount as it is typed. A separator that the member typed or pasted is left for
 * `readDinars` to judge, so that "1,5" never turns into 15.
 */
export function groupAsTyped(
  typed: string,
  before: string,
  group: (value: number) => string,
): string {
  const digitsOf = (text: string): string => foldTyped(text).replace(/\D/g, '');
  const [digits, earlier] = [digitsOf(typed), digitsOf(before)];
  const added = digits.length - earlier.length;
  const isOneKey =
    before === group(Number(earlier)) &&
    Math.abs(added) === 1 &&
    typed.length - before.length === added &&
    foldTyped(typed).replace(/\d/g, '') === foldTyped(before).replace(/\d/g, '');
  const isGroupable = (digits === foldTyped(typed) || isOneKey) && /^[1-9]\d{0,11}$/.test(digits);
  return isGroupable && !/[\s\p{No}]/u.test(typed) ? group(Number(digits)) : typed;
}
