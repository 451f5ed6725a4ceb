// A whole screen: the backdrop, with content clear of the system bars and the keyboard.
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Backdrop } from './Backdrop';
import { KeyboardAvoider } from './KeyboardAvoider';

interface Props extends PropsWithChildren {
  /** Room for what floats at the foot, such as the tab bar. */
  footRoom?: number;
}

export function Page({ footRoom = 0, children }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Backdrop style={[styles.page, { paddingTop: top, paddingBottom: bottom + footRoom }]}>
      <KeyboardAvoider>{children}</KeyboardAvoider>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
