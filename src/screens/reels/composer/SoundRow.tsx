// The reel's sound, and the way to choose another.
import { useState, type ReactNode } from 'react';
import { SettingRow } from '@/components/ui/SettingRow';
import type { ReelDraft } from '@/hooks/reels/useReelDraft';
import { useLocale } from '@/i18n/locale';
import { SoundSheet } from './SoundSheet';

export function SoundRow({ draft }: { draft: ReelDraft }): ReactNode {
  const { t } = useLocale();
  const { sound = null } = draft.work;
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      <SettingRow
        icon="musical-notes-outline"
        label={t('reels.sound')}
        detail={sound?.title ?? t('reels.originalAudio')}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <SoundSheet
          chosen={sound}
          onChoose={draft.chooseSound}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
