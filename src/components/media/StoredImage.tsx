// A stored picture that fills its parent once it is on the device.
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { previewKeyOf } from '@domain/media/file';
import { INK } from '@/config/palette';
import { useMediaFile } from '@/hooks/media/useMediaFile';
import type { MessageRef } from '@/types/media';

interface Props {
  /** Of a photo or a video, whose small picture is shown. */
  mediaKey: string;
  /** Shows the photo itself instead. */
  isWhole?: boolean;
  messageRef?: MessageRef;
  fit?: 'cover' | 'contain';
}

export function StoredImage({ mediaKey, isWhole, messageRef, fit = 'cover' }: Props): ReactNode {
  const { uri } = useMediaFile({ key: isWhole ? mediaKey : previewKeyOf(mediaKey), messageRef });
  if (!uri) return null;
  // The library's own disk cache would keep a copy of a message that has disappeared.
  return (
    <Image
      source={uri}
      accessibilityLabel=""
      cachePolicy="memory"
      contentFit={fit}
      recyclingKey={messageRef?.messageId ?? mediaKey}
      style={[StyleSheet.absoluteFill, fit === 'cover' && styles.onWhite]}
    />
  );
}

const styles = StyleSheet.create({
  // As the server will lay a see-through picture that is still on its way.
  onWhite: { backgroundColor: INK.white },
});
