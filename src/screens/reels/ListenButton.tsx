// Starts and stops listening to a sound.
import { useState, type ReactNode } from 'react';
import type { LibrarySound } from '@domain/reels/sound';
import { IconButton } from '@/components/ui/IconButton';
import { useMaySound } from '@/hooks/media/useMaySound';
import { useLocale } from '@/i18n/locale';
import { SoundLoop } from './SoundLoop';

export function ListenButton({ sound: { audioKey, title } }: { sound: LibrarySound }): ReactNode {
  const { t } = useLocale();
  const [isWanted, setWanted] = useState(false);
  const isPlaying = useMaySound(isWanted, () => setWanted(false));

  return (
    <>
      <IconButton
        look={isWanted ? 'blue' : 'glass'}
        icon={isWanted ? 'stop' : 'play'}
        label={t(isWanted ? 'reels.stopListening' : 'reels.listen', { title })}
        onPress={() => setWanted(!isWanted)}
      />
      {isPlaying && <SoundLoop audioKey={audioKey} />}
    </>
  );
}
