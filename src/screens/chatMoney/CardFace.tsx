// The part of a money card that is pressed: its seal, amount and words, then its state.
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { WrittenText } from '@/components/ui/WrittenText';
import { CORNER, MIN_TARGET, RIM_WIDTH, SPACE } from '@/config/metrics';
import { GOLD, INK } from '@/config/palette';
import { useLocale } from '@/i18n/locale';
import type { IconName } from '@/types/icon';
import { useConversationControls } from '../chats/conversationContext';

interface Props extends PropsWithChildren {
  messageId: string;
  icon: IconName;
  title: string;
  amountIqd: number;
  words: string;
  onPress(): void;
}

export function CardFace({
  messageId,
  icon,
  title,
  amountIqd,
  words,
  onPress,
  children,
}: Props): ReactNode {
  const { format } = useLocale();
  const { select } = useConversationControls();
  return (
    <Touchable onPress={onPress} onLongPress={() => select(messageId)} style={styles.face}>
      <View style={styles.head}>
        <View style={styles.seal}>
          <Icon name={icon} size={22} />
        </View>
        <View style={styles.headline}>
          <Text variant="label" tone="link">
            {title}
          </Text>
          <Text variant="digit" maxFontSizeMultiplier={1.2}>
            {format.dinars(amountIqd)}
          </Text>
        </View>
        <Icon name="chevron-forward" size={16} tone="secondary" />
      </View>
      {words !== '' && <WrittenText text={words} />}
      <View style={styles.state}>{children}</View>
    </Touchable>
  );
}

export function CardLine({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} />
      <Text variant="label" style={styles.headline}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { gap: SPACE.snug },
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.betweenRows },
  seal: {
    width: MIN_TARGET,
    height: MIN_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: RIM_WIDTH,
    borderColor: GOLD.bright,
    borderRadius: CORNER.round,
    backgroundColor: INK.shade,
  },
  headline: { flex: 1 },
  state: { gap: 6, paddingTop: SPACE.snug, borderTopWidth: 1, borderTopColor: GOLD.faint },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
