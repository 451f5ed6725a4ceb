// A status's video. It is silent while a call, or anything else, has the sound.
import { noop } from 'es-toolkit/function';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMaySound } from '@/hooks/media/useMaySound';

function drive(player: VideoPlayer, isPlaying: boolean, maySound: boolean): void {
  player.muted = !maySound;
  if (isPlaying) player.play();
  else player.pause();
}

export function SceneVideo({ uri, isPlaying }: { uri: string; isPlaying: boolean }): ReactNode {
  const player = useVideoPlayer(uri, (created) => {
    created.loop = true;
  });
  const maySound = useMaySound(isPlaying, noop);
  useEffect(() => drive(player, isPlaying, maySound), [player, isPlaying, maySound]);
  return (
    <VideoView
      player={player}
      nativeControls={false}
      contentFit="contain"
      // Android's default surface ignores the transform and the clipping of the views around it.
      surfaceType="textureView"
      playsInline
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
