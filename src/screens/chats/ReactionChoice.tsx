// The toolbar's row of reactions: the usual six, and the way to any other.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Message } from '@domain/chats/message';
import { EMOJI, type Emoji } from '@domain/chats/reactions';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CORNER, SPACE } from '@/config/metrics';
import { INK } from '@/config/palette';
import { useReactions } from '@/hooks/chats/useReactions';
import { useLocale } from '@/i18n/locale';
import { EmojiPicker } from './EmojiPicker';
import { toolStyles } from './Tool';

export function ReactionChoice({
  message,
  onChosen,
}: {
  message: Message;
  onChosen(): void;
}): ReactNode {
  const { t } = useLocale();
  const { mine, toggle } = useReactions(message.conversationId, message.id);
  const [isPicking, setPicking] = useState(false);

  function react(emoji: Emoji): void {
    onChosen();
    toggle(emoji);
  }

  return (
    <View style={toolStyles.row}>
      {EMOJI.map((emoji) => (
        <Touchable
          key={emoji}
          role="checkbox"
          aria-checked={emoji === mine}
          aria-label={t('messages.reactWith', { emoji })}
          onPress={() => react(emoji)}
          style={[toolStyles.tool, emoji === mine && styles.chosen]}
        >
          <Text variant="digit" align="center" allowFontScaling={false}>
            {emoji}
          </Text>
        </Touchable>
      ))}
      <IconButton
        look="glass"
        icon="add"
        size={34}
        label={t('emoji.another')}
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <Sheet
          title={t('emoji.another')}
          header={
            <View style={styles.picker}>
              <EmojiPicker onPick={react} />
            </View>
          }
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chosen: { borderRadius: CORNER.round, backgroundColor: INK.accentLine },
  picker: { marginTop: SPACE.snug },
});
