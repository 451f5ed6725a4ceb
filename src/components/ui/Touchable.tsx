// Anything that can be pressed: it has a role, and shows when it is pressed or disabled.
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { OPACITY } from '@/config/metrics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: ViewProps['style'];
  children?: ReactNode;
}

export function Touchable({ role = 'button', style, ...rest }: TouchableProps): ReactNode {
  return (
    <Pressable
      {...rest}
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
