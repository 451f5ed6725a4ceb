// An Ionicon. Those that point along the line are mirrored in a right-to-left layout.
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/config/palette';
import { usePalette } from '@/config/paletteContext';
import { useLocale } from '@/i18n/locale';
import type { IconName } from '@/types/icon';

const POINTS_ALONG_LINE =
  /^(chevron|arrow)-(back|forward|undo|redo)|^(exit|log-out|megaphone|paper-plane|send)/;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Without one the icon is decoration, and screen readers skip it. */
  label?: string;
}

export function Icon({ name, size = 20, tone = 'link', label }: Props): ReactNode {
  const color = usePalette().tones[tone];
  const isMirrored = useLocale().direction === 'rtl' && POINTS_ALONG_LINE.test(name);
  return (
    <Ionicons
      name={name}
      size={size}
      color={color}
      style={isMirrored && styles.mirrored}
      {...(label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true })}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
