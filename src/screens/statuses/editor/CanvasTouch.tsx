// What a finger does on the canvas: with the pen it draws, and otherwise it moves or edits the text.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  beginStroke,
  CANVAS,
  extendStroke,
  onCanvas,
  type Pen,
  type Spot,
} from '@domain/statuses/drawing';
import { Text } from '@/components/ui/Text';
import type { EditScene } from '@/hooks/statuses/useStatusDraft';
import { useLocale } from '@/i18n/locale';

interface Props {
  width: number;
  pen: Pen | null;
  showsHint: boolean;
  edit: EditScene;
  onTap(): void;
}

export function CanvasTouch({ width, pen, showsHint, edit, onTap }: Props): ReactNode {
  const { t } = useLocale();
  const scale = CANVAS.width / width;
  const spotOf = ({ x, y }: Spot): Spot => ({ x: x * scale, y: y * scale });

  const draw = Gesture.Pan()
    .withTestId('draw')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(
      (touch) =>
        pen && edit(({ strokes }) => ({ strokes: beginStroke(strokes, pen, spotOf(touch)) })),
    )
    .onUpdate((touch) =>
      edit(({ strokes }) => ({ strokes: extendStroke(strokes, spotOf(touch)) })),
    );
  const move = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX, changeY }) =>
      edit(({ lettering }) => {
        const to = { x: lettering.x + changeX * scale, y: lettering.y + changeY * scale };
        return lettering.text === '' ? {} : { lettering: { ...lettering, ...onCanvas(to) } };
      }),
    );
  const tap = Gesture.Tap().runOnJS(true).onStart(onTap);

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector key={pen ? 'pen' : 'text'} gesture={pen ? draw : Gesture.Race(move, tap)}>
        <View collapsable={false} style={styles.surface}>
          {showsHint && (
            <Text variant="cardTitle" tone="onBlue" align="center">
              {t(pen ? 'statuses.drawHint' : 'statuses.typeHint')}
            </Text>
          )}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, justifyContent: 'center' },
});
