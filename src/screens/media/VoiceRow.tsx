// The composer's row. With no text it ends in a microphone, and a recording covers the rest of it.
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RefusalNotice } from '@/components/RefusalNotice';
import { Glass } from '@/components/ui/Glass';
import { IconButton } from '@/components/ui/IconButton';
import { CORNER, SPACE } from '@/config/metrics';
import { useVoiceNote } from '@/hooks/media/useVoiceNote';
import { useLocale } from '@/i18n/locale';
import { MicrophoneButton } from './MicrophoneButton';
import { RecordingStrip } from './RecordingStrip';
import { VoiceTrack } from './VoiceTrack';

interface Props extends PropsWithChildren {
  chatId: string;
  /** Given while there is text to send. */
  sendButton: ReactNode;
}

export function VoiceRow({ chatId, sendButton, children }: Props): ReactNode {
  const { t } = useLocale();
  const voice = useVoiceNote(chatId);
  const { recording, kept } = voice;
  const isCovered = Boolean(recording ?? kept);
  const isHandsFree = recording ? recording.isLocked : isCovered;

  return (
    <>
      {!sendButton && <RefusalNotice refusal={voice.refusal} />}
      <View style={styles.row}>
        <View style={styles.fill}>
          {/* Hidden rather than removed, so that the keyboard stays put under the finger. */}
          <View aria-hidden={isCovered} style={[styles.typing, isCovered && styles.hidden]}>
            {children}
          </View>
          {isCovered && (
            <Glass style={[StyleSheet.absoluteFill, styles.cover]}>
              {isHandsFree && (
                <IconButton
                  icon="trash-outline"
                  label={t('media.deleteRecording')}
                  onPress={voice.discard}
                />
              )}
              {recording ? (
                <RecordingStrip voice={voice} {...recording} />
              ) : (
                kept && <VoiceTrack content={kept} />
              )}
            </Glass>
          )}
        </View>
        {isHandsFree ? (
          <IconButton
            look="blue"
            icon="send"
            size={42}
            label={t('media.sendRecording')}
            onPress={voice.send}
          />
        ) : (
          sendButton || <MicrophoneButton voice={voice} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.snug },
  fill: { flex: 1 },
  typing: { flexDirection: 'row', alignItems: 'flex-end' },
  hidden: { opacity: 0, pointerEvents: 'none' },
  cover: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.snug,
    borderRadius: CORNER.card,
  },
});
