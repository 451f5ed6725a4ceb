// The few words that a member writes about themselves.
import { refuse, succeed, type Result } from '../result';
import { isBlank, isLongerThan, tidyParagraphs } from '../text';

export const MAX_BIO_CHARACTERS = 150;
const MAX_BIO_LINES = 5;

export function parseBio(typed: string): Result<string> {
  const bio = tidyParagraphs(typed);
  if (isLongerThan(bio, MAX_BIO_CHARACTERS)) return refuse('bio-too-long');
  const lines = bio.split('\n').filter((line) => !isBlank(line));
  return lines.length > MAX_BIO_LINES ? refuse('bio-too-long') : succeed(lines.join('\n'));
}
