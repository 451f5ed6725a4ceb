// Where a sound from the library starts, and how loud it is against the video's own.
import type { ReactNode } from 'react';
import type { ReelEdit } from '@domain/reels/edit';
import type { LibrarySound } from '@domain/reels/sound';
import { SECOND_MS } from '@domain/time';
import type { Handle } from '@/components/ui/Slider';
import { useLocale } from '@/i18n/locale';
import { LabelledSlider } from './LabelledSlider';

const STEP_MS = 100;
const PERCENT_STEP = 5;

interface Props {
  sound: LibrarySound;
  edit: ReelEdit;
  onChange(change: Partial<ReelEdit>): void;
}

export function SoundMix({
  sound,
  edit: { soundStartMs, soundPercent },
  onChange,
}: Props): ReactNode {
  const { t, format } = useLocale();
  const start: Handle = {
    label: t('editor.soundStart'),
    value: soundStartMs,
    valueText: format.minutesAndSeconds(soundStartMs),
    onChange: (atMs) => onChange({ soundStartMs: atMs }),
  };
  const mix: Handle = {
    label: t('editor.mix'),
    value: soundPercent,
    valueText: t('editor.mixShares', { sound: soundPercent, original: 100 - soundPercent }),
    onChange: (percent) => onChange({ soundPercent: percent }),
  };
  return (
    <>
      <LabelledSlider
        title={start.label}
        valueText={start.valueText}
        handles={[start]}
        max={(sound.durationS - 1) * SECOND_MS}
        step={STEP_MS}
      />
      <LabelledSlider
        title={mix.label}
        valueText={mix.valueText}
        handles={[mix]}
        max={100}
        step={PERCENT_STEP}
      />
    </>
  );
}
