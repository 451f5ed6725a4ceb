// Records while it is shown: a dot that pulses with the voice, the time, and what can be done.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { CORNER, SPACE } from '@/config/metrics';
import { INK } from '@/config/palette';
import { useMicrophone } from '@/hooks/media/useMicrophone';
import type { VoiceNote } from '@/hooks/media/useVoiceNote';
import { useLocale } from '@/i18n/locale';
import { Bars } from './Bars';

const SILENCE = Array<number>(24).fill(0);

type Props = NonNullable<VoiceNote['recording']> & { voice: VoiceNote };

export function RecordingStrip({ voice, stopper, isLocked }: Props): ReactNode {
  const { t, format } = useLocale();
  const { durationMs, loudness } = useMicrophone(stopper, voice.onRecorded);
  const recent = [...SILENCE, ...loudness.slice(-SILENCE.length)].slice(-SILENCE.length);

  return (
    <View style={styles.strip}>
      <View style={[styles.dot, { transform: [{ scale: 1 + (loudness.at(-1) ?? 0) / 2 }] }]} />
      <Text variant="title" role="timer" aria-label={t('media.recording')} style={styles.time}>
        {format.minutesAndSeconds(durationMs)}
      </Text>
      {isLocked ? (
        <>
          <Bars heights={recent} litUpTo={1} tone="link" />
          <IconButton
            icon="stop-circle"
            size={28}
            label={t('media.stopRecording')}
            onPress={voice.stop}
          />
        </>
      ) : (
        <View style={styles.hint}>
          <Icon name="chevron-back" size={16} tone="secondary" />
          <Text variant="subtitle" tone="secondary" numberOfLines={1}>
            {t('media.slideToCancel')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.snug },
  dot: {
    width: 10,
    height: 10,
    marginStart: SPACE.snug,
    borderRadius: CORNER.round,
    backgroundColor: INK.tabBadge,
  },
  time: { minWidth: 36, fontVariant: ['tabular-nums'] },
  hint: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
});
