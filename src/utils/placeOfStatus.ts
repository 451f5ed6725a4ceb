// A status's file is kept like a message's, in a folder of its own, so that it goes when the status does.
import type { MessagePlace } from '@/types/media';

export function placeOfStatus(statusId: string): MessagePlace {
  return { conversationId: 'statuses', messageId: statusId };
}
