// A voice message in a bubble, with its length and the speed at which it plays.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CORNER, MIN_TARGET, SPACE } from '@/config/metrics';
import { INK } from '@/config/palette';
import { useListening } from '@/hooks/media/useListening';
import { useUpload } from '@/hooks/media/useUpload';
import { useLocale } from '@/i18n/locale';
import { BODY_WIDTH, type BodyProps } from './bubbleProps';
import { CancelUploadButton } from './CancelUploadButton';
import { VoiceTrack } from './VoiceTrack';

export function VoiceBody({
  content,
  messageRef,
  isMine,
  onLongPress,
}: BodyProps<'voice'>): ReactNode {
  const { t, format } = useLocale();
  const { listening, speed, nextSpeed } = useListening({ key: content.mediaKey, messageRef });
  const upload = useUpload(messageRef.messageId, content.mediaKey);
  const times = `${format.decimal(speed)}×`;

  return (
    <View style={styles.body}>
      <VoiceTrack
        content={content}
        messageRef={messageRef}
        isOnBlue={!isMine}
        onLongPress={onLongPress}
      />
      <View style={styles.foot}>
        <Text
          variant="caption"
          tone={isMine ? 'secondary' : 'onBlue'}
          align="center"
          style={styles.length}
        >
          {format.minutesAndSeconds(listening?.positionMs ?? content.durationMs)}
        </Text>
        {upload ? (
          <CancelUploadButton {...upload} />
        ) : (
          <Touchable
            aria-label={t('media.speed', { speed: times })}
            hitSlop={SPACE.besideAvatar}
            onPress={nextSpeed}
            style={styles.speed}
          >
            <Text variant="badge" tone="onBlue" align="center">
              {times}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { width: BODY_WIDTH, maxWidth: '100%', gap: SPACE.tight },
  foot: { flexDirection: 'row', alignItems: 'center', gap: SPACE.snug },
  length: { minWidth: MIN_TARGET },
  speed: {
    minWidth: MIN_TARGET,
    paddingVertical: 2,
    borderRadius: CORNER.round,
    backgroundColor: INK.overPicture,
  },
});
