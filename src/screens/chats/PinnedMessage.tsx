// The chat's pinned message, beneath its header. Pressing it goes there.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isSaid } from '@domain/chats/content';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET, SPACE } from '@/config/metrics';
import { INK } from '@/config/palette';
import { useReferenced } from '@/hooks/chats/useMessage';
import { describeContent } from '@/i18n/describeContent';
import { useLocale } from '@/i18n/locale';
import { useConversationControls } from './conversationContext';

export function PinnedMessage({ messageId }: { messageId: string }): ReactNode {
  const locale = useLocale();
  const { chatId, jumpTo } = useConversationControls();
  const message = useReferenced(chatId, messageId);
  if (!message || !isSaid(message.content)) return null;
  return (
    <Touchable testID="pinned" onPress={() => jumpTo(message)} style={styles.bar}>
      <Icon name="pin" size={18} label={locale.t('messages.pinned')} />
      <Text variant="subtitle" numberOfLines={1} style={styles.words}>
        {describeContent(message.content, locale).text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.snug,
    paddingHorizontal: SPACE.listGutter,
    borderBottomWidth: 1,
    borderBottomColor: INK.accentLine,
    backgroundColor: INK.accentWash,
  },
  words: { flex: 1 },
});
