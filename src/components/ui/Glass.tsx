// A bevelled glass surface, lit from the top of the line's start.
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { CORNER, RIM_WIDTH } from '@/config/metrics';
import { usePalette } from '@/config/paletteContext';

export function Glass({ style, ...rest }: ViewProps): ReactNode {
  return <View {...rest} style={[styles.rim, usePalette().glass, style]} />;
}

const styles = StyleSheet.create({
  rim: { borderWidth: RIM_WIDTH, borderRadius: CORNER.row },
});
