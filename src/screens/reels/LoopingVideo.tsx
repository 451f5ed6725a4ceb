// A video with no controls, which plays over and over and says how it is getting on.
import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { READ_AHEAD_S } from '@domain/reels/players';
import { useMayOpenVideo } from '@/hooks/media/useMayOpenVideo';
import { useHeadStart } from './useHeadStart';

export const PROGRESS_EVERY_S = 0.25;

interface Props {
  uri: string;
  /** It goes there whenever this changes, and to the start when it becomes null. */
  startS: number | null;
  /** Plays only from `startS` to `endS`. */
  span?: { endS: number; onLap?(): void };
  isPlaying: boolean;
  /** From 0 to 1. */
  volume?: number;
  needsHeadStart?: boolean;
  fit: 'contain' | 'cover';
  onProgress?(progress: { positionS: number; bufferedS: number }): void;
  /** What it returns is called when the wait is over. */
  onWaiting?(): () => void;
  onError?(): void;
}

function setVolume(player: VideoPlayer, volume: number): void {
  player.volume = volume;
}

function begin(player: VideoPlayer): () => void {
  player.timeUpdateEventInterval = PROGRESS_EVERY_S;
  // A browser would otherwise go on downloading, and ticking, after the player has gone.
  return () => {
    player.timeUpdateEventInterval = 0;
    player.replace(null, true);
  };
}

function seek(player: VideoPlayer, toS: number): void {
  if (player.currentTime !== toS) player.currentTime = toS;
}

function Player(props: Props): ReactNode {
  const { uri, startS, span, isPlaying, volume = 1, fit, onProgress, onWaiting, onError } = props;
  // Without the cache, a phone downloads the video again for every loop.
  const player = useVideoPlayer({ uri, useCaching: uri.startsWith('http') }, (created) => {
    created.loop = true;
    created.bufferOptions = {
      preferredForwardBufferDuration: READ_AHEAD_S,
      minBufferForPlayback: 0.5,
    };
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const mayStart = useHeadStart(player, status, props.needsHeadStart ?? false);
  const isWaiting = isPlaying && status !== 'readyToPlay';

  const reachedS = useRef(0);

  useEventListener(player, 'timeUpdate', ({ currentTime, bufferedPosition }) => {
    onProgress?.({ positionS: currentTime, bufferedS: Math.max(bufferedPosition, 0) });
    const hasWrapped = currentTime < reachedS.current - 1;
    reachedS.current = currentTime;
    if (!span || !isPlaying || (currentTime < span.endS && !hasWrapped)) return;
    reachedS.current = 0;
    seek(player, startS ?? 0);
    span.onLap?.();
  });
  useEventListener(player, 'statusChange', ({ error }) => error && onError?.());

  // A layout effect ends before the library releases the player.
  useLayoutEffect(() => begin(player), [player]);
  useEffect(() => setVolume(player, volume), [player, volume]);
  useEffect(() => seek(player, startS ?? 0), [player, startS]);
  useEffect(() => {
    if (isPlaying && mayStart) player.play();
    else player.pause();
  }, [player, isPlaying, mayStart]);
  useEffect(() => (isWaiting ? onWaiting?.() : undefined), [isWaiting, onWaiting]);

  return (
    <VideoView
      player={player}
      contentFit={fit}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      playsInline
      // Android's other surface can be neither slid nor clipped.
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

/** Give it a new `key` when `uri` changes. */
export function LoopingVideo(props: Props): ReactNode {
  return useMayOpenVideo() && <Player {...props} />;
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
});
