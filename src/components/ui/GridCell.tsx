// A cell of a list with columns. FlashList places it from the left, which a browser does not mirror.
import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

export function GridCell({
  style: { left, ...placed },
  ...cell
}: Omit<ViewProps, 'style'> & { style: ViewStyle }): ReactNode {
  return <View {...cell} style={[placed, { start: left }]} />;
}
