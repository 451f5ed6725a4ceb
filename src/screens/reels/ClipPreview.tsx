// The composer's video as it will be seen and heard. Give it a new `key` when the sound changes.
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ProgressCircle } from '@/components/media/ProgressCircle';
import { Touchable } from '@/components/ui/Touchable';
import { CORNER } from '@/config/metrics';
import { FULL_SCREEN_PALETTE } from '@/config/palette';
import { useMaySound } from '@/hooks/media/useMaySound';
import { useLocale } from '@/i18n/locale';
import { LoopingVideo } from './LoopingVideo';
import { SoundLoop } from './SoundLoop';

const SHARE_OF_HEIGHT = 0.36;

export function ClipPreview({ uri, audioKey }: { uri: string; audioKey?: string }): ReactNode {
  const { t } = useLocale();
  const height = useWindowDimensions().height * SHARE_OF_HEIGHT;
  const [isWanted, setWanted] = useState(true);
  const isPlaying = useMaySound(isWanted, () => setWanted(false));
  const [lap, setLap] = useState(0);
  const reachedS = useRef(0);

  // The sound starts again with the video, as it will in the reel.
  function subscription({ positionS }: { positionS: number }): void {
    if (positionS < reachedS.current) setLap(lap + 1);
    reachedS.current = positionS;
  }

  return (
    <Touchable
      aria-label={t(isWanted ? 'media.pause' : 'media.play')}
      onPress={() => setWanted(!isWanted)}
      style={[styles.frame, { height }]}
    >
      <LoopingVideo
        uri={uri}
        startS={isPlaying ? 0 : null}
        isPlaying={isPlaying}
        isMuted={audioKey !== undefined}
        fit="contain"
        onProgress={subscription}
      />
      {!isPlaying && <ProgressCircle icon="play" />}
      {isPlaying && audioKey !== undefined && <SoundLoop key={lap} audioKey={audioKey} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: CORNER.row,
    backgroundColor: FULL_SCREEN_PALETTE.backdrop[0],
  },
});
