// A message, and the limits on writing one. firestore.rules holds the same limits.
import { z } from 'zod';
import { refuse, succeed, type Result } from '../result';
import { isBlank, isLongerThan, tidyParagraphs } from '../text';
import { DAY_MS, storedInstant } from '../time';
import { contentSchema } from './content';

export const MAX_MESSAGE_CHARACTERS = 4000;
export const SEND_ATTEMPTS = 3;
/** Past this, the server may have forgotten an id, so a resend could not be told from a new one. */
export const RESEND_WINDOW_MS = 30 * DAY_MS;

export type MessageState = 'queued' | 'sent' | 'delivered' | 'read' | 'failed';

export const messageSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  senderId: z.string(),
  content: contentSchema,
  createdAt: storedInstant,
  updatedAt: storedInstant,
});
export type Message = z.infer<typeof messageSchema>;

export function parseMessageText(typed: string): Result<string> {
  if (isLongerThan(typed.trim(), 2 * MAX_MESSAGE_CHARACTERS)) return refuse('message-too-long');
  const text = tidyParagraphs(typed);
  if (isBlank(text)) return refuse('message-empty');
  return isLongerThan(text, MAX_MESSAGE_CHARACTERS) ? refuse('message-too-long') : succeed(text);
}

/** Server time, then id: the order in which Firestore pages them. */
export function compareMessages(one: Message, other: Message): number {
  return one.createdAt - other.createdAt || Number(one.id > other.id) - Number(one.id < other.id);
}
