// A message outside its chat, as a search or the stars list it. Pressing it goes there.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { wordsOf } from '@domain/chats/content';
import type { Message } from '@domain/chats/message';
import { excerptFor } from '@domain/people/search';
import type { Instant } from '@domain/time';
import { ChatAvatar, ChatName } from '@/components/chats/ChatIdentity';
import { RowCard } from '@/components/ui/RowCard';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/config/metrics';
import { useChat } from '@/hooks/chats/useChat';
import { useAuthorName } from '@/hooks/chats/useNames';
import { attributed } from '@/i18n/bidi';
import { describeContent } from '@/i18n/describeContent';
import { useLocale } from '@/i18n/locale';

interface Props {
  message: Message;
  today: Instant;
  /** The text then starts near what was searched for. */
  query?: string;
}

export function FoundMessageRow({ message, today, query = '' }: Props): ReactNode {
  const { conversationId: chatId, id, createdAt, content } = message;
  const navigation = useNavigation();
  const locale = useLocale();
  const chat = useChat(chatId);
  const author = useAuthorName(chatId, message.senderId);
  const words = excerptFor(query, wordsOf(content) || describeContent(content, locale).text);

  return (
    <RowCard
      testID="found-message"
      leading={<ChatAvatar chat={chat} size={44} />}
      onPress={() =>
        navigation.navigate('Conversation', { chatId, target: { id, createdAt } }, { pop: true })
      }
    >
      <View style={styles.line}>
        <ChatName chat={chat} />
        <Text variant="caption" tone="secondary">
          {locale.format.brief(createdAt, today)}
        </Text>
      </View>
      <Text variant="subtitle" tone="secondary" numberOfLines={2}>
        {chat.type === 'group' ? attributed(author, words) : words}
      </Text>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.snug,
  },
});
