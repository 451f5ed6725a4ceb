// Numbered small pictures, five across. A tap chooses one, and holding one lets it be dragged.
import { clamp } from 'es-toolkit/math';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { StoredImage } from '@/components/media/StoredImage';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CORNER } from '@/config/metrics';
import { INK } from '@/config/palette';
import type { DraftPhoto } from '@/hooks/posts/usePostDraft';
import { useLocale } from '@/i18n/locale';

const COLUMNS = 5;
const LONG_PRESS_MS = 200;

interface Props {
  photos: DraftPhoto[];
  shown: DraftPhoto;
  onChoose(photo: DraftPhoto): void;
  onMove(photo: DraftPhoto, to: number): void;
}

function Tile({
  photo,
  photos,
  shown,
  onChoose,
  onMove,
}: Props & { photo: DraftPhoto }): ReactNode {
  const { t, format, direction } = useLocale();
  const position = photos.indexOf(photo);
  const [side, setSide] = useState(1);
  const lift = useSharedValue<{ x: number; y: number } | null>(null);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(() => lift.set({ x: 0, y: 0 }))
    .onUpdate(({ translationX, translationY }) => lift.set({ x: translationX, y: translationY }))
    .onEnd(({ translationX, translationY }) => {
      const along = Math.round((direction === 'rtl' ? -translationX : translationX) / side);
      const column = clamp((position % COLUMNS) + along, 0, COLUMNS - 1);
      const row = Math.max(0, Math.floor(position / COLUMNS) + Math.round(translationY / side));
      onMove(photo, row * COLUMNS + column);
    })
    .onFinalize(() => lift.set(null));
  const lifted = useAnimatedStyle(() => {
    const by = lift.get();
    return {
      zIndex: by ? 1 : 0,
      transform: [{ translateX: by?.x ?? 0 }, { translateY: by?.y ?? 0 }, { scale: by ? 1.12 : 1 }],
    };
  });

  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        onLayout={({ nativeEvent }) => setSide(nativeEvent.layout.width)}
        style={[styles.cell, lifted]}
      >
        <Touchable
          role="radio"
          aria-checked={photo === shown}
          aria-label={t('media.position', { position: position + 1, total: photos.length })}
          onPress={() => onChoose(photo)}
          style={[styles.tile, photo === shown && styles.chosen]}
        >
          <View style={styles.picture}>
            <StoredImage mediaKey={photo.mediaKey} />
            <Text variant="badge" tone="onBlue" align="center" style={styles.number}>
              {format.digits(position + 1)}
            </Text>
          </View>
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
}

export function PhotoOrder(props: Props): ReactNode {
  const { t } = useLocale();
  return (
    <GestureHandlerRootView
      role="radiogroup"
      aria-label={t('posts.photos')}
      style={[styles.grid, props.photos.length < COLUMNS && styles.centred]}
    >
      {props.photos.map((photo) => (
        <Tile key={photo.mediaKey} photo={photo} {...props} />
      ))}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  centred: { justifyContent: 'center' },
  cell: { width: `${100 / COLUMNS}%`, aspectRatio: 1, padding: 3 },
  tile: { flex: 1, overflow: 'hidden', borderRadius: CORNER.small, backgroundColor: INK.shade },
  chosen: { borderWidth: 3, borderColor: INK.accent },
  picture: { flex: 1, pointerEvents: 'none' },
  number: {
    position: 'absolute',
    top: 2,
    start: 2,
    minWidth: 20,
    borderRadius: CORNER.small,
    backgroundColor: INK.overPicture,
  },
});
