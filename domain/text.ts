// Cleaning of typed and pasted text in Arabic, Sorani and English.
export type Direction = 'ltr' | 'rtl';

const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const ZERO_WIDTH = /[\u00ad\u200b-\u200d\u2060\ufeff]/g;
const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc]/;
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}\p{Cc}\p{M}\u2800]/u;
// With the u flag this matches only half of a pair, which Firestore cannot store.
const LONE_SURROGATE = /\p{Cs}/gu;

export function stripDirectionMarks(text: string): string {
  return text.replace(DIRECTION_MARKS, '');
}

/** For numbers and identifiers: Latin digits, plain spaces and nothing invisible. */
export function foldTyped(typed: string): string {
  return stripDirectionMarks(typed)
    .replace(ZERO_WIDTH, '')
    .normalize('NFKC')
    .replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .trim();
}

/** For messages: the writer's own text, trimmed and storable. */
export function tidyParagraphs(typed: string): string {
  return typed.replace(LONE_SURROGATE, '\ufffd').replace(/\r\n?/g, '\n').trim();
}

/** For names and notes: one line that cannot reorder the text around it. */
export function tidyLine(typed: string): string {
  return tidyParagraphs(stripDirectionMarks(typed).replace(/[\s\p{Cc}]+/gu, ' ')).normalize('NFC');
}

export function isBlank(text: string): boolean {
  return !VISIBLE.test(text);
}

/** Counts code points, so that an emoji is one character rather than two. */
export function characterCount(text: string): number {
  return Array.from(text).length;
}

export function isLongerThan(text: string, maxCharacters: number): boolean {
  if (text.length <= maxCharacters) return false;
  return text.length > 2 * maxCharacters || characterCount(text) > maxCharacters;
}

export function firstCharacters(text: string, count: number): string {
  return Array.from(text.slice(0, 2 * count))
    .slice(0, count)
    .join('');
}

/** The direction of the first letter or direction mark, or null when there is none. */
export function directionOfText(text: string): Direction | null {
  const firstLetter = /[\p{L}\u200e\u200f]/u.exec(text)?.[0];
  if (!firstLetter) return null;
  return RIGHT_TO_LEFT_LETTER.test(firstLetter) ? 'rtl' : 'ltr';
}
