// The library of sounds: browse, search, listen and choose, or keep the video's own.
import { useState, type ReactNode } from 'react';
import type { LibrarySound } from '@domain/reels/sound';
import { SECOND_MS } from '@domain/time';
import { PagesFooter } from '@/components/PagesFooter';
import { CheckMark } from '@/components/ui/CheckMark';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowCard } from '@/components/ui/RowCard';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useScreenfulFirst } from '@/components/ui/useScreenfulFirst';
import { useSoundSearch } from '@/hooks/reels/useSounds';
import { isolate } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';
import { ListenButton } from '../ListenButton';

interface Props {
  chosen: LibrarySound | null;
  onChoose(sound: LibrarySound | null): void;
  onClose(): void;
}

export function SoundSheet({ chosen, onChoose, onClose }: Props): ReactNode {
  const { t, format } = useLocale();
  const [query, setQuery] = useState('');
  const pages = useSoundSearch(query);
  const sounds = useScreenfulFirst(pages.items);

  return (
    <Sheet
      title={t('reels.sound')}
      header={<SearchField label={t('reels.searchSounds')} value={query} onChangeText={setQuery} />}
      onClose={onClose}
    >
      {[null, ...sounds].map((sound) => (
        <RowCard
          key={sound?.id ?? ''}
          role="radio"
          aria-checked={sound?.id === chosen?.id}
          leading={<CheckMark isOn={sound?.id === chosen?.id} />}
          action={sound && <ListenButton sound={sound} />}
          onPress={() => {
            onChoose(sound);
            onClose();
          }}
        >
          <Text variant="title">{sound?.title ?? t('reels.originalAudio')}</Text>
          {sound && (
            <Text variant="subtitle" tone="secondary">
              {isolate(sound.artist)} ·{' '}
              {isolate(format.minutesAndSeconds(sound.durationS * SECOND_MS))}
            </Text>
          )}
        </RowCard>
      ))}
      {pages.items?.length === 0 && (
        <EmptyState
          icon="musical-notes-outline"
          title={t('reels.noSounds')}
          help={t('reels.noSoundsHelp')}
        />
      )}
      <PagesFooter {...pages} />
    </Sheet>
  );
}
