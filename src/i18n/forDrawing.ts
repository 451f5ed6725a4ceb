// Prepares text for the screen, where it would otherwise be drawn in the wrong order or over its
// neighbours. What is stored, searched and copied stays as it was written.
import { directionOfText, type Direction } from '@domain/text';

const DIGIT = '[0-9\\u0660-\\u0669\\u06f0-\\u06f9]';
// A phone or card number. One that already stands in an isolate is matched with it, and left alone.
const GROUPED_NUMBER = new RegExp(
  `\\u2066[^\\u2069]*|(?:\\(\\+?${DIGIT}{1,4}\\)|\\+?${DIGIT}{1,12})(?:[ \\u00a0-]${DIGIT}{2,})+`,
  'g',
);
// Fewer are more likely two numbers, as in "10-12 people", which read in the sentence's direction.
const MIN_GROUPED_DIGITS = 6;
// A card number, which fits a bubble's line.
const MAX_UNBROKEN_LENGTH = 19;
const AFTER_EASTERN_GROUP = /[\u0660-\u0669]\)?[ \u00a0-]/g;
const RIGHT_TO_LEFT = /[\u0590-\u08ff]/;
// The Quran's script stacks up to four.
const STACKED_MARKS = /(\p{M}{4})[\p{M}\u200c\u200d]+/gu;
const BLANK_LINES = /\n(?:[^\S\n]*\n){3,}/g;

function inOrder(number: string): string {
  const isLeftAlone =
    number.startsWith('\u2066') || number.replace(/\P{Nd}/gu, '').length < MIN_GROUPED_DIGITS;
  if (isLeftAlone) return number;
  const unbroken = number.length <= MAX_UNBROKEN_LENGTH ? number.replace(/ /g, '\u00a0') : number;
  // A space between eastern digits runs right to left even inside the isolate.
  return `\u2066${unbroken.replace(AFTER_EASTERN_GROUP, '$&\u200e')}\u2069`;
}

/** `whole` is the text that `part` belongs to, when links or hashtags have cut it up. */
export function forDrawing(part: string, layout: Direction, whole = part): string {
  const tidy = part.replace(STACKED_MARKS, '$1').replace(BLANK_LINES, '\n\n\n');
  if (layout === 'ltr' && !RIGHT_TO_LEFT.test(whole)) return tidy;
  const ordered = tidy.replace(GROUPED_NUMBER, inOrder);
  if (!part.includes('\n')) return ordered;
  const directions = whole.split('\n').map(directionOfText);
  const isMixed = directions.includes('ltr') && directions.includes('rtl');
  return isMixed ? ordered.replace(/\n(?!\u2068)/g, '\u2069\n\u2068') : ordered;
}
