// The message that a reply answers. Pressing it goes there.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Message } from '@domain/chats/message';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CORNER, SPACE } from '@/config/metrics';
import { INK } from '@/config/palette';
import { useReferenced } from '@/hooks/chats/useMessage';
import { useAuthorName } from '@/hooks/chats/useNames';
import { describeContent } from '@/i18n/describeContent';
import { useLocale } from '@/i18n/locale';
import { useConversationControls } from './conversationContext';

interface Props {
  messageId: string;
  isOnBlue: boolean;
  onLongPress?(): void;
}

export function AuthorName({ senderId }: Pick<Message, 'senderId'>): ReactNode {
  return useAuthorName(useConversationControls().chatId, senderId);
}

export function Quote({ messageId, isOnBlue, onLongPress }: Props): ReactNode {
  const locale = useLocale();
  const { chatId, jumpTo } = useConversationControls();
  const quoted = useReferenced(chatId, messageId);
  const absence = quoted === null ? 'messages.quoteGone' : 'messages.quoteUnknown';

  return (
    <Touchable
      testID="quote"
      accessibilityHint={quoted ? locale.t('messages.goToQuoted') : undefined}
      onPress={() => quoted && jumpTo(quoted)}
      onLongPress={onLongPress}
      style={[styles.quote, isOnBlue && styles.onBlue]}
    >
      {quoted && (
        <Text variant="label" tone={isOnBlue ? 'onBlue' : 'link'} numberOfLines={1}>
          <AuthorName senderId={quoted.senderId} />
        </Text>
      )}
      <Text variant="subtitle" tone={isOnBlue ? 'onBlue' : 'text'} numberOfLines={2}>
        {quoted ? describeContent(quoted.content, locale).text : locale.t(absence)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  quote: {
    marginBottom: SPACE.tight,
    paddingHorizontal: SPACE.snug,
    paddingVertical: SPACE.tight,
    borderRadius: CORNER.small,
    borderStartWidth: 3,
    borderStartColor: INK.accent,
    backgroundColor: INK.accentWash,
  },
  onBlue: { borderStartColor: INK.white, backgroundColor: INK.shade },
});
