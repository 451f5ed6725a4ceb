// A document's name, made safe to show and to save under.
import { firstCharacters, isBlank, tidyLine } from '../text';

// With the extension, 60 of the widest characters still fit a file system's 255 bytes.
const MAX_STEM_CHARACTERS = 60;
const EXTENSION = /\.[A-Za-z0-9]{1,10}$/;

/** With its dot, or empty. */
export function extensionOf(name: string): string {
  return EXTENSION.exec(name)?.[0] ?? '';
}

export function tidyFileName(given: string): string {
  const name = tidyLine(given).replace(/[\\/:*?"<>|%#]/g, '_');
  const stem = name.replace(EXTENSION, '').replace(/^[.\s]+/, '');
  return (isBlank(stem) ? '_' : firstCharacters(stem, MAX_STEM_CHARACTERS)) + extensionOf(name);
}
