// A mention is a username after an @ in a message's own words. Nothing else is stored for it.
import { wordsOf } from './content';
import { typeOfChat } from './conversation';
import type { Message } from './message';

// Not the @ of an e-mail address, or one in a link's path.
const MENTION = /((?<![\w./@])@\w{3,24}(?![\w@]))/;
const BEING_TYPED = /(?:^|\s)@([^\s@]{0,24})$/;

/** Every second part is a mention, with its @. */
export function splitMentions(text: string): string[] {
  return text.split(MENTION);
}

/** A forwarded message was written for another chat, so it calls on nobody here. */
export function mentions(
  { conversationId, content, isForwarded }: Message,
  username: string | undefined,
): boolean {
  if (!username || isForwarded || typeOfChat(conversationId) !== 'group') return false;
  return splitMentions(wordsOf(content)).some((part) => part.toLowerCase() === `@${username}`);
}

/** What follows an @ that ends the text, in any script. Null when no mention is being typed. */
export function mentionBeingTyped(beforeCaret: string): string | null {
  return BEING_TYPED.exec(beforeCaret.slice(-30))?.[1] ?? null;
}
