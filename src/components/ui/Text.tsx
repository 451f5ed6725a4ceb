// All text in the app: a size from the type scale, a tone from the palette, and an edge.
import { Children, type ReactNode } from 'react';
import { Text as NativeText, Platform, StyleSheet, type TextProps } from 'react-native';
import type { Direction } from '@domain/text';
import type { Tone } from '@/config/palette';
import { usePalette } from '@/config/paletteContext';
import { TYPE_SCALE, type TextVariant } from '@/config/typography';
import { forDrawing } from '@/i18n/forDrawing';
import { useLocale } from '@/i18n/locale';

type Alignment = 'start' | 'end' | 'center';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: Alignment;
  /** All of the text, when the children are parts of it. */
  text?: string;
}

// Phones mirror `left` and `right` in a right-to-left layout. Browsers take them literally.
function sideOf(align: Alignment, direction: Direction): 'left' | 'right' | 'center' {
  if (align === 'center') return align;
  const startsOnRight = direction === 'rtl' && Platform.OS === 'web';
  return (align === 'start') === startsOnRight ? 'right' : 'left';
}

export function Text({
  variant = 'body',
  tone = 'text',
  align = 'start',
  text,
  style,
  children,
  ...rest
}: Props): ReactNode {
  const color = usePalette().tones[tone];
  const { direction } = useLocale();
  const side = sideOf(align, direction);
  const draw = (child: ReactNode): ReactNode =>
    typeof child === 'string' ? forDrawing(child, direction, text) : child;
  return (
    <NativeText {...rest} style={[styles[variant], styles[side], { color }, style]}>
      {Array.isArray(children) ? Children.map(children, draw) : draw(children)}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  ...TYPE_SCALE,
  left: { textAlign: 'left' },
  right: { textAlign: 'right' },
  center: { textAlign: 'center' },
});
