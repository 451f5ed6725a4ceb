// Words in the middle of a button, a pill or a disc.
import type { ComponentProps, ReactNode } from 'react';
import { directionOfText } from '@domain/text';
import { LETTER_RISE, TYPE_SCALE, type TextVariant } from '@/config/typography';
import { Text } from './Text';

interface Props extends ComponentProps<typeof Text> {
  variant: TextVariant;
  /** In place of the variant's. */
  fontSize?: number;
  children: string;
}

export function CentredLabel({ fontSize, style, ...text }: Props): ReactNode {
  const size = fontSize ?? TYPE_SCALE[text.variant].fontSize;
  const top = Math.round(size * LETTER_RISE[directionOfText(text.children) ?? 'ltr']);
  return <Text {...text} align="center" style={[{ fontSize: size, top }, style]} />;
}
