// Keeps a name, handle or number from reordering the sentence around it, or being reordered by it.
import { stripDirectionMarks } from '@domain/text';

/** In its own direction. */
export function isolate(text: string): string {
  return `\u2068${stripDirectionMarks(text)}\u2069`;
}

export function leftToRight(text: string): string {
  return `\u2066${stripDirectionMarks(text)}\u2069`;
}

export function handleOf(username: string): string {
  return leftToRight(`@${username}`);
}
