// The messages that a row stands for: its own, or those of its album.
import type { MessageRow } from '@/services/chats/messageRows';

export function messageIdsOf(row: MessageRow): string[] {
  return (row.album ?? [row]).map(({ id }) => id);
}
