// Shows what was picked before it is sent, and takes a caption and a crop for each.
import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_FILES_AT_ONCE } from '@domain/media/file';
import { tidyFileName } from '@domain/media/fileName';
import { DiscardGuard } from '@/components/DiscardGuard';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { IconButton } from '@/components/ui/IconButton';
import { NoteInput } from '@/components/ui/NoteInput';
import { Notice } from '@/components/ui/Notice';
import { SPACE } from '@/config/metrics';
import { useSendFiles } from '@/hooks/media/useSendFiles';
import { leftToRight } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';
import type { PickedFile } from '@/types/media';
import type { ScreenProps } from '@/types/routes';
import { CropEditor } from './CropEditor';
import { PickedStrip } from './PickedStrip';
import { MediaFrame } from './MediaFrame';
import { VideoPane } from './VideoPane';

function Preview({ kind, uri, name }: PickedFile): ReactNode {
  const { t } = useLocale();
  switch (kind) {
    case 'document':
      return (
        <EmptyState
          icon="document-text-outline"
          title={leftToRight(tidyFileName(name))}
          help={t('media.document')}
        />
      );
    case 'image':
      return (
        <Image
          source={uri}
          accessibilityLabel={t('media.photo')}
          cachePolicy="none"
          contentFit="contain"
          style={styles.fill}
        />
      );
    case 'video':
      return <VideoPane uri={uri} />;
  }
}

export function SendFilesScreen({ navigation, route }: ScreenProps<'SendFiles'>): ReactNode {
  const { chatId, picked } = route.params;
  const { t, format } = useLocale();
  const { files, captions, progress, send, setCaption, crop, remove } = useSendFiles(
    chatId,
    picked,
  );
  const [chosen, setChosen] = useState<PickedFile>();
  const shown = files.find((file) => file === chosen) ?? files[0];
  const [isCropping, setCropping] = useState(false);
  useEffect(() => {
    if (!shown) navigation.goBack();
  }, [shown, navigation]);
  if (!shown) return <MediaFrame title={t('media.preview')} button={null} />;

  // Files leave from the front, so the one on show is the one being prepared, or the one refused.
  function sendAll(): void {
    setChosen(undefined);
    send.run();
  }

  const position = { position: files.indexOf(shown) + 1, total: files.length };
  const percent = t('media.percent', { percent: format.digits(Math.round(progress * 100)) });
  const guard = <DiscardGuard hasTyping={files.some(({ uri }) => captions[uri]) || send.isBusy} />;
  if (isCropping) {
    return (
      <>
        {guard}
        <CropEditor
          file={shown}
          save={(edit) => crop(shown, edit)}
          onClose={(file) => {
            setChosen(file);
            setCropping(false);
          }}
        />
      </>
    );
  }

  return (
    <MediaFrame
      title={files.length > 1 ? t('media.position', position) : t('media.preview')}
      button={
        <>
          {shown.kind === 'image' && (
            <IconButton
              icon="crop-outline"
              label={t('media.crop')}
              disabled={send.isBusy}
              onPress={() => setCropping(true)}
            />
          )}
          <IconButton
            icon="trash-outline"
            label={t('media.remove')}
            disabled={send.isBusy}
            onPress={() => remove(shown)}
          />
        </>
      }
    >
      {guard}
      <Preview key={shown.uri} {...shown} />
      <View style={styles.foot}>
        {picked.length > MAX_FILES_AT_ONCE && (
          <Notice icon="albums-outline" text={t('media.onlyFirst', { max: MAX_FILES_AT_ONCE })} />
        )}
        {files.length > 1 && <PickedStrip files={files} shown={shown} onChoose={setChosen} />}
        {send.isBusy && (
          <Notice
            icon="hourglass-outline"
            text={t('media.preparing') + (progress > 0 ? ` ${percent}` : '')}
          />
        )}
        <ErrorLine>{send.error}</ErrorLine>
        <View style={styles.row}>
          {shown.kind !== 'document' && (
            <NoteInput
              label={t('media.caption')}
              value={captions[shown.uri] ?? ''}
              onChangeText={(caption) => setCaption(shown, caption)}
              readOnly={send.isBusy}
            />
          )}
          <IconButton
            look="blue"
            icon="send"
            size={42}
            label={t('chats.send')}
            disabled={send.isBusy}
            onPress={sendAll}
          />
        </View>
      </View>
    </MediaFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  foot: { gap: SPACE.snug, paddingHorizontal: SPACE.listGutter, paddingVertical: SPACE.snug },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: SPACE.snug,
  },
});
