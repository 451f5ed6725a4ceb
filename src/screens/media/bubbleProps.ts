// What the bubbles of files and places have in common.
import type { Content, ContentOf } from '@domain/chats/content';
import type { MessageRef } from '@/types/media';

/** The widest that fits a bubble on a 360-point screen. */
export const BODY_WIDTH = 222;

export interface BodyProps<Kind extends Content['kind']> {
  content: ContentOf<Kind>;
  messageRef: MessageRef;
  isMine: boolean;
  isFromStranger?: boolean;
  onLongPress?(): void;
}
