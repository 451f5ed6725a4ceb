// The copy of something reported: its photos and videos, then its words, whose links do not open.
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { kindOfKey } from '@domain/media/file';
import type { Exhibit } from '@domain/moderation/case';
import { ProgressCircle } from '@/components/media/ProgressCircle';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { WrittenText } from '@/components/ui/WrittenText';
import { CORNER } from '@/config/metrics';
import { FULL_SCREEN_PALETTE } from '@/config/palette';
import { useMediaFile } from '@/hooks/media/useMediaFile';
import { useLocale } from '@/i18n/locale';
import type { MessageRef } from '@/types/media';
import { VideoPane } from '../media/VideoPane';

export interface ExhibitProps {
  exhibit: Exhibit;
  /** Fetch its files with this, so that they leave the device with the case. */
  messageRef: MessageRef;
}

function Picture({
  mediaKey,
  messageRef,
}: {
  mediaKey: string;
  messageRef: MessageRef;
}): ReactNode {
  const { t, explain } = useLocale();
  const { uri, progress, refusal, retry } = useMediaFile({ key: mediaKey, messageRef });
  const isVideo = kindOfKey(mediaKey) === 'video';
  if (refusal) {
    return (
      <Notice icon="alert-circle-outline" tone="warning" text={explain(refusal)}>
        <Pill label={t('common.tryAgain')} onPress={retry} />
      </Notice>
    );
  }
  return (
    <View style={styles.frame}>
      {!uri && (
        <ProgressCircle icon="arrow-down" label={t('media.downloading')} progress={progress} />
      )}
      {uri && isVideo && <VideoPane uri={uri} />}
      {uri && !isVideo && (
        <Image
          source={uri}
          accessibilityLabel={t('media.photo')}
          cachePolicy="none"
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

export function PlainExhibit({
  exhibit: { text, mediaKeys },
  messageRef,
}: ExhibitProps): ReactNode {
  const { t } = useLocale();
  return (
    <>
      {mediaKeys.map((mediaKey) => (
        <Picture key={mediaKey} mediaKey={mediaKey} messageRef={messageRef} />
      ))}
      {text !== '' && <WrittenText selectable text={text} />}
      {text === '' && mediaKeys.length === 0 && (
        <Text tone="secondary">{t('cases.nothingKept')}</Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 300,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: CORNER.field,
    backgroundColor: FULL_SCREEN_PALETTE.backdrop[0],
  },
});
