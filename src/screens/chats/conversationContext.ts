// What every row of an open conversation can ask of the screen around it.
import { createContext, use } from 'react';
import type { Message } from '@domain/chats/message';
import type { BillAnswer } from '../chatMoney/BillPrompt';

export interface ConversationControls {
  chatId: string;
  namesSenders: boolean;
  mayReply: boolean;
  mayReact: boolean;
  select(messageId: string): void;
  jumpTo(message: Message): void;
  answerBill(answer: BillAnswer): void;
}

export const ConversationContext = createContext<ConversationControls | null>(null);

export function useConversationControls(): ConversationControls {
  const controls = use(ConversationContext);
  if (!controls) throw new Error('A message needs a conversation above it');
  return controls;
}
