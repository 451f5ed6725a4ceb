// What every row of an open conversation can ask of the screen around it.
import { createContext, use } from 'react';
import type { Position } from '@domain/chats/message';
import type { BillAnswer } from '../chatMoney/BillPrompt';

export interface ConversationControls {
  chatId: string;
  namesSenders: boolean;
  mayReply: boolean;
  mayReact: boolean;
  select(messageId: string): void;
  /** Null ends the selecting of several. */
  setTickedIds(change: (tickedIds: string[] | null) => string[] | null): void;
  edit(messageId: string | null): void;
  jumpTo(message: Position): void;
  answerBill(answer: BillAnswer): void;
}

export const ConversationContext = createContext<ConversationControls | null>(null);

export function useConversationControls(): ConversationControls {
  const controls = use(ConversationContext);
  if (!controls) throw new Error('A message needs a conversation above it');
  return controls;
}
