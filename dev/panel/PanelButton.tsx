// A button of the panel, plain on purpose so that nobody takes it for the app.
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

interface Props {
  title: string;
  detail?: string;
  onPress(): void;
}

export function PanelButton({ title, detail, onPress }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text style={styles.title}>{title}</Text>
      {detail !== undefined && <Text style={styles.detail}>{detail}</Text>}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 44,
    justifyContent: 'center',
    padding: 10,
    borderRadius: 10,
    backgroundColor: '#1D3A5F',
  },
  pressed: { opacity: 0.75 },
  title: { color: '#FFFFFF', fontSize: 14, fontWeight: '600', textAlign: 'left' },
  detail: { color: '#B9D4EE', fontSize: 12, textAlign: 'left' },
});
