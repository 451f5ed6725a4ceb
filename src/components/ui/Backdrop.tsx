// The gradient behind every screen, and inside anything that floats over one.
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { usePalette } from '@/config/paletteContext';

export function Backdrop(props: ViewProps): ReactNode {
  return <LinearGradient {...props} colors={usePalette().backdrop} />;
}
