// A recording's play button and waveform. Touching the waveform plays from that point.
import { clamp } from 'es-toolkit/math';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ContentOf } from '@domain/chats/content';
import { decodeWaveform } from '@domain/media/waveform';
import { ProgressCircle } from '@/components/media/ProgressCircle';
import { Disc } from '@/components/ui/Disc';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET, SPACE } from '@/config/metrics';
import { useListening } from '@/hooks/media/useListening';
import { useFileState } from '@/hooks/media/useMediaFile';
import { useLocale } from '@/i18n/locale';
import type { MessageRef } from '@/types/media';
import { Bars } from './Bars';

const STEPS: Record<string, number> = { increment: 0.1, decrement: -0.1 };
const STEP_ACTIONS = Object.keys(STEPS).map((name) => ({ name }));

interface Props {
  content: ContentOf<'voice'>;
  messageRef?: MessageRef;
  isOnBlue?: boolean;
  onLongPress?(): void;
}

export function VoiceTrack({ content, messageRef, isOnBlue, onLongPress }: Props): ReactNode {
  const { t, direction } = useLocale();
  const file = { key: content.mediaKey, messageRef };
  const { listening, play, pause } = useListening(file);
  const { progress } = useFileState(file);
  const [width, setWidth] = useState(1);
  const touched = useRef(0);
  const played = (listening?.positionMs ?? 0) / content.durationMs || 0;
  const action = listening?.isPlaying ? 'pause' : 'play';
  const playFrom = (fraction: number): void => play(clamp(fraction, 0, 1) * content.durationMs);

  return (
    <View style={styles.track}>
      <Touchable
        aria-label={t(`media.${action}`)}
        onPress={() => ({ pause, play })[action]()}
        onLongPress={onLongPress}
        style={styles.button}
      >
        {isOnBlue || progress !== undefined ? (
          <ProgressCircle icon={action} label={t('media.downloading')} progress={progress} />
        ) : (
          <Disc icon={action} size={messageRef ? 42 : 32} isBlue />
        )}
      </Touchable>
      <Touchable
        role="slider"
        aria-label={t('media.seek')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(played * 100)}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          playFrom(played + (STEPS[nativeEvent.actionName] ?? 0))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onPressIn={({ nativeEvent }) => (touched.current = nativeEvent.locationX / width || 0)}
        onPress={() => playFrom(direction === 'rtl' ? 1 - touched.current : touched.current)}
        onLongPress={onLongPress}
        style={styles.waveform}
      >
        <Bars
          heights={decodeWaveform(content.waveform)}
          litUpTo={listening ? played : 1}
          tone={isOnBlue ? 'onBlue' : 'link'}
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexGrow: 1, flexDirection: 'row', gap: SPACE.snug },
  button: { width: MIN_TARGET, height: MIN_TARGET, alignItems: 'center', justifyContent: 'center' },
  waveform: { flex: 1 },
});
