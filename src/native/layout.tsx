// Direction and keyboard, as a phone handles them.
import { reloadAppAsync } from 'expo';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardProvider } from 'react-native-keyboard-controller';
import type { Direction } from '@domain/text';

function keepForNextLaunch(direction: Direction): void {
  I18nManager.allowRTL(direction === 'rtl');
  I18nManager.forceRTL(direction === 'rtl');
}

export async function switchDirection(
  direction: Direction,
  beforeRestart: () => Promise<void>,
): Promise<void> {
  keepForNextLaunch(direction);
  if (I18nManager.isRTL === (direction === 'rtl')) return;
  await beforeRestart();
  await reloadAppAsync('Direction changed');
}

// The style covers the first launch after the phone's own language has changed direction.
export function PhoneFrame({
  direction,
  children,
}: PropsWithChildren<{ direction: Direction }>): ReactNode {
  useEffect(() => keepForNextLaunch(direction), [direction]);
  return (
    <KeyboardProvider>
      <View style={[styles.fill, { direction }]}>{children}</View>
    </KeyboardProvider>
  );
}

export function PhoneKeyboardAvoider({ children }: PropsWithChildren): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
