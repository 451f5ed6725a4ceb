// What is inside a bubble, by the kind of message.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Content } from '@domain/chats/content';
import type { MoneyCard } from '@domain/wallet/cards';
import { LongText } from '@/components/LongText';
import { GiftCard } from '@/components/wallet/GiftCard';
import { CallBody } from '../calls/CallBody';
import { DocumentBody } from '../media/DocumentBody';
import { LocationBody } from '../media/LocationBody';
import { PictureBody } from '../media/PictureBody';
import { VoiceBody } from '../media/VoiceBody';
import { CardBody } from './CardBody';

const OPENING = { characters: 700, lines: 16 };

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
  const words = 'text' in content && content.text !== '' && (
    <LongText
      {...OPENING}
      text={content.text}
      tone={isMine ? 'text' : 'onBlue'}
      style={styles.words}
    />
  );
  switch (content.kind) {
    case 'deleted':
    case 'expired':
    case 'notice':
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
    case 'gift':
      return <GiftCard gift={content.gift} isMine={isMine} onLongPress={onLongPress} />;
    case 'text':
      return words;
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

const styles = StyleSheet.create({
  words: { alignSelf: 'stretch', overflow: 'hidden' },
});
