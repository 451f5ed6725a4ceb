// A message's photo or video on the whole screen, to zoom, play or share.
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { isLocalKey } from '@domain/media/file';
import { extensionOf } from '@domain/media/fileName';
import { StoredImage } from '@/components/media/StoredImage';
import { ProgressCircle } from '@/components/media/ProgressCircle';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/config/metrics';
import { useHandOver, useMediaFile } from '@/hooks/media/useMediaFile';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { LongPhoto } from './LongPhoto';
import { MediaFrame } from './MediaFrame';
import { VideoPane } from './VideoPane';
import { ZoomablePhoto } from './ZoomablePhoto';

const LONG_PHOTO_RATIO = 1 / 3;

export function MediaViewerScreen({ route }: ScreenProps<'MediaViewer'>): ReactNode {
  const { content, messageRef } = route.params;
  const { t, explain } = useLocale();
  const file = { key: content.mediaKey, messageRef };
  const { uri, progress, refusal, retry } = useMediaFile(file);
  const name = `Istikan-${messageRef.messageId.slice(0, 8)}${extensionOf(content.mediaKey)}`;
  const handOver = useHandOver(file, name);
  const isVideo = content.kind === 'video';
  const aspectRatio = content.width / content.height || 1;
  const isGone = refusal?.reason === 'media-gone';

  return (
    <MediaFrame
      title={t(isVideo ? 'media.video' : 'media.photo')}
      button={
        handOver.isBusy ? (
          <Spinner />
        ) : (
          uri &&
          !isLocalKey(file.key) && (
            <IconButton
              icon="share-outline"
              label={t('media.share')}
              onPress={() => handOver.run('share')}
            />
          )
        )
      }
    >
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
    </MediaFrame>
  );
}

const styles = StyleSheet.create({
  waiting: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  caption: { flexGrow: 0, maxHeight: 140 },
  captionContent: { padding: SPACE.listGutter },
});
