// The composer's video as it will be seen and heard.
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ReelEdit } from '@domain/reels/edit';
import { CANVAS } from '@domain/statuses/drawing';
import { SECOND_MS } from '@domain/time';
import { ProgressCircle } from '@/components/media/ProgressCircle';
import { StoredImage } from '@/components/media/StoredImage';
import { Touchable } from '@/components/ui/Touchable';
import { CORNER, SPACE } from '@/config/metrics';
import { FULL_SCREEN_PALETTE } from '@/config/palette';
import { INK_COLOURS } from '@/config/sceneColours';
import { useMaySound } from '@/hooks/media/useMaySound';
import { useLocale } from '@/i18n/locale';
import { LoopingVideo } from '../LoopingVideo';
import { SoundLoop } from '../SoundLoop';

const SHARE_OF_HEIGHT = 0.3;

interface Props {
  uri: string;
  edit: ReelEdit;
  audioKey?: string;
  /** The frame at which it stands. Null while it plays. */
  stillMs: number | null;
  onStill(atMs: number | null): void;
}

export function ClipPreview({ uri, edit, audioKey, stillMs, onStill }: Props): ReactNode {
  const { startMs, endMs, coverMs, soundStartMs, overlayKey } = edit;
  const { t } = useLocale();
  const height = useWindowDimensions().height * SHARE_OF_HEIGHT;
  const isPlaying = useMaySound(stillMs === null, () => onStill(coverMs));
  const [lap, setLap] = useState(0);
  const soundVolume = audioKey ? edit.soundPercent / 100 : 0;

  return (
    <Touchable
      aria-label={t(stillMs === null ? 'media.pause' : 'media.play')}
      onPress={() => onStill(stillMs === null ? coverMs : null)}
      style={[styles.frame, { height }]}
    >
      <View style={overlayKey ? styles.canvas : StyleSheet.absoluteFill}>
        <LoopingVideo
          uri={uri}
          startS={(stillMs ?? startMs) / SECOND_MS}
          span={{ endS: endMs / SECOND_MS, onLap: () => setLap(lap + 1) }}
          isPlaying={isPlaying}
          volume={1 - soundVolume}
          fit="contain"
        />
        {overlayKey && <StoredImage isWhole mediaKey={overlayKey} fit="contain" />}
      </View>
      {!isPlaying && <ProgressCircle icon="play" />}
      {/* The sound starts again with the video, as it will in the reel. */}
      {isPlaying && audioKey !== undefined && (
        <SoundLoop
          key={`${audioKey} ${lap} ${soundStartMs}`}
          audioKey={audioKey}
          startMs={soundStartMs}
          volume={soundVolume}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: SPACE.listGutter,
    marginTop: SPACE.snug,
    overflow: 'hidden',
    borderRadius: CORNER.row,
    backgroundColor: FULL_SCREEN_PALETTE.backdrop[0],
  },
  canvas: {
    position: 'absolute',
    height: '100%',
    aspectRatio: CANVAS.width / CANVAS.height,
    backgroundColor: INK_COLOURS.black,
  },
});
