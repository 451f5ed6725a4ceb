// The order in which statuses are listed and played.
import { sortBy } from 'es-toolkit/array';
import type { Ring, StatusPointer } from './status';

export interface ListedStatus extends StatusPointer {
  isSeen: boolean;
}

/** Oldest first. */
export function statusesOf(ring: Ring | undefined, seen: Record<string, unknown>): ListedStatus[] {
  const pointers = sortBy(Object.values(ring?.pointers ?? {}), ['createdAt']);
  return pointers.map((pointer) => ({ ...pointer, isSeen: pointer.id in seen }));
}

/** Where an author's statuses open: at the first that is new, else at the first. */
export function openingOf(
  playlist: ListedStatus[],
  authorId: string | undefined,
): ListedStatus | undefined {
  const theirs = playlist.filter((status) => status.authorId === authorId);
  return theirs.find(({ isSeen }) => !isSeen) ?? theirs[0];
}

export type Step = 'next' | 'previous' | 'nextAuthor' | 'previousAuthor';

/** Undefined past the end. Before the start it stays where it is. */
export function stepFrom(
  playlist: ListedStatus[],
  current: ListedStatus,
  step: Step,
): ListedStatus | undefined {
  const position = playlist.indexOf(current);
  const isAnother = ({ authorId }: ListedStatus): boolean => authorId !== current.authorId;
  const [earlier, later] = [playlist.slice(0, position).reverse(), playlist.slice(position + 1)];
  switch (step) {
    case 'next':
      return later[0] && !isAnother(later[0]) ? later[0] : openingOf(later, later[0]?.authorId);
    case 'previous':
      return earlier[0] ?? current;
    case 'nextAuthor':
      return openingOf(later, later.find(isAnother)?.authorId);
    case 'previousAuthor':
      return openingOf(playlist, earlier.find(isAnother)?.authorId) ?? current;
  }
}
