// Finding something by the start of any word in its name, which Firestore cannot do by itself.
import { foldForSearch, searchWordsOf } from './people/search';
import { firstCharacters } from './text';

const MIN_TERM_CHARACTERS = 2;
const MAX_TERM_CHARACTERS = 16;
const MAX_SEARCHED_WORDS = 3;
const SIGNS = /[\p{P}\p{S}]/gu;
const ARTICLE = /^ال/;

function fold(text: string): string {
  return foldForSearch(text.replace(SIGNS, ' '));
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

function wordTermsOf(query: string): string[] {
  return searchWordsOf(query.replace(SIGNS, ' ')).flatMap((word) => termOf(word) ?? []);
}

/** Lists of terms to ask for, each of which finds candidates. Empty when too little has been typed. */
export function searchesFor(query: string): string[][] {
  const whole = termOf(query);
  if (whole === null) return [];
  const words = wordTermsOf(query).slice(0, MAX_SEARCHED_WORDS);
  if (words.length < 2) return [[...new Set([whole, ...words])]];
  // Two words side by side are found even where each alone is too common.
  const pairs = words.flatMap((first) =>
    words.flatMap((second) => (first === second ? [] : [first + second, `${first}ال${second}`])),
  );
  const phrases = [whole, ...pairs.map((pair) => firstCharacters(pair, MAX_TERM_CHARACTERS))];
  return [[...new Set(phrases)], ...words.map((word) => [word])];
}

export function isFoundBy(query: string, terms: string[]): boolean {
  const words = wordTermsOf(query);
  const hasEveryWord = words.length > 0 && words.every((word) => terms.includes(word));
  return hasEveryWord || terms.includes(termOf(query) ?? '');
}
