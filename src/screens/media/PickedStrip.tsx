// Small pictures of the picked files, for choosing which one is previewed.
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { CORNER, SPACE } from '@/config/metrics';
import { INK } from '@/config/palette';
import { useThumbnail } from '@/hooks/media/useThumbnail';
import { useLocale } from '@/i18n/locale';
import type { PickedFile } from '@/types/media';

function Thumbnail({ file, ...touchable }: { file: PickedFile } & TouchableProps): ReactNode {
  const uri = useThumbnail(file);
  return (
    <Touchable {...touchable}>
      {uri && (
        <Image
          source={uri}
          accessibilityLabel=""
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      )}
      {file.kind !== 'image' && (
        <Icon name={file.kind === 'video' ? 'videocam' : 'document-text'} tone="onBlue" />
      )}
    </Touchable>
  );
}

interface Props {
  files: PickedFile[];
  shown: PickedFile;
  onChoose(file: PickedFile): void;
}

export function PickedStrip({ files, shown, onChoose }: Props): ReactNode {
  const { t } = useLocale();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      horizontal
      style={styles.strip}
      contentContainerStyle={styles.row}
    >
      {files.map((file, index) => (
        <Thumbnail
          key={file.uri}
          file={file}
          role="radio"
          aria-checked={file === shown}
          aria-label={t('media.position', { position: index + 1, total: files.length })}
          onPress={() => onChoose(file)}
          style={[styles.thumbnail, file === shown && styles.chosen]}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  row: { gap: SPACE.snug },
  thumbnail: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: CORNER.small,
    backgroundColor: INK.accentLine,
  },
  chosen: { borderWidth: 3, borderColor: INK.accent },
});
