// A jump opens the list anew at its row. FlashList's own scrolling fights with keeping its place
// when rows have just arrived, and ends far from either.
import { useState } from 'react';
import type { MessageRow } from '@/services/chats/messageRows';

/**
 * It changes on a jump to a message, to the first unread once that has loaded, or over a gap.
 * So it does when a lone row gets its earlier ones, which then need not be held back.
 */
export function useListKey(rows: MessageRow[], spotlitId: string | undefined): number {
  const hasDivider = rows.some(({ startsUnread }) => startsUnread);
  const [last, setLast] = useState({ key: 0, rows, spotlitId, hadDivider: hasDivider });
  if (rows === last.rows && spotlitId === last.spotlitId) return last.key;

  const earlierIds = new Set(last.rows.map(({ id }) => id));
  const jumps =
    (spotlitId !== undefined && spotlitId !== last.spotlitId) ||
    (hasDivider && !last.hadDivider) ||
    (last.rows.length === 1 && !earlierIds.has(rows[0]?.id ?? '')) ||
    !rows.some(({ id }) => earlierIds.has(id));
  const key = last.key + Number(jumps);
  setLast({ key, rows, spotlitId, hadDivider: last.hadDivider || hasDivider });
  return key;
}
