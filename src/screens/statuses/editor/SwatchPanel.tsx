// Two rows of swatches for the tool in hand.
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { INKS, PEN_WIDTHS, penWidthSchema, type Ink, type Pen } from '@domain/statuses/drawing';
import {
  GRADIENT_GROUNDS,
  PLAIN_GROUNDS,
  STATUS_FONTS,
  type Ground,
  type Lettering,
  type Scene,
} from '@domain/statuses/scene';
import { IconButton } from '@/components/ui/IconButton';
import { CORNER, SPACE } from '@/config/metrics';
import { INK } from '@/config/palette';
import { GROUND_COLOURS, INK_COLOURS } from '@/config/sceneColours';
import { SCENE_FONTS } from '@/config/sceneFonts';
import { useSceneFonts } from '@/hooks/statuses/useSceneFonts';
import type { EditScene } from '@/hooks/statuses/useStatusDraft';
import { useLocale } from '@/i18n/locale';
import { Swatches } from './Swatches';
import type { Tool } from './ToolRail';

interface Props {
  scene: Scene;
  edit: EditScene;
  pen: Pen;
  onPen(pen: Pen): void;
}

function Inks(props: { chosen: Ink; onChoose(ink: Ink): void }): ReactNode {
  const { t } = useLocale();
  return (
    <Swatches
      {...props}
      label={t('statuses.colour')}
      options={INKS}
      nameOf={(ink) => t(`statuses.colours.${ink}`)}
      coloursOf={(ink) => [INK_COLOURS[ink], INK_COLOURS[ink]]}
    />
  );
}

function TextRows({ scene, edit }: Props): ReactNode {
  const { t } = useLocale();
  const hasFonts = useSceneFonts();
  const restyle = (change: Partial<Lettering>): void =>
    edit(({ lettering }) => ({ lettering: { ...lettering, ...change } }));
  return (
    <>
      <Swatches
        label={t('statuses.font')}
        options={STATUS_FONTS}
        chosen={scene.lettering.font}
        nameOf={(font) => t(`statuses.fonts.${font}`)}
        sampleOf={(font) =>
          hasFonts && (
            <Text
              allowFontScaling={false}
              style={[styles.letters, { fontFamily: SCENE_FONTS[font] }]}
            >
              {t('statuses.fontSample')}
            </Text>
          )
        }
        onChoose={(font) => restyle({ font })}
      />
      <Inks chosen={scene.lettering.ink} onChoose={(ink) => restyle({ ink })} />
    </>
  );
}

function PenRows({ scene, edit, pen, onPen }: Props): ReactNode {
  const { t } = useLocale();
  return (
    <>
      <Swatches
        label={t('statuses.penWidth')}
        options={penWidthSchema.options}
        chosen={pen.width}
        nameOf={(width) => t(`statuses.penWidths.${width}`)}
        sampleOf={(width) => <View style={[styles.nib, { width: 2 + PEN_WIDTHS[width] * 0.65 }]} />}
        onChoose={(width) => onPen({ ...pen, width })}
      >
        <IconButton
          icon="arrow-undo"
          label={t('statuses.undo')}
          disabled={scene.strokes.length === 0}
          onPress={() => edit(({ strokes }) => ({ strokes: strokes.slice(0, -1) }))}
          style={styles.undo}
        />
      </Swatches>
      <Inks chosen={pen.ink} onChoose={(ink) => onPen({ ...pen, ink })} />
    </>
  );
}

function GroundRows({ scene, edit }: Props): ReactNode {
  const { t } = useLocale();
  const row = (label: string, options: readonly Ground[]): ReactNode => (
    <Swatches
      label={label}
      options={options}
      chosen={scene.ground}
      nameOf={(ground) => t(`statuses.colours.${ground}`)}
      coloursOf={(ground) => GROUND_COLOURS[ground]}
      onChoose={(ground) => edit(() => ({ ground }))}
    />
  );
  return (
    <>
      {row(t('statuses.gradient'), GRADIENT_GROUNDS)}
      {row(t('statuses.colour'), PLAIN_GROUNDS)}
    </>
  );
}

const ROWS = { text: TextRows, pen: PenRows, ground: GroundRows };

export function SwatchPanel({ tool, ...props }: Props & { tool: Tool }): ReactNode {
  const Rows = ROWS[tool];
  return (
    <View style={styles.tray}>
      <Rows {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { gap: 2, paddingTop: SPACE.snug, paddingBottom: SPACE.tight },
  letters: { color: INK.white, fontSize: 15 },
  nib: { aspectRatio: 1, borderRadius: CORNER.round, backgroundColor: INK.white },
  undo: { marginStart: SPACE.formGutter },
});
