// Matching that forgives the spellings and keyboards of Arabic and Sorani.
import type { Person } from '../account/profile';
import { firstCharacters, foldTyped } from '../text';

const WORDS_BEFORE_MATCH = 4;
const EXCERPT_CHARACTERS = 160;

const LOOK_ALIKES: readonly [RegExp, string][] = [
  [/[ٱٲٳ]/g, 'ا'],
  [/[ىیێېے]/g, 'ي'],
  [/[ةەھہ]/g, 'ه'],
  [/[کڪ]/g, 'ك'],
  [/[ۆۇۊ]/g, 'و'],
  [/ڵ/g, 'ل'],
  [/ڕ/g, 'ر'],
];

/** Lossy: for search only, never for display or identity. */
export function foldForSearch(text: string): string {
  const bare = foldTyped(text)
    .toLowerCase()
    // Sorani opens a word's first vowel with a hamza seat, where Arabic writes an alef.
    .replace(/(^|\s)ئ[اە]?/g, '$1ا')
    .normalize('NFD')
    .replace(/[\p{M}\s\u0640]/gu, '');
  return LOOK_ALIKES.reduce((folded, [letters, plain]) => folded.replace(letters, plain), bare);
}

/** Folded, and without the article, which people leave out or add freely. */
export function searchWordsOf(query: string): string[] {
  return query
    .split(/\s+/)
    .map((word) => foldForSearch(word).replace(/^@|^ال(?=.{3})/, ''))
    .filter((word) => word !== '');
}

/** Returns a test of folded text: does it hold every word of the query, in any order? */
export function matcherOf(query: string): (folded: string) => boolean {
  const words = searchWordsOf(query);
  return (folded) => words.length > 0 && words.every((word) => folded.includes(word));
}

export function matchesSearch(query: string, text: string): boolean {
  return matcherOf(query)(foldForSearch(text));
}

/** A line of the text that starts just before the first word that the query finds. */
export function excerptFor(query: string, text: string): string {
  const wanted = searchWordsOf(query);
  const words = text.split(/\s+/);
  const foundAt = words.findIndex((word) =>
    wanted.some((one) => foldForSearch(word).includes(one)),
  );
  const start = Math.max(0, foundAt - WORDS_BEFORE_MATCH);
  return (start > 0 ? '…' : '') + firstCharacters(words.slice(start).join(' '), EXCERPT_CHARACTERS);
}

export function namesOf({ displayName, username, profileName = '' }: Omit<Person, 'id'>): string[] {
  return [displayName, username, profileName];
}

export function matchesPerson(query: string, person: Omit<Person, 'id'>): boolean {
  return namesOf(person).map(foldForSearch).some(matcherOf(query));
}
