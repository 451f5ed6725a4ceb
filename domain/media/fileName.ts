// A document's name, made safe to show and to save under.
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { isBlank, tidyLine } from '../text';

// A file system's limit, and the one in firestore.rules.
const MAX_BYTES = 255;
const MAX_LENGTH = 200;
const EXTENSION = /\.[A-Za-z0-9]{1,10}$/;

/** With its dot, or empty. */
export function extensionOf(name: string): string {
  return EXTENSION.exec(name)?.[0] ?? '';
}

function fits(name: string): boolean {
  return name.length <= MAX_LENGTH && new TextEncoder().encode(name).length <= MAX_BYTES;
}

/** A name that is too long loses its middle, since versions and dates tend to come last. */
export function tidyFileName(given: string): string {
  const name = tidyLine(given).replace(/[\\/:*?"<>|]/g, '_');
  const stem = name.replace(EXTENSION, '').replace(/^[.\s]+/, '');
  let tidy = (isBlank(stem) ? '_' : stem) + extensionOf(name);
  const characters = fits(tidy) ? [] : [...splitGraphemes(stem)];
  for (let kept = Math.min(characters.length, MAX_LENGTH) >> 1; !fits(tidy); kept -= 1) {
    const ends = [characters.slice(0, kept), characters.slice(characters.length - kept)];
    tidy = ends.map((end) => end.join('')).join('…') + extensionOf(name);
  }
  return tidy;
}
