// Keeps a name, handle or number from reordering the sentence around it, or being reordered by it.
import {
  directionOfText,
  firstCharacters,
  isLongerThan,
  stripDirectionMarks,
  type Direction,
} from '@domain/text';

const MAX_SPEAKER_CHARACTERS = 14;

/** In its own direction. */
export function isolate(text: string): string {
  return `\u2068${stripDirectionMarks(text)}\u2069`;
}

export function leftToRight(text: string): string {
  return `\u2066${stripDirectionMarks(text)}\u2069`;
}

/** A deleted account has none. */
export function handleOf(username: string): string {
  return username && leftToRight(`@${username}`);
}

/** A sentence that opens with a name would otherwise take that name's direction. */
export function anchored(sentence: string, direction: Direction): string {
  if (!/^[\u2066-\u2068]/.test(sentence)) return sentence;
  return (direction === 'rtl' ? '\u200f' : '\u200e') + sentence;
}

/** "Name: words", in the direction of the words, and with room left for them. */
export function attributed(name: string, words: string): string {
  const cut = isLongerThan(name, MAX_SPEAKER_CHARACTERS) ? '…' : '';
  const speaker = isolate(firstCharacters(name, MAX_SPEAKER_CHARACTERS) + cut);
  return anchored(`${speaker}: ${words}`, directionOfText(words + name) ?? 'ltr');
}
