// A message, and the limits on writing one. firestore.rules holds the same limits.
import { z } from 'zod';
import { refuse, succeed, type Result } from '../result';
import { isBlank, isLongerThan, tidyParagraphs } from '../text';
import { DAY_MS, hasPassed, HOUR_MS, storedInstant, type Instant } from '../time';
import { isWrittenByPhones, storedContentSchema } from './content';
import { totalsSchema } from './reactions';
import { timerSchema } from './timer';

export const MAX_MESSAGE_CHARACTERS = 4000;
export const SEND_ATTEMPTS = 3;
/** Past this, the server may have forgotten an id, so a resend could not be told from a new one. */
export const RESEND_WINDOW_MS = 30 * DAY_MS;
export const TOMBSTONE_LIFE_MS = 32 * DAY_MS;
export const MAX_SELECTED_MESSAGES = 30;
const DELETE_WINDOW_MS = 48 * HOUR_MS;

export type MessageState = 'queued' | 'sent' | 'delivered' | 'read' | 'failed';

/** What a sender adds to the content. */
export const envelopeSchema = z.object({
  timerSeconds: timerSchema.optional(),
  /** Never a copy of the quoted words, which would outlive them. */
  replyToId: z.string().optional(),
  isForwarded: z.literal(true).optional(),
  /** Shared by photos and videos that were sent together. */
  albumId: z.string().optional(),
});
export type Envelope = z.infer<typeof envelopeSchema>;

export const messageSchema = envelopeSchema.extend({
  id: z.string(),
  conversationId: z.string(),
  senderId: z.string(),
  content: storedContentSchema,
  reactions: totalsSchema.optional(),
  /** A poll's total for each option. */
  votes: z.array(z.int()).optional(),
  editCount: z.int().optional(),
  createdAt: storedInstant,
  updatedAt: storedInstant,
});
export type Message = z.infer<typeof messageSchema>;

/** What a tombstone loses, with the content. */
export const MESSAGE_DETAILS = [
  'albumId',
  'editCount',
  'isForwarded',
  'reactions',
  'replyToId',
  'votes',
] satisfies (keyof Message)[];

export function parseMessageText(typed: string): Result<string> {
  if (isLongerThan(typed.trim(), 2 * MAX_MESSAGE_CHARACTERS)) return refuse('message-too-long');
  const text = tidyParagraphs(typed);
  if (isBlank(text)) return refuse('message-empty');
  return isLongerThan(text, MAX_MESSAGE_CHARACTERS) ? refuse('message-too-long') : succeed(text);
}

export function parseMessageCaption(typed: string): Result<string> {
  return isBlank(typed) ? succeed('') : parseMessageText(typed);
}

/** A message's place in its chat. */
export type Position = Pick<Message, 'createdAt' | 'id'>;

/** Server time, then id: the order in which Firestore pages messages. */
export function comparePositions(one: Position, other: Position): number {
  return one.createdAt - other.createdAt || Number(one.id > other.id) - Number(one.id < other.id);
}

export function mayDeleteForAll(message: Message, userId: string, now: Instant): boolean {
  return (
    message.senderId === userId &&
    isWrittenByPhones(message.content) &&
    !hasPassed(message.createdAt + DELETE_WINDOW_MS, now)
  );
}
