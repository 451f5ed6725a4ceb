// The hashtags in a caption.
import { uniqBy } from 'es-toolkit/array';
import { splitLinks } from '../links';
import { foldForSearch } from '../people/search';
import { firstCharacters } from '../text';

const MAX_HASHTAGS = 10;
const MAX_KEY_CHARACTERS = 50;
// Sorani's older keyboards write a zero-width non-joiner inside words.
const HASHTAG = /(#[\u200e\u200f]?[\p{L}\p{N}][\p{L}\p{M}\p{N}_\u200c]*)/u;

/** Words and hashtags by turns: each odd position is a hashtag, with its sign. */
export function splitHashtags(words: string): string[] {
  return words.split(HASHTAG);
}

/** The same for every spelling of one hashtag. */
export function hashtagKeyOf(hashtag: string): string {
  return firstCharacters(foldForSearch(hashtag.replace(/[#_]/g, ' ')), MAX_KEY_CHARACTERS);
}

export function hashtagsOf(caption: string): string[] {
  const written = splitLinks(caption)
    .filter(({ url }) => url === undefined)
    .flatMap(({ text }) => splitHashtags(text).filter((_, position) => position % 2 === 1));
  return uniqBy(written, hashtagKeyOf).slice(0, MAX_HASHTAGS);
}
