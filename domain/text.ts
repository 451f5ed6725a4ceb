// Cleaning of typed and pasted text in Arabic, Sorani and English.
import { countGraphemes, graphemeSegments } from 'unicode-segmenter/grapheme';

export type Direction = 'ltr' | 'rtl';

const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const ZERO_WIDTH = /[\u00ad\u200b-\u200d\u2060\ufeff]/g;
const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc]/;
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}\p{Cc}\p{M}\u2800]/u;
// With the u flag this matches only half of a pair, which Firestore cannot store.
const LONE_SURROGATE = /\p{Cs}/gu;
// One character can carry any number of marks, so its size needs a limit too. This is an average.
const MAX_UNITS_PER_CHARACTER = 8;
const LONGEST_EMOJI_UNITS = 16;
const EMOJI = /^(?:\p{Extended_Pictographic}|\p{Regional_Indicator}|[#*\d]\ufe0f?\u20e3)/u;

export function stripDirectionMarks(text: string): string {
  return text.replace(DIRECTION_MARKS, '');
}

export function withLatinDigits(text: string): string {
  return text.replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

/** For numbers and identifiers: Latin digits, plain spaces and nothing invisible. */
export function foldTyped(typed: string): string {
  return withLatinDigits(
    stripDirectionMarks(typed).replace(ZERO_WIDTH, '').normalize('NFKC'),
  ).trim();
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

/** As a reader counts: a flag is one character, and so is a letter with its vowel marks. */
export function characterCount(text: string): number {
  return countGraphemes(text);
}

export function isLongerThan(text: string, maxCharacters: number): boolean {
  if (text.length <= maxCharacters) return false;
  return (
    text.length > MAX_UNITS_PER_CHARACTER * maxCharacters || characterCount(text) > maxCharacters
  );
}

export function firstCharacters(text: string, count: number): string {
  if (text.length <= count) return text;
  const start = text.slice(0, LONGEST_EMOJI_UNITS * count);
  let taken = 0;
  for (const { index } of graphemeSegments(start))
    if (taken++ === count) return start.slice(0, index);
  return start;
}

/** Whether it is nothing but emoji, and at most `maxCount` of them. */
export function isOnlyEmoji(text: string, maxCount: number): boolean {
  if (!EMOJI.test(text) || text.length > LONGEST_EMOJI_UNITS * maxCount) return false;
  const characters = [...graphemeSegments(text.replaceAll(' ', ''))];
  return characters.length <= maxCount && characters.every(({ segment }) => EMOJI.test(segment));
}

/** The direction of the first letter or direction mark, or null when there is none. */
export function directionOfText(text: string): Direction | null {
  const firstLetter = /[\p{L}\u200e\u200f]/u.exec(text)?.[0];
  if (!firstLetter) return null;
  return RIGHT_TO_LEFT_LETTER.test(firstLetter) ? 'rtl' : 'ltr';
}
