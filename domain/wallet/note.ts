// The line of text that travels with a payment.
import { refuse, succeed, type Result } from '../result';
import { isLongerThan, tidyLine } from '../text';

export const MAX_NOTE_CHARACTERS = 140;
const MAX_TYPED_LENGTH = 1000;

export function parseNote(typed: string): Result<string> {
  if (typed.length > MAX_TYPED_LENGTH) return refuse('note-too-long');
  const note = tidyLine(typed);
  return isLongerThan(note, MAX_NOTE_CHARACTERS) ? refuse('note-too-long') : succeed(note);
}
