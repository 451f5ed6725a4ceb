// The foot of a case, where a moderator's choices stand side by side.
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ModerationCase } from '@domain/moderation/case';
import { SPACE } from '@/config/metrics';

export interface BarProps {
  current: ModerationCase;
  onDecided(): void;
}

export function ChoiceBar({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.bar}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.snug,
    paddingHorizontal: SPACE.listGutter,
    paddingVertical: SPACE.snug,
  },
});
