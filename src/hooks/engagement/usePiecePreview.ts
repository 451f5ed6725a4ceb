// What a shared card shows. It is asked for each time, since the right to see it can end.
import type { ActionOutput } from '@domain/api';
import type { Piece } from '@domain/engagement/piece';
import { refuse, type Result } from '@domain/result';
import { useLiveAccess } from '../people/useLiveAccess';
import { useEdge, usePerson } from '../people/usePerson';
import { useActionAnswer } from '../useAnswer';

/** Null until the server has answered once. */
export function usePiecePreview(piece: Piece): Result<ActionOutput<'engagement.preview'>> | null {
  const { result } = useActionAnswer('engagement.preview', { piece });
  const authorId = result?.ok ? result.value.authorId : null;
  useLiveAccess(authorId);
  const { isBlocked } = useEdge(authorId ?? '');
  if (usePerson(authorId)?.isDeleted || isBlocked) return refuse('piece-gone');
  return result?.ok || result?.reason === 'piece-gone' ? result : null;
}
