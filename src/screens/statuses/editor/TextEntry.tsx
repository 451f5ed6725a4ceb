// Where a status's text is typed. It covers the canvas, which the keyboard leaves too small to type in.
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, TextInput, View } from 'react-native';
import type { Scene } from '@domain/statuses/scene';
import { directionOfText } from '@domain/text';
import { MAX_TYPED_LENGTH } from '@domain/validation';
import { PictureButton } from '@/components/ui/PictureButton';
import { useBackButton } from '@/components/ui/useBackButton';
import { CORNER, MIN_TARGET, SPACE } from '@/config/metrics';
import { INK } from '@/config/palette';
import { GROUND_COLOURS, INK_COLOURS, plateFor } from '@/config/sceneColours';
import { SCENE_FONTS } from '@/config/sceneFonts';
import type { EditScene } from '@/hooks/statuses/useStatusDraft';
import { useLocale } from '@/i18n/locale';

interface Props {
  scene: Scene;
  edit: EditScene;
  onDone(): void;
}

export function TextEntry({ scene, edit, onDone }: Props): ReactNode {
  const { text, font, ink } = scene.lettering;
  const { t, direction } = useLocale();
  useBackButton(onDone, text !== '' || Boolean(scene.media));
  const look = {
    fontFamily: SCENE_FONTS[font],
    color: INK_COLOURS[ink],
    ...(scene.media && { backgroundColor: plateFor(ink) }),
    writingDirection: directionOfText(text) ?? direction,
  };
  return (
    <View style={styles.cover}>
      {!scene.media && (
        <LinearGradient colors={GROUND_COLOURS[scene.ground]} style={StyleSheet.absoluteFill} />
      )}
      <Pressable aria-hidden tabIndex={-1} onPress={onDone} style={StyleSheet.absoluteFill} />
      <TextInput
        autoFocus
        multiline
        aria-label={t('statuses.typeHere')}
        placeholder={t('statuses.typeHere')}
        placeholderTextColor={`${INK_COLOURS[ink]}B3`}
        keyboardAppearance="dark"
        maxLength={MAX_TYPED_LENGTH}
        value={text}
        onChangeText={(typed) =>
          edit(({ lettering }) => ({ lettering: { ...lettering, text: typed } }))
        }
        style={[styles.input, look]}
      />
      <View style={styles.done}>
        <PictureButton icon="checkmark" label={t('common.done')} onPress={onDone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    padding: SPACE.formGutter,
    paddingTop: MIN_TARGET + SPACE.besideAvatar,
    backgroundColor: INK.shade,
  },
  input: {
    flexShrink: 1,
    zIndex: 1,
    padding: SPACE.listGutter,
    borderRadius: CORNER.row,
    fontSize: 26,
    textAlign: 'center',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  done: { position: 'absolute', top: SPACE.snug, end: SPACE.listGutter },
});
