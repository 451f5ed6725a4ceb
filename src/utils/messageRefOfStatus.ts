// A status's file is kept like a message's, in a folder of its own, so that it goes when the status does.
import type { MessageRef } from '@/types/media';

export function messageRefOfStatus(statusId: string): MessageRef {
  return { conversationId: 'statuses', messageId: statusId };
}
