// The composer once it has a video: the preview, above everything that can be chosen.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { ReelEdit } from '@domain/reels/edit';
import { MAX_CAPTION_CHARACTERS, parseReelCaption } from '@domain/reels/reel';
import { characterCount } from '@domain/text';
import { PublishButton } from '@/components/PublishButton';
import { RefusalNotice } from '@/components/RefusalNotice';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { Scroller } from '@/components/ui/Scroller';
import { SettingRow } from '@/components/ui/SettingRow';
import { useIsKeyboardUp } from '@/components/ui/useIsKeyboardUp';
import { SPACE } from '@/config/metrics';
import { useMediaFile } from '@/hooks/media/useMediaFile';
import type { ReelDraft } from '@/hooks/reels/useReelDraft';
import { useLocale } from '@/i18n/locale';
import { CaptionField } from '../../posts/CaptionField';
import { ClipPreview } from './ClipPreview';
import { SoundMix } from './SoundMix';
import { SpanChoice } from './SpanChoice';
import { TopicChoice } from './TopicChoice';

interface Props {
  draft: ReelDraft;
  videoKey: string;
  edit: ReelEdit;
  soundRow: ReactNode;
  onAddText(): void;
}

export function ReelEditor({ draft, videoKey, edit, soundRow, onAddText }: Props): ReactNode {
  const { t } = useLocale();
  const { fill, share } = draft;
  const { durationMs, form, sound } = draft.work;
  const { uri, refusal } = useMediaFile({ key: videoKey });
  const [stillMs, setStillMs] = useState<number | null>(null);
  const isTyping = useIsKeyboardUp();
  const caption = parseReelCaption(form.caption);

  return (
    <>
      {/* A small phone has no room for both the preview and the keyboard. */}
      {uri && !isTyping && (
        <ClipPreview
          uri={uri}
          edit={edit}
          audioKey={sound?.audioKey}
          stillMs={stillMs}
          onStill={setStillMs}
        />
      )}
      {/* Around the scroller, or on Android it takes over the drag of a handle. */}
      <GestureHandlerRootView>
        <Scroller layout="rows">
          <RefusalNotice refusal={refusal ?? null} />
          {uri && durationMs ? (
            <SpanChoice
              uri={uri}
              durationMs={durationMs}
              edit={edit}
              onChange={(changed, showMs) => {
                draft.edit(() => changed);
                setStillMs(showMs);
              }}
            />
          ) : null}
          <SettingRow icon="text-outline" label={t('editor.overlay')} onPress={onAddText} />
          {soundRow}
          {sound && (
            <SoundMix sound={sound} edit={edit} onChange={(change) => draft.edit(() => change)} />
          )}
          <CaptionField
            parse={parseReelCaption}
            placeholder={t('reels.captionHelp')}
            hint={t('chats.length', {
              length: characterCount(form.caption),
              max: MAX_CAPTION_CHARACTERS,
            })}

            value={form.caption}
            onChangeText={(typed) => fill({ caption: typed })}
          />
          <TopicChoice chosen={form.topics} onChange={(topics) => fill({ topics })} />
          <SettingRow
            icon="download-outline"
            label={t('reels.allowExport')}
            detail={t('reels.allowExportHelp')}
            isOn={form.allowsExport ?? false}
            onPress={() => fill({ allowsExport: !form.allowsExport })}
          />
        </Scroller>
      </GestureHandlerRootView>
      <View style={styles.foot}>
        <ErrorLine>{share.error}</ErrorLine>
        <PublishButton
          label={t('reels.publish')}
          isBusy={share.isBusy}
          disabled={!caption.ok}
          onPress={share.run}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  foot: { gap: SPACE.tight, paddingHorizontal: SPACE.listGutter, paddingVertical: SPACE.snug },
});
