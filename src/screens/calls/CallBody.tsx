// A call inside a chat's bubble. A tap calls back.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ContentOf } from '@domain/chats/content';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CORNER, MIN_TARGET, SPACE } from '@/config/metrics';
import { INK } from '@/config/palette';
import { useCallActions } from '@/hooks/calls/useCallActions';
import { usePeerId } from '@/hooks/chats/useDirectChat';
import { describeCall } from '@/i18n/describeCall';
import { useLocale } from '@/i18n/locale';

interface Props {
  chatId: string;
  content: ContentOf<'call'>;
  isMine: boolean;
  onLongPress?(): void;
}

export function CallBody({ chatId, content, isMine, onLongPress }: Props): ReactNode {
  const locale = useLocale();
  const peerId = usePeerId(chatId);
  const { dial } = useCallActions();
  const { icon, title, detail, isMissed } = describeCall(content, isMine, locale);
  const callBack = locale.t('calls.callBack');
  const tone = isMine ? 'text' : 'onBlue';

  return (
    <Touchable
      accessibilityHint={callBack}
      onPress={() => dial(peerId, content.media)}
      onLongPress={onLongPress}
      style={styles.call}
    >
      <View style={[styles.disc, !isMine && styles.onBlue, isMissed && styles.missed]}>
        <Icon name={icon} tone={isMine ? 'link' : 'onBlue'} />
      </View>
      <View style={styles.words}>
        <Text variant="title" tone={tone}>
          {title}
        </Text>
        <Text variant="subtitle" tone={tone}>
          {isMissed ? callBack : detail}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  call: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.betweenRows,
    minHeight: MIN_TARGET,
  },
  disc: {
    width: 42,
    height: 42,
    borderRadius: CORNER.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: INK.accentLine,
  },
  onBlue: { backgroundColor: INK.shade },
  missed: { backgroundColor: INK.hangUp },
  words: { flexShrink: 1 },
});
