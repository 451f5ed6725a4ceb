// A status's text. It is laid out at the canvas's own size and then scaled, so its lines break in
// the same places on every screen. It is placed by a transform, which no language mirrors.
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { CANVAS } from '@domain/statuses/drawing';
import { LINE_SPACING, TEXT_WIDTH, textSizeOf, type Lettering } from '@domain/statuses/scene';
import { directionOfText } from '@domain/text';
import { CORNER, SPACE } from '@/config/metrics';
import { INK_COLOURS, plateFor } from '@/config/sceneColours';
import { SCENE_FONTS } from '@/config/sceneFonts';
import { useSceneFonts } from '@/hooks/statuses/useSceneFonts';
import { forDrawing } from '@/i18n/forDrawing';

const LARGEST_OVER_MEDIA = 38;

interface Props {
  lettering: Lettering;
  scale: number;
  isOverMedia: boolean;
}

export function SceneLettering({ lettering, scale, isOverMedia }: Props): ReactNode {
  const { font, ink, x, y } = lettering;
  const text = lettering.text.trim();
  const fontSize = Math.min(textSizeOf(text), isOverMedia ? LARGEST_OVER_MEDIA : Infinity);
  const look = {
    fontFamily: SCENE_FONTS[font],
    fontSize,
    lineHeight: fontSize * LINE_SPACING,
    color: INK_COLOURS[ink],
    writingDirection: directionOfText(text) ?? 'ltr',
    ...(isOverMedia && { backgroundColor: plateFor(ink) }),
  };
  const transform = [
    { scale },
    { translateX: x - CANVAS.width / 2 },
    { translateY: y - CANVAS.height / 2 },
  ];
  if (!useSceneFonts() || text === '') return null;
  return (
    <View style={[styles.sheet, { transform }]}>
      <Text testID="lettering" allowFontScaling={false} style={[styles.text, look]}>
        {forDrawing(text, look.writingDirection)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { position: 'absolute', ...CANVAS, alignItems: 'center', justifyContent: 'center' },
  text: {
    maxWidth: TEXT_WIDTH + 2 * SPACE.formGutter,
    paddingHorizontal: SPACE.formGutter,
    paddingVertical: SPACE.snug,
    borderRadius: CORNER.row,
    textAlign: 'center',
    userSelect: 'none',
  },
});
