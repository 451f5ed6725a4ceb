// An amount spelled out, as on a cheque, so that a zero too many is noticed.
import type { Language } from '@domain/language';
import type { Locale } from './locale';

const SCALES = [
  ['million', 1_000_000],
  ['thousand', 1000],
] as const;
const MAX_SPELLED = 999_999_999;
// An Arabic dual loses its last letter before the thing that it counts.
const DUAL_BEFORE_NOUN = /(مئتا|ألفا|مليونا)ن(?= [^و])/g;
const JOINERS: Record<Language, string> = { ar: ' و', ckb: ' و ', en: ' ' };

export function amountInWords(amountIqd: number, { t, language }: Locale): string {
  if (!Number.isInteger(amountIqd) || amountIqd < 1 || amountIqd > MAX_SPELLED) return '';
  const join = (words: string[], by = JOINERS[language]): string => words.filter(Boolean).join(by);
  const word = (list: 'ones' | 'tens' | 'hundreds', index: number): string =>
    t(`numberWords.${list}`).split('|')[Math.floor(index)] ?? '';

  function belowThousand(value: number): string {
    const rest = value % 100;
    const pair =
      rest < 20 ? [word('ones', rest)] : [word('tens', rest / 10), word('ones', rest % 10)];
    // Arabic says "five and twenty".
    if (language === 'ar') pair.reverse();
    return join([word('hundreds', value / 100), language === 'en' ? join(pair, '-') : join(pair)]);
  }

  const scaled = SCALES.map(([scale, size]) => {
    const count = Math.floor(amountIqd / size) % 1000;
    return count > 0 ? t(`numberWords.${scale}`, { count, words: belowThousand(count) }) : '';
  });
  const words = join([...scaled, belowThousand(amountIqd % 1000)]);
  return t('numberWords.dinars', { words }).replace(DUAL_BEFORE_NOUN, '$1');
}
