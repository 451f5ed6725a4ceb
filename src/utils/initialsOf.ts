// The letters on an avatar.
import { directionOfText } from '@domain/text';

// "Mother of", "father of" and "the" open so many names that all would show an alef. Ilyas and
// Ilham, typed without their hamza, only seem to open with "the".
const PREFIXES = /^(?:[أا]م\s+|[أا]بو\s*)?(?:ال(?!ياس|هام))?(?=\p{L})/u;

export function initialsOf(name: string): string {
  const words = name.trim().replace(PREFIXES, '').split(/\s+/);
  const letters = words.flatMap((word) => /^\p{L}/u.exec(word) ?? []);
  // Two Arabic letters side by side join up and spell a word.
  const count = directionOfText(name) === 'rtl' ? 1 : 2;
  return letters.slice(0, count).join('').toUpperCase();
}
