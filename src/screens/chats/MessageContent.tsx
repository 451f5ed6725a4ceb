// What is inside a bubble, by the kind of message.
import type { ReactNode } from 'react';
import type { Content } from '@domain/chats/content';
import type { MoneyCard } from '@domain/wallet/cards';
import { GiftCard } from '@/components/wallet/GiftCard';
import { CallBody } from '../calls/CallBody';
import { DocumentBody } from '../media/DocumentBody';
import { LocationBody } from '../media/LocationBody';
import { PictureBody } from '../media/PictureBody';
import { VoiceBody } from '../media/VoiceBody';
import { CardBody } from './CardBody';
import { ContactBody } from './ContactBody';
import { MessageText } from './MessageText';

interface Props {
  chatId: string;
  messageId: string;
  content: Exclude<Content, MoneyCard>;
  isMine: boolean;
  isFromStranger?: boolean;
  /** Content that can be pressed passes a long press on to the bubble through this. */
  onLongPress?(): void;
}

export function MessageContent({
  chatId,
  messageId,
  content,
  isMine,
  isFromStranger,
  onLongPress,
}: Props): ReactNode {
  const body = { messageRef: { conversationId: chatId, messageId }, isMine, onLongPress };
  const words = 'text' in content && <MessageText text={content.text} isMine={isMine} />;
  switch (content.kind) {
    case 'deleted':
    case 'expired':
    case 'notice':
    case 'poll':
    case 'unsupported':
      return null;
    case 'call':
      return (
        <CallBody chatId={chatId} content={content} isMine={isMine} onLongPress={onLongPress} />
      );
    case 'card':
      return (
        <>
          <CardBody {...content.subject} isCovered={isFromStranger} onLongPress={onLongPress} />
          {words}
        </>
      );
    case 'contact':
      return <ContactBody {...body} content={content} />;
    case 'gift':
      return <GiftCard gift={content.gift} isMine={isMine} onLongPress={onLongPress} />;
    case 'text':
      return <MessageText standsAlone text={content.text} isMine={isMine} />;
    case 'document':
      return <DocumentBody {...body} content={content} />;
    case 'image':
    case 'video':
      return (
        <PictureBody {...body} isFromStranger={isFromStranger} content={content}>
          {words}
        </PictureBody>
      );
    case 'location':
      return <LocationBody {...body} content={content} />;
    case 'voice':
      return <VoiceBody {...body} content={content} />;
  }
}
