// A photo or a video in a bubble. Its size comes from the message, so nothing moves as it loads.
import { useNavigation } from '@react-navigation/native';
import { clamp } from 'es-toolkit/math';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { StoredImage } from '@/components/media/StoredImage';
import { ProgressCircle } from '@/components/media/ProgressCircle';
import { THIN_FRAME } from '@/components/ui/Bubble';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CORNER, SPACE } from '@/config/metrics';
import { INK } from '@/config/palette';
import { useUncover } from '@/hooks/media/useCover';
import { useUpload } from '@/hooks/media/useUpload';
import { useLocale } from '@/i18n/locale';
import { BODY_WIDTH, type BodyProps } from './bubbleProps';
import { CancelUploadButton } from './CancelUploadButton';
import { Cover } from './Cover';

interface TileProps extends BodyProps<'image' | 'video'> {
  isSmall?: boolean;
  style: ViewProps['style'];
}

export function PictureTile(props: TileProps): ReactNode {
  const { content, messageRef, isFromStranger, isSmall, onLongPress, style } = props;
  const navigation = useNavigation();
  const { t, format } = useLocale();
  const upload = useUpload(messageRef.messageId, content.mediaKey);
  const uncover = useUncover(content.mediaKey, messageRef, isFromStranger);
  const isVideo = content.kind === 'video';
  return (
    <View style={[styles.frame, style]}>
      {uncover ? (
        <Cover
          kind={content.kind}
          isFromStranger={isFromStranger}
          isSmall={isSmall}
          onPress={uncover}
          onLongPress={onLongPress}
          style={[StyleSheet.absoluteFill, styles.picture]}
        />
      ) : (
        <Touchable
          aria-label={t(isVideo ? 'media.video' : 'media.photo')}
          onPress={() => navigation.navigate('MediaViewer', { content, messageRef })}
          onLongPress={onLongPress}
          style={[StyleSheet.absoluteFill, styles.picture]}
        >
          {!isVideo && <Icon name="image-outline" size={36} tone="onBlue" />}
          <StoredImage mediaKey={content.mediaKey} messageRef={messageRef} />
          {isVideo && !upload && <ProgressCircle icon="play" />}
          {isVideo && !isSmall && (
            <View style={styles.facts}>
              {[
                format.minutesAndSeconds(content.durationMs),
                format.fileSize(content.sizeBytes),
              ].map((fact) => (
                <Text key={fact} variant="caption" tone="onBlue" style={styles.fact}>
                  {fact}
                </Text>
              ))}
            </View>
          )}
        </Touchable>
      )}
      {upload && <CancelUploadButton {...upload} />}
    </View>
  );
}

/** The children are its caption. */
export function PictureBody({
  children,
  ...picture
}: PropsWithChildren<BodyProps<'image' | 'video'>>): ReactNode {
  const { width, height } = picture.content;
  return (
    <View style={styles.body}>
      <PictureTile
        {...picture}
        style={[THIN_FRAME, { aspectRatio: clamp(width / height || 1, 0.7, 2) }]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { width: BODY_WIDTH, maxWidth: '100%', gap: SPACE.tight },
  frame: { alignItems: 'center', justifyContent: 'center' },
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: CORNER.tail,
    backgroundColor: INK.shade,
  },
  facts: {
    position: 'absolute',
    start: 6,
    end: 6,
    top: 6,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  fact: {
    overflow: 'hidden',
    paddingHorizontal: SPACE.snug,
    borderRadius: SPACE.snug,
    backgroundColor: INK.overPicture,
  },
});
