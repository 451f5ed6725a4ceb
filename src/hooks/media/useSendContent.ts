// Puts anything but a typed text in a chat's outbox.
import type { Content } from '@domain/chats/content';
import type { Envelope } from '@domain/chats/message';
import type { Result } from '@domain/result';
import { useMember } from '@/context/services';

export function useSendContent(
  chatId: string,
): (content: Content, envelope?: Envelope) => Promise<Result> {
  const { outbox } = useMember().chats;
  return (content, envelope) => outbox.send(chatId, content, envelope);
}
