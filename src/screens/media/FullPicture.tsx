// A photo or a video at its full size, with its caption. It is fetched on being shown.
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ContentOf } from '@domain/chats/content';
import { ProgressCircle } from '@/components/media/ProgressCircle';
import { StoredImage } from '@/components/media/StoredImage';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/config/metrics';
import { useMediaFile } from '@/hooks/media/useMediaFile';
import { useLocale } from '@/i18n/locale';
import type { MessageRef } from '@/types/media';
import { LongPhoto } from './LongPhoto';
import { VideoPane } from './VideoPane';
import { ZoomablePhoto } from './ZoomablePhoto';

const LONG_PHOTO_RATIO = 1 / 3;

interface Props {
  content: ContentOf<'image' | 'video'>;
  messageRef?: MessageRef;
}

export function FullPicture({ content, messageRef }: Props): ReactNode {
  const { t, explain } = useLocale();
  const { uri, progress, refusal, retry } = useMediaFile({ key: content.mediaKey, messageRef });
  const isVideo = content.kind === 'video';
  const aspectRatio = content.width / content.height || 1;
  const isGone = refusal?.reason === 'media-gone';

  return (
    <>
      {uri && isVideo && <VideoPane uri={uri} startsItself />}
      {uri &&
        !isVideo &&
        (aspectRatio < LONG_PHOTO_RATIO ? (
          <LongPhoto uri={uri} aspectRatio={aspectRatio} />
        ) : (
          <ZoomablePhoto uri={uri} />
        ))}
      {!uri && (
        <View style={styles.waiting}>
          {refusal && <Icon name={isVideo ? 'videocam-outline' : 'image-outline'} size={48} />}
          {!isGone && (
            <StoredImage mediaKey={content.mediaKey} messageRef={messageRef} fit="contain" />
          )}
          {progress !== undefined && (
            <ProgressCircle icon="arrow-down" label={t('media.downloading')} progress={progress} />
          )}
        </View>
      )}
      {refusal && (
        <Notice isInset icon="alert-circle-outline" text={explain(refusal)}>
          {!isGone && <Pill isBlue label={t('common.tryAgain')} onPress={retry} />}
        </Notice>
      )}
      {content.text !== '' && !isGone && (
        <ScrollView style={styles.caption} contentContainerStyle={styles.captionContent}>
          <Text align="center">{content.text}</Text>
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  waiting: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  caption: { flexGrow: 0, maxHeight: 140 },
  captionContent: { padding: SPACE.listGutter },
});
