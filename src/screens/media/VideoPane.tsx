// A video from the device, with the platform's own controls.
import { useIsFocused } from '@react-navigation/native';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSpeaker } from '@/hooks/media/useSpeaker';

export function VideoPane({
  uri,
  startsItself,
}: {
  uri: string;
  startsItself?: boolean;
}): ReactNode {
  const player = useVideoPlayer(uri);
  const isFocused = useIsFocused();
  useSpeaker(() => player.pause());
  // After mounting, because a browser's player has nothing to play in before that.
  useEffect(() => {
    if (startsItself) player.play();
  }, [player, startsItself]);
  useEffect(() => {
    if (!isFocused) player.pause();
  }, [player, isFocused]);
  return <VideoView player={player} nativeControls contentFit="contain" style={styles.video} />;
}

const styles = StyleSheet.create({
  video: { flex: 1, width: '100%', minHeight: 0 },
});
