// What is inside a bubble, by the kind of message.
import type { ReactNode } from 'react';
import type { Content } from '@domain/chats/content';
import { GiftCard } from '@/components/wallet/GiftCard';
import { describeContent } from '@/i18n/describeContent';
import { useLocale } from '@/i18n/locale';
import { LinkedText } from './LinkedText';

interface Props {
  messageId: string;
  content: Content;
  isMine: boolean;
  /** Content that can be pressed passes a long press on to the bubble through this. */
  onLongPress?(): void;
}

export function MessageContent({ content, isMine, onLongPress }: Props): ReactNode {
  const locale = useLocale();
  switch (content.kind) {
    case 'deleted':
    case 'expired':
    case 'notice':
      return null;
    case 'gift':
      return <GiftCard gift={content.gift} isMine={isMine} onLongPress={onLongPress} />;
    case 'text':
      return <LinkedText text={content.text} isOnBlue={!isMine} />;
    case 'document':
    case 'image':
    case 'location':
    case 'video':
    case 'voice':
      return <LinkedText text={describeContent(content, locale).text} isOnBlue={!isMine} />;
  }
}
