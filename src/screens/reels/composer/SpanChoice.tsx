// Where the reel starts and ends, on a strip of its video's frames, and which frame is its cover.
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { withEndMoved, type ReelEdit } from '@domain/reels/edit';
import type { Handle } from '@/components/ui/Slider';
import { INK } from '@/config/palette';
import { useFrames } from '@/hooks/media/useFrames';
import { useLocale } from '@/i18n/locale';
import { LabelledSlider } from './LabelledSlider';

const FRAMES = 8;
const STEP_MS = 100;

interface Props {
  uri: string;
  durationMs: number;
  edit: ReelEdit;
  /** `showMs` is the frame that the member is choosing. */
  onChange(edit: ReelEdit, showMs: number): void;
}

export function SpanChoice({ uri, durationMs, edit, onChange }: Props): ReactNode {
  const { t, direction, format } = useLocale();
  const frameUris = useFrames(uri, FRAMES, durationMs);
  const { startMs, endMs, coverMs } = edit;
  const coverText = format.minutesAndSeconds(coverMs - startMs);

  const ends = (['start', 'end'] as const).map((end): Handle => ({
    label: t(`editor.${end}`),
    value: edit[`${end}Ms`],
    valueText: format.minutesAndSeconds(edit[`${end}Ms`]),
    onChange(toMs) {
      const moved = withEndMoved(edit, end, toMs, durationMs);
      onChange(moved, moved[`${end}Ms`]);
    },
  }));
  const cover: Handle = {
    label: t('editor.cover'),
    value: coverMs - startMs,
    valueText: coverText,
    onChange: (atMs) => onChange({ ...edit, coverMs: startMs + atMs }, startMs + atMs),
  };

  return (
    <>
      <LabelledSlider
        title={t('editor.length')}
        valueText={format.minutesAndSeconds(endMs - startMs)}
        handles={ends}
        max={durationMs}
        step={STEP_MS}
      >
        <View testID="frames" style={[styles.strip, direction === 'rtl' && styles.unmirrored]}>
          {frameUris.map((frameUri, position) => (
            <Image
              key={position}
              source={frameUri}
              accessibilityLabel=""
              cachePolicy="none"
              style={styles.frame}
            />
          ))}
        </View>
      </LabelledSlider>
      <LabelledSlider
        title={cover.label}
        valueText={coverText}
        handles={[cover]}
        max={endMs - startMs}
        step={STEP_MS}
      />
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', height: 52, overflow: 'hidden', backgroundColor: INK.shade },
  unmirrored: { flexDirection: 'row-reverse' },
  frame: { flex: 1 },
});
