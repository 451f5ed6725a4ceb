// The copy of a reported message. A voice message, a document or a place keeps its bubble.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { contentSchema, isMoneyCard } from '@domain/chats/content';
import { Blue } from '@/components/ui/Blue';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { WrittenText } from '@/components/ui/WrittenText';
import { CORNER, SPACE } from '@/config/metrics';
import { describeContent } from '@/i18n/describeContent';
import { useLocale } from '@/i18n/locale';
import { MessageContent } from '../chats/MessageContent';
import { PlainExhibit, type ExhibitProps } from './PlainExhibit';

const PLAIN_KINDS = ['image', 'poll', 'text', 'video'];

function Copy({ exhibit, messageRef }: ExhibitProps): ReactNode {
  const locale = useLocale();
  const { data: content } = contentSchema.safeParse(
    Object.assign({}, exhibit.detail, { mediaKey: exhibit.mediaKeys[0] }),
  );
  if (!content || PLAIN_KINDS.includes(content.kind)) {
    return <PlainExhibit exhibit={exhibit} messageRef={messageRef} />;
  }
  if (isMoneyCard(content)) {
    const { text } = describeContent(content, locale);
    return <PlainExhibit exhibit={{ ...exhibit, text }} messageRef={messageRef} />;
  }
  return (
    <Blue style={styles.bubble}>
      <MessageContent
        chatId={messageRef.conversationId}
        messageId={messageRef.messageId}
        content={content}
        isMine={false}
      />
    </Blue>
  );
}

export function MessageExhibit(props: ExhibitProps): ReactNode {
  const { t } = useLocale();
  const { earlierTexts = [] } = props.exhibit;
  return (
    <>
      <Copy {...props} />
      {earlierTexts.length > 0 && <SectionLabel>{t('cases.beforeEditing')}</SectionLabel>}
      {earlierTexts.map((text, position) => (
        <WrittenText key={position} selectable text={text} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  bubble: { alignItems: 'center', padding: SPACE.besideAvatar, borderRadius: CORNER.row },
});
