// Plays statuses one after another, and closes after the last.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { DarkPage } from '@/components/ui/DarkPage';
import { usePlaylist } from '@/hooks/statuses/usePlaylist';
import type { ScreenProps } from '@/types/routes';
import { Slide } from './Slide';

export function StatusPlayerScreen({ navigation, route }: ScreenProps<'StatusPlayer'>): ReactNode {
  const playing = usePlaylist(route.params.playlist, route.params.firstAuthorId);
  const isOver = useIsFocused() && !playing;
  useEffect(() => {
    if (isOver) navigation.goBack();
  }, [isOver, navigation]);

  return (
    <DarkPage>
      {playing && <Slide playing={playing} onClose={() => navigation.goBack()} />}
    </DarkPage>
  );
}
