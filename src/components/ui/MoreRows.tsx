// The foot of a list that has more to come.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/config/metrics';
import { SkeletonRows } from './SkeletonRows';

export function MoreRows(): ReactNode {
  return <SkeletonRows count={1} style={styles.more} />;
}

const styles = StyleSheet.create({
  more: { paddingTop: SPACE.betweenRows },
});
