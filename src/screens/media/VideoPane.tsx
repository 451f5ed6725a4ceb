// A video from the device, with the platform's own controls.
import { useIsFocused } from '@react-navigation/native';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { useIsInCall } from '@/hooks/calls/useCall';
import { useAudioFocus } from '@/hooks/media/useAudioFocus';
import { useLocale } from '@/i18n/locale';

interface Props {
  uri: string;
  startsItself?: boolean;
}

function Player({ uri, startsItself }: Props): ReactNode {
  const player = useVideoPlayer(uri);
  const isFocused = useIsFocused();
  useAudioFocus(() => player.pause());
  // After mounting, because a browser's player has nothing to play in before that.
  useEffect(() => {
    if (startsItself) player.play();
  }, [player, startsItself]);
  useEffect(() => {
    if (!isFocused) player.pause();
  }, [player, isFocused]);
  return <VideoView player={player} nativeControls contentFit="contain" style={styles.video} />;
}

// The platform's controls could start it over a call, so there is no player during one.
export function VideoPane(props: Props): ReactNode {
  const { t } = useLocale();
  if (!useIsInCall()) return <Player {...props} />;
  return <EmptyState icon="call-outline" title={t('media.video')} help={t('refusals.in-call')} />;
}

const styles = StyleSheet.create({
  video: { flex: 1, width: '100%', minHeight: 0 },
});
