// A short scrolling column: a form, or a few rows.
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '@/config/metrics';
import { useFieldInView } from './useFieldInView';

interface Props extends PropsWithChildren {
  layout: 'rows' | 'form' | 'centred';
}

export function Scroller({ layout, children }: Props): ReactNode {
  return (
    <ScrollView
      {...useFieldInView()}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles[layout]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rows: { flexGrow: 1, padding: SPACE.listGutter, gap: SPACE.betweenRows },
  form: { flexGrow: 1, padding: SPACE.formGutter, gap: SPACE.listGutter },
  centred: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACE.formGutter,
    gap: SPACE.listGutter,
  },
});
