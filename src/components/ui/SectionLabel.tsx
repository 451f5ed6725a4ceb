// The heading of a group of rows.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/config/metrics';
import { Text } from './Text';

export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <Text variant="label" tone="secondary" role="heading" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACE.tight, paddingTop: SPACE.tight },
});
