// Puts a file, a recording or a place in a chat's outbox.
import type { Content } from '@domain/chats/content';
import type { Result } from '@domain/result';
import { useMember } from '@/context/services';

export function useSendContent(chatId: string): (content: Content) => Promise<Result> {
  const { outbox } = useMember().chats;
  return (content) => outbox.send(chatId, content);
}
