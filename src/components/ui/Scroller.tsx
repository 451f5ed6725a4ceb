// A short scrolling column: a form, or a few rows.
import { noop } from 'es-toolkit/function';
import { createContext, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '@/config/metrics';
import { useFieldInView } from './useFieldInView';

interface Props extends PropsWithChildren {
  layout: 'rows' | 'form' | 'centred';
}

const ROOM_ABOVE = 60;

/** Scrolls the column that a view is in, so that it shows. */
export const ScrollIntoViewContext = createContext<(view: View | null) => void>(noop);

export function Scroller({ layout, children }: Props): ReactNode {
  const scrolling = useFieldInView();

  function scrollIntoView(view: View | null): void {
    const content = scrolling.innerViewRef?.current;
    if (content)
      view?.measureLayout(content, (_, top) =>
        scrolling.ref.current?.scrollTo({ y: Math.max(0, top - ROOM_ABOVE) }),
      );
  }
  return (
    <ScrollView
      {...scrolling}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles[layout]}
    >
      <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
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
