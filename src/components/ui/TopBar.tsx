// The bar at the head of a screen that lies above the tabs.
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '@/config/metrics';

export function TopBar({ style, ...rest }: ViewProps): ReactNode {
  return <View {...rest} style={[styles.bar, style]} />;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 58,
    paddingHorizontal: SPACE.tight,
  },
});
