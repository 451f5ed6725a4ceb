// Editing a text or a caption.
import { refuse, succeed, type Result } from '../result';
import { DAY_MS, hasPassed, MINUTE_MS, type Instant } from '../time';
import { isEditable, isSaid, type EditableContent } from './content';
import { parseMessageCaption, parseMessageText, type Message } from './message';

const EDIT_WINDOW_MS = 15 * MINUTE_MS;
const MAX_EDITS = 10;
/** An edit that was made in time with no connection must reach the server by then. */
export const EDIT_DELIVERY_WINDOW_MS = DAY_MS;

/** Whether its sender may edit it at that time. */
export function checkEdit(
  message: Pick<Message, 'content' | 'createdAt' | 'editCount' | 'isForwarded'>,
  at: Instant,
): Result<EditableContent> {
  const { content, createdAt, editCount = 0, isForwarded } = message;
  if (!isSaid(content)) return refuse('message-gone');
  // Forwarded words are someone else's.
  if (!isEditable(content) || isForwarded) return refuse('not-allowed');
  if (hasPassed(createdAt + EDIT_WINDOW_MS, at)) return refuse('too-late-to-edit');
  return editCount < MAX_EDITS ? succeed(content) : refuse('too-many-edits');
}

/** A caption can be taken away, but not a whole text. */
export function parseEdit({ kind }: EditableContent, typed: string): Result<string> {
  return kind === 'text' ? parseMessageText(typed) : parseMessageCaption(typed);
}
