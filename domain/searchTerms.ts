// Finding something by the start of any word in its name, which Firestore cannot do by itself.
import { foldForSearch } from './people/search';
import { firstCharacters } from './text';

const MIN_TERM_CHARACTERS = 2;
const MAX_TERM_CHARACTERS = 16;
const ARTICLE = /^ال/;

function fold(text: string): string {
  return foldForSearch(text.replace(/[\p{P}\p{S}]/gu, ' '));
}

/** Null when too little has been typed. */
export function termOf(query: string): string | null {
  const term = firstCharacters(fold(query), MAX_TERM_CHARACTERS);
  return term.length < MIN_TERM_CHARACTERS ? null : term;
}

export function termsOf(title: string): string[] {
  const words = title.split(/[\s\p{P}\p{S}]+/u);
  const terms = words
    .map((_, position) => fold(words.slice(position).join(' ')))
    .flatMap((tail) => [tail, tail.replace(ARTICLE, '')])
    .flatMap((tail) =>
      Array.from({ length: MAX_TERM_CHARACTERS }, (_, index) => firstCharacters(tail, index + 1)),
    );
  return [...new Set(terms)].filter((term) => term.length >= MIN_TERM_CHARACTERS);
}
