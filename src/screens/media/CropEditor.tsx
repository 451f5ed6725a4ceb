// Turns and crops a photo before it is sent.
import { isEqual } from 'es-toolkit/predicate';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { turned, WHOLE_PHOTO, type PhotoEdit } from '@domain/media/crop';
import type { Result } from '@domain/result';
import { Button } from '@/components/ui/Button';
import { DarkPage } from '@/components/ui/DarkPage';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { useBackButton } from '@/components/ui/useBackButton';
import { MIN_TARGET, SPACE } from '@/config/metrics';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/i18n/locale';
import type { PickedFile } from '@/types/media';
import { CropFrame } from './CropFrame';

interface Props {
  file: PickedFile;
  save(edit: PhotoEdit): Promise<Result<PickedFile>>;
  /** With the file as it now is. */
  onClose(file: PickedFile): void;
}

const UNCHANGED: PhotoEdit = { quarterTurns: 0, crop: WHOLE_PHOTO };

export function CropEditor({ file, save, onClose }: Props): ReactNode {
  const { t } = useLocale();
  const [edit, setEdit] = useState(UNCHANGED);
  const [room, setRoom] = useState({ width: 0, height: 0 });
  // Measured on loading, because a picker may give the size from before the photo's rotation.
  const [ratio, setRatio] = useState(file.width / file.height || 1);
  const saving = useAction(save, { success: onClose });
  const cancel = (): void => onClose(file);
  useBackButton(cancel);

  const isOnItsSide = edit.quarterTurns % 2 === 1;
  const shownRatio = isOnItsSide ? 1 / ratio : ratio;
  const width = Math.max(
    0,
    Math.min(room.width - MIN_TARGET, (room.height - MIN_TARGET) * shownRatio),
  );
  const height = width / shownRatio;

  return (
    <DarkPage>
      <TopBar>
        <IconButton icon="close" label={t('common.cancel')} onPress={cancel} />
        <Text variant="barTitle" role="heading" align="center" style={styles.title}>
          {t('media.crop')}
        </Text>
        <IconButton icon="refresh" label={t('media.rotate')} onPress={() => setEdit(turned)} />
      </TopBar>
      <View onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)} style={styles.room}>
        <View
          style={[
            styles.photo,
            isOnItsSide ? { width: height, height: width } : { width, height },
            { transform: [{ rotate: `${90 * edit.quarterTurns}deg` }] },
          ]}
        >
          <Image
            source={file.uri}
            accessibilityLabel={t('media.photo')}
            cachePolicy="none"
            contentFit="contain"
            onLoad={({ source }) => setRatio(source.width / source.height || 1)}
            style={StyleSheet.absoluteFill}
          />
        </View>
        <CropFrame
          width={width}
          height={height}
          crop={edit.crop}
          onChange={(crop) => setEdit({ ...edit, crop })}
        />
      </View>
      <View style={styles.foot}>
        <ErrorLine>{saving.error}</ErrorLine>
        <Button
          label={t('common.done')}
          isBusy={saving.isBusy}
          onPress={() => (isEqual(edit, UNCHANGED) ? cancel() : saving.run(edit))}
        />
      </View>
    </DarkPage>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  // Clear of the screen's edges, where a drag would go back.
  room: {
    flex: 1,
    marginHorizontal: SPACE.listGutter,
    alignItems: 'center',
    justifyContent: 'center',
  },
  photo: { position: 'absolute', pointerEvents: 'none', userSelect: 'none' },
  foot: { gap: SPACE.snug, padding: SPACE.listGutter },
});
