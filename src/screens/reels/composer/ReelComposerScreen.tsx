// Makes a reel: a video, the part of it to show, text, a sound, a caption and topics.
import { useEffect, useState, type ReactNode } from 'react';
import { SuspensionNotice } from '@/components/account/SuspensionNotice';
import { DiscardGuard } from '@/components/DiscardGuard';
import { SubPage } from '@/components/SubPage';
import { IconButton } from '@/components/ui/IconButton';
import { SettingRow } from '@/components/ui/SettingRow';
import { useReelDraft } from '@/hooks/reels/useReelDraft';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { OverlayEditor } from './OverlayEditor';
import { ReelEditor } from './ReelEditor';
import { SoundSheet } from './SoundSheet';
import { VideoChoice } from './VideoChoice';

export function ReelComposerScreen({ navigation, route }: ScreenProps<'ReelComposer'>): ReactNode {
  const { t } = useLocale();
  const draft = useReelDraft(route.params);
  const { videoKey, form, scene, sound = null } = draft.work;
  const [isChoosingSound, setChoosingSound] = useState(false);
  const [isAddingText, setAddingText] = useState(false);

  // Its progress shows on the Reels tab, wherever the composer was opened from.
  useEffect(() => {
    if (draft.isShared) navigation.navigate('Home', { screen: 'Reels' }, { pop: true });
  }, [draft.isShared, navigation]);

  const soundRow = (
    <SettingRow
      icon="musical-notes-outline"
      label={t('reels.sound')}
      detail={sound?.title ?? t('reels.originalAudio')}
      onPress={() => setChoosingSound(true)}
    />
  );

  if (isAddingText && videoKey && form.edit && scene)
    return (
      <OverlayEditor
        videoKey={videoKey}
        edit={form.edit}
        scene={scene}
        keep={draft.keepScene}
        onKept={() => setAddingText(false)}
      />
    );
  return (
    <SubPage
      title={t('reels.new')}
      button={
        videoKey && (
          <IconButton
            icon="trash-outline"
            label={t('reels.removeVideo')}
            onPress={draft.removeVideo}
          />
        )
      }
    >
      <DiscardGuard
        hasTyping={!draft.isEmpty}
        title={t('publishing.reel.discard')}
        onDiscard={draft.discard}
      />
      <SuspensionNotice isInset />
      {videoKey && form.edit ? (
        <ReelEditor
          draft={draft}
          videoKey={videoKey}
          edit={form.edit}
          soundRow={soundRow}
          onAddText={() => setAddingText(true)}
        />
      ) : (
        <VideoChoice draft={draft} soundRow={soundRow} />
      )}
      {isChoosingSound && (
        <SoundSheet
          chosen={sound}
          onChoose={draft.chooseSound}
          onClose={() => setChoosingSound(false)}
        />
      )}
    </SubPage>
  );
}
