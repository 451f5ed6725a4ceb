// Direction and layout, as a browser handles them.
import { useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Direction } from '@domain/text';

// React Native for Web reads the view's `dir`. Sheets are drawn outside it, and read the page's.
export function BrowserFrame({
  direction,
  children,
}: PropsWithChildren<{ direction: Direction }>): ReactNode {
  useLayoutEffect(() => {
    document.dir = direction;
  }, [direction]);
  return (
    <View {...{ dir: direction }} role="main" style={styles.fill}>
      {children}
    </View>
  );
}

export function NoKeyboard({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.fill}>{children}</View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
});
