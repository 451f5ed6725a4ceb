// The cards and controls above a list's rows.
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/config/metrics';

export function ListHead({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.head}>{children}</View>;
}

const styles = StyleSheet.create({
  head: { gap: SPACE.betweenRows, paddingTop: 6, paddingBottom: SPACE.betweenRows },
});
