// The letters on an avatar.
import { directionOfText } from '@domain/text';

export function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => /^\p{L}/u.exec(word) ?? []);
  // Two Arabic letters side by side join up and spell a word.
  const count = directionOfText(name) === 'rtl' ? 1 : 2;
  return letters.slice(0, count).join('').toUpperCase();
}
