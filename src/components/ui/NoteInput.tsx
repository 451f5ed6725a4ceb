// The growing field beside a send button, for a caption or a comment.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CORNER, MIN_TARGET } from '@/config/metrics';
import { Input, type InputProps } from './Input';

export function NoteInput({ label, ...input }: InputProps & { label: string }): ReactNode {
  return (
    <Input
      {...input}
      multiline
      aria-label={label}
      placeholder={label}
      frameStyle={styles.field}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, minHeight: MIN_TARGET, borderRadius: CORNER.card },
  input: { maxHeight: 110 },
});
